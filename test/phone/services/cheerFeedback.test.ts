import { readdirSync, readFileSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createCheerFeedback } from '@/services/phone/cheerFeedback';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));

beforeEach(() => jest.clearAllMocks());

test('sounds mix with other audio and obey the silent switch', async () => {
  await createCheerFeedback().playSound('step');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('consecutive steps play different sounds', async () => {
  const feedback = createCheerFeedback();

  await feedback.playSound('step');
  await feedback.playSound('step');

  const playCounts = createAudioPlayer.mock.results.map(
    ({ value }) => value.play.mock.calls.length,
  );
  expect(playCounts).toEqual([1, 1, 0, 0, 0]);
});

test.each(readdirSync('assets/sounds'))('%s is shorter than two seconds', (fileName) => {
  const wav = readFileSync(`assets/sounds/${fileName}`);

  const bytesPerSecond = wav.readUInt32LE(28);

  expect(wav.length / bytesPerSecond).toBeLessThan(2);
});
