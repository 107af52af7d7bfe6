import { darkPalette, lightPalette, type Palette } from './palette';
import { radii, sizes, spacing, typography } from './tokens';

function selectWidgetColors(palette: Palette) {
  return {
    background: palette.surface,
    text: palette.heading,
    mutedText: palette.muted,
    urgent: palette.danger,
  } as Record<'background' | 'text' | 'mutedText' | 'urgent', `#${string}`>;
}

export const widgetPalettes = {
  light: selectWidgetColors(lightPalette),
  dark: selectWidgetColors(darkPalette),
};

export const widgetLayout = {
  padding: spacing.lg,
  gap: spacing.sm,
  radius: radii.dialog,
  markerSize: 14,
  markerBorderWidth: sizes.borderThick,
  bulletSize: sizes.calendarDot,
  bodySize: typography.section.fontSize,
  countSize: typography.display.fontSize,
};
