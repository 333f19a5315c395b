import type { ApiClient } from '../../dev/api/ApiClient';
import type {
  AuthSession,
  LoginRequest,
  Me,
} from '../../src/redux/api/endpoints.gen';
import type { SessionState } from '../../src/redux/slices/sessionSlice';
import type { SettingsState } from '../../src/redux/slices/settingsSlice';
import { tokensKey } from '../../src/services/auth/session-service';

/**
 * The stand-ins' storage for an app that follows the system theme and, with
 * `login`, is already signed in. Keys are relative to the phone's prefix.
 */
export async function createInitialStorage(
  api: ApiClient,
  login?: LoginRequest,
): Promise<Record<string, string>> {
  const settings: SettingsState = { theme: 'system', language: 'system' };
  if (login === undefined) {
    return { 'app/persist:root': serializeState({ settings }) };
  }
  const { email, password } = login;
  const { accessToken, refreshToken } = await api.post<AuthSession>(
    '/auth/login',
    { email, password },
  );
  const account = await api.withToken(accessToken).get<Me>('/me');
  const session: SessionState = { account, hasExpired: false };
  return {
    'app/persist:root': serializeState({ settings, session }),
    [`keychain/${tokensKey}`]: JSON.stringify({ accessToken, refreshToken }),
  };
}

/** redux-persist stores an object whose values are each slice's JSON. */
function serializeState(slices: Record<string, object>): string {
  return JSON.stringify(
    Object.fromEntries(
      Object.entries(slices).map(([name, slice]) => [
        name,
        JSON.stringify(slice),
      ]),
    ),
  );
}
