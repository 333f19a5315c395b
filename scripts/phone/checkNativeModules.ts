/**
 * Runs the autolinking and codegen steps of both native builds, which need no
 * SDK, and checks that they cover every dependency that has native code.
 */
import fs from 'node:fs';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  reportProblems,
  runPackageScript,
  type PhonePlatform,
} from './project';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name?: string };
}

const AUTOLINKING_SCRIPT = 'expo/bin/autolinking';
const SOURCE_DIRECTORIES = { android: ['android'], ios: ['ios', 'apple'] };

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
}

function listNativeDependencies(platform: PhonePlatform): string[] {
  const { dependencies = {} } = readManifest(PROJECT_DIRECTORY);
  return Object.keys(dependencies).filter(packageName =>
    SOURCE_DIRECTORIES[platform].some(directory =>
      fs.existsSync(path.join(getPackageDirectory(packageName), directory)),
    ),
  );
}

function listLinkedPackages(platform: PhonePlatform): string[] {
  const reactNativeConfig: { dependencies: object } = JSON.parse(
    runPackageScript(AUTOLINKING_SCRIPT, [
      'react-native-config',
      '--json',
      `--platform=${platform}`,
    ]),
  );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runPackageScript(AUTOLINKING_SCRIPT, [
      'resolve',
      '--json',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
    ]),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ];
}

/** Returns the names of the generated files. */
function runCodegen(platform: PhonePlatform): string[] {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return fs
    .readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .map(entry => entry.name);
}

for (const platform of PLATFORMS) {
  const packageNames = listNativeDependencies(platform);
  const linkedPackages = listLinkedPackages(platform);
  const generatedFiles = runCodegen(platform);
  const specNames = packageNames.flatMap(
    packageName =>
      readManifest(getPackageDirectory(packageName)).codegenConfig?.name ?? [],
  );
  console.log(
    `${platform}: ${packageNames.length} native dependencies, ${specNames.length} codegen specs`,
  );
  reportProblems([
    ...packageNames
      .filter(packageName => !linkedPackages.includes(packageName))
      .map(packageName => `${packageName} is not autolinked on ${platform}`),
    ...specNames
      .filter(specName => !generatedFiles.includes(`${specName}.h`))
      .map(specName => `codegen wrote no ${specName}.h on ${platform}`),
  ]);
}
