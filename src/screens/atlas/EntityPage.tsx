import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity } from '../../api';
import {
  ActionMenu,
  EmptyState,
  Screen,
  useScreenFrame,
  type IconAction,
} from '../../components';
import { useEntity, useWorkspace } from '../../store';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { useTaskSheets } from '../tasks/TaskSheetsProvider';
import { EntityFormSheet } from './EntityFormSheet';
import { EntityHistory } from './EntityHistory';
import { EntityPickerSheet } from './EntityPickerSheet';
import { useEntityCommands } from './useEntityCommands';

/** After a merge, shows the entity that absorbed `entityId`. */
export function EntityPage({ entityId }: { entityId: string }) {
  const { t } = useTranslation('atlas');
  const entity = useEntity(entityId);
  if (entity) {
    return <ExistingEntityPage key={entity.id} entity={entity} />;
  }
  return (
    <Screen title={t('title')} isInset>
      <MissingRecordsState type="entities">
        <EmptyState
          icon="trash-can-outline"
          title={t('empty.missingTitle')}
          help={t('empty.missingHelp')}
        />
      </MissingRecordsState>
    </Screen>
  );
}

function ExistingEntityPage({ entity }: { entity: Entity }) {
  const { t } = useTranslation(['atlas', 'common', 'tasks']);
  const { resolveEntity } = useWorkspace();
  const { close } = useScreenFrame();
  const { openNewTask } = useTaskSheets();
  const { mergeEntities, deleteEntity } = useEntityCommands();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'merge' | null>(
    null,
  );
  const [isNameHidden, setIsNameHidden] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  const mergeInto = (survivorId: string) => {
    closeSheet();
    const survivor = resolveEntity(survivorId);
    if (survivor) {
      mergeEntities({ duplicate: entity, survivor });
    }
  };
  const handleDelete = async () => {
    if (await deleteEntity(entity)) {
      close();
    }
  };

  const moreAction: IconAction = {
    icon: 'dots-horizontal',
    label: t('common:more'),
    onPress: () => setOpenSheet('menu'),
  };
  const addTaskAction: IconAction = {
    icon: 'checkbox-marked-circle-plus-outline',
    label: t('tasks:newTask'),
    onPress: () =>
      openNewTask(
        entity.kind === 'project'
          ? { projectId: entity.id }
          : { personIds: [entity.id] },
      ),
  };

  return (
    <Screen
      title={isNameHidden ? entity.name : ''}
      actions={
        entity.kind === 'organization'
          ? [moreAction]
          : [addTaskAction, moreAction]
      }
    >
      <EntityHistory entity={entity} onNameHiddenChange={setIsNameHidden} />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={entity.name}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('form.editTitle'),
            onPress: () => setOpenSheet('edit'),
          },
          {
            icon: 'call-merge',
            label: t('merge.action'),
            onPress: () => setOpenSheet('merge'),
          },
          {
            icon: 'trash-can-outline',
            label: t('common:delete'),
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      <EntityFormSheet
        isOpen={openSheet === 'edit'}
        entity={entity}
        onClose={closeSheet}
      />
      <EntityPickerSheet
        isOpen={openSheet === 'merge'}
        title={t('merge.pickerTitle')}
        duplicate={entity}
        onSelect={mergeInto}
        onClose={closeSheet}
      />
    </Screen>
  );
}
