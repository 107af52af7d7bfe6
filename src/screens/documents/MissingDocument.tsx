import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, useScreenFrame } from '../../components';

export function MissingDocument() {
  const { t } = useTranslation(['documents', 'common']);
  const { close } = useScreenFrame();
  return (
    <Screen title="" isInset>
      <EmptyState
        icon="file-remove-outline"
        title={t('missingTitle')}
        action={{ label: t('common:close'), onPress: close }}
      />
    </Screen>
  );
}
