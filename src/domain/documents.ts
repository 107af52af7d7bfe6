import { collapseWhitespace } from './collapseWhitespace';

/** The server and both share targets have the same limit. */
export const MAX_DOCUMENT_MEGABYTES = 50;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;
export const MAX_DOCUMENT_TITLE_LENGTH = 500;
export const MAX_DOCUMENT_TEXT_LENGTH = 500_000;

const DERIVED_TITLE_LENGTH = 80;
const WEB_LINK = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)]/i;

function shortenTitle(text: string) {
  const characters = [...collapseWhitespace(text)];
  return characters.length > DERIVED_TITLE_LENGTH
    ? `${characters.slice(0, DERIVED_TITLE_LENGTH).join('').trimEnd()}…`
    : characters.join('');
}

/** The first line that has text; a bare link loses its scheme and query. Empty for blank text. */
export function getTitleFromText(text: string): string {
  const line = /\S.{0,999}/.exec(text)?.[0].trim() ?? '';
  return shortenTitle(
    line.replace(/^https?:\/\/(?:www\.)?([^\s?#]+?)\/?(?:[?#]\S*)?$/i, '$1'),
  );
}

/** The name without its extension. Empty for an empty name. */
export function getTitleFromFileName(name: string): string {
  return shortenTitle(name.replace(/(.)\.[a-z0-9]{1,8}$/i, '$1'));
}

export function findWebLink(text: string): string | null {
  return WEB_LINK.exec(text)?.[0] ?? null;
}

export function isImageType(mimeType = ''): boolean {
  return /^image\/(jpeg|png|webp|gif|bmp)$/.test(mimeType);
}

export function isHeicType(mimeType = ''): boolean {
  return /^image\/hei[cf]$/.test(mimeType);
}
