import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, useScreenFrame } from '../../components';
import { MissingRecordsState } from '../shared/MissingRecordsState';

export function MissingDocument() {
  const { t } = useTranslation(['documents', 'common']);
  const { close } = useScreenFrame();
  return (
    <Screen title="" isInset>
      <MissingRecordsState type="documents">
        <EmptyState
          icon="file-remove-outline"
          title={t('missingTitle')}
          action={{ label: t('common:close'), onPress: close }}
        />
      </MissingRecordsState>
    </Screen>
  );
}
