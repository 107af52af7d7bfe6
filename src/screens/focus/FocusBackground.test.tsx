import { act, waitFor } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { IDLE_TIMER, startTimer } from '../../domain/pomodoro';
import { FocusBackground } from './FocusBackground';

test('the first timer asks for the permission to notify', async () => {
  const { controls, workspace } = await renderWithStore(<FocusBackground />, {
    device: { permissions: { notifications: 'undetermined' } },
  });
  expect(controls.getState().permissions.notifications).toBe('undetermined');

  act(() => workspace.actions.setPomodoro(startTimer(IDLE_TIMER, Date.now())));

  await waitFor(() =>
    expect(controls.getState()).toMatchObject({
      permissions: { notifications: 'granted' },
      scheduledNotifications: [
        { id: 'pomodoro-work' },
        { id: 'pomodoro-break' },
      ],
    }),
  );
});
