/** Orders by code unit. Hermes's `localeCompare` calls into the platform, which is too slow for long lists. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
