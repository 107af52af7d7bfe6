import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { DeviceState } from '../test/device/deviceState';
import { createTestStore } from '../test/testStore';
import { App } from './App';

const WAIT = { timeout: 10_000 };

let stopRecorder: () => Promise<unknown>;
afterEach(() => act(stopRecorder));

/** Launches the whole app on a device whose stored account has the lock on. */
async function launchWithLock(device: Partial<DeviceState> = {}) {
  const { store, platform, controls } = await createTestStore({
    device,
    user: { biometricLock: true },
  });
  await store.session.close();
  render(<App platform={platform} />);
  stopRecorder = platform.recorder.stop;
  return { platform, controls };
}

async function launchAndUnlock() {
  const { platform, controls } = await launchWithLock();
  await screen.findByRole('tab', { name: 'Tasks' }, WAIT);
  return {
    controls,
    getRecorderState: () => platform.recorder.getStatus().state,
    async lockAndFailUnlock() {
      controls.setState({ unlockResult: 'failed' });
      await act(async () => controls.setAppStatus('background'));
      await act(async () => controls.setAppStatus('active'));
    },
  };
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a launch with the lock on mounts no content before authentication', async () => {
  await launchWithLock({ unlockResult: 'failed' });

  await screen.findByText(/Not recognised/, {}, WAIT);

  expect(
    screen.queryByText('Tasks', { includeHiddenElements: true }),
  ).toBeNull();
});

test('the record shortcut starts nothing until the app is unlocked', async () => {
  const { controls, getRecorderState, lockAndFailUnlock } =
    await launchAndUnlock();
  await lockAndFailUnlock();

  await act(async () => controls.sendLink('daymark://record'));
  const stateWhileLocked = getRecorderState();
  controls.setState({ unlockResult: 'success' });
  await pressButton('Unlock');

  expect(stateWhileLocked).toBe('idle');
  await waitFor(() => expect(getRecorderState()).toBe('recording'), WAIT);
});

test('the microphone is released when the session ends during a recording', async () => {
  const { controls, getRecorderState, lockAndFailUnlock } =
    await launchAndUnlock();
  await act(async () => controls.sendLink('daymark://record'));
  await waitFor(() => expect(getRecorderState()).toBe('recording'), WAIT);
  await lockAndFailUnlock();

  await pressButton('Sign in again instead');

  await waitFor(() => expect(getRecorderState()).toBe('idle'));
});
