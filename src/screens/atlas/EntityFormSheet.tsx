import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity } from '../../api';
import {
  Chip,
  ChipGroup,
  SegmentedControl,
  Sheet,
  SheetHeader,
  TextField,
} from '../../components';
import { collapseWhitespace } from '../../domain/collapseWhitespace';
import {
  addAliases,
  findNamesake,
  getEntityChanges,
  type EntityDraft,
} from '../../domain/entityDraft';
import { ENTITY_KINDS, MAX_ENTITY_NAME_LENGTH } from '../../domain/entityList';
import { useRetainedDraft } from '../../hooks/useRetainedDraft';
import { useWorkspace } from '../../store';

/** `initial` is what the edit started from. */
type FormState = EntityDraft & { typedAlias: string; initial: EntityDraft };

type FormProps = {
  /** Absent when adding one. */
  entity?: Entity;
  initialName?: string;
  onClose: () => void;
  onCreate?: (entityId: string) => void;
};

const EMPTY_DRAFT: EntityDraft = { kind: 'person', name: '', aliases: [] };

export function EntityFormSheet({
  isOpen,
  ...formProps
}: FormProps & { isOpen: boolean }) {
  const draftRef = useRef<FormState | null>(null);
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <EntityForm {...formProps} draftRef={draftRef} />
    </Sheet>
  );
}

function EntityForm({
  entity,
  initialName,
  onClose,
  onCreate,
  draftRef,
}: FormProps & { draftRef: RefObject<FormState | null> }) {
  const { t } = useTranslation(['atlas', 'common']);
  const { actions, tables } = useWorkspace();
  const initial = entity ?? EMPTY_DRAFT;
  const [form, updateForm] = useRetainedDraft(draftRef, {
    ...initial,
    name: initialName ?? initial.name,
    typedAlias: '',
    initial,
  });
  const [nameError, setNameError] = useState<string | null>(null);
  const name = collapseWhitespace(form.name);
  const draft = {
    kind: form.kind,
    name,
    aliases: addAliases(name, form.aliases, form.typedAlias.split(',')),
  };

  const save = () => {
    const changes = getEntityChanges(form.initial, draft);
    const namesake =
      (changes.name || changes.kind) &&
      findNamesake(tables.entities.getAll(), draft, entity?.id);
    if (name === '' || namesake) {
      setNameError(
        namesake
          ? t('form.nameTaken', { name: namesake.name })
          : t('form.nameMissing'),
      );
      return;
    }
    draftRef.current = null;
    onClose();
    if (!entity) {
      const entityId = actions.createEntity(draft);
      onCreate?.(entityId);
    } else if (Object.keys(changes).length > 0) {
      actions.updateEntity(entity.id, changes);
    }
  };

  return (
    <>
      <SheetHeader
        title={t(entity ? 'form.editTitle' : 'form.addTitle')}
        doneLabel={t(entity ? 'common:save' : 'common:add')}
        onDone={save}
      />
      <TextField
        label={t('form.name')}
        autoFocus={!entity}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_ENTITY_NAME_LENGTH}
        value={form.name}
        error={nameError}
        onSubmitEditing={save}
        onChangeText={text => {
          setNameError(null);
          updateForm({ name: text });
        }}
      />
      <SegmentedControl
        options={ENTITY_KINDS.map(value => ({
          value,
          label: t(`common:entityKinds.${value}`),
        }))}
        value={form.kind}
        onChange={kind => updateForm({ kind })}
      />
      {entity && (
        <TextField
          label={t('form.aliases')}
          placeholder={t('form.aliasPlaceholder')}
          hint={t('form.aliasHint')}
          autoCapitalize="words"
          autoCorrect={false}
          submitBehavior="submit"
          maxLength={MAX_ENTITY_NAME_LENGTH}
          value={form.typedAlias}
          onChangeText={typedAlias => updateForm({ typedAlias })}
          onSubmitEditing={() =>
            updateForm({ aliases: draft.aliases, typedAlias: '' })
          }
        />
      )}
      {form.aliases.length > 0 && (
        <ChipGroup>
          {form.aliases.map(alias => (
            <Chip
              key={alias}
              label={alias}
              accessibilityLabel={t('form.removeAlias', { name: alias })}
              trailingIcon="close"
              onPress={() =>
                updateForm({
                  aliases: form.aliases.filter(other => other !== alias),
                })
              }
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
