import { useTranslation } from 'react-i18next';
import type { Document } from '../../api';
import {
  ActionMenu,
  showToast,
  useConfirm,
  useScreenFrame,
  type MenuAction,
} from '../../components';
import { usePlatform } from '../../platform';
import { useActions } from '../../store';
import { useSaveCanvasImage } from '../canvas/useSaveCanvasImage';
import type { DocumentState } from './useDocumentState';
import { useSaveCopy } from './useSaveCopy';

interface Props {
  record: Document;
  file: DocumentState['file'];
  isOpen: boolean;
  onClose: () => void;
}

export function DocumentMenu({ record, file, isOpen, onClose }: Props) {
  const { t } = useTranslation(['documents', 'canvas', 'common']);
  const { sharing } = usePlatform();
  const actions = useActions();
  const { close } = useScreenFrame();
  const confirm = useConfirm();
  const { id, title, text } = record;
  const saveCopy = useSaveCopy(id);
  const saveCanvasImage = useSaveCanvasImage(record);

  async function deleteDocument() {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage', { title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      close();
      actions.deleteDocument(id);
    }
  }

  const menuActions: MenuAction[] = [];
  if (text) {
    menuActions.push({
      icon: 'export-variant',
      label: t('shareText'),
      onPress: () =>
        sharing
          .shareText({ title, text })
          .catch(() =>
            showToast({ message: t('common:errorTitle'), isError: true }),
          ),
    });
  }
  if (file) {
    menuActions.push({
      icon: 'tray-arrow-down',
      label: t('saveCopy'),
      onPress: () => saveCopy(file),
    });
  }
  if (record.kind === 'canvas') {
    menuActions.push({
      icon: 'tray-arrow-down',
      label: t('canvas:saveImage'),
      onPress: saveCanvasImage,
    });
  }
  menuActions.push({
    icon: 'trash-can-outline',
    label: t('delete'),
    isDestructive: true,
    onPress: deleteDocument,
  });

  return (
    <ActionMenu
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      actions={menuActions}
    />
  );
}
