import { useTranslation } from 'react-i18next';
import type { Entity } from '../../api';
import { showToast, useConfirm } from '../../components';
import type { DuplicatePair } from '../../domain/duplicateEntities';
import { useActions } from '../../store';

/** Merging and deleting cannot be undone, so each asks first. */
export function useEntityCommands() {
  const { t } = useTranslation(['atlas', 'common']);
  const actions = useActions();
  const confirm = useConfirm();
  return {
    async mergeEntities({ duplicate, survivor }: DuplicatePair): Promise<void> {
      const names = { duplicate: duplicate.name, survivor: survivor.name };
      if (
        await confirm({
          title: t('merge.confirmTitle', names),
          message: t('merge.confirmMessage', names),
          confirmLabel: t('merge.confirm'),
        })
      ) {
        actions.mergeEntity(duplicate.id, survivor.id);
        showToast({ message: t('merge.done', { name: survivor.name }) });
      }
    },
    markDistinct({ duplicate, survivor }: DuplicatePair): void {
      actions.updateEntity(duplicate.id, {
        distinctIds: [...duplicate.distinctIds, survivor.id],
      });
    },
    /** Resolves to whether the entity was deleted. */
    async deleteEntity({ id, name }: Entity): Promise<boolean> {
      const isConfirmed = await confirm({
        title: t('delete.confirmTitle', { name }),
        message: t('delete.confirmMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        actions.deleteEntity(id);
        showToast({ message: t('delete.done', { name }) });
      }
      return isConfirmed;
    },
  };
}
