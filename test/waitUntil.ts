const POLL_INTERVAL_MS = 5;

export async function waitUntil(condition: () => unknown, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadline) {
      throw new Error(`${condition} was still false after ${timeoutMs} ms`);
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
