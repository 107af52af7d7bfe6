import { useState, type RefObject } from 'react';

/** Form state that `draftRef` keeps while the form is unmounted, so dismissing a sheet loses no typed text. */
export function useRetainedDraft<Draft extends object>(
  draftRef: RefObject<Draft | null>,
  initialDraft: Draft,
) {
  const [draft, setDraft] = useState(() => draftRef.current ?? initialDraft);
  const updateDraft = (changes: Partial<Draft>) => {
    draftRef.current = { ...(draftRef.current ?? draft), ...changes };
    setDraft(draftRef.current);
  };
  return [draft, updateDraft] as const;
}
