/** A larger backward correction invalidates the timestamps issued so far. */
const MAX_JITTER_MS = 2000;
/** Measurements closer than this to the current offset are network jitter. */
const MIN_CORRECTION_MS = 50;

interface Options {
  getDeviceTime: () => number;
  onOffsetChange: (offsetMs: number) => void;
}

/** The server's time, estimated from the `X-Server-Time` response header. */
export function createServerClock({ getDeviceTime, onOffsetChange }: Options) {
  let offsetMs = 0;
  let lastTimestamp = 0;

  const getNow = () => getDeviceTime() + offsetMs;

  function setOffsetMs(value: number) {
    if (offsetMs - value > MAX_JITTER_MS) {
      lastTimestamp = 0;
    }
    offsetMs = value;
  }

  return {
    getDeviceTime,
    getNow,
    setOffsetMs,
    /** Server time minus device time. */
    getOffsetMs: () => offsetMs,
    /** Strictly increasing, so that last-write-wins keeps this device's edits in order. */
    createTimestamp() {
      lastTimestamp = Math.max(lastTimestamp + 1, getNow());
      return new Date(lastTimestamp).toISOString();
    },
    /** `sentAt` is the device time at which the request started. */
    measure(serverTime: number, sentAt: number) {
      const roundTripMs = getDeviceTime() - sentAt;
      const measuredMs = Math.round(serverTime - sentAt - roundTripMs / 2);
      const toleranceMs = Math.max(MIN_CORRECTION_MS, roundTripMs / 2);
      if (roundTripMs >= 0 && Math.abs(measuredMs - offsetMs) > toleranceMs) {
        setOffsetMs(measuredMs);
        onOffsetChange(measuredMs);
      }
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
