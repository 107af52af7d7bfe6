/** Whether a note may link to `href`: http, https, mailto and tel only. */
export function isAllowedLink(href: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)\S+$/i.test(href);
}

/** Converts a typed web address, email address or phone number to an href; null for other input. */
export function parseLinkAddress(input: string): string | null {
  const address = input.trim();
  if (isAllowedLink(address)) {
    return address;
  }
  if (/^[^\s@:/]+@[^\s@/]+\.[^\s@/]+$/.test(address)) {
    return `mailto:${address}`;
  }
  if (/^\+?[\d(][\d\s().-]{5,}$/.test(address)) {
    return `tel:${address.replace(/[^\d+]/g, '')}`;
  }
  if (/^[^\s:/.]+(\.[^\s:/.]+)+(:\d+)?([/?#]\S*)?$/.test(address)) {
    return `https://${address}`;
  }
  return null;
}
