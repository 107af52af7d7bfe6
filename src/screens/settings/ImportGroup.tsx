import { useTranslation } from 'react-i18next';
import { SettingsGroup, SettingsRow, showToast } from '../../components';
import { usePlatform } from '../../platform';
import { useActions, useRecords, useUploads } from '../../store';
import { ImportProgress, ImportUpload } from './ImportProgress';
import { ImportResult } from './ImportResult';

export function ImportGroup() {
  const { t } = useTranslation('account');
  const { pickers } = usePlatform();
  const actions = useActions();
  const upload = useUploads().find(item => item.type === 'imports');
  const latest = [...useRecords('imports')]
    .sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    )
    .at(-1);
  const isRunning = latest?.processState === 'pending';

  async function chooseArchive() {
    try {
      const file = await pickers.pickFile('zip');
      if (file) {
        if (upload) {
          actions.cancelUpload(upload.id);
        }
        actions.importNotes(file);
      }
    } catch {
      showToast({ message: t('import.pickFailed'), isError: true });
    }
  }

  return (
    <>
      <SettingsGroup
        caption={t('import.caption')}
        footer={t('import.description')}
      >
        <SettingsRow
          icon="tray-arrow-down"
          label={t('import.action')}
          isDisabled={isRunning || upload?.failure === null}
          onPress={chooseArchive}
        />
      </SettingsGroup>
      {upload && <ImportUpload upload={upload} />}
      {!upload && isRunning && <ImportProgress record={latest} />}
      {!upload && latest && !isRunning && (
        <ImportResult key={latest.id} record={latest} />
      )}
    </>
  );
}
