export type ColorScheme = 'light' | 'dark';

const FIXED_COLORS = {
  white: '#ffffff',
  black: '#000000',
  recording: '#e5322d',
  scrim: '#00000099',
  overlay: '#000000b8'
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#f4f3ef',
  card: '#ffffff',
  muted: '#eae8e2',
  raised: '#ffffff',
  border: '#d6d3cb',
  foreground: '#171a1a',
  'muted-foreground': '#5c6160',
  primary: '#0a7570',
  accent: '#08665f',
  'accent-surface': '#e1f2ef',
  danger: '#b4232f',
  'danger-surface': '#fbe9e9',
  success: '#15693a',
  warning: '#85520a'
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#151817',
  card: '#202423',
  muted: '#2c3130',
  raised: '#474e4c',
  border: '#393f3e',
  foreground: '#eef0ed',
  'muted-foreground': '#a0a7a4',
  primary: '#0b807a',
  accent: '#4fd6c8',
  'accent-surface': '#15302e',
  danger: '#ff8088',
  'danger-surface': '#3a2224',
  success: '#52cf84',
  warning: '#f2b04b'
};

/** The `--color-*` tokens of global.css, for props that do not accept a class name. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS
};
