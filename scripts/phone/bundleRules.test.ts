import { findBundleProblems, MAX_JAVASCRIPT_BYTES } from './bundleRules';

it('accepts app and library sources at the size limit', () => {
  const sourcePaths = ['App.tsx', 'node_modules/library/dev/index.js'];

  expect(findBundleProblems(MAX_JAVASCRIPT_BYTES, sourcePaths)).toEqual([]);
});

it('rejects a bundle one byte over the size limit', () => {
  expect(findBundleProblems(MAX_JAVASCRIPT_BYTES + 1, [])).toEqual([
    expect.stringContaining('bundle too large'),
  ]);
});

it.each([
  'dev/stand-ins/DatePicker.tsx',
  'e2e/fixtures.ts',
  'src/testing/fakeAdapters.tsx',
  'src/utils/getInitials.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', sourcePath => {
  expect(findBundleProblems(0, [sourcePath])).toEqual([
    `bundle contains development source ${sourcePath}`,
  ]);
});
