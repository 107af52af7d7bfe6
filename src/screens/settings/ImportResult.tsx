import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Import } from '../../api';
import { Banner, SettingsGroup, SettingsRow } from '../../components';
import { formatDate } from '../../i18n/formatDate';

const PAGE_SIZE = 25;

export function ImportResult({ record }: { record: Import }) {
  const { t } = useTranslation('account');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { createdAt, processState, importedCount, skippedCount, skippedFiles } =
    record;
  const visibleFiles = skippedFiles.slice(0, visibleCount);
  const hiddenCount = skippedCount - visibleFiles.length;
  const hasFailed = processState === 'failed';
  const successTone = importedCount > 0 ? 'success' : 'neutral';
  const tone = hasFailed ? 'danger' : successTone;

  return (
    <>
      <Banner
        tone={tone}
        icon={tone === 'success' ? 'check-circle-outline' : undefined}
        title={t('import.imported', { count: importedCount })}
        message={
          hasFailed
            ? t('import.failed')
            : t('import.result', {
                date: formatDate(createdAt, 'dayMonthYear'),
              })
        }
      />
      {skippedCount > 0 && (
        <SettingsGroup
          caption={t('import.skipped', { count: skippedCount })}
          footer={
            hiddenCount > 0
              ? t('import.unlisted', { count: hiddenCount })
              : undefined
          }
        >
          {visibleFiles.map(({ path, reason }, index) => (
            <SettingsRow
              key={index}
              icon="file-outline"
              label={path}
              description={t(`import.reasons.${reason}`)}
            />
          ))}
          {visibleCount < skippedFiles.length && (
            <SettingsRow
              icon="chevron-down"
              label={t('import.showMore')}
              accessory="none"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </SettingsGroup>
      )}
    </>
  );
}
