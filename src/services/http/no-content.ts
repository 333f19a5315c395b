import { ApiError } from './api-error';

/** Throws unless `status` is 204, so that a captive portal's 200 does not count as success. */
export function requireNoContent(
  { status }: { status: number },
  url: string,
): void {
  if (status !== 204) {
    throw new ApiError({
      kind: 'no_connection',
      code: 'no_connection',
      message: `unexpected status from ${url}: expected 204, got ${status}`,
    });
  }
}
