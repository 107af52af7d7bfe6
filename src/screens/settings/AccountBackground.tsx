export function AccountBackground() {
  return null;
}
