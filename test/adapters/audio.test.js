import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { audio } from '../../src/adapters/audio.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function startClip() {
  const calls = [];
  const player = { addListener: jest.fn() };
  for (const name of ['setPlaybackRate', 'play', 'pause', 'remove', 'release']) {
    player[name] = (...values) => calls.push([name, ...values].join(' '));
  }
  createAudioPlayer.mockReturnValue(player);
  const controller = new AbortController();
  const result = audio.playClip('n1', 1.2, controller.signal);
  return { calls, controller, result, emitStatus: player.addListener.mock.calls[0][1] };
}

test('plays a clip at the rate, then releases the player', async () => {
  const { calls, result, emitStatus } = startClip();

  emitStatus({ didJustFinish: true, error: null });
  await result;

  expect(calls).toEqual(['setPlaybackRate 1.2', 'play', 'pause', 'remove', 'release']);
});

test('releases the player on abort', async () => {
  const { calls, controller, result } = startClip();

  controller.abort();
  await result;

  expect(calls.slice(2)).toEqual(['pause', 'remove', 'release']);
});

test('rejects when the player reports an error', async () => {
  const { result, emitStatus } = startClip();

  emitStatus({ error: 'Source error' });

  await expect(result).rejects.toThrow('Playback failed: Source error');
});

test('plays on a silenced iPhone', () => {
  audio.configureSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});
