export function FocusBackground() {
  return null;
}
