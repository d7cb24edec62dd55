import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F7F4F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EDE7',
  surfaceRaised: '#FFFFFF',
  border: '#E2DBD6',
  divider: '#EDE7E1',
  inputBorder: '#978983',
  text: '#1C1414',
  textSecondary: '#6F625E',
  primary: '#D4A44C',
  onPrimary: '#1C1414',
  selected: '#14304D',
  onSelected: '#FFFFFF',
  accent: '#85570F',
  accentBackground: '#F7EEDD',
  success: '#2C6B44',
  successBackground: '#EAF4ED',
  warning: '#93470B',
  warningBackground: '#FCEBD9',
  danger: '#B42318',
  dangerBackground: '#FDECEC',
  heroStart: '#1F4265',
  heroEnd: '#0B1F33',
  heroBorder: '#14304D',
  heroMuted: '#4A6178',
  onHero: '#FFFFFF',
  onHeroSecondary: '#BCC9D6',
  brand: '#14304D',
  chartStrong: '#14304D',
  chartMuted: '#D9D0C9',
  chartGreen: '#3A7D52',
  chartOrange: '#DD7424',
  chartRed: '#C8402A',
  chartMaroon: '#7D1D16',
  backdrop: '#0B1F3380',
  shadow: '#1C14140F',
  // A signature is dark ink on white paper in both schemes.
  paper: '#FFFFFF',
  ink: '#14304D',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#111827',
  surface: '#1A2235',
  surfaceMuted: '#242F46',
  surfaceRaised: '#3A4766',
  border: '#2A3550',
  divider: '#242F46',
  inputBorder: '#6B7A96',
  text: '#F1F5F9',
  textSecondary: '#B0BAC9',
  selected: '#F1F5F9',
  onSelected: '#111827',
  accent: '#E0B86D',
  accentBackground: '#3A311C',
  success: '#8FCBA5',
  successBackground: '#1B3527',
  warning: '#F2B27A',
  warningBackground: '#3D2A17',
  danger: '#FCA5A5',
  dangerBackground: '#422226',
  heroBorder: '#2A3550',
  chartStrong: '#D4A44C',
  chartMuted: '#4A5878',
  chartGreen: '#5FAE7C',
  chartRed: '#EF6655',
  chartMaroon: '#D6649A',
  backdrop: '#000000A6',
  shadow: '#00000033',
};

export const themes = { light: lightColors, dark: darkColors };

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radii = { tile: 12, control: 14, card: 20, hero: 22, sheet: 28, pill: 999 };
export const sizes = {
  touchTarget: 44,
  control: 52,
  tabBar: 58,
  contentWidth: 720,
  sheetWidth: 560,
  listPaneWidth: 380,
  tabletWidth: 768,
  regularHeight: 480,
};
export const MOTION_DURATION_MS = 240;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  input: { fontFamily: fonts.regular, fontSize: 16 },
} satisfies Record<string, TextStyle>;
