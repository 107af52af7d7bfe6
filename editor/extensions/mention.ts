import { Node } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import type { Annotations } from '../../src/components/richText/bridgeProtocol';
import { getOffsetText } from './blockDecorations';

type LinkedEntity = Annotations['linkedEntities'][string];

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const SPACED_PUNCTUATION_PATTERN = /\ufffc ([,.;:!?)]|['’]s )$/;

/** Removes the space that was inserted after an entity link when punctuation follows it. */
function attachPunctuation(
  view: EditorView,
  from: number,
  to: number,
  text: string,
): boolean {
  const { parent, parentOffset } = view.state.doc.resolve(from);
  const punctuation = SPACED_PUNCTUATION_PATTERN.exec(
    getOffsetText(parent, 0, parentOffset) + text,
  )?.[1];
  if (punctuation === undefined) {
    return false;
  }
  const spaceEnd = from + text.length - punctuation.length;
  view.dispatch(
    view.state.tr.insertText(text, from, to).delete(spaceEnd - 1, spaceEnd),
  );
  return true;
}

/** An entity link. It stores the name at insertion and shows the current one, which a decoration supplies. */
export const Mention = Node.create({
  name: 'mention',
  group: 'inline',
  inline: true,
  atom: true,
  selectable: false,

  addAttributes: () => ({
    entityId: {
      parseHTML: element => element.dataset.entityId,
      rendered: false,
    },
    name: { parseHTML: element => element.textContent, rendered: false },
  }),

  parseHTML: () => [
    {
      tag: 'span[data-type="mention"]',
      getAttrs: element =>
        UUID_PATTERN.test(element.dataset.entityId ?? '') && null,
    },
  ],

  renderHTML: ({ node }) => [
    'span',
    { 'data-type': 'mention', 'data-entity-id': node.attrs.entityId },
    node.attrs.name,
  ],

  renderText: ({ node }) => node.attrs.name,

  extendNodeSchema: extension =>
    extension.name === 'mention'
      ? { leafText: (node: { attrs: { name: string } }) => node.attrs.name }
      : {},

  addProseMirrorPlugins: () => [
    new Plugin({ props: { handleTextInput: attachPunctuation } }),
  ],

  addNodeView:
    () =>
    ({ node, decorations }) => {
      const entity: LinkedEntity | undefined = decorations.find(
        decoration => decoration.spec.kind,
      )?.spec;
      const element = document.createElement('span');
      element.dataset.type = 'mention';
      element.textContent = entity?.name ?? node.attrs.name;
      if (entity) {
        element.setAttribute('role', 'link');
        element.dataset.entityId = node.attrs.entityId;
        element.dataset.kind = entity.kind;
      }
      // Returning false from `update` recreates the view when its decoration changes.
      return { dom: element, update: () => false };
    },
});
