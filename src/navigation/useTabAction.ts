import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import type { IconAction } from '../components';
import { useLatestRef } from '../hooks/useLatestRef';

export const SetTabActionContext = createContext<
  ((routeKey: string, action: IconAction) => void) | null
>(null);

/** Sets the floating action button of the calling tab. Does nothing on a screen outside the tabs. */
export function useTabAction({
  icon,
  label,
  isDisabled,
  onPress,
}: IconAction): void {
  const setTabAction = useContext(SetTabActionContext);
  const { key } = useRoute();
  const onPressRef = useLatestRef(onPress);
  useEffect(() => {
    setTabAction?.(key, {
      icon,
      label,
      isDisabled,
      onPress: () => onPressRef.current(),
    });
  }, [icon, isDisabled, key, label, onPressRef, setTabAction]);
}
