export const MAX_JAVASCRIPT_BYTES = 6_500_000;

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(dev|e2e|scripts|testdata)\//,
  /^(?!node_modules\/).*(\.(test|spec)\.[jt]sx?$|\/testing\/)/,
  /^node_modules\/(react-native-web|react-dom|sql\.js|fast-check|@testing-library|@vladmandic)\//,
];

/** `sourcePaths` are relative to the project, with forward slashes. */
export function findBundleProblems(
  javascriptBytes: number,
  sourcePaths: string[],
): string[] {
  const problems = sourcePaths
    .filter(sourcePath =>
      DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)),
    )
    .map(sourcePath => `bundle contains development source ${sourcePath}`);
  if (javascriptBytes > MAX_JAVASCRIPT_BYTES) {
    problems.push(
      `bundle too large: expected at most ${MAX_JAVASCRIPT_BYTES} bytes of JavaScript, got ${javascriptBytes}`,
    );
  }
  return problems;
}
