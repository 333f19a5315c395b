type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the public API from Node. A body is sent as JSON unless it is `FormData`. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.serverUrl, {
      ...this.headers,
      Authorization: `Bearer ${token}`,
    });
  }

  /** Resolves to the response whatever its status; the other methods throw unless it is 2xx. */
  send(method: HttpMethod, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.serverUrl + path, {
      method,
      headers: isJson
        ? { ...this.headers, 'Content-Type': 'application/json' }
        : this.headers,
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  get<Result>(path: string): Promise<Result> {
    return this.request('GET', path);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.request('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.request('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.request('DELETE', path);
  }

  private async request<Result>(
    method: HttpMethod,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text === '' ? (undefined as Result) : JSON.parse(text);
  }
}
