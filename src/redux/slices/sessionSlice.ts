import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { requireNoContent } from '../../services/http';
import { getUserOwnerKey } from '../../services/marks/queue-store';
import {
  api,
  type AuthSession,
  type DeleteAccountRequest,
  type JoinOrgRequest,
  type LoginRequest,
  type Me,
  type Org,
  type OrgSettings,
  type RegisterOrgRequest,
  type ResetPasswordRequest,
} from '../api';
import { employeeApi } from '../api/employeeApi';
import type { AppThunk } from '../thunks';

export interface SessionState {
  /** The last answer of `GET /me`, persisted so that the app opens offline. */
  account: Me | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
}

const initialState: SessionState = { account: null, hasExpired: false };

/** Leaves out the join code, which must not be persisted. */
function pickOrgSettings(org: Org): OrgSettings {
  return {
    id: org.id,
    name: org.name,
    timeZone: org.timeZone,
    employeeModeAllowed: org.employeeModeAllowed,
    overnightEnabled: org.overnightEnabled,
    photoRetentionDays: org.photoRetentionDays,
    weekStartDay: org.weekStartDay,
    overtimeThresholdHours: org.overtimeThresholdHours,
  };
}

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Me>) => ({
      account: action.payload,
      hasExpired: false,
    }),
    sessionEnded: (_state, action: PayloadAction<{ hasExpired: boolean }>) => ({
      account: null,
      hasExpired: action.payload.hasExpired,
    }),
  },
  extraReducers: builder => {
    builder.addMatcher(api.endpoints.getMe.matchFulfilled, (state, action) => {
      // An answer that arrives after a sign-out must not undo it.
      if (state.account?.user.id === action.payload.user.id) {
        state.account = action.payload;
      }
    });
    // The form gives way at once, so it cannot be sent again before `GET /me` answers.
    builder.addMatcher(
      employeeApi.endpoints.submitEnrollment.matchFulfilled,
      (state, { payload }) => {
        if (state.account) {
          state.account.enrollment = payload;
        }
      },
    );
    builder.addMatcher(
      api.endpoints.updateOrg.matchFulfilled,
      (state, { payload }) => {
        if (state.account?.org.id === payload.id) {
          state.account.org = pickOrgSettings(payload);
        }
      },
    );
  },
  selectors: {
    selectAccount: state => state.account,
    selectRole: state => state.account?.user.role,
    selectOrgTimeZone: state => state.account?.org.timeZone,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const {
  selectAccount,
  selectRole,
  selectOrgTimeZone,
  selectHasSessionExpired,
} = sessionSlice.selectors;

/** Bypasses RTK Query, whose cache would put the password and tokens in the store. */
function startSession(url: string, body: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, session }) => {
    const tokens = await http.request<AuthSession>({
      method: 'POST',
      url,
      body,
      credential: 'none',
    });
    const account = await http.request<Me>({
      url: '/me',
      credential: { token: tokens.accessToken },
    });
    await session.saveTokens(tokens);
    dispatch(sessionStarted(account));
  };
}

export function signIn(request: LoginRequest): AppThunk<Promise<void>> {
  return startSession('/auth/login', request);
}

export function registerOrg(
  request: RegisterOrgRequest,
): AppThunk<Promise<void>> {
  return startSession('/auth/register-org', request);
}

export function resetPassword(
  request: ResetPasswordRequest,
): AppThunk<Promise<void>> {
  return startSession('/auth/reset-password', request);
}

export function joinOrg(request: JoinOrgRequest): AppThunk<Promise<void>> {
  return startSession('/auth/join', request);
}

function clearUserData(reason: { hasExpired: boolean }): AppThunk {
  return (dispatch, _getState, { platform }) => {
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    platform.files
      .deleteCacheFiles()
      .catch(platform.crashReporter.captureError);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    await session.endSession();
    dispatch(clearUserData({ hasExpired: false }));
  };
}

/** Also erases the account's unsent marks, which no credential could send any more. */
export function deleteAccount(
  body: DeleteAccountRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http, platform, queueStore }) => {
    const account = selectAccount(getState());
    if (account === null) {
      throw new Error('deleteAccount requires a signed-in user');
    }
    const url = '/auth/delete-account';
    requireNoContent(await http.send({ method: 'POST', url, body }), url);
    await dispatch(signOut());
    await queueStore
      .deleteOwnerMarks(getUserOwnerKey(account.user.id))
      .catch(platform.crashReporter.captureError);
  };
}

/** A session needs both its tokens and its cached account; half of one is dropped. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    session.subscribeToExpiry(() =>
      dispatch(clearUserData({ hasExpired: true })),
    );
    const hasTokens = await session.restoreTokens();
    if (!hasTokens || !selectAccount(getState())) {
      await dispatch(signOut());
    }
  };
}
