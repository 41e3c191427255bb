export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#f7f8fb',
  surface: '#ffffff',
  surfaceRaised: '#ffffff',
  text: '#0f172a',
  textMuted: '#5b687c',
  divider: '#e2e7ef',
  fieldBorder: '#8793a6',
  fill: '#edf0f5',
  primary: '#2745d6',
  onPrimary: '#ffffff',
  primaryContainer: '#e7ebfd',
  success: '#15733a',
  successContainer: '#e1f5e8',
  warning: '#9a4a08',
  warningContainer: '#fdf0dc',
  error: '#c62222',
  onError: '#ffffff',
  errorContainer: '#fde8e8',
  accent: '#ffb938',
  brand: '#2745d6',
  onBrand: '#ffffff',
  onBrandMuted: '#dfe3f9',
  paper: '#ffffff',
  paperLine: '#dfe4ec',
  scrim: '#0f172a75',
  shadow: '#0f172a24',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ...light,
  background: '#070b16',
  surface: '#111829',
  surfaceRaised: '#29344d',
  text: '#e8ecf4',
  textMuted: '#94a1b7',
  divider: '#222d43',
  fieldBorder: '#66748c',
  fill: '#1a2337',
  primary: '#9db0ff',
  onPrimary: '#0b1230',
  primaryContainer: '#1b2552',
  success: '#5ddc8f',
  successContainer: '#10301f',
  warning: '#fbbd4b',
  warningContainer: '#38280c',
  error: '#ff8f8f',
  onError: '#2b0a0b',
  errorContainer: '#3d1517',
  scrim: '#000000a3',
  shadow: '#00000066',
};

export const colors: Record<ColorScheme, Colors> = { light, dark };

export const universeColors = {
  finances: '#0f766e',
  housing: '#c2410c',
  telecoms: '#7e22ce',
  taxes: '#1d4ed8',
  insurance: '#0369a1',
  energy: '#a16207',
  transport: '#4338ca',
  shopping: '#be185d',
  health: '#be123c',
  work: '#4d7c0f',
  other: '#475569',
} as const;

export type UniverseCode = keyof typeof universeColors;
