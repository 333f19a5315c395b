import type { HttpRequest } from '../../services/http';
import type { UpdateOrgApiArg } from './endpoints.gen';

/** The server's write timeout. Resolving a large organisation's marks again takes minutes. */
const workdayChangeTimeoutMs = 5 * 60_000;

export function createUpdateOrgRequest({
  updateOrgRequest: body,
}: UpdateOrgApiArg): HttpRequest {
  const isWorkdayChange =
    body.timeZone !== undefined || body.overnightEnabled !== undefined;
  return {
    url: '/org',
    method: 'PATCH',
    body,
    timeoutMs: isWorkdayChange ? workdayChangeTimeoutMs : undefined,
  };
}
