import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { createPreferences } from '../../store/preferences';
import { LockSwitch } from './LockSwitch';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { SessionEndGroup } from './SessionEndGroup';
import { UsageGroup } from './UsageGroup';

const press = (role: 'button' | 'switch', name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('signing out with an unsent change asks first', async () => {
  const { workspace, store } = await renderWithStore(<SessionEndGroup />);
  workspace.actions.createTask({ title: 'Unsent' });

  await press('button', /Sign out/);

  expect(screen.getByText(/1 change hasn’t been sent/)).toBeTruthy();
  expect(store.session.store.getState().status).toBe('signedIn');
});

test('a failed account deletion keeps the session and says why', async () => {
  const { store } = await renderWithStore(<SessionEndGroup />, {
    runtime: { httpAdapter: () => Promise.reject(new Error('offline')) },
  });

  await press('button', /Delete account/);
  await press('button', 'Delete everything');

  expect(await screen.findByText(/Can’t reach Daymark/)).toBeTruthy();
  expect(store.session.store.getState().status).toBe('signedIn');
});

test('the lock stays on when authentication fails', async () => {
  const { workspace } = await renderWithStore(<LockSwitch />, {
    user: { biometricLock: true },
    device: { unlockResult: 'failed' },
  });

  await press('switch', /lock/i);

  expect(workspace.getUser().biometricLock).toBe(true);
});

test('a notification choice is stored', async () => {
  const { platform } = await renderWithStore(<NotificationSettingsScreen />);

  await press('switch', /Focus timer/);

  const stored = createPreferences(platform.storage);
  await stored.load();
  expect(stored.store.getState()).toMatchObject({
    notifyPomodoro: false,
    notifyReminders: true,
  });
});

test('usage stored in an earlier month counts as zero', async () => {
  await renderWithStore(<UsageGroup />, {
    usage: { month: '2020-01', meetingMinutes: 120 },
  });

  expect(screen.getByText('0 of 120')).toBeTruthy();
});
