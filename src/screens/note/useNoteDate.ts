import {
  CommonActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { RichTextEditorHandle } from '../../components/richText/RichTextEditor';
import { useToday } from '../../hooks/useToday';
import type { NoteParams } from '../../navigation';

/** Midnight leaves the note open when it was changed this recently. */
const TYPING_TIMEOUT_MS = 5000;

type NoteRoute = RouteProp<
  Record<'Today' | 'Note', Partial<NoteParams> | undefined>
>;

/** The day that the note shows. It follows links, and the Today tab follows midnight while it shows today. */
export function useNoteDate(editorRef: RefObject<RichTextEditorHandle | null>) {
  const navigation = useNavigation();
  const route = useRoute<NoteRoute>();
  const { date: linkedDate, blockId } = route.params ?? {};
  const today = useToday();
  const previousTodayRef = useRef(today);
  const [date, setDate] = useState(linkedDate ?? today);
  if (linkedDate !== undefined && linkedDate !== date) {
    setDate(linkedDate);
  }

  useEffect(() => {
    if (blockId !== undefined) {
      editorRef.current?.revealBlock(blockId);
    }
    if (linkedDate !== undefined) {
      // Cleared once used, so that the same link works again after the user has changed the day.
      navigation.dispatch(
        CommonActions.setParams({ date: undefined, blockId: undefined }),
      );
    }
  }, [blockId, editorRef, linkedDate, navigation]);

  const handleDayChange = useEffectEvent(() => {
    const idleMs = Date.now() - (editorRef.current?.getLastInputAt() ?? 0);
    const isPushed = route.name === 'Note';
    if (
      !isPushed &&
      date === previousTodayRef.current &&
      idleMs > TYPING_TIMEOUT_MS
    ) {
      setDate(today);
    }
    previousTodayRef.current = today;
  });
  useEffect(() => handleDayChange(), [today]);

  return { date, today, setDate };
}
