import { useTranslation } from 'react-i18next';
import { MAX_NOTE_HTML_LENGTH } from '../../domain/noteHtml';
import { usePushScreen } from '../../navigation';
import { usePlatform } from '../../platform';
import { useWorkspace } from '../../store';
import { showToast } from '../Toast';
import type { PageRequest } from './EditorBridge';

/** Returns the function that carries out what the page asks of the app. */
export function usePageRequests(): (request: PageRequest) => void {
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
      showToast({
        message: t('sizeLimit', { limit: MAX_NOTE_HTML_LENGTH }),
        isError: true,
      });
    } else {
      pushScreen('Entity', {
        entityId: resolveEntity(request.entityId)?.id ?? request.entityId,
      });
    }
  };
}
