import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { badge: 8, control: 12, card: 14, bubble: 18, sheet: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

export const fontFamilies = { regular: 'Roboto_400Regular', medium: 'Roboto_500Medium', bold: 'Roboto_700Bold' };

export const typography = {
  amount: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  tabTitle: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32 },
  sheetTitle: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  amountSuffix: { fontFamily: fontFamilies.medium, fontSize: 20 },
  section: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 21 },
  message: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** The text style of an input. It has no lineHeight, which misaligns a single-line input on iOS. */
export const inputTypography: TextStyle = {
  fontFamily: fontFamilies.regular,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'violet' | 'neutral';

const fixedColors = {
  brand: '#0A37F0',
  onPrimary: '#FFFFFF',
  onHeaderSecondary: '#D5DDFD',
  headerOverlay: 'rgba(255, 255, 255, 0.2)',
  /** A filled area inside a primary fill: a quote in the user's own bubble. */
  primaryInset: 'rgba(0, 0, 0, 0.2)',
  highlight: 'rgba(31, 102, 242, 0.25)',
  alertFill: '#D92329',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

const lightColors = {
  ...fixedColors,
  header: '#0A37F0',
  primary: '#0A37F0',
  background: '#EFF0F4',
  surface: '#FFFFFF',
  /** A filled area inside a surface: an input, a quote, a file. */
  inset: '#EFF0F4',
  divider: '#E4E6EB',
  outline: '#C9CDD6',
  chipOutline: '#DCDFE6',
  createButton: '#2E3138',
  selectedSegment: '#FFFFFF',
  text: '#111318',
  textSecondary: '#626874',
  info: '#145BEB',
  infoBackground: '#E8EFFE',
  success: '#19743F',
  successBackground: '#E9F3EC',
  warning: '#955900',
  warningBackground: '#FFF4E5',
  error: '#C81E23',
  errorBackground: '#FDECEA',
  violet: '#6B3FD4',
  violetBackground: '#F0EAFD',
  neutral: '#565C68',
  neutralBackground: '#E4E6EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  onHeaderSecondary: '#C7C7CC',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  header: '#1C1C1E',
  primary: '#1F66F2',
  background: '#000000',
  surface: '#1C1C1E',
  inset: '#2C2C2E',
  divider: '#2C2C2E',
  outline: '#48484A',
  chipOutline: '#3E3E41',
  createButton: '#48484A',
  selectedSegment: '#48484A',
  text: '#FFFFFF',
  textSecondary: '#A0A0A6',
  info: '#6AAEFF',
  infoBackground: '#16243A',
  success: '#30D158',
  successBackground: '#0E2716',
  warning: '#FFB340',
  warningBackground: '#2A1F08',
  error: '#FF6B61',
  errorBackground: '#36130F',
  violet: '#B79CFF',
  violetBackground: '#241A3D',
  neutral: '#B4B4BA',
  neutralBackground: '#2C2C2E',
};

type AppTheme = MD3Theme & { colors: Colors };

function buildTheme(base: MD3Theme, colors: Colors): AppTheme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceVariant: colors.divider,
      primaryContainer: colors.infoBackground,
      secondaryContainer: colors.infoBackground,
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors);

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
