import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { ActionMenu, showToast, type MenuAction } from '../../components';
import { usePlatform } from '../../platform';
import { useUpload, useWorkspace } from '../../store';
import { formatMinutes } from './formatMeeting';
import { RenameSheet } from './RenameSheet';
import { useDeleteMeeting } from './useDeleteMeeting';
import { useMeetingTasks } from './useMeetingTasks';

type Props = { meeting: Meeting; isOpen: boolean; onClose: () => void };

export function MeetingMenu({ meeting, isOpen, onClose }: Props) {
  const { t } = useTranslation(['meetings', 'common']);
  const { sharing, files } = usePlatform();
  const { actions, tables } = useWorkspace();
  const deleteMeeting = useDeleteMeeting(meeting.id);
  const upload = useUpload(meeting.id);
  const tasks = useMeetingTasks(meeting.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const showFailure = () =>
    showToast({ message: t('menu.failed'), isError: true });

  function shareMinutes() {
    const segments = tables.transcripts.get(meeting.id)?.segments ?? [];
    const text = formatMinutes(meeting, tasks, segments);
    sharing.shareText({ title: meeting.title, text }).catch(showFailure);
  }

  const menuActions: MenuAction[] = [
    {
      icon: 'pencil-outline',
      label: t('common:rename'),
      onPress: () => setIsRenaming(true),
    },
    { icon: 'export-variant', label: t('menu.share'), onPress: shareMinutes },
  ];
  if (meeting.status === 'ready') {
    menuActions.push({
      icon: 'refresh',
      label: t('menu.updateSummary'),
      onPress: () => actions.processMeeting(meeting.id),
    });
  }
  if (upload && upload.failure !== 'missing_file') {
    menuActions.push({
      icon: 'content-save-outline',
      label: t('menu.saveAudio'),
      onPress: () => files.saveCopy(upload.file).catch(showFailure),
    });
  }
  menuActions.push({
    icon: 'trash-can-outline',
    label: t('common:delete'),
    isDestructive: true,
    onPress: deleteMeeting,
  });

  return (
    <>
      <ActionMenu
        isOpen={isOpen}
        onClose={onClose}
        title={meeting.title}
        actions={menuActions}
      />
      <RenameSheet
        meeting={meeting}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
