import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../navigation';
import { usePlatform } from '../../platform';
import { useWorkspace } from '../../store';
import { showToast } from '../Toast';
import type { PageRequest } from './EditorBridge';

/** Returns the function that carries out what the page asks of the app. */
export function usePageRequests(
  onSizeLimitReached: () => void,
): (request: PageRequest) => void {
  const { t } = useTranslation('note');
  const { links } = usePlatform();
  const { resolveEntity } = useWorkspace();
  const pushScreen = usePushScreen();

  return request => {
    if (request.type === 'openLink') {
      links
        .openUrl(request.href)
        .catch(() =>
          showToast({ message: t('link.openFailed'), isError: true }),
        );
    } else if (request.type === 'sizeLimitReached') {
      onSizeLimitReached();
    } else {
      pushScreen('Entity', {
        entityId: resolveEntity(request.entityId)?.id ?? request.entityId,
      });
    }
  };
}
