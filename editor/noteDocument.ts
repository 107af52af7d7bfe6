/** Conversion between note HTML and the editor's document. */
import {
  DOMParser as DocumentParser,
  DOMSerializer,
  type Node,
  type Schema,
} from '@tiptap/pm/model';
import { Transform } from '@tiptap/pm/transform';
import { assignBlockIds, createBlockId } from './extensions/blockIds';

// Nodes are immutable, so a keystroke serialises only the changed block and its ancestors.
const htmlByNode = new WeakMap<Node, string>();

function serializeInline(node: Node): string {
  const container = document.createElement('p');
  DOMSerializer.fromSchema(node.type.schema).serializeFragment(
    node.content,
    {},
    container,
  );
  return container.innerHTML;
}

function serializeId(node: Node): string {
  // The size limit measures a document before its new blocks have ids.
  return ` data-id="${node.attrs.id ?? createBlockId()}"`;
}

function serializeNodes(nodes: readonly Node[]): string {
  return nodes.map(serializeNode).join('');
}

function serializeListItem(node: Node, attributes: string): string {
  const [paragraph, ...nestedLists] = node.children;
  const content = `<p>${serializeInline(paragraph)}</p>${serializeNodes(
    nestedLists,
  )}`;
  return `<li${serializeId(paragraph)}${attributes}>${content}</li>`;
}

function serializeUncached(node: Node): string {
  const { attrs, children } = node;
  switch (node.type.name) {
    case 'paragraph':
      return `<p${serializeId(node)}>${serializeInline(node)}</p>`;
    case 'heading':
      return `<h${attrs.level}${serializeId(node)}>${serializeInline(node)}</h${
        attrs.level
      }>`;
    case 'codeBlock':
      return `<pre${serializeId(node)}><code>${serializeInline(
        node,
      )}</code></pre>`;
    case 'horizontalRule':
      return `<hr${serializeId(node)}>`;
    case 'blockquote':
      return `<blockquote>${serializeNodes(children)}</blockquote>`;
    case 'bulletList':
      return `<ul>${serializeNodes(children)}</ul>`;
    case 'orderedList': {
      const start = attrs.start > 1 ? ` start="${attrs.start}"` : '';
      return `<ol${start}>${serializeNodes(children)}</ol>`;
    }
    case 'taskList':
      return `<ul data-type="taskList">${serializeNodes(children)}</ul>`;
    case 'listItem':
      return serializeListItem(node, '');
    case 'taskItem':
      return serializeListItem(
        node,
        ` data-type="taskItem" data-checked="${attrs.checked}"`,
      );
    case 'table':
      return `<table><tbody>${serializeNodes(children)}</tbody></table>`;
    case 'tableRow':
      return `<tr${serializeId(node)}>${serializeNodes(children)}</tr>`;
    case 'tableHeader':
      return `<th><p>${serializeInline(children[0])}</p></th>`;
    case 'tableCell':
      return `<td><p>${serializeInline(children[0])}</p></td>`;
    default:
      throw new Error(`node type "${node.type.name}" has no note HTML`);
  }
}

function serializeNode(node: Node): string {
  const html = htmlByNode.get(node) ?? serializeUncached(node);
  htmlByNode.set(node, html);
  return html;
}

/** Returns the note HTML of `root`; a single empty paragraph is "". */
export function serializeDocument(root: Node): string {
  const first = root.child(0);
  const isEmpty =
    root.childCount === 1 &&
    first.type.name === 'paragraph' &&
    first.childCount === 0;
  return isEmpty ? '' : serializeNodes(root.children);
}

export function parseDocument(schema: Schema, html: string): Node {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  // Imported notes can have several paragraphs in a list item or a cell; the schema has lines instead.
  for (const paragraph of body.querySelectorAll(
    'li > p + p, td > p + p, th > p + p',
  )) {
    paragraph.previousElementSibling?.append(
      document.createElement('br'),
      ...paragraph.childNodes,
    );
    paragraph.remove();
  }
  const transform = new Transform(
    DocumentParser.fromSchema(schema).parse(body, { preserveWhitespace: true }),
  );
  assignBlockIds(transform);
  return transform.doc;
}
