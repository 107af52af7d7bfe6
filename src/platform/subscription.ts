export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Queues events emitted without a listener and delivers them, once, to the next one. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  const queue: Event[] = [];
  let listenerCount = 0;
  return {
    emit(event) {
      if (listenerCount === 0) {
        queue.push(event);
      } else {
        emitter.emit(event);
      }
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      queue.splice(0).forEach(emitter.emit);
      return () => {
        unsubscribe();
        listenerCount -= 1;
      };
    },
  };
}
