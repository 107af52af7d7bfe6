import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../theme';

export type WindowLayout = {
  /** A list and its detail fit side by side. */
  isSplit: boolean;
  /** The menu is a fixed sidebar, and there is no tab bar. */
  hasSidebar: boolean;
  /** Optional panels start collapsed. */
  isShort: boolean;
};

/** Follows the window, not the device, so that split screen gets the layout that fits. */
export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isSplit =
    width >= breakpoints.splitWidth &&
    Math.min(width, height) >= breakpoints.splitShortSide;
  return {
    isSplit,
    hasSidebar: isSplit && width >= breakpoints.sidebarWidth,
    isShort: height < breakpoints.shortHeight,
  };
}
