import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../navigation';
import { usePlatform } from '../../platform';
import { useWorkspace } from '../../store';
import { showToast } from '../Toast';
import type { Suggestion } from './bridgeProtocol';
import type { PageRequest } from './EditorBridge';

type Options = {
  onSizeLimitReached: () => void;
  onSuggestionSelected: (suggestion: Suggestion) => void;
};

/** Returns the function that carries out what the page asks of the app. */
export function usePageRequests({
  onSizeLimitReached,
  onSuggestionSelected,
}: Options): (request: PageRequest) => void {
  const { t } = useTranslation('note');
  const { links } = usePlatform();
  const { resolveEntity } = useWorkspace();
  const pushScreen = usePushScreen();

  return request => {
    switch (request.type) {
      case 'openLink':
        return links
          .openUrl(request.href)
          .catch(() =>
            showToast({ message: t('link.openFailed'), isError: true }),
          );
      case 'openEntity':
        return pushScreen('Entity', {
          entityId: resolveEntity(request.entityId)?.id ?? request.entityId,
        });
      case 'sizeLimitReached':
        return onSizeLimitReached();
      case 'suggestionSelected':
        return onSuggestionSelected(request.suggestion);
    }
  };
}
