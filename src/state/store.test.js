import { createFakeServices } from '../../dev/createFakeServices';
import { emitAppState } from '../../dev/jest/appState';
import { advanceTime, launchApp } from '../../dev/jest/packTestApp';
import { refreshCatalog } from './packThunks';
import { flushState } from './persistence';
import { selectStorageStatus } from './selectors/storageStatus';
import { installIdCreated } from './settingsSlice';
import { createAppStore } from './store';

jest.useFakeTimers();

const INSTALL_ID = '0b0e7a52-5b0c-4c59-9d0e-3f6f6a1c2d4e';

const readStoredSettings = ({ storage }) =>
  storage.values.get('persist:settings');

it('sends the install ID from the state with each request', async () => {
  const app = await launchApp();
  app.dispatch(installIdCreated(INSTALL_ID));

  await app.dispatch(refreshCatalog());

  expect(app.server.requests.at(-1).headers['X-Install-Id']).toBe(INSTALL_ID);
});

it('writes at once when the app leaves the foreground', async () => {
  const app = await launchApp();
  app.dispatch(installIdCreated(INSTALL_ID));
  jest.clearAllTimers();

  emitAppState('background');
  await advanceTime();

  expect(readStoredSettings(app.services)).toContain(INSTALL_ID);
});

it('reports a write that flushState could not complete', async () => {
  const app = await launchApp();
  jest
    .spyOn(app.services.storage, 'setItem')
    .mockRejectedValue(new Error('full'));
  app.dispatch(installIdCreated(INSTALL_ID));

  await app.dispatch(flushState());

  expect(selectStorageStatus(app.getState())).toBe('writeFailed');
});

it('restores the state in a new store after a failed read', async () => {
  const services = createFakeServices();
  const app = await launchApp(services);
  app.dispatch(installIdCreated(INSTALL_ID));
  await app.dispatch(flushState());
  const getItem = jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValue(new Error('EIO'));
  const { store: failedStore } = createAppStore(services);
  await advanceTime(1000);
  getItem.mockRestore();

  const retriedApp = await launchApp(services);

  expect(selectStorageStatus(failedStore.getState())).toBe('readFailed');
  expect(retriedApp.getState().settings.installId).toBe(INSTALL_ID);
});
