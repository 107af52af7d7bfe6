import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import type { IconAction } from '../components';
import { useLatestRef } from '../hooks/useLatestRef';

export type TabAction = IconAction & {
  /** The tab has no detail pane now, so beside the sidebar its button goes to the window's corner. */
  isFullWidth?: boolean;
};

export const SetTabActionContext = createContext<
  ((routeKey: string, action: TabAction) => void) | null
>(null);

/** Sets the floating action button of the calling tab. Does nothing on a screen outside the tabs. */
export function useTabAction({
  icon,
  label,
  isDisabled,
  isFullWidth,
  onPress,
}: TabAction): void {
  const setTabAction = useContext(SetTabActionContext);
  const { key } = useRoute();
  const onPressRef = useLatestRef(onPress);
  useEffect(() => {
    setTabAction?.(key, {
      icon,
      label,
      isDisabled,
      isFullWidth,
      onPress: () => onPressRef.current(),
    });
  }, [icon, isDisabled, isFullWidth, key, label, onPressRef, setTabAction]);
}
