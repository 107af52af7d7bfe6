import { useCallback, useEffect, useState } from 'react';

type AsyncState<Value> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; value: Value };

/** Runs `load`, which must keep its identity, on mount and on `reload`. */
export function useAsyncValue<Value>(load: () => Promise<Value>) {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });

  const reload = useCallback(() => {
    setState(previous =>
      previous.status === 'failed' ? { status: 'loading' } : previous,
    );
    return load().then(
      value => setState({ status: 'ready', value }),
      error => setState({ status: 'failed', error }),
    );
  }, [load]);

  useEffect(() => {
    reload();
  }, [reload]);

  return [state, reload] as const;
}
