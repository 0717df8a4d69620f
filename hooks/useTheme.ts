import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/colors';

import { usePreferencesStore } from './usePreferencesStore';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export function useTheme(): Theme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: THEME_COLORS[scheme] };
}

/** Builds one style sheet per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(buildStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
