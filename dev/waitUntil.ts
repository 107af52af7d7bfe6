const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 120_000;

/** Polls `isSatisfied`. `description` completes "waiting until …" in the timeout error. */
export async function waitUntil(
  description: string,
  isSatisfied: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(
        `timeout of ${TIMEOUT_MS} ms while waiting until ${description}`,
      );
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export function waitForServer(serverUrl: string): Promise<void> {
  return waitUntil(`${serverUrl} is ready`, () =>
    fetch(`${serverUrl}/readyz`).then(
      response => response.ok,
      () => false,
    ),
  );
}
