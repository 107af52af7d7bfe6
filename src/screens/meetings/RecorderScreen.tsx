import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { Screen, showToast } from '../../components';
import type { RichTextEditorHandle } from '../../components/richText/RichTextEditor';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StackScreenProps } from '../../navigation';
import { usePlatform } from '../../platform';
import { useRecord } from '../../store';
import { createStyleHook, ThemeProvider } from '../../theme';
import { MeetingMenu } from './MeetingMenu';
import { MeetingNotes } from './MeetingNotes';
import { RecorderBar, RecorderPanel } from './RecorderControls';
import { useRecordingController, useRecordingMeetingId } from './useRecording';

export function RecorderScreen(props: StackScreenProps<'Recorder'>) {
  const isFocused = useIsFocused();
  const { hasSidebar } = useWindowLayout();
  return (
    <ThemeProvider appearance="dark">
      {isFocused && !hasSidebar && <SystemBars style="light" />}
      <Recorder {...props} />
    </ThemeProvider>
  );
}

function Recorder({ navigation }: StackScreenProps<'Recorder'>) {
  const styles = useStyles();
  const { t } = useTranslation(['meetings', 'common']);
  const { haptics } = usePlatform();
  const { isSplit } = useWindowLayout();
  const controller = useRecordingController();
  const activeId = useRecordingMeetingId();
  const [meetingId] = useState(activeId);
  const meeting = useRecord('meetings', meetingId);
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [areNotesOpen, setAreNotesOpen] = useState(isSplit);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const isFocused = useIsFocused();
  const isFinished = isFocused && (!meetingId || activeId !== meetingId);
  const keptId = meeting?.id;
  useEffect(() => {
    if (isFinished && keptId) {
      navigation.replace('MeetingDetail', { meetingId: keptId });
    } else if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, keptId, navigation]);

  function stopRecording() {
    editorRef.current?.finishEditing();
    haptics.trigger('medium');
    controller
      .stop()
      .catch(() =>
        showToast({ message: t('recorder.controlFailed'), isError: true }),
      );
  }

  function openMenu() {
    editorRef.current?.finishEditing();
    setIsMenuOpen(true);
  }

  function toggleNotes() {
    editorRef.current?.finishEditing();
    setAreNotesOpen(!areNotesOpen);
  }

  const isCompact = areNotesOpen && !isSplit;
  const Controls = isCompact ? RecorderBar : RecorderPanel;
  return (
    <Screen
      isInset
      title={meeting?.title ?? ''}
      leadingAction={{
        icon: 'chevron-down',
        label: t('recorder.minimize'),
        onPress: navigation.goBack,
      }}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:more'),
          isDisabled: !meeting,
          onPress: openMenu,
        },
      ]}
    >
      <View style={[styles.fill, isSplit && styles.columns]}>
        <View style={!isCompact && styles.fill}>
          <Controls
            onStop={stopRecording}
            notesAction={{
              icon: areNotesOpen ? 'arrow-expand' : 'note-edit-outline',
              label: t(
                areNotesOpen ? 'recorder.hideNotes' : 'recorder.showNotes',
              ),
              onPress: toggleNotes,
            }}
          />
        </View>
        {meeting && (
          <MeetingNotes
            ref={editorRef}
            meeting={meeting}
            isHidden={!areNotesOpen}
            style={isSplit && styles.divided}
          />
        )}
      </View>
      {meeting && (
        <MeetingMenu
          meeting={meeting}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  divided: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.hairline,
  },
}));
