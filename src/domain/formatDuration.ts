/** "04:07", or "1:04:07" from one hour. A partial second is dropped. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
