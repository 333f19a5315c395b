import type { Socket } from 'node:net';
import type { Connect, Plugin, ProxyOptions } from 'vite';

const SERVER_PATH = /^\/phones\/([^/]+)\/server(?=\/)/;
const AIRPLANE_MODE_PATH = /^\/phones\/([^/]+)\/airplane-mode$/;

interface PhoneLink {
  isAirplaneMode: boolean;
  webSockets: Set<Socket>;
}

/**
 * Proxies `/phones/<id>/server/*` to `serverUrl`, so the API is same-origin and
 * each phone's connection can be cut on its own while the page still loads.
 */
export function createPhoneNetwork(serverUrl: string): Plugin {
  const links = new Map<string, PhoneLink>();

  function getLink(phoneId: string): PhoneLink {
    const link = links.get(phoneId) ?? {
      isAirplaneMode: false,
      webSockets: new Set(),
    };
    links.set(phoneId, link);
    return link;
  }

  const handleAirplaneMode: Connect.NextHandleFunction = (
    request,
    response,
    next,
  ) => {
    const phoneId = request.url?.match(AIRPLANE_MODE_PATH)?.[1];
    if (phoneId === undefined) {
      next();
      return;
    }
    const link = getLink(phoneId);
    link.isAirplaneMode = request.method === 'PUT';
    if (link.isAirplaneMode) {
      link.webSockets.forEach(socket => socket.destroy());
    }
    response.writeHead(204).end();
  };

  const proxyOptions: ProxyOptions = {
    target: serverUrl,
    ws: true,
    rewrite: url => url.replace(SERVER_PATH, ''),
    bypass(request) {
      const link = getLink(request.url?.match(SERVER_PATH)?.[1] ?? '');
      const { socket } = request;
      if (link.isAirplaneMode) {
        socket.destroy();
        return false;
      }
      if (request.headers.upgrade !== undefined) {
        link.webSockets.add(socket);
        socket.once('close', () => link.webSockets.delete(socket));
      }
      return undefined;
    },
  };

  return {
    name: 'phone-network',
    // `preview.proxy` defaults to `server.proxy`.
    config: () => ({
      server: { proxy: { [SERVER_PATH.source]: proxyOptions } },
    }),
    configureServer(server) {
      server.middlewares.use(handleAirplaneMode);
    },
    configurePreviewServer(server) {
      server.middlewares.use(handleAirplaneMode);
    },
  };
}
