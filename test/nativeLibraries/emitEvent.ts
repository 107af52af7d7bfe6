/** Calls the listener that was last passed to `addListener`. */
export function emitEvent(addListener: unknown, event?: unknown) {
  return (addListener as jest.Mock).mock.lastCall[0](event);
}
