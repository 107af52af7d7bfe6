import type { StrokeColor } from '../api/schema.gen';
import type { ColorName } from './palette';

export const documentSizes = {
  thumbnail: 56,
  maxImageHeight: 440,
  minTextHeight: 96,
  swatch: 20,
} as const;

export const strokeColors: Record<StrokeColor, ColorName> = {
  ink: 'heading',
  blue: 'link',
  green: 'success',
  red: 'danger',
  amber: 'warning',
};

/** Highlighter ink is lighter than the pen's colour of the same name. */
export const highlighterColors: Record<StrokeColor, string> = {
  ink: '#9ca3af',
  blue: '#60a5fa',
  green: '#4ade80',
  red: '#f87171',
  amber: '#facc15',
};

export const highlighterOpacity = 0.4;
