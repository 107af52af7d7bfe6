import { useWindowDimensions } from 'react-native';
import { fontScaleLimits, typography, type TextVariant } from '../theme';

/** The system font scale, up to the limit that `Text` applies. */
export function useFontScale(
  limit: keyof typeof fontScaleLimits = 'content',
): number {
  return Math.min(useWindowDimensions().fontScale, fontScaleLimits[limit]);
}

/** Whether text is scaled past what bars and cards of a fixed size allow. */
export function useIsLargeText(): boolean {
  return useFontScale() > fontScaleLimits.fixed;
}

/** How far the font scale moves the middle of a first line down; the top margin of an icon beside it. */
export function useFirstLineOffset(variant: TextVariant): number {
  return ((useFontScale() - 1) * typography[variant].lineHeight) / 2;
}
