const LIGHT_COLORS = {
  background: '#F9F7F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EEE9',
  border: '#E8E4DC',
  outline: '#C9C3B8',
  onSurface: '#2D2A26',
  onSurfaceVariant: '#6B655C',
  primary: '#2D2A26',
  onPrimary: '#FFFFFF',
  scrim: '#1F1C1866',
  switchThumb: '#FFFFFF',

  // Data colors are for graphics only. Text uses the text and status colors.
  calories: '#E4583A',
  protein: '#E5484D',
  carbs: '#C46E0C',
  fat: '#3479E8',
  water: '#1580D8',
  waterContainer: '#E8F4FD',
  weightTrend: '#4A63F0',

  success: '#2B7A36',
  successContainer: '#E8F5E9',
  warning: '#A05500',
  warningContainer: '#FDF1E0',
  error: '#C62828',
  errorContainer: '#FDECEA',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceVariant: '#2C2C2E',
  border: '#38383A',
  outline: '#545458',
  onSurface: '#FFFFF0',
  onSurfaceVariant: '#A3A3AA',
  primary: '#FFFFF0',
  onPrimary: '#000000',
  scrim: '#000000B3',
  switchThumb: '#FFFFFF',

  calories: '#FF8562',
  protein: '#FF6B6B',
  carbs: '#FCA549',
  fat: '#4D96FF',
  water: '#4DABF7',
  waterContainer: '#14304D',
  weightTrend: '#8598FF',

  success: '#51CF66',
  successContainer: '#16301B',
  warning: '#FCA549',
  warningContainer: '#38270F',
  error: '#FF7B72',
  errorContainer: '#3D1B19',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Foreground and background pairs of badges, banners and icon tiles. */
export const TONES = {
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;
