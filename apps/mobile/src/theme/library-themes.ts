import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function createPaperTheme({ name, colors, reducedMotion }: Theme): MD3Theme {
  const base = name === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { surface, primary } = colors;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: primary.fill,
      onPrimary: colors.onFill,
      primaryContainer: primary.tint,
      onPrimaryContainer: primary.text,
      secondary: primary.fill,
      secondaryContainer: primary.tint,
      onSecondaryContainer: primary.text,
      tertiary: colors.accent,
      inversePrimary: colors.accent,
      background: colors.page,
      surface,
      surfaceVariant: colors.neutral.tint,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.error.text,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    dark: name === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary.text,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error.fill,
    },
  };
}
