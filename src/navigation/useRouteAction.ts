import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onAction` once each time a link opens this screen with that `action` parameter. */
export function useRouteAction(
  action: 'newTask' | 'showOpen' | 'record' | 'capture',
  onAction: () => void,
): void {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isRequested =
    !!params && 'action' in params && params.action === action;
  const handleAction = useEffectEvent(onAction);
  useEffect(() => {
    if (isRequested) {
      navigation.dispatch(CommonActions.setParams({ action: undefined }));
      handleAction();
    }
  }, [isRequested, navigation]);
}
