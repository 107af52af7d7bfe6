import { darkPalette, lightPalette, type Palette } from './palette';
import {
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from './tokens';

export type ColorScheme = 'light' | 'dark';
export type Appearance = 'system' | ColorScheme;

function createTheme(scheme: ColorScheme, colors: Palette) {
  return {
    scheme,
    colors,
    spacing,
    radii,
    sizes,
    typography,
    shadows,
    opacities,
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightPalette),
  dark: createTheme('dark', darkPalette),
};
