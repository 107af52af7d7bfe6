import { useCallback, useState } from 'react';
import { useWindowLayout } from './useWindowLayout';

export type Selection<Id extends string = string> = {
  selectedId: Id | null;
  open: (id: Id) => void;
  clear: () => void;
};

type SelectionState<Id> = { id: Id | null; isDefault: boolean };

/**
 * State for a SplitView. `open` selects in a split window and calls `pushDetail` in a narrow one.
 * A split window starts on the first `defaultId` that it is given, and stays there when that changes.
 */
export function useSelection<Id extends string = string>(
  pushDetail: (id: Id) => void,
  defaultId?: NoInfer<Id>,
): Selection<Id> {
  const { isSplit } = useWindowLayout();
  const [state, setState] = useState<SelectionState<Id> | null>(null);
  if (state === null && isSplit && defaultId) {
    setState({ id: defaultId, isDefault: true });
  }
  const select = useCallback(
    (id: Id | null) => setState({ id, isDefault: false }),
    [],
  );
  const clear = useCallback(() => select(null), [select]);
  // In a narrow window, only a detail that the user opened covers the list.
  const selectedId = state && (isSplit || !state.isDefault) ? state.id : null;
  return { selectedId, open: isSplit ? select : pushDetail, clear };
}
