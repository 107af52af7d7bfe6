import { useCallback, useState } from 'react';
import { useWindowLayout } from './useWindowLayout';

export type Selection = {
  selectedId: string | null;
  open: (id: string) => void;
  clear: () => void;
};

/** State for a SplitView. `open` selects in a split window and calls `pushDetail` in a narrow one. */
export function useSelection(pushDetail: (id: string) => void): Selection {
  const { isSplit } = useWindowLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const clear = useCallback(() => setSelectedId(null), []);
  return { selectedId, open: isSplit ? setSelectedId : pushDetail, clear };
}
