import { createFakeServices } from '../../dev/createFakeServices';
import {
  advanceTime,
  launchApp,
  launchAppWithPack,
  TENSE_ID,
} from '../../dev/jest/packTestApp';
import { playPackAudio, removePack, stopAudio } from './packThunks';
import { flushState } from './persistence';
import { selectIsAudioMissing } from './selectors/packs';

jest.useFakeTimers();

const AUDIO_URL = '/audio/changed-1.wav';
const AUDIO_PATH = `packs/${TENSE_ID}-1/changed-1.wav`;

const playAudio = app =>
  app.dispatch(playPackAudio({ tenseId: TENSE_ID, audioUrl: AUDIO_URL }));

async function playToEnd(app) {
  const result = playAudio(app);
  await advanceTime();
  app.Sound.getPlaying()[0]?.finish();
  return result;
}

const isAudioMissing = app => selectIsAudioMissing(app.getState(), AUDIO_URL);

async function launchOfflineWithMissingAudio() {
  const app = await launchAppWithPack();
  app.netInfo.setOnline(false);
  app.disk.entries.delete(AUDIO_PATH);
  await playAudio(app);
  return app;
}

it('plays a downloaded file offline', async () => {
  const app = await launchAppWithPack();
  app.netInfo.setOnline(false);

  expect(await playToEnd(app)).toBe('finished');
});

it('plays after the documents directory has moved', async () => {
  const { services, disk } = await launchAppWithPack();
  const app = await launchApp(
    createFakeServices({
      storage: services.storage,
      disk,
      documentsPath: '/moved',
    }),
  );

  expect(await playToEnd(app)).toBe('finished');
  expect(app.Sound.instances[0].path).toBe(`/moved/${AUDIO_PATH}`);
});

it('stays silent when stopped before the file has loaded', async () => {
  const app = await launchAppWithPack();

  const result = playAudio(app);
  app.dispatch(stopAudio());
  await advanceTime();

  expect(await result).toBe('stopped');
  expect(app.Sound.getPlaying()).toEqual([]);
});

it('does not mark an intact file as missing when the player fails', async () => {
  const app = await launchAppWithPack();
  jest.spyOn(app.services.audio, 'play').mockResolvedValue('failed');

  expect(await playAudio(app)).toBe('stopped');
  expect(isAudioMissing(app)).toBe(false);
});

it('downloads a corrupt file again at once when online', async () => {
  const app = await launchAppWithPack();
  app.disk.entries.set(AUDIO_PATH, new Uint8Array(10));

  expect(await playToEnd(app)).toBe('missing');
  expect(await playToEnd(app)).toBe('finished');
});

describe('a missing file', () => {
  it('is recorded while offline', async () => {
    expect(isAudioMissing(await launchOfflineWithMissingAudio())).toBe(true);
  });

  it('is downloaded when the connection returns', async () => {
    const app = await launchOfflineWithMissingAudio();

    app.netInfo.setOnline(true);
    await advanceTime();

    expect(isAudioMissing(app)).toBe(false);
    expect(app.listAudioRequests()).toEqual([AUDIO_URL]);
  });

  it('is downloaded at the next launch', async () => {
    const { services, disk, dispatch } = await launchOfflineWithMissingAudio();
    await dispatch(flushState());

    await launchApp(createFakeServices({ storage: services.storage, disk }));

    expect(disk.entries.has(AUDIO_PATH)).toBe(true);
  });

  it('stays queued when a captive portal answers', async () => {
    const app = await launchOfflineWithMissingAudio();
    app.server.addFault('/', 'captivePortal');

    app.netInfo.setOnline(true);
    await advanceTime();

    expect(isAudioMissing(app)).toBe(true);
    expect(app.disk.entries.has(AUDIO_PATH)).toBe(false);
  });

  it('leaves the queue when its pack is removed', async () => {
    const app = await launchOfflineWithMissingAudio();

    await app.dispatch(removePack(TENSE_ID));

    expect(isAudioMissing(app)).toBe(false);
  });
});
