import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';
import type { IconAction } from './action';

/** What the navigator or split view around a screen provides to it. */
export type ScreenFrame = {
  /** The header's left button: menu, back, or none. */
  leadingAction: IconAction | null;
  /** Pops the screen, or clears the selection when the screen is a detail pane. */
  close: () => void;
  /** Height of the tab bar and status pills above the bottom safe area. */
  floatingControlsHeight: number;
};

export const ScreenFrameContext = createContext<ScreenFrame>({
  leadingAction: null,
  close: () => {},
  floatingControlsHeight: 0,
});

export function useScreenFrame(): ScreenFrame {
  return useContext(ScreenFrameContext);
}

/** The distances that keep content clear of the overlay header and the floating controls. */
export function useContentInsets(): { top: number; bottom: number } {
  const safeArea = useSafeAreaInsets();
  const { floatingControlsHeight } = useScreenFrame();
  return {
    top: safeArea.top + sizes.headerHeight,
    bottom: safeArea.bottom + floatingControlsHeight,
  };
}
