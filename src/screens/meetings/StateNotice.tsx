import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { Banner, EmptyState, ProgressBar } from '../../components';
import { formatState } from './formatMeeting';
import { STATE_APPEARANCE } from './stateAppearance';
import { useMeetingState } from './useMeetingState';
import { useProblemAction } from './useProblemAction';

type Props = {
  meeting: Meeting;
  /** A banner goes above content; a page fills a pane that has none. */
  variant: 'banner' | 'page';
};

/** Says what a meeting is waiting for or why it failed, with the action that resolves it. Nothing for a ready meeting. */
export function StateNotice({ meeting, variant }: Props) {
  const { t } = useTranslation('meetings');
  const state = useMeetingState(meeting);
  const getProblemAction = useProblemAction(meeting);
  if (state.kind === 'ready') {
    return null;
  }
  const { message, ...content } =
    state.kind === 'failed'
      ? {
          title: t(`problems.${state.problem}.title`),
          message: t(`problems.${state.problem}.message`),
          action: getProblemAction(state.problem),
        }
      : { title: formatState(state), message: t(`stateHelp.${state.kind}`) };
  const appearance = STATE_APPEARANCE[state.kind];
  const progressBar = 'progress' in state && (
    <ProgressBar
      color="link"
      label={t(`states.${state.kind}`)}
      progress={state.progress}
    />
  );
  return variant === 'page' ? (
    <EmptyState {...appearance} {...content} help={message}>
      {progressBar}
    </EmptyState>
  ) : (
    <Banner {...appearance} {...content} message={message}>
      {progressBar}
    </Banner>
  );
}
