import { createFakeServices } from '../../dev/createFakeServices';
import { emitAppState } from '../../dev/jest/appState';
import { advanceTime, launchApp, TENSE_ID } from '../../dev/jest/packTestApp';
import { createFakeAsyncStorage } from '../../dev/libraries/fakeAsyncStorage';
import { createFakeDisk } from '../../dev/libraries/fakeDisk';
import { downloadPack } from './packThunks';

jest.useFakeTimers();

const RESPONSE_DELAY_MS = 100;

let app;

describe('a download that is backgrounded after its first audio files', () => {
  beforeEach(async () => {
    app = await launchApp();
    app.server.setDelay(RESPONSE_DELAY_MS);
    app.dispatch(downloadPack(TENSE_ID));
    while (app.getDownload().progress === 0) {
      await advanceTime();
    }
    emitAppState('background');
  });

  it('completes if the system keeps the app running', async () => {
    await advanceTime(10 * RESPONSE_DELAY_MS);

    expect(app.getDownload().status).toBe('ready');
  });

  it('fails without files if the system closes its connections', async () => {
    app.server.addFault('/audio', 'network');

    emitAppState('active');
    await advanceTime(10 * RESPONSE_DELAY_MS);

    expect([app.getDownload().status, app.listFiles()]).toEqual(['failed', []]);
  });

  it('fails without files if the system ends the app', async () => {
    await advanceTime(0);

    const relaunchedApp = await launchApp(
      createFakeServices({
        storage: createFakeAsyncStorage(new Map(app.services.storage.values)),
        disk: createFakeDisk(new Map(app.disk.entries)),
      }),
    );

    expect([
      relaunchedApp.getDownload().status,
      relaunchedApp.listFiles(),
    ]).toEqual(['failed', []]);
  });
});
