import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity, EntityKind } from '../../api';
import {
  Avatar,
  ChoiceRow,
  IconDisc,
  SearchField,
  SettingsGroup,
  SettingsRow,
  Sheet,
  SheetHeader,
  Text,
} from '../../components';
import { collapseWhitespace } from '../../domain/collapseWhitespace';
import {
  filterEntities,
  hasName,
  listMergeTargets,
  MAX_ENTITY_NAME_LENGTH,
  sortEntitiesByName,
} from '../../domain/entityList';
import { useRecords, useWorkspace } from '../../store';

const MAX_ROW_COUNT = 8;

type PickerProps = {
  /** Lists this kind and can create it. */
  kind?: EntityKind;
  selectedIds?: readonly string[];
  /** Lists the entities that this one can be merged into. */
  duplicate?: Entity;
  onSelect: (entityId: string) => void;
};

type Props = PickerProps & {
  isOpen: boolean;
  title: string;
  onClose: () => void;
};

export function EntityPickerSheet({
  isOpen,
  title,
  onClose,
  ...pickerProps
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        title={title}
        doneLabel={t(pickerProps.duplicate ? 'cancel' : 'done')}
        isSubmit={false}
        onDone={onClose}
      />
      <EntityPicker {...pickerProps} />
    </Sheet>
  );
}

function EntityPicker({
  kind,
  selectedIds = [],
  duplicate,
  onSelect,
}: PickerProps) {
  const { t } = useTranslation('atlas');
  const { actions, tables } = useWorkspace();
  const entities = useRecords('entities');
  const [query, setQuery] = useState('');
  // Updated with the query, not with each tap, so that no row moves under the finger.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);

  const candidates = useMemo(() => {
    if (duplicate) {
      return listMergeTargets(entities, duplicate);
    }
    const getRank = (id: string) =>
      pinnedIds.includes(id)
        ? Number.MAX_SAFE_INTEGER
        : tables.mentions.list('entityId', id).length;
    return sortEntitiesByName(
      entities.filter(entity => entity.kind === kind),
    ).sort((left, right) => getRank(right.id) - getRank(left.id));
  }, [duplicate, entities, kind, pinnedIds, tables]);
  const matches = filterEntities(candidates, query);
  const name = collapseWhitespace(query);
  const canCreate =
    !!kind && name !== '' && !matches.some(entity => hasName(entity, name));

  const selectEntity = (id: string) => {
    if (query !== '') {
      setPinnedIds([...selectedIds, id]);
      setQuery('');
    }
    onSelect(id);
  };

  return (
    <>
      <SearchField
        label={t(kind ? 'picker.findOrAdd' : 'find')}
        autoCapitalize="words"
        maxLength={MAX_ENTITY_NAME_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length > 0 || canCreate ? (
        <SettingsGroup
          footer={matches.length > MAX_ROW_COUNT ? t('picker.more') : undefined}
        >
          {matches.slice(0, MAX_ROW_COUNT).map(entity => (
            <ChoiceRow
              key={entity.id}
              role="checkbox"
              leading={
                <Avatar name={entity.name} kind={entity.kind} size="sm" />
              }
              label={entity.name}
              isChecked={selectedIds.includes(entity.id)}
              onPress={() => selectEntity(entity.id)}
            />
          ))}
          {canCreate && (
            <SettingsRow
              leading={<IconDisc icon="plus" size="sm" />}
              label={t('picker.create', { name })}
              accessory="none"
              onPress={() => selectEntity(actions.createEntity({ kind, name }))}
            />
          )}
        </SettingsGroup>
      ) : (
        <Text variant="callout" color="muted" align="center">
          {t(kind ? 'picker.empty' : 'picker.noMatch')}
        </Text>
      )}
    </>
  );
}
