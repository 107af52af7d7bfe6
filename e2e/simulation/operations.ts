import type { SeededRandom } from '../../test/seededRandom';
import type { FaultyDevice } from './faultyDevice';

export const DATES = ['2027-01-04', '2027-01-05'];
const BUSY_EDITOR_PROBABILITY = 0.3;

/** What the users did, for checking the final state. */
export interface Model {
  typedLines: Set<string>;
  /** Lines that some device deleted or overwrote while it showed them. */
  deletedLines: Set<string>;
  /** Tasks that no device deleted. */
  keptTaskIds: Set<string>;
}

export interface StepContext {
  device: FaultyDevice;
  random: SeededRandom;
  model: Model;
  stepIndex: number;
}

type Operation = (context: StepContext) => unknown;
type Line = { id: string; text: string };

export function parseLines(html: string): Line[] {
  return [...html.matchAll(/<p data-id="([^"]+)">([^<]*)<\/p>/g)].map(
    ([, id, text]) => ({ id, text }),
  );
}

function createNoteOperation(
  change: (lines: Line[], index: number, newLine: Line) => void,
): Operation {
  return async ({ device, random, model, stepIndex }) => {
    const { actions, records, tables, getNoteId } = device.workspace;
    const date = random.pickItem(DATES);
    const id = getNoteId(date);
    await records.load([{ type: 'notes', id }]);
    const baseHtml =
      device.editorHtml.get(date) ?? tables.notes.get(id)?.contentHtml ?? '';
    const lines = parseLines(baseHtml);
    const newLine = { id: `b${stepIndex}`, text: `line ${stepIndex}` };
    change(lines, random.getIndex(lines.length), newLine);

    const texts = lines.map(line => line.text);
    texts.forEach(text => model.typedLines.add(text));
    parseLines(baseHtml)
      .filter(line => !texts.includes(line.text))
      .forEach(line => model.deletedLines.add(line.text));
    const contentHtml = lines
      .map(line => `<p data-id="${line.id}">${line.text}</p>`)
      .join('');
    actions.saveNote(date, { baseHtml, contentHtml });
    // An editor with unsaved input takes no remote HTML before its next save.
    if (random.getFraction() < BUSY_EDITOR_PROBABILITY) {
      device.editorHtml.set(date, contentHtml);
    } else {
      device.editorHtml.delete(date);
    }
  };
}

const addLine = createNoteOperation((lines, index, newLine) =>
  lines.splice(index + 1, 0, newLine),
);
const rewriteLine = createNoteOperation((lines, index, newLine) =>
  lines.splice(index, 1, { ...newLine, id: lines[index]?.id ?? newLine.id }),
);
const deleteLine = createNoteOperation((lines, index) =>
  lines.splice(index, 1),
);
const moveLine = createNoteOperation((lines, index) =>
  lines.unshift(...lines.splice(index, 1)),
);

const changeTask: Operation = ({ device, random, model, stepIndex }) => {
  const { actions, tables } = device.workspace;
  const task = random.pickItem([undefined, ...tables.tasks.getAll()]);
  const title = `Task ${stepIndex}`;
  if (!task) {
    model.keptTaskIds.add(actions.createTask({ title }));
    return;
  }
  const personIds = tables.entities
    .getAll()
    .slice(0, 1)
    .map(entity => entity.id);
  const deleteTask = () => {
    model.keptTaskIds.delete(task.id);
    actions.deleteTask(task.id);
  };
  random.pickItem([
    () => actions.updateTask(task.id, { title }),
    () => actions.updateTask(task.id, { personIds }),
    () =>
      actions.updateTask(task.id, {
        status: task.status === 'open' ? 'done' : 'open',
      }),
    deleteTask,
    () => {
      deleteTask();
      actions.restoreTask(task);
    },
  ])();
};

const changeEntity: Operation = ({ device, random, stepIndex }) => {
  const { actions, tables } = device.workspace;
  const entities = tables.entities.getAll();
  const entity = random.pickItem([undefined, undefined, ...entities]);
  if (!entity) {
    const name = random.pickItem(['Ana Ruiz', 'Tom Berg', 'Li Wei']);
    actions.createEntity({ kind: 'person', name });
    return;
  }
  random.pickItem([
    () => actions.updateEntity(entity.id, { name: `Person ${stepIndex}` }),
    () =>
      actions.updateEntity(entity.id, {
        baseAliases: entity.aliases,
        aliases: [...entity.aliases.slice(1), `Alias ${stepIndex}`],
      }),
    () => actions.mergeEntity(entity.id, random.pickItem(entities).id),
    () => actions.deleteEntity(entity.id),
  ])();
};

const changeDocument: Operation = ({ device, random, stepIndex }) => {
  const { actions, tables } = device.workspace;
  const document = random.pickItem([undefined, ...tables.documents.getAll()]);
  const title = `Document ${stepIndex}`;
  if (!document) {
    actions.createDocument({ title, kind: 'canvas' });
  } else if (random.getFraction() < 0.7) {
    actions.updateDocument(document.id, { title });
  } else {
    actions.deleteDocument(document.id);
  }
};

const toggleConnection: Operation = ({ device }) =>
  device.controls.setOnline(!device.platform.connectivity.isOnline());

const restart: Operation = ({ device }) => {
  device.editorHtml.clear();
  return device.restart();
};

const WEIGHTED_OPERATIONS: [Operation, number][] = [
  [addLine, 4],
  [rewriteLine, 5],
  [deleteLine, 1],
  [moveLine, 1],
  [changeTask, 3],
  [changeEntity, 2],
  [changeDocument, 1],
  [toggleConnection, 2],
  [restart, 1],
  [({ device }) => device.sync(), 7],
  [({ device }) => device.sendLateDuplicates(), 1],
];

export const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([operation, weight]) =>
  Array<Operation>(weight).fill(operation),
);
