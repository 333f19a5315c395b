import { ApiError } from './api-error';
import type { HttpResponse, RequestOptions, Transport } from './transport';

/** `user` is the signed-in user's access token; a station passes its device token. */
export type Credential = 'user' | 'none' | { token: string };

export interface HttpRequest extends RequestOptions {
  /** `user` by default. */
  credential?: Credential;
}

export interface AccessTokenSource {
  getAccessToken(): string | undefined;
  /** Resolves to a token that replaces `rejectedToken`. */
  renewAccessToken(rejectedToken: string): Promise<string>;
}

export class HttpClient {
  constructor(
    private readonly transport: Transport,
    private readonly tokens: AccessTokenSource,
  ) {}

  /** Resolves to the response body. Rejects with an ApiError. */
  async request<Data>(request: HttpRequest): Promise<Data> {
    return (await this.send<Data>(request)).data;
  }

  /** Like `request`, for a caller that needs the status too. */
  send<Data>({
    credential = 'user',
    ...options
  }: HttpRequest): Promise<HttpResponse<Data>> {
    if (credential === 'user') {
      return this.sendAsUser(options);
    }
    const token = credential === 'none' ? undefined : credential.token;
    return this.transport(options, token);
  }

  private async sendAsUser<Data>(
    options: RequestOptions,
  ): Promise<HttpResponse<Data>> {
    const token = this.tokens.getAccessToken();
    try {
      return await this.transport<Data>(options, token);
    } catch (error) {
      if (token && error instanceof ApiError && error.status === 401) {
        return this.transport(
          options,
          await this.tokens.renewAccessToken(token),
        );
      }
      throw error;
    }
  }
}
