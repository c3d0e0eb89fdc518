import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type PaletteName } from './colors';

export interface Theme {
  name: PaletteName;
  colors: Colors;
  textScale: number;
  direction: 'ltr' | 'rtl';
  reducedMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  name: 'light',
  colors: PALETTES.light,
  textScale: 1,
  direction: 'ltr',
  reducedMotion: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** `const useStyles = makeStyles(({ colors }) => ({ … }))`. The sheet is built once for each theme. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet & StyleSheet.NamedStyles<Sheet>,
): () => Sheet {
  const sheets = new WeakMap<Theme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
