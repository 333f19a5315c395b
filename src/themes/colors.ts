export const darkColors = {
  background: '#000000',
  card: '#1C1C1C',
  input: '#222222',
  sheet: '#1C1C1C',
  sheetControl: '#2C2C2C',
  tabBar: '#111111',
  border: '#363636',
  avatar: '#333333',
  text: '#FFFFFF',
  textSecondary: '#A5A5A5',
  primary: '#62C268',
  onPrimary: '#06200A',
  success: '#62C268',
  warning: '#FFB547',
  danger: '#FF6B6B',
  successSurface: '#122413',
  warningSurface: '#2E2110',
  dangerSurface: '#2E1414',
  warningFill: '#FFB547',
  statusIn: '#62C268',
  statusOut: '#8B8B8B',
  statusAbsent: '#E53131',
  switchThumb: '#FFFFFF',
  ripple: '#FFFFFF1F',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  ...darkColors,
  background: '#FFFFFF',
  card: '#F6F6F6',
  input: '#F1F1F1',
  sheet: '#FFFFFF',
  sheetControl: '#F1F1F1',
  tabBar: '#F5F5F5',
  border: '#E0E0E0',
  avatar: '#E6E6E6',
  text: '#000000',
  textSecondary: '#626262',
  success: '#1F7A2E',
  warning: '#8F5600',
  danger: '#C62828',
  successSurface: '#E6F5E7',
  warningSurface: '#FFF0D6',
  dangerSurface: '#FDECEC',
  ripple: '#0000001F',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

/** The text colour of each tone and the surface on which it reaches 4.5:1. */
export const toneColors = {
  neutral: { text: 'textSecondary', surface: 'input' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
} as const satisfies Record<Tone, { text: ColorName; surface: ColorName }>;
