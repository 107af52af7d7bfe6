import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Appearance, type Theme } from './theme';

const ThemeContext = createContext<Theme>(themes.light);

type Props = { appearance: Appearance; children: ReactNode };

/** Providers nest, so a screen can force one scheme. */
export function ThemeProvider({ appearance, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
