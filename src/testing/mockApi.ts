import { ApiError, type RequestOptions } from '../services/http';

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  /** Delivers an event from the server. */
  emitEvent(event: string, data?: unknown) {
    this.onmessage?.({ data: JSON.stringify({ event, data }) });
  }
}

export function createApiError(
  status: number,
  code: string,
  fields?: Record<string, string>,
) {
  return new ApiError({ kind: 'refused', status, code, message: code, fields });
}

/** A `validation_failed` answer with the `violations` of each rejected field. */
export function createValidationError(violations: ApiError['violations']) {
  const fields = Object.fromEntries(
    Object.keys(violations).map(name => [name, 'is invalid']),
  );
  const error = createApiError(422, 'validation_failed', fields);
  return new ApiError({ ...error.toDetails(), violations });
}

export function createNetworkError(
  kind: 'timeout' | 'no_connection' = 'no_connection',
) {
  return new ApiError({ kind, code: kind, message: kind });
}

/**
 * A ServerConnection that answers from `routes`, keyed like 'GET /live'. A value
 * is the response body, an ApiError, or a function of the request that returns
 * either. A request without a route answers 404.
 */
export function mockApi(routes: Record<string, unknown> = {}) {
  const requests: (RequestOptions & { route: string; token?: string })[] = [];
  const sockets: FakeSocket[] = [];
  return {
    routes,
    sockets,
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
    emitEvent: (event: string, data?: unknown) =>
      sockets.at(-1).emitEvent(event, data),
    createSocket: () => {
      sockets.push(new FakeSocket());
      return sockets.at(-1);
    },
    transport: async (options: RequestOptions, token?: string) => {
      const route = `${options.method ?? 'GET'} ${options.url}`;
      const request = { ...options, route, token };
      requests.push(request);
      if (!(route in routes)) {
        throw createApiError(404, 'not_found');
      }
      const answer = routes[route];
      const data =
        typeof answer === 'function' ? await answer(request) : answer;
      if (data instanceof Error) {
        throw data;
      }
      return data === undefined
        ? { status: 204, data: '' }
        : { status: 200, data };
    },
  };
}
