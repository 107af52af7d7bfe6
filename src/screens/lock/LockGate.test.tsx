import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { DeviceState } from '../../../test/device/deviceState';
import { renderWithStore } from '../../../test/renderWithStore';
import { useSession } from '../../store';
import { LockGate } from './LockGate';

function GatedContent() {
  return useSession().status === 'signedIn' ? (
    <LockGate>
      <Text>Private</Text>
    </LockGate>
  ) : null;
}

async function renderAndBackground(
  device: Partial<DeviceState>,
  biometricLock = true,
) {
  const rendered = await renderWithStore(<GatedContent />, {
    device,
    user: { biometricLock },
  });
  act(() => rendered.controls.setAppStatus('background'));
  return {
    ...rendered,
    foreground: () => act(async () => rendered.controls.setAppStatus('active')),
  };
}

test('the background hides the content and keeps it mounted', async () => {
  const { controls } = await renderAndBackground({});

  expect(screen.queryByText('Private')).toBeNull();
  expect(
    screen.getByText('Private', { includeHiddenElements: true }),
  ).toBeTruthy();
  expect(controls.getState().isPrivacyScreenEnabled).toBe(true);
});

test('the content stays visible while the lock is off', async () => {
  await renderAndBackground({}, false);

  expect(screen.getByText('Private')).toBeTruthy();
});

test('a failed authentication can be retried', async () => {
  const { controls, foreground } = await renderAndBackground({
    unlockResult: 'failed',
  });
  await foreground();
  expect(screen.queryByText('Private')).toBeNull();

  controls.setState({ unlockResult: 'success' });
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText('Private')).toBeTruthy();
});

test('a device without a screen lock lets its user in', async () => {
  const { foreground } = await renderAndBackground({ unlockMethod: 'none' });

  await foreground();

  expect(screen.getByText('Private')).toBeTruthy();
});

test('a cancelled prompt that backgrounds the app does not prompt again', async () => {
  const { platform, controls, foreground } = await renderAndBackground({});
  const authenticate = jest
    .spyOn(platform.biometrics, 'authenticate')
    .mockImplementation(async () => {
      await Promise.resolve();
      controls.setAppStatus('background');
      return 'cancelled';
    });

  await foreground();
  await foreground();

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('a user who cannot unlock can return to sign-in', async () => {
  const { store, foreground } = await renderAndBackground({
    unlockResult: 'failed',
  });
  await foreground();

  await act(async () =>
    fireEvent.press(
      screen.getByRole('button', { name: 'Sign in again instead' }),
    ),
  );

  expect(store.session.store.getState()).toMatchObject({
    status: 'signedOut',
    expiredEmail: 'sam@example.com',
  });
});
