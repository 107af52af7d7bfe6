export function RemindersBackground() {
  return null;
}
