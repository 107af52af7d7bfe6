import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  List,
  Screen,
  Sheet,
  SplitView,
  Text,
} from '../../components';
import type { DateRange } from '../../domain/digestRange';
import { getAllowance } from '../../domain/planLimits';
import { useSelection } from '../../hooks/useSelection';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation';
import {
  useActions,
  useIsLimitReached,
  useRecords,
  useUsage,
} from '../../store';
import { createStyleHook } from '../../theme';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { DigestDetail } from './DigestDetail';
import { DigestRow } from './DigestRow';
import { NewDigestForm } from './NewDigestForm';

export function DigestsScreen({ navigation }: StackScreenProps<'Digests'>) {
  const styles = useStyles();
  const { t } = useTranslation('digests');
  const actions = useActions();
  const digests = useRecords('digests');
  const usage = useUsage();
  const today = useToday();
  const allowance = usage && getAllowance(usage, 'digests', today);
  const isLimitReached = useIsLimitReached('digests');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const sortedDigests = useMemo(
    () =>
      [...digests].sort(
        (left, right) =>
          Date.parse(right.createdAt) - Date.parse(left.createdAt),
      ),
    [digests],
  );
  const selection = useSelection(
    digestId => navigation.navigate('DigestDetail', { digestId }),
    sortedDigests.at(0)?.id,
  );

  const newDigestAction = {
    label: t('newDigest'),
    onPress: () =>
      isLimitReached
        ? navigation.navigate('Paywall', { limit: 'digests' })
        : setIsFormOpen(true),
  };
  const generateDigest = (range: DateRange) => {
    setIsFormOpen(false);
    selection.open(actions.createDigest(range));
  };

  return (
    <SplitView
      selection={selection}
      renderDetail={digestId => <DigestDetail digestId={digestId} />}
      placeholder={
        digests.length > 0 && (
          <EmptyState
            icon="chart-box-outline"
            title={t('placeholderTitle')}
            help={t('placeholderHelp')}
          />
        )
      }
    >
      <Screen
        title={t('title')}
        actions={[{ icon: 'plus', ...newDigestAction }]}
      >
        <List
          data={sortedDigests}
          keyExtractor={digest => digest.id}
          renderItem={({ item }) => (
            <DigestRow
              digest={item}
              isSelected={item.id === selection.selectedId}
              onPress={() => selection.open(item.id)}
            />
          )}
          ListEmptyComponent={
            <MissingRecordsState type="digests">
              <EmptyState
                icon="chart-box-outline"
                title={t('emptyTitle')}
                help={t('emptyHelp')}
                action={newDigestAction}
              />
            </MissingRecordsState>
          }
          ListFooterComponent={
            allowance?.limit && allowance.used > 0 ? (
              <Text
                variant="metadata"
                color="muted"
                align="center"
                style={styles.usage}
              >
                {t('usage', { used: allowance.used, limit: allowance.limit })}
              </Text>
            ) : null
          }
        />
        <Sheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)}>
          <NewDigestForm
            remainingCount={
              allowance?.limit ? allowance.limit - allowance.used : null
            }
            onGenerate={generateDigest}
          />
        </Sheet>
      </Screen>
    </SplitView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  usage: { padding: spacing.lg },
}));
