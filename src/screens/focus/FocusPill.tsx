export function FocusPill() {
  return null;
}
