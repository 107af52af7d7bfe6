import { createFakePlatform } from '../../../test/fakePlatform';
import { resetBlobUtil, respond } from '../../../test/nativeLibraries/blobUtil';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { emitEvent } from '../../../test/nativeLibraries/emitEvent';
import { sound } from '../../../test/nativeLibraries/sound';
import { createPlayer } from './player';

jest.mock('react-native-blob-util', () =>
  require('../../../test/nativeLibraries/blobUtil'),
);
jest.mock('react-native-nitro-sound', () =>
  require('../../../test/nativeLibraries/sound'),
);

const REMOTE = {
  url: 'https://daymark.test/audio',
  headers: { Authorization: 'Bearer token' },
};

function createTestPlayer(system: 'ios' | 'android') {
  setOperatingSystem(system);
  const { recorder } = createFakePlatform().platform;
  return { recorder, player: createPlayer(recorder) };
}

beforeEach(() => {
  jest.clearAllMocks();
  resetBlobUtil();
});

test('Android streams with the headers, from the position', async () => {
  await createTestPlayer('android').player.play(REMOTE, 5000);

  expect(sound.startPlayer).toHaveBeenCalledWith(REMOTE.url, REMOTE.headers);
  expect(sound.seekToPlayer).toHaveBeenCalledWith(5000);
});

test('iOS downloads once with the headers, and plays the file', async () => {
  respond.mockResolvedValue({ status: 200, body: 'audio' });
  const { player } = createTestPlayer('ios');

  await player.play(REMOTE, 0);
  await player.play(REMOTE, 5000);

  expect(respond.mock.calls).toEqual([[expect.objectContaining(REMOTE)]]);
  expect(sound.startPlayer).toHaveBeenLastCalledWith(
    '/cache/workspace/playback',
  );
});

test('a refused download rejects and leaves the player idle', async () => {
  respond.mockResolvedValue({ status: 404, body: '' });
  const { player } = createTestPlayer('ios');

  await expect(player.play(REMOTE, 0)).rejects.toThrow('404');
  expect(player.getStatus().state).toBe('idle');
});

test('after the end of the audio, a seek does not reach the library', async () => {
  const { player } = createTestPlayer('ios');
  await player.play({ path: 'a.aac' }, 0);

  emitEvent(sound.addPlaybackEndListener);
  await player.seek(1000);

  expect(sound.seekToPlayer).not.toHaveBeenCalledWith(1000);
});

test('playback is refused during a recording', async () => {
  const { player, recorder } = createTestPlayer('ios');
  await recorder.start({
    path: 'b.aac',
    notificationTitle: '',
    notificationBody: '',
  });
  await recorder.pause();

  await expect(player.play({ path: 'a.aac' }, 0)).rejects.toThrow('recording');
  expect(sound.startPlayer).not.toHaveBeenCalled();
});
