import { createStore } from 'zustand/vanilla';
import type { NewStroke, StrokeChange } from '../../api/schema.gen';

export interface Edit {
  added: NewStroke[];
  removed: NewStroke[];
}

/** Undo and redo of this device's edits. `applyChange` writes to the canvas. */
export function createHistory(
  applyChange: (change: StrokeChange) => void,
  createId: () => string,
) {
  const store = createStore(() => ({
    undoStack: [] as Edit[],
    redoStack: [] as Edit[],
  }));
  // A removed id can never be used again, so a restored stroke gets a new one.
  const successorIds = new Map<string, string>();

  function getCurrentId(id: string): string {
    const successorId = successorIds.get(id);
    return successorId ? getCurrentId(successorId) : id;
  }

  function restoreStroke(stroke: NewStroke): NewStroke {
    const { tool, color, width, points, createdAt } = stroke;
    const id = createId();
    successorIds.set(getCurrentId(stroke.id), id);
    return { id, tool, color, width, points, createdAt };
  }

  function replaceStrokes(present: NewStroke[], absent: NewStroke[]) {
    applyChange({
      removedIds: present.map(stroke => getCurrentId(stroke.id)),
      added: absent.map(restoreStroke),
    });
  }

  return {
    store,
    /** Records an edit that has already been applied. */
    record(edit: Edit) {
      store.setState(({ undoStack }) => ({
        undoStack: [...undoStack, edit],
        redoStack: [],
      }));
    },
    undo() {
      const { undoStack, redoStack } = store.getState();
      const edit = undoStack.at(-1);
      if (edit) {
        replaceStrokes(edit.added, edit.removed);
        store.setState({
          undoStack: undoStack.slice(0, -1),
          redoStack: [...redoStack, edit],
        });
      }
    },
    redo() {
      const { undoStack, redoStack } = store.getState();
      const edit = redoStack.at(-1);
      if (edit) {
        replaceStrokes(edit.removed, edit.added);
        store.setState({
          undoStack: [...undoStack, edit],
          redoStack: redoStack.slice(0, -1),
        });
      }
    },
  };
}
