import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorBoundary,
  ScreenFrameContext,
  type ScreenFrame,
} from '../components';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { isDestination } from './destinations';
import { StatusPillsHeightContext } from './StatusPills';

/** Gives a stack screen its back button and bottom inset, and contains its render errors. */
export function StackScreenFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  const { hasSidebar } = useWindowLayout();
  const floatingControlsHeight = useContext(StatusPillsHeightContext);

  const frame = useMemo<ScreenFrame>(() => {
    const close = () => navigation.goBack();
    const getLeadingAction = (): ScreenFrame['leadingAction'] => {
      if (name === 'Workspace' || (hasSidebar && isDestination(name))) {
        return null;
      }
      if (name === 'Recorder' || name === 'Paywall') {
        return {
          icon: name === 'Recorder' ? 'chevron-down' : 'close',
          label: t('close'),
          onPress: close,
        };
      }
      return { icon: 'arrow-left', label: t('back'), onPress: close };
    };
    return { leadingAction: getLeadingAction(), close, floatingControlsHeight };
  }, [floatingControlsHeight, hasSidebar, name, navigation, t]);

  return (
    <ScreenFrameContext value={frame}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </ScreenFrameContext>
  );
}
