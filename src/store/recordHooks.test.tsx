import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildEntity, buildTask } from '../../test/builders';
import { renderWithStore } from '../../test/renderWithStore';
import { useEntityTasks, useIsWaiting, useNote, useRecord } from '.';

test('a task row does not render again when another task changes', async () => {
  const [shown, other] = [buildTask(), buildTask()];
  const onRender = jest.fn();
  function Row() {
    onRender();
    return <Text>{useRecord('tasks', shown.id)?.title}</Text>;
  }
  const { workspace } = await renderWithStore(<Row />, {
    records: { tasks: [shown, other] },
  });
  onRender.mockClear();

  act(() => workspace.actions.updateTask(other.id, { status: 'done' }));

  expect(onRender).not.toHaveBeenCalled();
});

test('the survivor of a merge lists the tasks of the merged entity', async () => {
  const [survivor, merged] = [buildEntity(), buildEntity({ name: 'Ana' })];
  const task = buildTask({ title: 'Call Ana', personIds: [merged.id] });
  function Titles() {
    return <Text>{useEntityTasks(survivor.id).map(item => item.title)}</Text>;
  }
  const { workspace } = await renderWithStore(<Titles />, {
    records: { entities: [survivor, merged], tasks: [task] },
  });

  act(() => workspace.actions.mergeEntity(merged.id, survivor.id));

  expect(screen.getByText('Call Ana')).toBeTruthy();
});

test('a note saved offline is waiting for a connection', async () => {
  function Status() {
    const isWaiting = useIsWaiting('notes', useNote('2027-01-11').id);
    return <Text>{isWaiting ? 'waiting' : 'sent'}</Text>;
  }
  const { workspace } = await renderWithStore(<Status />);

  act(() =>
    workspace.actions.saveNote('2027-01-11', {
      baseHtml: '',
      contentHtml: '<p data-id="a">alpha</p>',
    }),
  );

  expect(screen.getByText('waiting')).toBeTruthy();
});
