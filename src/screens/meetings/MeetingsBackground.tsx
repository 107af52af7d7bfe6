export function MeetingsBackground() {
  return null;
}
