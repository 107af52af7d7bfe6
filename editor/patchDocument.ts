import type { Node } from '@tiptap/pm/model';
import type { Transform } from '@tiptap/pm/transform';
import { diffArrays } from 'diff';
import { visitBlocks } from './extensions/blockIds';

interface Child {
  node: Node;
  /** The node's own block id, or those of its descendants; empty inside a table row. */
  ids: Set<string>;
}

function listChildren(parent: Node): Child[] {
  return parent.children.map(node => {
    const ids = new Set<string>();
    if (node.attrs.id) {
      ids.add(node.attrs.id);
    } else {
      visitBlocks(node, block => block.attrs.id && ids.add(block.attrs.id));
    }
    return { node, ids };
  });
}

function isSameChild(left: Child, right: Child): boolean {
  return (
    left.node.type === right.node.type &&
    (left.ids.size === 0 || [...left.ids].some(id => right.ids.has(id)))
  );
}

function patchText(
  transform: Transform,
  start: number,
  current: Node,
  target: Node,
) {
  const diffStart = current.content.findDiffStart(target.content);
  const diffEnd = current.content.findDiffEnd(target.content);
  if (diffStart === null || diffEnd === null) {
    return;
  }
  // With repeated characters the common prefix and suffix overlap.
  const overlap = Math.max(0, diffStart - Math.min(diffEnd.a, diffEnd.b));
  transform.replaceWith(
    start + diffStart,
    start + diffEnd.a + overlap,
    target.content.cut(diffStart, diffEnd.b + overlap),
  );
}

function patchNode(
  transform: Transform,
  position: number,
  current: Node,
  target: Node,
) {
  if (current.eq(target)) {
    return;
  }
  for (const [name, value] of Object.entries(target.attrs)) {
    if (current.attrs[name] !== value) {
      transform.setNodeAttribute(position, name, value);
    }
  }
  const patchContent = current.isTextblock ? patchText : patchChildren;
  patchContent(transform, position + 1, current, target);
}

function patchChildren(
  transform: Transform,
  start: number,
  current: Node,
  target: Node,
) {
  const changes = diffArrays(listChildren(current), listChildren(target), {
    comparator: isSameChild,
    oneChangePerToken: true,
  });
  let currentIndex = 0;
  let targetIndex = 0;
  let position = start;
  let removedSize = 0;
  let addedNodes: Node[] = [];

  // Adjacent removals and additions are one step, so that a parent is never empty in between.
  function replaceUnmatched() {
    transform.replaceWith(position, position + removedSize, addedNodes);
    position += addedNodes.reduce((size, node) => size + node.nodeSize, 0);
    removedSize = 0;
    addedNodes = [];
  }

  for (const change of changes) {
    if (change.removed) {
      removedSize += current.child(currentIndex++).nodeSize;
    } else if (change.added) {
      addedNodes.push(target.child(targetIndex++));
    } else {
      replaceUnmatched();
      const targetChild = target.child(targetIndex++);
      patchNode(
        transform,
        position,
        current.child(currentIndex++),
        targetChild,
      );
      position += targetChild.nodeSize;
    }
  }
  replaceUnmatched();
}

/**
 * Adds the steps that turn `transform.doc` into `target`. Blocks are matched
 * by id and only differing ranges are replaced, so the selection and the undo
 * history map through unchanged text.
 */
export function patchDocument(transform: Transform, target: Node) {
  patchChildren(transform, 0, transform.doc, target);
}
