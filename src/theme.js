import { HankenGrotesk_800ExtraBold } from '@expo-google-fonts/hanken-grotesk/800ExtraBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const FONT_FILES = {
  HankenGrotesk_800ExtraBold,
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  // The icon component would otherwise load it after the first frame, which then has no icons.
  Ionicons,
  JetBrainsMono_500Medium,
};

export const fonts = {
  heading: 'HankenGrotesk_800ExtraBold',
  regular: 'IBMPlexSans_400Regular',
  semiBold: 'IBMPlexSans_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
};

export const typography = {
  clock: { fontFamily: fonts.heading, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 37, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 21 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: fonts.mono, fontSize: 24, lineHeight: 30 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { chip: 4, control: 8, card: 12, sheet: 24 };
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

// Each tone (neutral, success, warning, danger, info) has a text colour and a tint, such as danger and dangerTint.
const lightColors = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  inset: '#F1F3F5',
  text: '#0A0A0A',
  secondary: '#4B5563',
  muted: '#646B78',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  primary: '#0A0A0A',
  onPrimary: '#FFFFFF',
  accent: '#0033A0',
  hero: '#0033A0',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9D6F5',
  heroLine: '#FFFFFF33',
  neutral: '#4B5563',
  neutralTint: '#F1F3F5',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',
  badge: '#EF4444',
  scrim: '#0A0A0A80',
  // Scans, signatures and illustrations keep the colours of paper in both themes.
  sheetOfPaper: '#FFFFFF',
  ink: '#0A0A0A',
  parchment: '#F4EEDC',
  parchmentLine: '#BFB38E',
};

const darkColors = {
  ...lightColors,
  background: '#0A0A0A',
  surface: '#16181C',
  inset: '#22252B',
  text: '#F8F9FA',
  secondary: '#C3C8D0',
  muted: '#9CA3AF',
  border: '#2A2E35',
  inputBorder: '#3F444D',
  primary: '#F8F9FA',
  onPrimary: '#0A0A0A',
  accent: '#8FB0FF',
  hero: '#0B2A6F',
  neutral: '#C3C8D0',
  neutralTint: '#22252B',
  success: '#6EE7B7',
  successTint: '#06281E',
  warning: '#FCD34D',
  warningTint: '#2E2106',
  danger: '#FCA5A5',
  dangerTint: '#321010',
  info: '#93C5FD',
  infoTint: '#0E1F3D',
  scrim: '#000000B3',
};

export const THEMES = { light: { isDark: false, colors: lightColors }, dark: { isDark: true, colors: darkColors } };

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives buildStyles(colors) for the current theme. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
