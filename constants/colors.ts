const BRAND_NAVY = '#151D4F';

const lightColors = {
  headerGradientStart: BRAND_NAVY,
  headerGradientEnd: '#1E2B6B',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C5CBE6',

  background: '#F6F7FB',
  card: '#FFFFFF',
  /** A tile or track inside a card. */
  surface: '#EEF0F7',
  selectedSegment: '#FFFFFF',
  border: '#E5E7EB',
  skeleton: '#E6E9F2',
  backdrop: 'rgba(11, 16, 38, 0.55)',
  shadow: 'rgba(21, 29, 79, 0.07)',

  text: '#111827',
  textSecondary: '#5B6475',
  /** Prices and icons. */
  primary: BRAND_NAVY,
  /** A fill of the opposite brightness: toasts, tooltips and secondary buttons. */
  inverse: BRAND_NAVY,
  onInverse: '#FFFFFF',

  accentFill: '#F97316',
  onAccentFill: BRAND_NAVY,
  accent: '#C2410C',
  accentTint: '#FFF3EA',
  positive: '#15803D',
  positiveTint: '#E9F9EF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  negative: '#B91C1C',
  negativeTint: '#FEECEC',

  positiveFill: '#15803D',
  negativeFill: '#DC2626',
  /** Text on positiveFill and negativeFill. */
  onFill: '#FFFFFF',
  switchTrack: '#858DA0',

  toast: '#111827',
  onToast: '#FFFFFF',
  toastPositive: '#4ADE80',
  toastNegative: '#FCA5A5',
  toastAction: '#FB923C',

  /** Store photos assume a light ground, so these two are light in both themes. */
  imageTile: '#EEF0FF',
  onImageTile: '#7C86B2',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  ...lightColors,
  headerGradientStart: '#121942',

  background: '#0B1026',
  card: '#161D3D',
  surface: '#212A52',
  selectedSegment: '#0B1026',
  border: '#28315A',
  skeleton: '#232C55',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'transparent',

  text: '#F3F5FB',
  textSecondary: '#A3ACC7',
  primary: '#F3F5FB',
  inverse: '#F3F5FB',
  onInverse: BRAND_NAVY,

  accent: '#FB923C',
  accentTint: '#3A2626',
  positive: '#4ADE80',
  positiveTint: '#12352B',
  warning: '#FCD34D',
  warningTint: '#3A3018',
  negative: '#FCA5A5',
  negativeTint: '#42202E',

  switchTrack: '#667099',
  toast: '#2F3966',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** The tile behind a product's picture, in both themes. */
export const CATEGORY_TINTS = {
  electronics: '#EEF0FF',
  mobile_phones: '#E6F5FE',
  fashion: '#F7EEFF',
  kitchen: '#FFF3E5',
  beauty: '#FFEEF5',
  kids: '#FFF8DF',
  sports: '#E7F8EF',
  home: '#F5F1EA',
} as const;

/** The text colour and its tint for each meaning of a label, banner or icon tile. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
