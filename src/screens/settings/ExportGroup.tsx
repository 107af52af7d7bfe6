import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Banner,
  SettingsGroup,
  SettingsRow,
  showToast,
} from '../../components';
import { getToday } from '../../domain/calendarDate';
import { usePlatform } from '../../platform';
import { useSyncStatus, useWorkspace } from '../../store';
import { useTheme } from '../../theme';
import { describeRequestError } from './requestErrors';

export function ExportGroup() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { files } = usePlatform();
  const { downloads } = useWorkspace();
  const unsentCount = useSyncStatus(status => status.unsentCount);
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function exportWorkspace() {
    setIsExporting(true);
    setErrorMessage(null);
    try {
      const path = await downloads.downloadExport();
      const name = `daymark-${getToday()}.zip`;
      const isSaved = await files
        .saveCopy({ path, name, mimeType: 'application/zip' })
        .finally(() => files.remove(path));
      if (isSaved) {
        showToast({ message: t('export.done') });
      }
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    }
    setIsExporting(false);
  }

  return (
    <>
      <SettingsGroup
        caption={t('export.caption')}
        footer={t('export.description')}
      >
        <SettingsRow
          icon="tray-arrow-up"
          label={t(isExporting ? 'export.progress' : 'export.action')}
          description={
            unsentCount > 0
              ? t('export.unsent', { count: unsentCount })
              : undefined
          }
          trailing={
            isExporting && (
              <ActivityIndicator aria-hidden color={colors.muted} />
            )
          }
          accessory={isExporting ? 'none' : 'chevron'}
          isDisabled={isExporting}
          onPress={exportWorkspace}
        />
      </SettingsGroup>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </>
  );
}
