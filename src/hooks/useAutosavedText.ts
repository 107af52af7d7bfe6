import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePlatform } from '../platform';

const SAVE_DELAY_MS = 1000;

/**
 * Props for a text input that shows `savedText` until it is edited. An edit is
 * passed to `onSave` once: when typing pauses, on blur, when the app leaves the
 * foreground, or on unmount. `baseText` is what the input showed before that
 * edit, which is not `savedText` when that changed behind the draft.
 */
export function useAutosavedText(
  savedText: string,
  onSave: (text: string, baseText: string) => void,
) {
  const { lifecycle } = usePlatform();
  const [draft, setDraft] = useState<string | null>(null);
  const unsavedText = useRef<string | null>(null);
  const baseText = useRef(savedText);

  function saveText() {
    const text = unsavedText.current;
    unsavedText.current = null;
    if (text !== null) {
      onSave(text, baseText.current);
      baseText.current = text;
    }
  }
  const saveLatestText = useEffectEvent(saveText);

  useEffect(() => {
    const timeout = setTimeout(() => saveLatestText(), SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [draft]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(() => saveLatestText());
    return () => {
      unsubscribe();
      saveLatestText();
    };
  }, [lifecycle]);

  return {
    value: draft ?? savedText,
    onChangeText(text: string) {
      if (draft === null) {
        baseText.current = savedText;
      }
      unsavedText.current = text;
      setDraft(text);
    },
    onBlur() {
      saveText();
      setDraft(null);
    },
  };
}
