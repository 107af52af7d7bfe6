import { sizes, spacing } from '../theme';

/** The height that the tab bar covers above the bottom safe area. */
export const TAB_BAR_RESERVE = sizes.tabBarHeight + spacing.md;
