import { Extension } from '@tiptap/core';
import type { Node, ResolvedPos } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import {
  Mapping,
  ReplaceStep,
  type Step,
  type Transform,
} from '@tiptap/pm/transform';

/*
 * A list item's id is stored on its paragraph and serialised on the <li>, so
 * wrapping, lifting and changing the list type keep it. A table row holds the
 * id of its cells' paragraphs.
 */
const BLOCK_TYPES = [
  'paragraph',
  'heading',
  'codeBlock',
  'horizontalRule',
  'tableRow',
];
const BLOCK_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;

export function createBlockId(): string {
  const values = crypto.getRandomValues(new Uint32Array(2));
  return Array.from(values, value => value.toString(36).padStart(7, '0')).join(
    '',
  );
}

/** Calls `visit` for each node of `document` that carries a block id. */
export function visitBlocks(
  document: Node,
  visit: (node: Node, position: number) => void,
) {
  document.descendants((node, position) => {
    const isBlock = BLOCK_TYPES.includes(node.type.name);
    if (isBlock) {
      visit(node, position);
    }
    return !isBlock;
  });
}

/** Returns the outermost id-carrying node that contains `position`. */
export function findBlockAt(position: ResolvedPos) {
  for (let depth = 1; depth <= position.depth; depth += 1) {
    const node = position.node(depth);
    if (BLOCK_TYPES.includes(node.type.name)) {
      return { node, position: position.before(depth) };
    }
  }
  return null;
}

/** Maps each id of `previous` to the position in `current` of the block that now starts with its text. */
function traceBlockIds(previous: Node, current: Node, mapping: Mapping) {
  const positionsById = new Map<string, number>();
  visitBlocks(previous, (node, position) => {
    const start = mapping.map(position + 1, node.content.size > 0 ? 1 : -1);
    const block = node.isLeaf ? null : findBlockAt(current.resolve(start));
    const id = block?.node.attrs.id;
    if (block && (id === null || id === node.attrs.id)) {
      positionsById.set(node.attrs.id, block.position);
    }
  });
  return positionsById;
}

/** Gives every block of `transform.doc` a unique id; `reservedPositions` fixes the position of some ids. */
export function assignBlockIds(
  transform: Transform,
  reservedPositions = new Map<string, number>(),
) {
  const reservedIds = new Map<number, string>();
  reservedPositions.forEach((position, id) => {
    if (!reservedIds.has(position)) {
      reservedIds.set(position, id);
    }
  });
  const usedIds = new Set(reservedIds.values());
  visitBlocks(transform.doc, (node, position) => {
    const currentId: string | null = node.attrs.id;
    const id =
      reservedIds.get(position) ??
      (currentId === null || usedIds.has(currentId)
        ? createBlockId()
        : currentId);
    usedIds.add(id);
    if (id !== currentId) {
      transform.setNodeAttribute(position, 'id', id);
    }
  });
}

function isInlineStep(step: Step, documentBefore: Node): boolean {
  if (!(step instanceof ReplaceStep)) {
    return false;
  }
  const start = documentBefore.resolve(step.from);
  return (
    start.parent.isTextblock &&
    step.to <= start.end() &&
    (step.slice.content.firstChild?.isInline ?? true) &&
    step.slice.openEnd === 0
  );
}

/** Whether `transforms` only edit text inside textblocks, as typing does. */
export function isInlineChange(transforms: readonly Transform[]): boolean {
  return transforms.every(({ steps, docs }) =>
    steps.every((step, index) => isInlineStep(step, docs[index])),
  );
}

function parseBlockId(element: HTMLElement): string | null {
  const parent = element.parentElement;
  if (parent?.matches('td, th')) {
    return null;
  }
  const id = (parent?.matches('li') && parent.dataset.id) || element.dataset.id;
  return id && BLOCK_ID_PATTERN.test(id) ? id : createBlockId();
}

export const BlockIds = Extension.create({
  name: 'blockIds',

  addGlobalAttributes: () => [
    {
      types: BLOCK_TYPES,
      attributes: {
        id: {
          default: null,
          keepOnSplit: false,
          parseHTML: parseBlockId,
          renderHTML: ({ id }) => (id ? { 'data-id': id } : {}),
        },
      },
    },
  ],

  addProseMirrorPlugins: () => [
    new Plugin({
      appendTransaction(transactions, previousState, state) {
        if (isInlineChange(transactions)) {
          return null;
        }
        const mapping = new Mapping(
          transactions.flatMap(transaction => transaction.mapping.maps),
        );
        const transaction = state.tr;
        assignBlockIds(
          transaction,
          traceBlockIds(previousState.doc, state.doc, mapping),
        );
        return transaction.docChanged
          ? transaction.setStoredMarks(state.storedMarks)
          : null;
      },
    }),
  ],
});
