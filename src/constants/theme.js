export const colors = {
  header: '#012B13',
  hero: '#14532D',
  accent: '#C8D94D',
  primary: '#166534',
  primaryTint: '#DCFCE7',
  primaryWash: '#F0FDF4',
  primaryBorder: '#BBF7D0',
  land: '#16A34A',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  divider: '#E2E8F0',
  outline: '#CBD5E1',
  inputBorder: '#64748B',
  text: '#111827',
  textSecondary: '#4B5563',
  textOnDark: '#FFFFFF',
  danger: '#B91C1C',
  cameraBackground: '#1C1917',
  backdrop: 'rgba(17, 24, 39, 0.7)',
  transparent: 'transparent',
};

/** Text and fill pairs. Each keeps a contrast of at least 7:1, for sunlight. */
export const tones = {
  low: { text: '#7F1D1D', fill: '#FEE2E2' },
  medium: { text: '#713F12', fill: '#FEF9C3' },
  high: { text: '#14532D', fill: '#DCFCE7' },
  uncertain: { text: '#7C2D12', fill: '#FFFBEB', border: '#B45309' },
  error: { text: '#7F1D1D', fill: '#FEF2F2', border: '#B91C1C' },
  advice: { text: '#1E3A8A', fill: '#EFF6FF' },
  success: { text: '#14532D', fill: '#DCFCE7' },
  selected: { text: '#FFFFFF', fill: '#166534', border: '#166534' },
  neutral: { text: '#374151', fill: '#F1F5F9' },
  dark: { text: '#FFFFFF', fill: '#44403C' },
  accent: { text: '#012B13', fill: '#C8D94D' },
  blue: { text: '#1E3A8A', fill: '#DBEAFE' },
  brown: { text: '#7C2D12', fill: '#FEF3C7' },
};

/** One family per weight: Android ignores `fontWeight` for a font loaded at run time. */
export const fonts = { regular: 'AnekKannada_500Medium', bold: 'AnekKannada_700Bold' };

export const fontSizes = { caption: 14, small: 16, body: 18, title: 22, figure: 28, display: 40 };

/** Kannada conjuncts are clipped below this multiple of the font size. */
export const LINE_HEIGHT_RATIO = 1.5;

/** Anek sits above the centre of its line by this multiple of the font size. */
export const BASELINE_OFFSET_RATIO = 0.12;

/** The largest system font scale that is applied. Every screen fits 320 dp at this scale. */
export const MAX_FONT_SCALE = 1.3;

export const radii = { input: 12, button: 14, card: 18, hero: 22, pill: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const borders = { thin: 1, thick: 2 };

export const iconSizes = { small: 18, medium: 24, large: 32, hero: 56 };

export const pictureSizes = {
  badge: 26,
  small: 32,
  medium: 52,
  large: 72,
  feature: 112,
  hero: 168,
};

export const touchSizes = { minimum: 48, primary: 56, shutter: 80 };

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const shadows = {
  card: '0 1px 5px rgba(17, 24, 39, 0.07)',
  raised: '0 4px 16px rgba(17, 24, 39, 0.3)',
};
