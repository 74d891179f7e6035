import {
  advanceTime,
  buildSmallPack,
  launchApp,
  launchAppWithPack,
  TENSE_ID,
} from '../../dev/jest/packTestApp';
import {
  downloadPack,
  loadPack,
  refreshCatalog,
  removePack,
} from './packThunks';
import { selectPackContent } from './selectors/packs';

jest.useFakeTimers();

const AUDIO_SIZE_BYTES = 8044;
const mapBody = transform => response => ({
  ...response,
  body: transform(response.body),
});

describe('downloadPack', () => {
  it('stores the pack JSON and every audio file', async () => {
    const app = await launchAppWithPack();

    expect(app.getDownload()).toEqual({
      status: 'ready',
      version: 1,
      sizeBytes: 6 * AUDIO_SIZE_BYTES,
      downloadedAt: app.services.clock.now(),
      progress: 1,
      error: null,
      isInstalled: true,
      hasUpdate: false,
    });
    expect(app.listFiles()).toHaveLength(7);
  });

  it('reports progress after each file', async () => {
    const app = await launchApp();
    const values = new Set();
    app.subscribe(() => values.add(app.getDownload().progress));

    await app.dispatch(downloadPack(TENSE_ID));

    expect([...values]).toEqual([0, 1, 2, 3, 4, 5, 6].map(count => count / 6));
  });

  it('does not write storage for progress', async () => {
    const app = await launchApp();
    const setItem = jest.spyOn(app.services.storage, 'setItem');
    app.server.setDelay(100);

    app.dispatch(downloadPack('pastSimple'));
    await advanceTime(250);
    setItem.mockClear();
    await advanceTime(1000);

    expect(app.getDownload('pastSimple').progress).toBeGreaterThan(0.5);
    expect(setItem).not.toHaveBeenCalled();
  });

  it('downloads four files at a time', async () => {
    const app = await launchApp();
    app.server.addFault('/audio/', 'stall');

    app.dispatch(downloadPack(TENSE_ID));
    await advanceTime();

    expect(app.rnfs.getActiveJobCount()).toBe(4);
  });

  it('downloads once after a double tap', async () => {
    const app = await launchApp();

    app.dispatch(downloadPack(TENSE_ID));
    await app.dispatch(downloadPack(TENSE_ID));
    await advanceTime();

    expect(app.listAudioRequests()).toHaveLength(6);
  });

  it('starts a queued pack when the previous one has failed', async () => {
    const app = await launchApp();
    app.server.addFault(`/packs/${TENSE_ID}`, 'stall');

    app.dispatch(downloadPack(TENSE_ID));
    app.dispatch(downloadPack('pastSimple'));
    await advanceTime(29_000);
    const queued = app.getDownload('pastSimple');
    await advanceTime(1000);

    expect(queued).toMatchObject({ status: 'downloading', progress: 0 });
    expect(app.getDownload('pastSimple').status).toBe('ready');
  });

  it('keeps the download state of other packs referentially stable', async () => {
    const app = await launchAppWithPack();
    const before = app.getDownload();

    await app.dispatch(downloadPack('pastSimple'));

    expect(app.getDownload()).toBe(before);
  });
});

