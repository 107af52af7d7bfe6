import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { buildTask } from '../../../test/builders';
import { createMemoryStorage } from '../../../test/device/memoryStorage';
import { emitEvent } from '../../../test/nativeLibraries/emitEvent';
import { buildWidgetSnapshot } from '../../screens/widget/widgetSnapshot';
import { createWidgets } from './widgets';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
}));

const task = buildTask({ title: 'Send budget', dueDate: '2027-01-12' });

/** What the library would pass to Android, as JSON. */
async function drawWidget(widgetName: string, localTime: string) {
  const data = { openTasks: [task], digests: [], isLockEnabled: false };
  const snapshot = buildWidgetSnapshot(data, Date.parse('2027-01-11T22:30'));
  await createWidgets(createMemoryStorage()).update(snapshot);
  jest.useFakeTimers({ now: Date.parse(localTime) });
  const renderWidget = jest.fn();

  await emitEvent(registerWidgetTaskHandler, {
    widgetInfo: { widgetName },
    renderWidget,
  });

  return JSON.stringify(buildWidgetTree(renderWidget.mock.lastCall[0].dark));
}

test.each(['SmallWidget', 'MediumWidget'])(
  '%s rolls over at midnight without the app',
  async name => {
    expect(await drawWidget(name, '2027-01-11T23:59')).toContain(
      'Nothing due today',
    );
    expect(await drawWidget(name, '2027-01-12T00:00')).toContain(
      `daymark://task/${task.id}`,
    );
  },
);
