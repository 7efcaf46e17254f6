import { setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { createCuePlayer } from '../cuePlayer';

const mockAudio = { replace: jest.fn(), play: jest.fn() };
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => mockAudio,
}));
jest.spyOn(Vibration, 'vibrate');

beforeEach(() => void jest.clearAllMocks());

test('a buzz vibrates and makes no sound', async () => {
  await createCuePlayer().play('buzz');

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(mockAudio.play).not.toHaveBeenCalled();
});

test('a tone leaves music playing and respects silent mode', async () => {
  await createCuePlayer().play('softTone');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
});

test('cues that come at the same moment are heard as one', async () => {
  const player = createCuePlayer();

  await Promise.all([player.play('softTone'), player.play('softTone')]);

  expect(mockAudio.play).toHaveBeenCalledTimes(1);
});
