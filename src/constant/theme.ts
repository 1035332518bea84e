const LIGHT = {
  page: '#FFFFFF',
  surface: '#F2F2F5',
  tint: '#EBF5FF',
  text: '#141418',
  textMuted: '#4D4D59',
  accent: '#0848AA',
  accentPressed: '#073C8B',
  onFill: '#FFFFFF',
  danger: '#A00819',
  notice: '#FDDDBF',
  border: '#7A7A88',
  street: '#555562',
  touchedStreet: '#B85400',
  scrim: '#00000080',
};

const DARK: typeof LIGHT = {
  page: '#141418',
  surface: '#232328',
  tint: '#0B2447',
  text: '#F7F7F9',
  textMuted: '#C5C5CE',
  accent: '#8EC2FF',
  accentPressed: '#B2D7FF',
  onFill: '#141418',
  danger: '#FFA3AD',
  notice: '#4A2400',
  border: '#9797A6',
  street: '#C5C5CE',
  touchedStreet: '#FF9D0A',
  scrim: '#00000080',
};

const TYPE = {
  small: {size: 16, lineHeight: 24},
  body: {size: 18, lineHeight: 26},
  title: {size: 20, lineHeight: 28},
  large: {size: 24, lineHeight: 32},
  figure: {size: 48, lineHeight: 56},
};

export const FONT = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  bold: 'PretendardStd-Bold',
};

export const GUTTER = 20;
/** On a tablet, text is kept to a column this wide. */
export const READABLE_WIDTH = 640;

export type Colour = keyof typeof LIGHT;

export interface Theme {
  scheme: 'light' | 'dark';
  colour: typeof LIGHT;
  type: typeof TYPE;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {scheme: 'light', colour: LIGHT, type: TYPE},
  dark: {scheme: 'dark', colour: DARK, type: TYPE},
};

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}
