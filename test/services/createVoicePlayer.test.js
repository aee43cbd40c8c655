import { createVoicePlayer } from '../../src/services/createVoicePlayer.js';
import { createFakeAudio } from '../fakes/audio.js';

const SEGMENTS = [
  { rowId: 'urea', clipIds: ['n100_combining', 'n74'] },
  { rowId: 'dap', clipIds: ['n50'] },
];

function startReadout() {
  const audio = createFakeAudio();
  const player = createVoicePlayer(audio);
  return { audio, player, result: player.playSegments('readout', SEGMENTS, 1) };
}

beforeEach(() => jest.useFakeTimers());

test('plays nothing after a failed clip', async () => {
  const { audio } = startReadout();

  audio.clips[0].fail();
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.clips.map((clip) => clip.id)).toEqual(['n100_combining']);
});

test('fails a clip that never ends', async () => {
  const { result } = startReadout();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBe(false);
});

test('releases a clip that never ends', async () => {
  const { audio } = startReadout();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(audio.getPlayingClipIds()).toEqual([]);
});

test('a stop for a replaced playback leaves the new one playing', async () => {
  const { audio, player } = startReadout();
  player.playSegments('prompt', [{ rowId: null, clipIds: ['prompt_home'] }], 1);

  player.stopPlayback('readout');
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.getPlayingClipIds()).toEqual(['prompt_home']);
});
