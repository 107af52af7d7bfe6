import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import {
  Plugin,
  PluginKey,
  type EditorState,
  type Transaction,
} from '@tiptap/pm/state';
import { AttrStep } from '@tiptap/pm/transform';
import { DecorationSet, type Decoration } from '@tiptap/pm/view';
import type {
  Annotations,
  PageConfiguration,
} from '../../src/components/richText/bridgeProtocol';
import { decorateTextblock, type DecorationSource } from './blockDecorations';

interface AnnotationState {
  source: DecorationSource | null;
  decorations: DecorationSet;
}

const REFRESH_META = 'refreshAnnotations';
const annotationKey = new PluginKey<AnnotationState>('annotations');

/** Returns the range of `transaction.doc` that covers all of its steps. */
function getChangedRange(transaction: Transaction) {
  let from = transaction.doc.content.size;
  let to = 0;
  transaction.steps.forEach((step, index) => {
    const laterMapping = transaction.mapping.slice(index + 1);
    function includeRange(start: number, end: number) {
      from = Math.min(from, laterMapping.map(start, -1));
      to = Math.max(to, laterMapping.map(end, 1));
    }
    step
      .getMap()
      .forEach((_start, _end, start, end) => includeRange(start, end));
    if (step instanceof AttrStep) {
      // Reaches the paragraph inside a list item.
      includeRange(step.pos, step.pos + 1);
    }
  });
  return {
    from: Math.max(0, from - 1),
    to: Math.min(transaction.doc.content.size, to + 1),
  };
}

function redecorateRange(
  decorations: DecorationSet,
  root: Node,
  range: { from: number; to: number },
  source: DecorationSource,
): DecorationSet {
  const removed: Decoration[] = [];
  const added: Decoration[] = [];
  root.nodesBetween(range.from, range.to, (node, position) => {
    if (node.isTextblock) {
      removed.push(
        ...decorations.find(position + 1, position + node.nodeSize - 1),
      );
      added.push(...decorateTextblock(root.resolve(position + 1), source));
    }
    return !node.isTextblock;
  });
  return decorations.remove(removed).add(root, added);
}

function applyTransaction(
  transaction: Transaction,
  state: AnnotationState,
): AnnotationState {
  const { doc } = transaction;
  const source: DecorationSource | undefined =
    transaction.getMeta(annotationKey);
  if (source) {
    const wholeRange = { from: 0, to: doc.content.size };
    return {
      source,
      decorations: redecorateRange(
        DecorationSet.empty,
        doc,
        wholeRange,
        source,
      ),
    };
  }
  const isRefresh = transaction.getMeta(REFRESH_META) === true;
  if (!state.source || !(transaction.docChanged || isRefresh)) {
    return state;
  }
  const range = isRefresh
    ? transaction.selection
    : getChangedRange(transaction);
  const mapped = state.decorations.map(transaction.mapping, doc);
  // Wrapping composed text in an element makes Android keyboards commit it twice.
  const isComposing = transaction.getMeta('composition') !== undefined;
  return {
    source: state.source,
    decorations: isComposing
      ? mapped
      : redecorateRange(mapped, doc, range, state.source),
  };
}

/** Replaces the annotations and redraws every decoration. */
export function setAnnotations(
  transaction: Transaction,
  { underlines, ...annotations }: Annotations,
  labels: PageConfiguration['labels'],
): Transaction {
  const underlinesByBlockId: DecorationSource['underlinesByBlockId'] =
    new Map();
  const longestFirst = [...underlines].sort(
    (left, right) => right.text.length - left.text.length,
  );
  for (const underline of longestFirst) {
    const others = underlinesByBlockId.get(underline.blockId) ?? [];
    underlinesByBlockId.set(underline.blockId, [...others, underline]);
  }
  const source: DecorationSource = {
    ...annotations,
    underlinesByBlockId,
    labels,
  };
  return transaction.setMeta(annotationKey, source);
}

/** Redraws the decorations at the cursor, which are only mapped during a composition. */
export function refreshCursorAnnotations(
  transaction: Transaction,
): Transaction {
  return transaction.setMeta(REFRESH_META, true);
}

/** Returns the id of the underlined entity at the cursor. */
export function getEntityIdAtCursor(state: EditorState): string | null {
  const { from, to } = state.selection;
  const [underline] =
    annotationKey
      .getState(state)
      ?.decorations.find(from, to, spec => spec.entityId) ?? [];
  return underline?.spec.entityId ?? null;
}

/** Entity underlines, entity link names and reminder chips. A change redraws only its own blocks. */
export const AnnotationLayer = Extension.create({
  name: 'annotations',
  addProseMirrorPlugins: () => [
    new Plugin<AnnotationState>({
      key: annotationKey,
      state: {
        init: () => ({ source: null, decorations: DecorationSet.empty }),
        apply: applyTransaction,
      },
      props: {
        decorations: state => annotationKey.getState(state)?.decorations,
      },
    }),
  ],
});
