import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CardSection, Text, useConfirm } from '../../components';
import { usePlatform } from '../../platform';
import type { TableName, Upload } from '../../store';
import { createStyleHook } from '../../theme';
import { showRequestError } from '../settings/requestErrors';

const EXPLAINED_REASONS = [
  'too_large',
  'not_found',
  'deleted',
  'conflict',
  'unsupported_file',
  'limit_reached',
  'missing_file',
] as const;
const MAX_EXCERPT_LENGTH = 300;

interface Props {
  type: TableName;
  reason: Upload['failure'] | undefined;
  text: string;
  isShareable?: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function RejectedChange({
  type,
  reason,
  text,
  isShareable,
  onRetry,
  onDiscard,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['sync', 'common']);
  const { sharing } = usePlatform();
  const confirm = useConfirm();
  const title = t(`subjects.${type}`);
  const reasonKey = EXPLAINED_REASONS.find(item => item === reason) ?? 'other';

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle'),
      message: t('rejected.discardMessage'),
      confirmLabel: t('rejected.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <CardSection>
      <View>
        <Text variant="rowStrong">{title}</Text>
        <Text variant="metadata" color="warning">
          {t(`reasons.${reasonKey}`)}
        </Text>
      </View>
      {text !== '' && (
        <Text variant="callout" color="secondary" numberOfLines={3}>
          {text.slice(0, MAX_EXCERPT_LENGTH)}
        </Text>
      )}
      <View style={styles.actions}>
        {reason !== 'deleted' && (
          <Button
            isCompact
            variant="secondary"
            label={t('common:retry')}
            onPress={onRetry}
          />
        )}
        {isShareable && text !== '' && (
          <Button
            isCompact
            variant="secondary"
            label={t('rejected.share')}
            onPress={() =>
              sharing.shareText({ title, text }).catch(showRequestError)
            }
          />
        )}
        <Button
          isCompact
          variant="danger"
          label={t('rejected.discard')}
          onPress={confirmDiscard}
        />
      </View>
    </CardSection>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
