import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meeting } from '../../api';
import { Banner, ProgressBar, type Action } from '../../components';
import type { MeetingProblem } from '../../domain/meetingState';
import { useActions, useIsLimitReached } from '../../store';
import { createStyleHook } from '../../theme';
import { formatState } from './formatMeeting';
import { STATE_APPEARANCE } from './stateAppearance';
import { useMeetingState } from './useMeetingState';

/** Says what a meeting without a result is waiting for, and offers the way on. */
export function StateNotice({ meeting }: { meeting: Meeting }) {
  const state = useMeetingState(meeting);
  const styles = useStyles();
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const actions = useActions();
  const isLimitReached = useIsLimitReached('meetingMinutes');

  function getRemedy(problem: MeetingProblem): Action | undefined {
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
    return meeting.hasAudio
      ? {
          label: t('common:retry'),
          onPress: () => actions.processMeeting(meeting.id),
        }
      : undefined;
  }

  if (state.kind === 'ready') {
    return null;
  }
  const content =
    state.kind === 'failed'
      ? {
          title: t(`problems.${state.problem}.title`),
          message: t(`problems.${state.problem}.message`),
          action: getRemedy(state.problem),
        }
      : { title: formatState(state), message: t(`stateHelp.${state.kind}`) };
  return (
    <View style={styles.notice}>
      <Banner {...STATE_APPEARANCE[state.kind]} {...content} />
      {'progress' in state && (
        <ProgressBar
          color="link"
          label={t(`states.${state.kind}`)}
          progress={state.progress}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  notice: { gap: spacing.sm },
}));
