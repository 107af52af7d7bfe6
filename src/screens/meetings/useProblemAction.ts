import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import type { Action } from '../../components';
import type { MeetingProblem } from '../../domain/meetingState';
import { useActions, useIsLimitReached } from '../../store';
import { useDeleteMeeting } from './useDeleteMeeting';

/** Returns a function that gives the action that resolves a problem of `meeting`. */
export function useProblemAction(meeting: Meeting) {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const actions = useActions();
  const isLimitReached = useIsLimitReached('meetingMinutes');
  const deleteMeeting = useDeleteMeeting(meeting.id);

  return function getProblemAction(
    problem: MeetingProblem,
  ): Action | undefined {
    if (problem === 'limit_reached' && isLimitReached) {
      return {
        label: t('allowance.action'),
        onPress: () =>
          navigation.navigate('Paywall', { limit: 'meetingMinutes' }),
      };
    }
    if (problem === 'limit_reached' || problem === 'upload_refused') {
      return {
        label: t('common:retry'),
        onPress: () => actions.retryUpload(meeting.id),
      };
    }
    if (meeting.hasAudio) {
      return {
        label: t('common:retry'),
        onPress: () => actions.processMeeting(meeting.id),
      };
    }
    return problem === 'not_audio'
      ? { label: t('delete.action'), onPress: deleteMeeting }
      : undefined;
  };
}
