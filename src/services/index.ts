import type { PlatformAdapters } from '../platform/types';
import { SessionService } from './auth/session-service';
import { createTransport, HttpClient, type Transport } from './http';
import { QueueStore } from './marks/queue-store';
import { RealtimeClient } from './realtime/realtime-client';
import { StationService } from './station/station-service';

/** Thunks receive this as their extra argument; components call `useServices`. */
export interface Services {
  platform: PlatformAdapters;
  http: HttpClient;
  session: SessionService;
  realtime: RealtimeClient;
  queueStore: QueueStore;
  station: StationService;
}

/** How the services reach the server. */
export interface ServerConnection {
  transport: Transport;
  createSocket(): WebSocket;
}

export function createServerConnection({
  serverUrl,
  files,
}: PlatformAdapters): ServerConnection {
  return {
    transport: createTransport(serverUrl, files),
    createSocket: () => new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`),
  };
}

export function createServices(
  platform: PlatformAdapters,
  { transport, createSocket } = createServerConnection(platform),
): Services {
  const session = new SessionService(platform.secureStorage, transport);
  const http = new HttpClient(transport, session);
  const realtime = new RealtimeClient(createSocket);
  const queueStore = new QueueStore(platform);
  const station = new StationService({ platform, http, realtime, queueStore });
  return { platform, http, session, realtime, queueStore, station };
}
