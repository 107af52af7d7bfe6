import { useLayoutEffect, useRef, type RefObject } from 'react';

/** A ref to `value` as of the last render, for a callback that outlives that render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
