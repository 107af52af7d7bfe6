import { createRetryLoop, getBackoffMs } from './retryLoop';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [1, 0, 250],
  [1, 1, 500],
  [4, 1, 4000],
  [50, 1, 30_000],
])(
  'failure %i with jitter %i waits %i ms',
  (failureCount, jitter, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);

    expect(getBackoffMs(failureCount)).toBe(expectedMs);
  },
);

test('a request during the backoff waits for the retry', async () => {
  jest.useFakeTimers();
  const run = jest.fn().mockRejectedValueOnce(new Error('timeout'));
  const loop = createRetryLoop({ run, onError() {} });
  await loop.request();

  await loop.request();
  const runCountDuringBackoff = run.mock.calls.length;
  await jest.advanceTimersByTimeAsync(500);

  expect(runCountDuringBackoff).toBe(1);
  expect(run).toHaveBeenCalledTimes(2);
});
