/** Builds both release bundles, compiles them with Hermes and checks them. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findBundleProblems } from './bundleRules';
import {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  reportProblems,
  runPackageScript,
  type PhonePlatform,
} from './project';

const HERMES_COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: PhonePlatform): string {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runPackageScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function compileBytecode(bundlePath: string): string {
  const compilerName = HERMES_COMPILER_BY_HOST[process.platform];
  if (!compilerName) {
    throw new Error(`no hermesc binary for host platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      compilerName,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function readSourcePaths(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const javascriptBytes = fs.statSync(bundlePath).size;
  const bytecodeBytes = fs.statSync(compileBytecode(bundlePath)).size;
  const sourcePaths = readSourcePaths(bundlePath);
  const javascriptSize = formatMegabytes(javascriptBytes);
  const bytecodeSize = formatMegabytes(bytecodeBytes);
  console.log(
    `${platform}: ${javascriptSize} of JavaScript, ${bytecodeSize} of Hermes bytecode, ${sourcePaths.length} modules`,
  );
  reportProblems(findBundleProblems(javascriptBytes, sourcePaths));
}
