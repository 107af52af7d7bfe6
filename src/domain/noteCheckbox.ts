/** Text escapes "<", and a block id has no character that a pattern would interpret. */
function createItemPattern(blockId: string) {
  return new RegExp(`<li [^>]*data-id="${blockId}"[^>]*>`);
}

/** Null when the block is missing or is not a checkbox. */
export function getCheckboxState(
  html: string,
  blockId: string,
): boolean | null {
  const tag = createItemPattern(blockId).exec(html)?.[0];
  return tag?.includes('data-checked=')
    ? tag.includes('data-checked="true"')
    : null;
}

/** Returns `html` unchanged when the block is missing or is not a checkbox. */
export function setCheckboxState(
  html: string,
  blockId: string,
  isChecked: boolean,
): string {
  return html.replace(createItemPattern(blockId), tag =>
    tag.replace(/data-checked="\w+"/, `data-checked="${isChecked}"`),
  );
}
