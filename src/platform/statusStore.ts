import { createEmitter } from './subscription';

/** Holds an immutable status object, in the shape that useSyncExternalStore reads. */
export function createStatusStore<Status extends object>(initial: Status) {
  const emitter = createEmitter<Status>();
  let status = initial;
  return {
    getStatus: () => status,
    subscribe: emitter.subscribe,
    update(changes: Partial<Status>) {
      status = { ...status, ...changes };
      emitter.emit(status);
    },
  };
}
