import { getTextDirection } from '@nearhand/shared/i18n';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DirectionalView } from '../components/common/DirectionalView';
import { AppStatusBar } from '../components/common/AppStatusBar';
import { usePreferences } from '../hooks/usePreferences';
import { useSystemReducesMotion } from '../hooks/useSystemReducesMotion';
import { PALETTES, ThemeContext, type Theme } from '../theme';
import { createPaperTheme } from '../theme/library-themes';

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const [{ theme: choice, textScale, language, reducedMotion: prefersReducedMotion }] = usePreferences();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = choice === 'system' ? system : choice;
  const reducedMotion = useSystemReducesMotion() || prefersReducedMotion;
  const theme = useMemo<Theme>(
    () => ({ name, colors: PALETTES[name], textScale, direction: getTextDirection(language), reducedMotion }),
    [name, textScale, language, reducedMotion],
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = name === 'dark' ? 'dark' : 'light';
  }, [language, name]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={useMemo(() => createPaperTheme(theme), [theme])}>
        <AppStatusBar style={name === 'dark' ? 'light' : 'dark'} />
        <DirectionalView style={{ backgroundColor: theme.colors.page }}>{children}</DirectionalView>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
