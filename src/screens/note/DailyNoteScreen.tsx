import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Chip,
  Screen,
  Sheet,
  showToast,
  useContentInsets,
} from '../../components';
import type { RichTextDocument } from '../../components/richText/EditSession';
import {
  RichTextEditor,
  type RichTextEditorHandle,
} from '../../components/richText/RichTextEditor';
import type { CalendarDate } from '../../domain/calendarDate';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useSearchAction, useTabAction } from '../../navigation';
import { useActions, useNote, useWorkspace } from '../../store';
import { createStyleHook } from '../../theme';
import { NoteCalendar } from '../calendar/NoteCalendar';
import { useCalendarEvents } from '../calendar/useCalendarEvents';
import { DateHeader } from './DateHeader';
import { DayTasksBar } from './DayTasksBar';
import { EventChips } from './EventChips';
import { NoteBanners } from './NoteBanners';
import { NoteBar } from './NoteBar';
import { NoteSidePanel } from './NoteSidePanel';
import { NoteTaskStrip } from './NoteTaskStrip';
import { ProcessButton } from './ProcessButton';
import { useNoteDate } from './useNoteDate';
import { useNoteTasks } from './useNoteTasks';
import { usePlaceholder } from './usePlaceholder';

export function DailyNoteScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['note', 'common']);
  const { isSplit, isShort, hasSidebar } = useWindowLayout();
  const isLargeText = useIsLargeText();
  const insets = useContentInsets();
  const safeArea = useSafeAreaInsets();
  const actions = useActions();
  const { tables } = useWorkspace();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const { date, today, setDate } = useNoteDate(editorRef);
  const { id: noteId, note, isLoaded } = useNote(date);
  const html = note?.contentHtml ?? '';
  const tasks = useNoteTasks(noteId, html);
  const calendar = useCalendarEvents(date, date);
  const hasEvents = calendar.events.length > 0;
  const placeholder = usePlaceholder(date, today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [stripChoice, setStripChoice] = useState<boolean>();
  const isStripExpanded = stripChoice ?? !(isShort || isLargeText);
  useTabAction({
    icon: 'pencil-outline',
    label: t('write'),
    onPress: () => editorRef.current?.focus(),
  });

  const document = useMemo<RichTextDocument>(
    () => ({
      id: noteId,
      html,
      onSave: change => actions.saveNote(date, change),
    }),
    [actions, date, html, noteId],
  );

  const selectDate = (newDate: CalendarDate) => {
    editorRef.current?.finishEditing();
    setIsCalendarOpen(false);
    setDate(newDate);
  };

  const openCalendar = () => {
    editorRef.current?.finishEditing();
    setIsCalendarOpen(true);
  };

  const processNote = () => {
    editorRef.current?.finishEditing();
    // Read after the save above, which may have created the note.
    if (tables.notes.get(noteId)) {
      actions.processNote(date);
      setStripChoice(true);
    } else {
      showToast({ message: t('process.empty') });
    }
  };

  const footer = (
    <>
      <DayTasksBar date={date} today={today} />
      {tasks.length > 0 && (
        <NoteTaskStrip
          key={noteId}
          tasks={tasks}
          today={today}
          isExpanded={isStripExpanded}
          onToggle={() => setStripChoice(!isStripExpanded)}
        />
      )}
    </>
  );

  // Beside a sidebar, the only floating control is over the side panel.
  const bottomInset = hasSidebar ? safeArea.bottom : insets.bottom;

  // The editor has one position in this tree for every layout, so rotation keeps its text and cursor.
  return (
    <View style={styles.columns}>
      <Screen
        title=""
        titleContent={
          <DateHeader
            date={date}
            today={today}
            onChange={selectDate}
            onOpenCalendar={openCalendar}
          />
        }
        actions={[useSearchAction()]}
      >
        <View
          style={[
            styles.body,
            { paddingTop: insets.top, paddingBottom: bottomInset },
          ]}
        >
          <NoteBar
            hasDivider={hasEvents}
            action={
              <ProcessButton
                noteId={noteId}
                note={note}
                isCompact={hasEvents}
                onPress={processNote}
              />
            }
          >
            {date !== today && (
              <Chip
                isFixedSize
                tone="info"
                icon="undo-variant"
                label={t('common:today')}
                accessibilityLabel={t('backToToday')}
                onPress={() => selectDate(today)}
              />
            )}
            {(hasEvents || !isSplit) && (
              <EventChips date={date} calendar={calendar} />
            )}
          </NoteBar>
          <RichTextEditor
            ref={editorRef}
            document={isLoaded ? document : null}
            label={t('editorLabel')}
            placeholder={placeholder}
            reminderDate={date}
            header={note && <NoteBanners note={note} onRetry={processNote} />}
            footer={!isSplit && footer}
          />
        </View>
      </Screen>
      {isSplit && (
        <NoteSidePanel
          date={date}
          today={today}
          calendar={calendar}
          noteId={noteId}
          noteTasks={tasks}
          onSelectDate={selectDate}
        />
      )}
      <Sheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('chooseDay')}
      >
        <NoteCalendar date={date} onSelect={selectDate} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  columns: { flex: 1, flexDirection: 'row' },
  body: { flex: 1 },
}));