describe('a failed download', () => {
  const lastAudio = `/audio/${TENSE_ID}-3-1`;
  const packPath = `/packs/${TENSE_ID}`;

  it.each([
    ['no connection', '/', 'network', 'network'],
    ['a captive portal', '/', 'captivePortal', 'network'],
    ['a stalled catalog', '/packs', 'stall', 'timeout'],
    ['a server error', packPath, 'serverError', 'server'],
    [
      'a catalog without the pack',
      '/packs',
      mapBody(() => ({ packs: [] })),
      'server',
    ],
    [
      'truncated JSON',
      packPath,
      mapBody(pack => JSON.stringify(pack).slice(0, 500)),
      'network',
    ],
    [
      'a pack without questions',
      packPath,
      mapBody(pack => ({ ...pack, questions: [] })),
      'corrupt',
    ],
    ['stalled audio', lastAudio, 'stall', 'timeout'],
    ['an audio server error', lastAudio, 'serverError', 'server'],
    [
      'a captive portal at an audio file',
      lastAudio,
      'captivePortal',
      'corrupt',
    ],
    ['truncated audio', lastAudio, mapBody(bytes => bytes.slice(1)), 'corrupt'],
    ['altered audio', lastAudio, mapBody(bytes => bytes.reverse()), 'corrupt'],
    [
      'a dropped connection',
      lastAudio,
      response => ({ ...response, isInterrupted: true }),
      'network',
    ],
  ])('leaves no files after %s', async (name, path, fault, error) => {
    const app = await launchApp();
    app.server.addFault(path, fault);

    app.dispatch(downloadPack(TENSE_ID));
    await advanceTime(30_010);

    expect(app.getDownload()).toMatchObject({
      status: 'failed',
      error,
      isInstalled: false,
    });
    expect(app.listFiles()).toEqual([]);
  });

  it.each([
    ['the third audio file', 2.5],
    ['the pack JSON', 6.1],
  ])('reports a disk that fills at %s', async (name, fileCount) => {
    const app = await launchApp();
    app.disk.setFreeBytes(Math.floor(fileCount * AUDIO_SIZE_BYTES));

    await app.dispatch(downloadPack(TENSE_ID));

    expect(app.getDownload().error).toBe('storageFull');
    expect(app.listFiles()).toEqual([]);
  });

  it('stops the other transfers', async () => {
    const app = await launchApp();
    app.server.addFault('/audio/', 'stall');
    app.server.addFault('/audio/changed', 'serverError');

    await app.dispatch(downloadPack(TENSE_ID));

    expect(app.rnfs.getActiveJobCount()).toBe(0);
  });

  it('succeeds on a retry', async () => {
    const app = await launchApp();
    app.server.addFault(lastAudio, 'network');
    await app.dispatch(downloadPack(TENSE_ID));
    app.server.clearFaults();

    await app.dispatch(downloadPack(TENSE_ID));

    expect(app.getDownload()).toMatchObject({ status: 'ready', error: null });
  });
});

describe('an update', () => {
  async function launchAppWithUpdate() {
    const app = await launchAppWithPack();
    app.server.publishPack(buildSmallPack(2));
    await app.dispatch(refreshCatalog());
    return app;
  }

  it('is offered when the catalog has a newer version', async () => {
    const app = await launchAppWithUpdate();

    expect(app.getDownload()).toMatchObject({ version: 1, hasUpdate: true });
  });

  it('downloads only the changed files', async () => {
    const app = await launchAppWithUpdate();

    await app.dispatch(downloadPack(TENSE_ID));

    expect(app.listAudioRequests()).toEqual(['/audio/changed-2.wav']);
  });

  it('replaces the old version', async () => {
    const app = await launchAppWithUpdate();

    await app.dispatch(downloadPack(TENSE_ID));

    expect(selectPackContent(app.getState(), TENSE_ID).version).toBe(2);
    expect(app.disk.listTree(`packs/${TENSE_ID}-1`)).toEqual([]);
  });

  it('leaves the old version usable when it fails', async () => {
    const app = await launchAppWithUpdate();
    const expectedFiles = app.listFiles();
    app.server.addFault('/audio/', 'network');

    await app.dispatch(downloadPack(TENSE_ID));

    expect(app.getDownload()).toMatchObject({
      status: 'failed',
      version: 1,
      isInstalled: true,
      hasUpdate: true,
    });
    expect(app.listFiles()).toEqual(expectedFiles);
  });

  it('requests no pack when the installed version is the newest', async () => {
    const app = await launchAppWithPack();

    await app.dispatch(downloadPack(TENSE_ID));

    expect(app.server.requests.map(({ path }) => path)).toEqual(['/packs']);
    expect(app.getDownload().status).toBe('ready');
  });
});

describe('removePack', () => {
  it('deletes the files and the content', async () => {
    const app = await launchAppWithPack();

    await app.dispatch(removePack(TENSE_ID));

    expect(app.getDownload().status).toBe('notDownloaded');
    expect(app.listFiles()).toEqual([]);
    expect(await app.dispatch(loadPack(TENSE_ID))).toBeUndefined();
  });

  it('also removes a pack that is being downloaded', async () => {
    const app = await launchApp();

    app.dispatch(downloadPack(TENSE_ID));
    await app.dispatch(removePack(TENSE_ID));

    expect(app.getDownload().status).toBe('notDownloaded');
    expect(app.listFiles()).toEqual([]);
  });
});
