import type {
  ChangePinAtStationRequest,
  CompletedPairing,
  DeviceStatus,
  Heartbeat,
  HeartbeatRequest,
  ReportLockoutRequest,
  Roster,
} from '../../redux/api';
import {
  ApiError,
  requireNoContent,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../http';

/** The status that `error` says the station has, if it refuses the station itself. */
function getRefusedStatus(error: unknown): DeviceStatus | undefined {
  if (!(error instanceof ApiError)) {
    return undefined;
  }
  // A 401 names a status only when the server received the token and does not know it.
  // Without one, it comes from a proxy or follows a dropped Authorization header.
  return ['station_disabled', 'unauthenticated'].includes(error.code)
    ? (error.fields?.status as DeviceStatus | undefined)
    : undefined;
}

/** The calls that a station makes with its device token. */
export class StationApi {
  constructor(
    private readonly http: HttpClient,
    private readonly token: string,
    private readonly onStationRefused: (status: DeviceStatus) => void,
  ) {}

  sendRequest = async <Data>(request: HttpRequest): Promise<Data> =>
    (await this.sendAsStation<Data>(request)).data;

  getRosterPage(cursor?: string): Promise<Roster> {
    return this.sendRequest({ url: '/devices/roster', params: { cursor } });
  }

  sendHeartbeat(body: HeartbeatRequest): Promise<Heartbeat> {
    const url = '/devices/heartbeat';
    return this.sendRequest({ url, method: 'POST', body });
  }

  completePairing(): Promise<CompletedPairing> {
    const url = '/devices/complete-pairing';
    return this.sendRequest({ url, method: 'POST' });
  }

  verifyAdmin(password: string): Promise<void> {
    return this.sendCommand('/devices/verify-admin', { password });
  }

  changePin(body: ChangePinAtStationRequest): Promise<void> {
    return this.sendCommand('/devices/change-pin', body);
  }

  reportLockout(body: ReportLockoutRequest): Promise<void> {
    return this.sendCommand('/devices/lockouts', body);
  }

  private async sendCommand(url: string, body: unknown): Promise<void> {
    requireNoContent(
      await this.sendAsStation({ url, method: 'POST', body }),
      url,
    );
  }

  private async sendAsStation<Data>(
    request: HttpRequest,
  ): Promise<HttpResponse<Data>> {
    try {
      const credential = { token: this.token };
      return await this.http.send<Data>({ ...request, credential });
    } catch (error) {
      const status = getRefusedStatus(error);
      if (status) {
        this.onStationRefused(status);
      }
      throw error;
    }
  }
}
