import type { SecureStorage } from '../../platform/types';
import { ApiError, type AccessTokenSource, type Transport } from '../http';

export const tokensKey = 'session.tokens';

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

/** Holds the signed-in user's tokens, in memory and in the keychain. */
export class SessionService implements AccessTokenSource {
  private tokens?: SessionTokens;
  private pendingRefresh?: Promise<string>;
  private readonly expiryListeners = new Set<() => void>();

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly transport: Transport,
  ) {}

  /** Loads the stored tokens and resolves to whether there are any. */
  async restoreTokens(): Promise<boolean> {
    const storedTokens = await this.secureStorage.getItem(tokensKey);
    this.tokens = storedTokens ? JSON.parse(storedTokens) : undefined;
    return this.tokens !== undefined;
  }

  async saveTokens({
    accessToken,
    refreshToken,
  }: SessionTokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.secureStorage.setItem(tokensKey, JSON.stringify(this.tokens));
  }

  /** Erases the tokens and asks the server to revoke them, without waiting for it. */
  async endSession(): Promise<void> {
    if (this.tokens) {
      const body = { refreshToken: this.tokens.refreshToken };
      this.transport({ method: 'POST', url: '/auth/logout', body }).catch(
        () => {
          // Signing out works offline; the server expires the unused refresh token.
        },
      );
    }
    await this.eraseTokens();
  }

  getAccessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  /** Concurrent callers share one refresh, because refresh tokens rotate. */
  async renewAccessToken(rejectedToken: string): Promise<string> {
    if (!this.tokens) {
      throw createSessionEndedError();
    }
    if (this.tokens.accessToken !== rejectedToken) {
      return this.tokens.accessToken;
    }
    this.pendingRefresh ??= this.refreshTokens(this.tokens).finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  /** Calls `listener` when the server refuses the refresh token. */
  subscribeToExpiry(listener: () => void): () => void {
    this.expiryListeners.add(listener);
    return () => this.expiryListeners.delete(listener);
  }

  private async refreshTokens(oldTokens: SessionTokens): Promise<string> {
    try {
      const { data } = await this.transport<SessionTokens | null>({
        method: 'POST',
        url: '/auth/refresh',
        body: { refreshToken: oldTokens.refreshToken },
      });
      if (this.tokens !== oldTokens) {
        throw createSessionEndedError();
      }
      if (!data?.refreshToken) {
        throw createMissingTokensError();
      }
      await this.saveTokens(data);
      return data.accessToken;
    } catch (error) {
      if (this.tokens === oldTokens && isRefusedByApi(error)) {
        await this.eraseTokens();
        this.expiryListeners.forEach(listener => listener());
      }
      throw error;
    }
  }

  private async eraseTokens(): Promise<void> {
    this.tokens = undefined;
    await this.secureStorage.removeItem(tokensKey);
  }
}

/** Network failures, server faults and a proxy's own 401 never end a session. */
function isRefusedByApi(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'session_expired';
}

/** A captive portal can answer 200 with an empty body or with JSON of its own. */
function createMissingTokensError(): ApiError {
  return new ApiError({
    kind: 'no_connection',
    code: 'no_connection',
    message: '/auth/refresh answered without a refreshToken',
  });
}

function createSessionEndedError(): ApiError {
  return new ApiError({
    kind: 'refused',
    status: 401,
    code: 'unauthenticated',
    message: 'the session ended while the request was in flight',
  });
}
