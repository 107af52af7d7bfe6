import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meeting } from '../../api';
import { SegmentedControl, Text } from '../../components';
import type { RichTextEditorHandle } from '../../components/richText/RichTextEditor';
import { hasNoteText } from '../../domain/noteHtml';
import { createStyleHook } from '../../theme';
import type { Evidence } from './EvidenceRow';
import { MeetingNotes } from './MeetingNotes';
import { MeetingPlayer } from './MeetingPlayer';
import { SummaryPane } from './SummaryPane';
import { TranscriptPane } from './TranscriptPane';
import { useIsSideBySide } from './useIsSideBySide';
import { usePlayback } from './usePlayback';

type Section = 'summary' | 'transcript' | 'notes';

const PHONE_SECTIONS: Section[] = ['summary', 'transcript', 'notes'];
const SIDE_SECTIONS: Section[] = ['notes', 'summary'];

type Props = {
  meeting: Meeting;
  initialOffsetMs?: number;
  initialBlockId?: string;
};

function chooseSection(props: Props, isSideBySide: boolean): Section {
  if (
    props.initialBlockId ||
    (isSideBySide && hasNoteText(props.meeting.notesHtml))
  ) {
    return 'notes';
  }
  return props.initialOffsetMs === undefined ? 'summary' : 'transcript';
}

/**
 * One section at a time on a phone; on a tablet the transcript stays beside the
 * others. The editor keeps its position in the tree, so a resize does not reload it.
 */
export function MeetingPanes(props: Props) {
  const { meeting, initialOffsetMs, initialBlockId } = props;
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const isSideBySide = useIsSideBySide();
  const playback = usePlayback(meeting.id);
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [chosenSection, setChosenSection] = useState(() =>
    chooseSection(props, isSideBySide),
  );
  const sections = isSideBySide ? SIDE_SECTIONS : PHONE_SECTIONS;
  const section = sections.includes(chosenSection) ? chosenSection : 'summary';

  // The editor's page is slow to start, so it waits until the notes are first shown.
  const [isEditorMounted, setIsEditorMounted] = useState(section === 'notes');
  if (section === 'notes' && !isEditorMounted) {
    setIsEditorMounted(true);
  }
  const [revealRequest, setRevealRequest] = useState({
    blockId: initialBlockId,
  });
  useEffect(() => {
    if (revealRequest.blockId) {
      editorRef.current?.revealBlock(revealRequest.blockId);
    }
  }, [revealRequest]);

  function showSection(next: Section) {
    editorRef.current?.finishEditing();
    setChosenSection(next);
  }

  function openEvidence({ offsetMs, blockId }: Evidence) {
    if (offsetMs !== null) {
      playback.playFrom(offsetMs);
    } else if (blockId !== null) {
      setChosenSection('notes');
      setRevealRequest({ blockId });
    }
  }

  const transcript = (
    <TranscriptPane
      meeting={meeting}
      initialOffsetMs={initialOffsetMs}
      playback={playback}
    />
  );
  return (
    <>
      <View style={styles.columns}>
        {isSideBySide && (
          <View style={[styles.fill, styles.transcriptColumn]}>
            <View style={styles.columnHeading}>
              <Text role="heading" variant="section" color="heading">
                {t('sections.transcript')}
              </Text>
            </View>
            {transcript}
          </View>
        )}
        <View style={styles.fill}>
          <View style={styles.tabs}>
            <SegmentedControl
              options={sections.map(value => ({
                value,
                label: t(`sections.${value}`),
              }))}
              value={section}
              onChange={showSection}
            />
          </View>
          {section === 'summary' && (
            <SummaryPane
              meeting={meeting}
              isBesideTranscript={isSideBySide}
              onOpenEvidence={openEvidence}
            />
          )}
          {section === 'transcript' && transcript}
          {isEditorMounted && (
            <MeetingNotes
              ref={editorRef}
              meeting={meeting}
              isHidden={section !== 'notes'}
            />
          )}
        </View>
      </View>
      <MeetingPlayer meeting={meeting} playback={playback} />
    </>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  transcriptColumn: {
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.hairline,
  },
  columnHeading: {
    justifyContent: 'center',
    minHeight: sizes.segmentedHeight,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  tabs: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
