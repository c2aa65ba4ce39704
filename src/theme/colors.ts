export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  page: '#0B0E14',
  input: '#13161E',
  card: '#1A1D23',
  sheet: '#21252E',
  text: '#F0F2F5',
  placeholder: '#858D9B',
  border: 'rgba(255, 255, 255, 0.12)',
  cardBorder: 'rgba(255, 255, 255, 0.07)',
  track: '#4B5261',
  neutral: '#9CA3AF',
  neutralTint: 'rgba(156, 163, 175, 0.15)',
  accent: '#7FA4F5',
  accentTint: 'rgba(79, 126, 232, 0.15)',
  accentBorder: 'rgba(127, 164, 245, 0.32)',
  accentFill: '#3B6AD9',
  /** The accent on a background in the `text` colour. */
  inverseAccent: '#2A56BC',
  success: '#6CCB70',
  successTint: 'rgba(108, 203, 112, 0.15)',
  warning: '#F5B33C',
  warningTint: 'rgba(245, 179, 60, 0.15)',
  danger: '#EE8A6C',
  dangerTint: 'rgba(238, 138, 108, 0.15)',
  dangerFill: '#A84020',
  heart: '#E5484D',
  /** Text and icons on a fill, a photo or a scrim. */
  onFill: '#FFFFFF',
  /** Surrounds a photo that is shown whole. */
  letterbox: '#000000',
  scrim: 'rgba(8, 10, 14, 0.74)',
  scrimBorder: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(8, 10, 14, 0.62)',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

/** A colour that has a matching `<tone>Tint` background. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  page: '#EDEEF2',
  input: '#F4F5F8',
  card: '#FFFFFF',
  sheet: '#F8F9FB',
  text: '#111827',
  placeholder: '#69707E',
  border: 'rgba(0, 0, 0, 0.11)',
  cardBorder: 'rgba(0, 0, 0, 0.06)',
  track: '#B0B7C3',
  neutral: '#565E6C',
  neutralTint: 'rgba(86, 94, 108, 0.1)',
  accent: '#2A56BC',
  accentTint: 'rgba(110, 155, 255, 0.16)',
  accentBorder: 'rgba(42, 86, 188, 0.28)',
  accentFill: '#2F5FCC',
  inverseAccent: '#7FA4F5',
  success: '#22692A',
  successTint: 'rgba(108, 214, 120, 0.2)',
  warning: '#855000',
  warningTint: 'rgba(255, 196, 64, 0.24)',
  danger: '#9E3A1B',
  dangerTint: 'rgba(255, 138, 108, 0.18)',
  backdrop: 'rgba(17, 24, 39, 0.42)',
};

export const COLORS: Record<ColorScheme, Colors> = {light: LIGHT_COLORS, dark: DARK_COLORS};
