import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components';
import { ExportGroup } from './ExportGroup';
import { ImportGroup } from './ImportGroup';

export function DataSettingsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('settings.data')}>
      <ScrollContent>
        <ExportGroup />
        <ImportGroup />
      </ScrollContent>
    </Screen>
  );
}
