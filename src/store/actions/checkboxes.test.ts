import { buildDailyNote } from '../../../test/accountBuilders';
import { buildMeeting, buildTask } from '../../../test/builders';
import { createTestStore } from '../../../test/testStore';
import type { Task } from '../../api';

const DATE = '2027-01-11';

function renderCheckbox(id: string, isChecked: boolean) {
  return `<li data-id="${id}" data-type="taskItem" data-checked="${isChecked}"><p>data-checked="false"</p></li>`;
}

function renderChecklist(isFirstChecked: boolean) {
  const items =
    renderCheckbox('a', isFirstChecked) + renderCheckbox('ab', false);
  return `<ul data-type="taskList">${items}</ul>`;
}

const [UNCHECKED, CHECKED] = [renderChecklist(false), renderChecklist(true)];
const note = buildDailyNote(DATE, { contentHtml: UNCHECKED });
const meeting = buildMeeting({ notesHtml: UNCHECKED });
const buildNoteTask = (sourceBlockId: string) =>
  buildTask({ sourceType: 'note', sourceId: note.id, sourceBlockId });

async function openOfflineWorkspace(...tasks: Task[]) {
  const records = { notes: [note], meetings: [meeting], tasks };
  return (await createTestStore({ records })).workspace;
}

test('checking a box offline completes its task and no other', async () => {
  const tasks = [buildNoteTask('a'), buildNoteTask('ab')];
  const { actions, tables } = await openOfflineWorkspace(...tasks);

  actions.saveNote(DATE, { baseHtml: UNCHECKED, contentHtml: CHECKED });
  actions.saveNote(DATE, {
    baseHtml: CHECKED,
    contentHtml: `${CHECKED}<p></p>`,
  });

  expect(tasks.map(({ id }) => tables.tasks.get(id))).toMatchObject([
    { status: 'done', completedAt: expect.any(String) },
    { status: 'open', completedAt: null },
  ]);
});

test('completing a task offline checks its box and sends no note edit', async () => {
  const task = buildNoteTask('a');
  const { actions, tables, sync } = await openOfflineWorkspace(task);

  actions.updateTask(task.id, { status: 'done' });

  expect(tables.notes.get(note.id)?.contentHtml).toBe(CHECKED);
  expect(sync.outbox.hasUnsent({ type: 'notes', id: note.id })).toBe(false);
});

test('unchecking the box of a task completed offline reopens the task', async () => {
  const task = buildNoteTask('a');
  const { actions, tables } = await openOfflineWorkspace(task);
  actions.updateTask(task.id, { status: 'done' });

  actions.saveNote(DATE, { baseHtml: CHECKED, contentHtml: UNCHECKED });

  expect(tables.tasks.get(task.id)?.status).toBe('open');
  expect(tables.notes.get(note.id)?.contentHtml).toBe(UNCHECKED);
});

test('completing one of two tasks of a line leaves its box to the server', async () => {
  const task = buildNoteTask('a');
  const { actions, tables } = await openOfflineWorkspace(
    task,
    buildNoteTask('a'),
  );

  actions.updateTask(task.id, { status: 'done' });

  expect(tables.notes.get(note.id)?.contentHtml).toBe(UNCHECKED);
});

test('a box in meeting notes and its task follow each other offline', async () => {
  const task = buildTask({
    sourceType: 'meeting',
    sourceId: meeting.id,
    sourceBlockId: 'a',
  });
  const { actions, tables } = await openOfflineWorkspace(task);

  actions.saveMeetingNotes(meeting.id, {
    baseHtml: UNCHECKED,
    contentHtml: CHECKED,
  });
  const checkedStatus = tables.tasks.get(task.id)?.status;
  actions.updateTask(task.id, { status: 'open' });

  expect(checkedStatus).toBe('done');
  expect(tables.meetings.get(meeting.id)?.notesHtml).toBe(UNCHECKED);
});
