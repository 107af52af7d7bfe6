import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { usePlatform } from '../../platform';
import { usePreferences, useWorkspace } from '../../store';
import { formatRange } from './formatDigest';

/** Notifies when a digest that this device knew as pending becomes ready. */
export function DigestsBackground() {
  const { t } = useTranslation('digests');
  const { notifications } = usePlatform();
  const { tables } = useWorkspace();
  const { notifyDigests } = usePreferences();

  useEffect(() => {
    if (!notifyDigests) {
      return;
    }
    return tables.digests.subscribe(changes => {
      for (const { id, previous, current } of changes) {
        if (
          previous?.processState === 'pending' &&
          current?.processState === 'done'
        ) {
          const title = t('readyTitle');
          notifications
            .display({
              id: `digest-${id}`,
              channel: 'digest',
              title,
              body: formatRange(current),
              url: `daymark://digest/${id}`,
            })
            .catch(() => showToast({ message: title }));
        }
      }
    });
  }, [notifications, notifyDigests, t, tables]);
  return null;
}
