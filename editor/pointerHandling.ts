import type { Editor } from '@tiptap/core';
import type { PageMessage } from '../src/components/richText/bridgeProtocol';
import { isAllowedLink } from '../src/domain/linkAddress';
import { focusEnd } from './commands';

/** While editing, a press on linked text moves the cursor; an entity link is not text and always opens. */
function getOpenMessage(
  event: MouseEvent,
  isEditing: boolean,
): PageMessage | null {
  const link =
    event.target instanceof Element &&
    event.target.closest('a, [data-entity-id]');
  const hasModifier = event.metaKey || event.ctrlKey;
  if (
    !link ||
    (isEditing && !hasModifier && !link.matches('[data-type="mention"]'))
  ) {
    return null;
  }
  const entityId = link.getAttribute('data-entity-id');
  const href = link.getAttribute('href') ?? '';
  if (entityId) {
    return { type: 'openEntity', entityId };
  }
  return isAllowedLink(href) ? { type: 'openLink', href } : null;
}

/** Opens links through the app, and starts editing on a press below the text. */
export function addPointerHandlers(
  scroller: HTMLElement,
  editor: Editor,
  send: (message: PageMessage) => void,
) {
  let openMessage: PageMessage | null = null;

  scroller.addEventListener(
    'mousedown',
    event => {
      openMessage = getOpenMessage(event, editor.isFocused);
      const textBottom =
        editor.view.dom.lastElementChild?.getBoundingClientRect().bottom ?? 0;
      const isBelowText = editor.isEditable && event.clientY > textBottom;
      if (openMessage || isBelowText) {
        event.preventDefault();
      }
      if (!openMessage && isBelowText) {
        focusEnd(editor);
      }
    },
    { capture: true },
  );

  scroller.addEventListener('click', event => {
    if (event.target instanceof Element && event.target.closest('a')) {
      event.preventDefault();
    }
    // A screen reader activates an element without a mousedown event.
    const message =
      event.detail === 0 ? getOpenMessage(event, false) : openMessage;
    if (message) {
      send(message);
    }
  });
}
