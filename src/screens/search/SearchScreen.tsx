import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipFilter,
  EmptyState,
  List,
  Screen,
  SearchField,
  Skeleton,
  Text,
} from '../../components';
import {
  SEARCH_KINDS,
  type SearchKind,
} from '../../domain/search/searchRecords';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { SearchResultRow } from './SearchResultRow';
import { useSearchIndex } from './useSearchIndex';

const KIND_FILTERS = ['all', ...SEARCH_KINDS] as const;

export function SearchScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const today = useToday();
  const snapshot = useSearchIndex();
  const [query, setQuery] = useState('');
  const [kindFilter, setKindFilter] = useState<SearchKind | 'all'>('all');
  const deferredQuery = useDeferredValue(query.trim());
  const hits = useMemo(
    () =>
      snapshot.index.search(
        deferredQuery,
        kindFilter === 'all' ? undefined : kindFilter,
      ),
    [deferredQuery, kindFilter, snapshot],
  );

  const renderEmptyState = () => {
    if (deferredQuery === '') {
      return (
        <EmptyState
          icon="magnify"
          title={t('start.title')}
          help={t('start.help')}
        />
      );
    }
    if (!snapshot.isComplete) {
      return <Skeleton />;
    }
    const action =
      kindFilter === 'all'
        ? undefined
        : { label: t('noMatch.action'), onPress: () => setKindFilter('all') };
    return (
      <MissingRecordsState type="notes">
        <EmptyState
          icon="magnify-remove-outline"
          title={t('noMatch.title')}
          help={t('noMatch.help')}
          action={action}
        />
      </MissingRecordsState>
    );
  };

  return (
    <Screen
      title={t('common:search')}
      titleContent={
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t('field')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
    >
      <List
        data={hits}
        keyExtractor={hit => hit.record.id}
        renderItem={({ item }) => <SearchResultRow hit={item} today={today} />}
        ListHeaderComponent={
          <ChipFilter
            options={KIND_FILTERS.map(value => ({
              value,
              label: t(`kinds.${value}`),
            }))}
            value={kindFilter}
            onChange={setKindFilter}
          />
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          hits.length > 0 && !snapshot.isComplete ? (
            <Text
              variant="metadata"
              color="muted"
              align="center"
              style={styles.footer}
            >
              {t('indexing')}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  field: { width: '100%', maxWidth: sizes.readingWidth - 2 * spacing.gutter },
  footer: { padding: spacing.lg },
}));
