import { DefaultTheme, type Theme } from '@react-navigation/native';

import { type ColorScheme, THEME_COLORS } from '@/constants/colors';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = THEME_COLORS[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.negativeFill,
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
