const TEST_FILES = ['*.test.{js,ts,tsx}', 'src/testing/**'];
const COLOUR_LITERAL = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';

const OUTSIDE_THE_APP = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'The app must not import development or test tooling.',
};
const NATIVE_ADAPTERS = {
  group: ['**/platform/native', '**/platform/native/**'],
  message: 'Only index.js imports the native adapters; use PlatformAdapters.',
};
const ICON_INDEX = {
  name: 'lucide-react-native',
  message: "Import 'lucide-react-native/icons/<name>'; the index adds 1.9 MB.",
  allowTypeImports: true,
};

/** Forbids value imports from `directories`, which are higher layers. */
function restrictImports(directories, packages = []) {
  const layerPatterns = directories.map(directory => ({
    group: [`../**/${directory}`, `../**/${directory}/**`],
    message:
      'Imports run one way: screens, hooks and components, redux, services, platform.',
    allowTypeImports: true,
  }));
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [ICON_INDEX, ...packages],
        patterns: [OUTSIDE_THE_APP, NATIVE_ADAPTERS, ...layerPatterns],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', '/build/', '/server/', '*.gen.ts'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      env: { node: true, es2022: true },
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      files: ['jest.*.js', 'jest/**'],
      env: { jest: true },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        // Text outside a text component crashes on a phone, but not in the preview.
        'react-native/no-raw-text': ['error', { skip: ['Typography'] }],
        ...restrictImports([]),
      },
    },
    {
      files: ['src/{components,hooks}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['screens']),
    },
    {
      files: ['src/redux/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['screens', 'navigation', 'components']),
    },
    {
      files: ['src/services/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        ['screens', 'navigation', 'components', 'hooks', 'redux'],
        ['react', 'react-redux'],
      ),
    },
    {
      files: ['src/platform/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['screens', 'navigation', 'redux', 'services']),
    },
    {
      files: ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOUR_LITERAL}]`,
            message: 'Take colours from useThemeColors().',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    {
      // Playwright's fixtures are neither React hooks nor Jest tests.
      files: ['e2e/**'],
      rules: {
        'react-hooks/rules-of-hooks': 'off',
        'jest/valid-expect': 'off',
      },
    },
  ],
};
