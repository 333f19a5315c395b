/** Reads an address that `globalSetup` exported to the test workers. */
export function getServiceUrl(
  service: 'DATABASE' | 'INBOX' | 'SERVER' | 'PREVIEW',
): string {
  const url = process.env[`E2E_${service}_URL`];
  if (url === undefined) {
    throw new Error(`E2E_${service}_URL is not set; globalSetup has not run`);
  }
  return url;
}
