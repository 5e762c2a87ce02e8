/** Colors that are the same in both schemes. */
export const BRAND_COLORS = {
  navy: '#081A51',
  navyTrack: '#2E4187',
  white: '#FFFFFF',
  mutedOnNavy: '#C3CDEE',
  fuzz: '#FFC94D',
  done: '#30DA88',
  scrim: 'rgba(4, 9, 31, 0.5)',
  translucent: 'rgba(255, 255, 255, 0.2)',
  translucentNavy: 'rgba(8, 26, 81, 0.7)',
};

export const CONFETTI_COLORS = ['#017EFA', '#30DA88', '#FD1F9B', '#FFC94D', '#51CBFF'];

const LIGHT_COLORS = {
  ...BRAND_COLORS,
  page: '#FFFFFF',
  field: '#F5F7FB',
  brand: '#081A51',
  heading: '#1B2B65',
  body: '#1C1F37',
  secondary: '#5D6377',
  action: '#006BD6',
  onAction: '#FFFFFF',
  selected: '#081A51',
  hairline: '#E3E7F1',
  outline: '#8089A3',
  quick: '#0B7A47',
  quickSurface: '#EAFBF3',
  medium: '#005FBF',
  mediumSurface: '#E5F2FF',
  deep: '#5B3FC4',
  deepSurface: '#F0ECFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  page: '#0A1233',
  field: '#131F4A',
  brand: '#1B2B65',
  heading: '#EEF2FF',
  body: '#EEF2FF',
  secondary: '#A9B4D8',
  action: '#6DB6FF',
  onAction: '#081A51',
  selected: '#EEF2FF',
  hairline: '#26397C',
  outline: '#8089A3',
  quick: '#6FEAB0',
  quickSurface: '#0D3336',
  medium: '#8CC7FF',
  mediumSurface: '#102C5C',
  deep: '#C4B5FF',
  deepSurface: '#2A2363',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

export const FONTS = {
  regular: 'Nunito-Regular',
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const RADII = { chip: 6, control: 8, card: 10, sheet: 18 };
export const SCREEN_PADDING = 16;
export const MIN_TARGET_SIZE = 44;

/** Centers content in a readable column on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
