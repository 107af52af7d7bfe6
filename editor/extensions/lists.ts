import { InputRule, type NodeViewRenderer } from '@tiptap/core';
import { ListItem, TaskItem } from '@tiptap/extension-list';

// ListStructure moves each further paragraph into an item of its own.
const ITEM_CONTENT =
  'paragraph (paragraph | bulletList | orderedList | taskList)*';

export const NoteListItem = ListItem.extend({
  content: ITEM_CONTENT,

  // "- [ ] " is typed in two steps: "- " has already started a bullet list.
  addInputRules() {
    return [
      new InputRule({
        find: /^\[ ?\]\s$/,
        handler: ({ state, range, chain }) => {
          const position = state.doc.resolve(range.from);
          if (position.depth !== 3 || position.node(-1).type !== this.type) {
            return null;
          }
          chain()
            .deleteRange(range)
            .liftListItem(this.name)
            .toggleTaskList()
            .run();
        },
      }),
    ];
  },
});

/** Unlike TipTap's own view, toggling does not focus the editor and so opens no keyboard. */
function createCheckboxView(getEmptyLabel: () => string): NodeViewRenderer {
  return ({ node, editor, getPos }) => {
    const item = document.createElement('li');
    const label = item.appendChild(document.createElement('label'));
    const checkbox = label.appendChild(document.createElement('input'));
    const content = item.appendChild(document.createElement('div'));
    item.dataset.type = 'taskItem';
    label.setAttribute('contenteditable', 'false');
    checkbox.type = 'checkbox';

    label.addEventListener('mousedown', event => event.preventDefault());
    checkbox.addEventListener('change', () => {
      const position = getPos();
      if (position !== undefined) {
        editor.view.dispatch(
          editor.state.tr.setNodeAttribute(
            position,
            'checked',
            checkbox.checked,
          ),
        );
      }
    });
    // A click on a label would focus its input and take the focus from the text.
    label.addEventListener('click', event => {
      if (event.target === label) {
        event.preventDefault();
        checkbox.click();
      }
    });

    function updateView(current: typeof node): boolean {
      if (current.type !== node.type) {
        return false;
      }
      checkbox.checked = current.attrs.checked;
      checkbox.setAttribute(
        'aria-label',
        current.child(0).textContent || getEmptyLabel(),
      );
      item.dataset.checked = String(current.attrs.checked);
      return true;
    }

    updateView(node);
    return {
      dom: item,
      contentDOM: content,
      update: updateView,
      stopEvent: event =>
        event.target instanceof Node && label.contains(event.target),
      ignoreMutation: mutation =>
        mutation.type === 'attributes' && !content.contains(mutation.target),
    };
  };
}

export function createTaskItem(getEmptyLabel: () => string) {
  return TaskItem.extend({
    content: ITEM_CONTENT,

    addNodeView: () => createCheckboxView(getEmptyLabel),

    addKeyboardShortcuts() {
      return {
        ...this.parent?.(),
        // A split at the start of an item would leave its checked state on the empty half.
        Enter: ({ editor }) => {
          const { $from, empty } = editor.state.selection;
          const isAtItemStart =
            empty &&
            $from.depth > 1 &&
            $from.node(-1).type === this.type &&
            $from.parentOffset === 0 &&
            $from.parent.childCount > 0;
          const emptyItem = this.type.createAndFill();
          if (!isAtItemStart || !emptyItem) {
            return editor.commands.splitListItem(this.name);
          }
          editor.view.dispatch(
            editor.state.tr.insert($from.before(-1), emptyItem),
          );
          return true;
        },
      };
    },
  }).configure({ nested: true });
}
