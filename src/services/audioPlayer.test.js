import { Platform } from 'react-native';

import { emitAppState } from '../../dev/jest/appState';
import { createFakeSound } from '../../dev/libraries/fakeSound';
import { createAudioPlayer } from './audioPlayer';

jest.useFakeTimers();

let Sound;
let player;

const waitForLoad = () => jest.advanceTimersByTimeAsync(0);
const listPlayingPaths = () => Sound.getPlaying().map(({ path }) => path);

async function startPlaying(path, options) {
  const result = player.play(path, options);
  await waitForLoad();
  return { result, sound: Sound.instances.at(-1) };
}

beforeEach(() => {
  Sound = createFakeSound({
    platform: Platform.OS,
    canLoad: async path => path !== '/missing.mp3',
  });
  player = createAudioPlayer(Sound);
});

it('plays through the iOS silent switch', () => {
  expect(Sound.category).toBe('Playback');
});

it('releases the native player at the end of the file', async () => {
  const { result, sound } = await startPlaying('/a.mp3');

  sound.finish();

  expect(await result).toBe('finished');
  expect(sound.hasPlayer).toBe(false);
});

it('resolves to failed when the file cannot be loaded', async () => {
  expect(await player.play('/missing.mp3')).toBe('failed');
});

it('stops the previous file when another starts', async () => {
  const { result } = await startPlaying('/a.mp3');

  await startPlaying('/b.mp3');

  expect(await result).toBe('stopped');
  expect(listPlayingPaths()).toEqual(['/b.mp3']);
});

it('releases a file that was superseded while loading', async () => {
  player.play('/a.mp3');

  await startPlaying('/b.mp3');

  expect(Sound.instances.map(sound => sound.hasPlayer)).toEqual([false, true]);
});

it('still reports the end at a lower speed', async () => {
  const { result, sound } = await startPlaying('/a.mp3', { speed: 0.7 });

  sound.finish();

  expect(sound.speed).toBe(0.7);
  expect(await result).toBe('finished');
});

it('reports the position in milliseconds until it is stopped', async () => {
  const onProgress = jest.fn();
  const { sound } = await startPlaying('/a.mp3', { onProgress });
  sound.positionSeconds = 0.25;

  await jest.advanceTimersByTimeAsync(50);
  jest.advanceTimersByTime(50);
  player.stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(onProgress.mock.calls).toEqual([[250]]);
});

it('times out when an interruption pauses without a callback', async () => {
  const { result, sound } = await startPlaying('/a.mp3');
  sound.stop();

  await jest.advanceTimersByTimeAsync(4000);

  expect(await result).toBe('stopped');
});

it('allows a slow playback its longer duration', async () => {
  await startPlaying('/a.mp3', { speed: 0.5 });

  await jest.advanceTimersByTimeAsync(5000);

  expect(listPlayingPaths()).toEqual(['/a.mp3']);
});

it('stops when the app leaves the foreground', async () => {
  player.playEffect('correct');
  await startPlaying('/a.mp3');

  emitAppState('inactive');

  expect(listPlayingPaths()).toEqual([]);
});

it('plays a bundled effect without interrupting speech', async () => {
  await startPlaying('/a.mp3');

  player.playEffect('correct');
  await waitForLoad();

  expect(listPlayingPaths()).toEqual([
    '/a.mp3',
    Platform.select({ ios: '/bundle/correct.mp3', android: 'correct.mp3' }),
  ]);
});
