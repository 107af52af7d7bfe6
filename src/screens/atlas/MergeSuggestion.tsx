import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entity } from '../../api';
import {
  Button,
  CardSection,
  IconDisc,
  SettingsGroup,
  Text,
} from '../../components';
import {
  findDuplicatePairs,
  type DuplicatePair,
} from '../../domain/duplicateEntities';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { useEntityCommands } from './useEntityCommands';

// The list and every entity page share one result until an entity changes.
const pairsByEntityList = new WeakMap<readonly Entity[], DuplicatePair[]>();

function useDuplicatePairs(): DuplicatePair[] {
  const entities = useRecords('entities');
  const pairs = pairsByEntityList.get(entities) ?? findDuplicatePairs(entities);
  pairsByEntityList.set(entities, pairs);
  return pairs;
}

/** Offers the first likely duplicate, among those that involve `entityIds` when given. */
export function MergeSuggestion({
  entityIds,
}: {
  entityIds?: readonly string[];
}) {
  const styles = useStyles();
  const { t } = useTranslation('atlas');
  const { mergeEntities, markDistinct } = useEntityCommands();
  const isLargeText = useIsLargeText();
  const pairs = useDuplicatePairs().filter(
    ({ duplicate, survivor }) =>
      !entityIds ||
      entityIds.includes(duplicate.id) ||
      entityIds.includes(survivor.id),
  );
  const pair = pairs.at(0);
  if (!pair) {
    return null;
  }
  return (
    <View style={styles.container}>
      <SettingsGroup>
        <CardSection>
          <View style={styles.row}>
            {!isLargeText && (
              <IconDisc icon="call-merge" tone={pair.survivor.kind} />
            )}
            <View style={styles.fill}>
              <Text variant="metadata" color="muted">
                {t('merge.suggestion', { count: pairs.length })}
              </Text>
              <Text variant="calloutStrong" color="heading">
                {t('merge.question', {
                  duplicate: pair.duplicate.name,
                  survivor: pair.survivor.name,
                })}
              </Text>
            </View>
          </View>
          <View style={styles.buttons}>
            <Button
              isCompact
              variant="secondary"
              label={t('merge.keepApart')}
              onPress={() => markDistinct(pair)}
              style={styles.button}
            />
            <Button
              isCompact
              label={t('merge.confirm')}
              onPress={() => mergeEntities(pair)}
              style={styles.button}
            />
          </View>
        </CardSection>
      </SettingsGroup>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  button: { flexGrow: 1 },
}));
