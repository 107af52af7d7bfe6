import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform';
import { useWidgetUpdates } from '../widget/useWidgetUpdates';
import { useSharedItems } from './useSharedItems';

const SHORTCUTS = [
  { kind: 'capture', url: 'daymark://capture' },
  { kind: 'record', url: 'daymark://record' },
  { kind: 'newTask', url: 'daymark://new-task' },
] as const;

/** Feeds the widgets and the icon's shortcuts, and takes in what other apps share. */
export function DeviceIntegrations() {
  const { t } = useTranslation('widget');
  const { shortcuts } = usePlatform();
  useWidgetUpdates();
  useSharedItems();

  useEffect(() => {
    shortcuts.setItems(
      SHORTCUTS.map(item => ({ ...item, title: t(`shortcuts.${item.kind}`) })),
    );
  }, [shortcuts, t]);

  return null;
}
