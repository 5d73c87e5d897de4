import { Platform, type TextStyle } from 'react-native';

const shared = {
  chart: '#8B5CF6',
  /** Text and icons on a gradient or a solid fill, in both schemes. */
  onFill: '#FFFFFF',
  brandFill: '#6A0DAD',
  greenFill: '#047857',
  orangeFill: '#C2410C',
  dangerFill: '#B91C1C',
  neutralFill: '#2D3748',
  /** Behind a picture shown full screen. */
  lightbox: '#000000',
};

const light = {
  ...shared,
  brand: '#6A0DAD',
  /** Text on `brand` or `orange`. */
  onBrand: '#FFFFFF',
  violet: '#7C3AED',
  brandTint: '#F5F0FF',
  orange: '#C2410C',
  orangeTint: '#FFF4ED',
  green: '#047857',
  greenTint: '#ECFDF5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  page: '#F7FAFC',
  /** The page behind photographs. */
  plain: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F1F3F7',
  border: '#E2E8F0',
  /** For decoration only: too faint for text. */
  faint: '#A0AEC0',
  text: '#11181C',
  secondary: '#4A5568',
  placeholder: '#667085',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  ...shared,
  brand: '#B794F4',
  onBrand: '#1A0B2E',
  violet: '#8B5CF6',
  brandTint: '#2E2144',
  orange: '#FF9A6B',
  orangeTint: '#3A2217',
  green: '#34D399',
  greenTint: '#12302A',
  warning: '#FCD34D',
  warningTint: '#3A2E10',
  danger: '#FCA5A5',
  dangerTint: '#3B1A1C',
  page: '#0F1213',
  plain: '#0F1213',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  border: '#3C3C3E',
  faint: '#6B7078',
  text: '#ECEDEE',
  secondary: '#B4B8BD',
  placeholder: '#9BA1A6',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** A meaning, as the colour of its text, the tint behind that, and a solid fill for `onFill`. */
export const TONES = {
  brand: { text: 'brand', tint: 'brandTint', fill: 'brandFill' },
  green: { text: 'green', tint: 'greenTint', fill: 'greenFill' },
  orange: { text: 'orange', tint: 'orangeTint', fill: 'orangeFill' },
  warning: { text: 'warning', tint: 'warningTint', fill: 'orangeFill' },
  danger: { text: 'danger', tint: 'dangerTint', fill: 'dangerFill' },
  neutral: { text: 'secondary', tint: 'inset', fill: 'neutralFill' },
} as const satisfies Record<string, Record<string, ColourName>>;
export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  hero: ['#047857', '#4C1D95', '#6A0DAD'],
  brand: ['#6A0DAD', '#7C3AED'],
  orange: ['#B93A08', '#CF4510'],
  green: ['#036B4E', '#048260'],
  danger: ['#B91C1C', '#CC2424'],
} as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.18)',
  brand: '0 4px 10px rgba(106, 13, 173, 0.3)',
  orange: '0 4px 10px rgba(194, 65, 12, 0.3)',
  green: '0 4px 10px rgba(4, 120, 87, 0.3)',
  danger: '0 4px 10px rgba(185, 28, 28, 0.3)',
} as const;

export const RADIUS = {
  badge: 6,
  input: 8,
  card: 12,
  feature: 16,
  pill: 20,
  sheet: 24,
  hero: 32,
  round: 999,
} as const;
export const SPACE = { tight: 4, small: 8, between: 12, gutter: 16, section: 24 } as const;

/** The least height and width of anything that can be pressed. */
export const TOUCH_TARGET = 44;
export const ROOMY_FROM = 360;
export const WIDE_FROM = 900;
export const RAIL_WIDTH = 208;
export const CONTENT_WIDTH = { narrow: 460, form: 720, wide: 1100, full: '100%' } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTH;

/**
 * Inter has no Chinese or Thai. A browser is told which font takes over and at what weight, and
 * not to thicken Inter, whose every weight is a family of its own.
 */
function face(family: string, fontWeight: TextStyle['fontWeight']): TextStyle {
  if (Platform.OS !== 'web') return { fontFamily: family };
  const inBrowser = { fontWeight, fontSynthesis: 'none' };
  return { fontFamily: `${family}, system-ui, 'Noto Sans Thai', Loma, sans-serif`, ...inBrowser };
}

export const FONTS = {
  regular: face('Inter_400Regular', '400'),
  medium: face('Inter_500Medium', '500'),
  semibold: face('Inter_600SemiBold', '600'),
  bold: face('Inter_700Bold', '700'),
  extrabold: face('Inter_800ExtraBold', '800'),
};

export const TYPE = {
  hero: { ...FONTS.extrabold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  figure: { ...FONTS.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  title: { ...FONTS.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  section: { ...FONTS.bold, fontSize: 18, lineHeight: 25 },
  row: { ...FONTS.semibold, fontSize: 16, lineHeight: 22 },
  label: { ...FONTS.semibold, fontSize: 14, lineHeight: 20 },
  body: { ...FONTS.regular, fontSize: 15, lineHeight: 22 },
  small: { ...FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...FONTS.regular, fontSize: 12, lineHeight: 17 },
  badge: {
    ...FONTS.extrabold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
