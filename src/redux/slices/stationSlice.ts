import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StationProfile } from '../../services/station/station-binding';
import type { AppThunk } from '../thunks';
import { signOut } from './sessionSlice';

interface StationState {
  /** A copy of the station service's profile; null when the phone is not paired. */
  profile: StationProfile | null;
}

const initialState: StationState = { profile: null };

const stationSlice = createSlice({
  name: 'station',
  initialState,
  reducers: {
    setStationProfile(state, action: PayloadAction<StationProfile | null>) {
      state.profile = action.payload;
    },
  },
  selectors: {
    selectStationProfile: state => state.profile,
    selectIsStationMode: state => state.profile?.isKioskActive ?? false,
  },
});

export const stationReducer = stationSlice.reducer;
export const { selectStationProfile, selectIsStationMode } =
  stationSlice.selectors;
const { setStationProfile } = stationSlice.actions;

export function restoreStation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { station }) => {
    station.profile.subscribe(() =>
      dispatch(setStationProfile(station.profile.getValue())),
    );
    await station.restore();
  };
}

/** A phone that becomes a station keeps no user's tokens. */
export function pairStation(code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { station }) => {
    await dispatch(signOut());
    await station.pairDevice(code);
  };
}

export function resumeKiosk(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { station }) => {
    await dispatch(signOut());
    station.resumeKiosk();
  };
}
