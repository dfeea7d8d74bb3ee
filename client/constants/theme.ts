const lightColors = {
  heroBackground: '#172A46',
  heroCard: '#172A46',
  heroMuted: '#22395C',
  onHero: '#FFF4E6',
  onHeroSecondary: '#C9CBE0',
  onHeroMuted: '#46557A',
  background: '#F0EEFB',
  surface: '#FFFBF5',
  surfaceMuted: '#E5E1F5',
  /** On surfaceMuted, and lighter than it in both palettes. */
  surfaceRaised: '#FFFBF5',
  border: '#D9D3EC',
  outline: '#827CA6',
  text: '#172A46',
  textSecondary: '#53577A',
  primary: '#B5492B',
  onPrimary: '#FFFFFF',
  primarySoft: '#FCEBE2',
  success: '#0F6E5C',
  successSoft: '#DDF3EE',
  warning: '#775000',
  warningSoft: '#FDF0CF',
  accent: '#F4BE45',
  onAccent: '#172A46',
  chart: '#5546A8',
  flowerCentre: '#D9714E',
  leaf: '#5BB7A6',
  leafShade: '#3E8F82',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  ...lightColors,
  heroBackground: '#0E1A2C',
  heroCard: '#283B5C',
  background: '#0E1A2C',
  surface: '#1A2B46',
  surfaceMuted: '#283B5C',
  surfaceRaised: '#4A5F88',
  border: '#31466A',
  outline: '#7F8DB0',
  text: '#FFF4E6',
  textSecondary: '#B9BDD8',
  primary: '#F2977A',
  onPrimary: '#172A46',
  primarySoft: '#432F38',
  success: '#7AD3BF',
  successSoft: '#17403F',
  warning: '#F4CE7A',
  warningSoft: '#3F3826',
  chart: '#B7ADF7',
};

export const PALETTES = { light: lightColors, dark: darkColors };

/** Color pairs with a text contrast of at least 4.5:1 in both palettes. */
export const TONES = {
  neutral: { background: 'surfaceMuted', text: 'textSecondary', icon: 'chart' },
  primary: { background: 'primarySoft', text: 'primary', icon: 'primary' },
  success: { background: 'successSoft', text: 'success', icon: 'success' },
  warning: { background: 'warningSoft', text: 'warning', icon: 'warning' },
  accent: { background: 'accent', text: 'onAccent', icon: 'onAccent' },
} satisfies Record<string, Record<'background' | 'text' | 'icon', ColorToken>>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const SCREEN_PADDING = 20;
export const RADII = { tile: 16, option: 18, card: 24, sheet: 28, pill: 999 };
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 52;
export const DURATIONS_MS = { short: 150, long: 300 };

export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;
