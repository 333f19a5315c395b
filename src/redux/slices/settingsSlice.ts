import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n/languages';

export type ThemeSetting = 'dark' | 'light' | 'system';
export type LanguageSetting = Language | 'system';

export interface SettingsState {
  theme: ThemeSetting;
  language: LanguageSetting;
}

const initialState: SettingsState = { theme: 'dark', language: 'system' };

/** This phone's preferences. They outlast a sign-out. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChanged(state, action: PayloadAction<ThemeSetting>) {
      state.theme = action.payload;
    },
    languageChanged(state, action: PayloadAction<LanguageSetting>) {
      state.language = action.payload;
    },
  },
  selectors: {
    selectThemeSetting: state => state.theme,
    selectLanguageSetting: state => state.language,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { themeChanged, languageChanged } = settingsSlice.actions;
export const { selectThemeSetting, selectLanguageSetting } =
  settingsSlice.selectors;
