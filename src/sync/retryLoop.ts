const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter between half and all of the step. */
export function getBackoffMs(failureCount: number): number {
  const stepMs = Math.min(
    MAX_DELAY_MS,
    BASE_DELAY_MS * 2 ** (failureCount - 1),
  );
  return (stepMs * (1 + Math.random())) / 2;
}

interface Options {
  run: () => Promise<void>;
  /** While false, requests are dropped; call `runNow` when it becomes true. */
  canRun?: () => boolean;
  onError: (error: unknown) => void;
}

/** Runs `run` on request, never concurrently, and retries a failure with backoff. */
export function createRetryLoop({ run, canRun, onError }: Options) {
  let lastRun = Promise.resolve(true);
  let queuedRun: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;
  let shouldSkipBackoff = false;
  let isStopped = false;

  function cancelRetry() {
    if (retryTimer !== null) {
      clearTimeout(retryTimer);
      retryTimer = null;
    }
  }

  async function attemptRun() {
    queuedRun = null;
    if (retryTimer !== null && !shouldSkipBackoff) {
      return false;
    }
    shouldSkipBackoff = false;
    cancelRetry();
    if (isStopped || canRun?.() === false) {
      return false;
    }
    try {
      await run();
      failureCount = 0;
      return true;
    } catch (error) {
      failureCount += 1;
      if (!isStopped) {
        retryTimer = setTimeout(runNow, getBackoffMs(failureCount));
        onError(error);
      }
      return false;
    }
  }

  /** Resolves to whether a run that started after this call succeeded. */
  function request(): Promise<boolean> {
    queuedRun ??= lastRun.then(attemptRun);
    lastRun = queuedRun;
    return queuedRun;
  }

  /** Like `request`, without waiting for a scheduled retry. */
  function runNow() {
    shouldSkipBackoff = true;
    return request();
  }

  return {
    runNow,
    request,
    /** Resolves when the current run has ended. */
    async stop() {
      isStopped = true;
      cancelRetry();
      await lastRun;
    },
  };
}
