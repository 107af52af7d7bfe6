import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entity, EntityKind } from '../../api';
import {
  ChipFilter,
  EmptyState,
  List,
  SearchField,
  SectionHeader,
} from '../../components';
import {
  ENTITY_KINDS,
  filterEntities,
  sortEntitiesByName,
} from '../../domain/entityList';
import type { Selection } from '../../hooks/useSelection';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { EntityRow } from './EntityRow';
import { MergeSuggestion } from './MergeSuggestion';

type Item = { entity: Entity } | { kind: EntityKind; entityCount: number };

type Props = { selection: Selection; onAdd: (name: string) => void };

export function EntityList({ selection, onAdd }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('atlas');
  const navigation = useNavigation();
  const today = useToday();
  const entities = useRecords('entities');
  const [query, setQuery] = useState('');
  const [kindFilter, setKindFilter] = useState<EntityKind | 'all'>('all');
  const deferredQuery = useDeferredValue(query);

  const sortedEntities = useMemo(
    () => sortEntitiesByName(entities),
    [entities],
  );
  const items = useMemo(() => {
    const matches = filterEntities(sortedEntities, deferredQuery);
    return (kindFilter === 'all' ? ENTITY_KINDS : [kindFilter]).flatMap(
      (kind): Item[] => {
        const rows = matches
          .filter(entity => entity.kind === kind)
          .map(entity => ({ entity }));
        return rows.length > 0
          ? [{ kind, entityCount: rows.length }, ...rows]
          : [];
      },
    );
  }, [deferredQuery, kindFilter, sortedEntities]);

  const header = (
    <>
      <View style={styles.search}>
        <SearchField label={t('find')} value={query} onChangeText={setQuery} />
      </View>
      <ChipFilter
        options={[
          { value: 'all' as const, label: t('all') },
          ...ENTITY_KINDS.map(value => ({ value, label: t(`kinds.${value}`) })),
        ]}
        value={kindFilter}
        onChange={setKindFilter}
      />
      {query === '' && kindFilter === 'all' && <MergeSuggestion />}
    </>
  );

  const emptyState =
    entities.length > 0 ? (
      <EmptyState
        icon="magnify"
        title={t('empty.noMatchTitle')}
        help={t('empty.noMatchHelp')}
        action={
          kindFilter === 'all'
            ? {
                label: t('picker.create', { name: query.trim() }),
                onPress: () => onAdd(query.trim()),
              }
            : { label: t('empty.showAll'), onPress: () => setKindFilter('all') }
        }
      />
    ) : (
      <MissingRecordsState type="entities">
        <EmptyState
          icon="compass-outline"
          title={t('empty.title')}
          help={t('empty.help')}
          action={{
            label: t('empty.action'),
            onPress: () =>
              navigation.navigate('Workspace', {
                screen: 'Today',
                params: { date: today },
              }),
          }}
        />
      </MissingRecordsState>
    );

  return (
    <List
      data={items}
      keyExtractor={item => ('entity' in item ? item.entity.id : item.kind)}
      getItemType={item => ('entity' in item ? 'entity' : 'heading')}
      ListHeaderComponent={entities.length > 0 ? header : null}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) =>
        'entity' in item ? (
          <EntityRow
            entity={item.entity}
            today={today}
            isSelected={item.entity.id === selection.selectedId}
            onOpen={selection.open}
          />
        ) : (
          <SectionHeader
            title={t(`kinds.${item.kind}`)}
            detail={String(item.entityCount)}
          />
        )
      }
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  search: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
