/** The server and both share targets have the same limit. */
export const MAX_DOCUMENT_MEGABYTES = 50;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;
