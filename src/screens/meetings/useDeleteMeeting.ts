import { useTranslation } from 'react-i18next';
import { showToast, useConfirm, useScreenFrame } from '../../components';
import { useActions } from '../../store';
import { useRecordingController, useRecordingMeetingId } from './useRecording';

/** Returns a function that asks for confirmation, closes the meeting's screen and deletes it. */
export function useDeleteMeeting(meetingId: string): () => Promise<void> {
  const { t } = useTranslation(['meetings', 'common']);
  const confirm = useConfirm();
  const frame = useScreenFrame();
  const actions = useActions();
  const controller = useRecordingController();
  const isRecording = useRecordingMeetingId() === meetingId;

  return async () => {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    frame.close();
    if (isRecording) {
      await controller
        .discard()
        .catch(() => showToast({ message: t('menu.failed'), isError: true }));
    } else {
      actions.deleteMeeting(meetingId);
    }
  };
}
