/** One react-native-nitro-sound instance, which keeps one listener of each kind. */
export const sound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  startRecorder: jest.fn(async () => ''),
  pauseRecorder: jest.fn(async () => ''),
  resumeRecorder: jest.fn(async () => ''),
  stopRecorder: jest.fn(async () => ''),
  startPlayer: jest.fn(async () => ''),
  pausePlayer: jest.fn(async () => ''),
  resumePlayer: jest.fn(async () => ''),
  seekToPlayer: jest.fn(async () => ''),
  stopPlayer: jest.fn(async () => ''),
};

export const createSound = () => sound;
export const AudioSourceAndroidType = { MIC: 'MIC' };
export const AudioEncoderAndroidType = { AAC: 'AAC' };
export const OutputFormatAndroidType = { AAC_ADTS: 'AAC_ADTS' };
