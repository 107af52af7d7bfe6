import { StyleSheet } from 'react-native';
import type { ColorScheme, Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook that runs `createStyles` at most once for each colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create<Styles>(
      createStyles(theme),
    ));
  };
}
