import { createFakeServices } from '../../dev/createFakeServices';
import {
  advanceTime,
  buildSmallPack,
  launchApp,
  launchAppWithPack,
  TENSE_ID,
} from '../../dev/jest/packTestApp';
import { createFakeAsyncStorage } from '../../dev/libraries/fakeAsyncStorage';
import { createFakeDisk } from '../../dev/libraries/fakeDisk';
import { getAudioPath } from '../storage/packFiles';
import { downloadPack, loadPack, removePack } from './packThunks';
import { flushState } from './persistence';
import { selectIsOnline } from './selectors/network';

jest.useFakeTimers();

const PACK_FILE_PATH = `packs/${TENSE_ID}-1/pack.json`;
const PACK_FILE_COUNT = 7;

/**
 * Runs `thunk` and relaunches from what a kill would have left after each
 * change to the disk or to storage.
 */
async function relaunchAfterEachStep(launch, thunk) {
  const snapshots = [];
  const takeSnapshot = () =>
    snapshots.push({
      disk: createFakeDisk(new Map(services.fakes.disk.entries)),
      storage: createFakeAsyncStorage(new Map(services.storage.values)),
    });
  const services = createFakeServices({ onDiskChange: takeSnapshot });
  const app = await launch(services);
  app.server.publishPack(buildSmallPack(2));
  app.server.setDelay(10);
  snapshots.length = 0;
  jest
    .spyOn(services.storage, 'setItem')
    .mockImplementation(async (key, value) => {
      services.storage.values.set(key, value);
      takeSnapshot();
    });

  app.dispatch(thunk);
  await advanceTime(1000);

  const relaunchedApps = [];
  for (const snapshot of snapshots) {
    relaunchedApps.push(await launchApp(createFakeServices(snapshot), 2));
  }
  return relaunchedApps;
}

/** Resolves to the installed version if it is intact and alone on the disk. */
async function describeInstallation(app) {
  const pack = await app.dispatch(loadPack(TENSE_ID));
  const fileCount = app.listFiles().length;
  if (!pack) {
    return `${app.getDownload().status} with ${fileCount} files`;
  }
  const checks = await Promise.all(
    pack.audioFiles.map(file =>
      app.services.files.verifyFile(getAudioPath(pack, file.url), file),
    ),
  );
  const isIntact = checks.every(Boolean) && fileCount === PACK_FILE_COUNT;
  return `${isIntact ? 'intact' : 'damaged'} version ${pack.version}`;
}

async function listOutcomes(launch, thunk) {
  const apps = await relaunchAfterEachStep(launch, thunk);
  return [...new Set(await Promise.all(apps.map(describeInstallation)))];
}

describe('a kill at any step', () => {
  it('of a download leaves a failure without files, or the pack', async () => {
    expect(await listOutcomes(launchApp, downloadPack(TENSE_ID))).toEqual([
      'failed with 0 files',
      'intact version 2',
    ]);
  });

  it('of an update leaves exactly one intact version', async () => {
    expect(
      await listOutcomes(launchAppWithPack, downloadPack(TENSE_ID)),
    ).toEqual(['intact version 1', 'intact version 2']);
  });

  it('of a removal leaves no files', async () => {
    expect(await listOutcomes(launchAppWithPack, removePack(TENSE_ID))).toEqual(
      ['notDownloaded with 0 files'],
    );
  });
});

describe('at launch', () => {
  it('reads no pack JSON', async () => {
    const { services, rnfs } = await launchAppWithPack();
    const readFile = jest.spyOn(rnfs, 'readFile');

    const app = await launchApp(services);

    expect(app.getDownload().status).toBe('ready');
    expect(readFile).not.toHaveBeenCalled();
  });

  it('uninstalls a pack that a device backup did not restore', async () => {
    const { services } = await launchAppWithPack();

    const app = await launchApp(
      createFakeServices({ storage: services.storage }),
    );

    expect(app.getDownload().status).toBe('notDownloaded');
  });

  it('recovers a pack that the stored state has lost', async () => {
    const { disk } = await launchAppWithPack();

    const app = await launchApp(createFakeServices({ disk }));

    expect(await describeInstallation(app)).toBe('intact version 1');
  });

  it('keeps the catalog sizes for offline use', async () => {
    const { services, dispatch, netInfo } = await launchApp();
    await dispatch(flushState());
    netInfo.setOnline(false);

    const app = await launchApp(services);

    expect(selectIsOnline(app.getState())).toBe(false);
    expect(app.getDownload().sizeBytes).toBeGreaterThan(0);
  });
});

it('refreshes the catalog when the connection returns', async () => {
  const app = await launchAppWithPack();
  app.netInfo.setOnline(false);
  app.server.publishPack(buildSmallPack(2));

  app.netInfo.setOnline(true);
  await advanceTime();

  expect(app.getDownload().hasUpdate).toBe(true);
});

describe('loadPack', () => {
  async function relaunchWithPackFile(transform) {
    const { services, disk } = await launchAppWithPack();
    disk.entries.set(
      PACK_FILE_PATH,
      transform(disk.entries.get(PACK_FILE_PATH)),
    );
    return launchApp(services);
  }

  it('reads the file once', async () => {
    const app = await relaunchWithPackFile(bytes => bytes);
    const readFile = jest.spyOn(app.rnfs, 'readFile');

    await app.dispatch(loadPack(TENSE_ID));
    await app.dispatch(loadPack(TENSE_ID));

    expect(readFile).toHaveBeenCalledTimes(1);
  });

  it('marks a truncated pack as failed and not installed', async () => {
    const app = await relaunchWithPackFile(bytes => bytes.slice(0, 100));

    await app.dispatch(loadPack(TENSE_ID));

    expect(app.getDownload()).toMatchObject({
      status: 'failed',
      error: 'corrupt',
      isInstalled: false,
    });
  });

  it('lets a download replace a corrupt pack and reuse its audio', async () => {
    const app = await relaunchWithPackFile(bytes => bytes.slice(0, 100));
    await app.dispatch(loadPack(TENSE_ID));

    await app.dispatch(downloadPack(TENSE_ID));

    expect(await describeInstallation(app)).toBe('intact version 1');
    expect(app.listAudioRequests()).toEqual([]);
  });

  it('recovers at the next launch from a read that failed once', async () => {
    const app = await relaunchWithPackFile(bytes => bytes);
    jest.spyOn(app.rnfs, 'readFile').mockRejectedValueOnce(new Error('EIO'));
    await app.dispatch(loadPack(TENSE_ID));
    await app.dispatch(flushState());

    const relaunchedApp = await launchApp(app.services);

    expect(relaunchedApp.getDownload().status).toBe('ready');
  });
});
