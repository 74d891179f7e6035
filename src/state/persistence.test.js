import { createStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createFakeServices } from '../../dev/createFakeServices';
import { advanceTime } from '../../dev/jest/packTestApp';
import { createGuardedStorage } from '../storage/guardedStorage';
import { createPersistedReducer } from './persistence';

jest.useFakeTimers();

const KEY = 'persist:scores';
const STORED_VALUE = JSON.stringify({
  best: '{"level1":7}',
  _persist: '{"version":1}',
});
const INITIAL_STATE = { best: { level1: 0, level2: 0 } };

const scoresReducer = (state = INITIAL_STATE, { type, best }) =>
  type === 'scored' ? { best } : state;

function createServices(storedValue = STORED_VALUE) {
  const services = createFakeServices();
  services.storage.values.set(KEY, storedValue);
  return services;
}

async function startStore(services, config) {
  const statuses = [];
  const store = createStore(
    createPersistedReducer(
      { key: 'scores', version: 1, ...config },
      scoresReducer,
      createGuardedStorage(services, status => statuses.push(status)),
    ),
  );
  persistStore(store);
  await advanceTime(1000);
  return { ...store, statuses };
}

async function recordScore(store, level1) {
  store.dispatch({ type: 'scored', best: { level1 } });
  await advanceTime();
}

const readStoredScore = ({ storage }) =>
  JSON.parse(JSON.parse(storage.values.get(KEY)).best).level1;

const readBackup = ({ storage, clock }) =>
  storage.values.get(`${KEY}:corrupt:${clock.now()}`);

it('gives a field that the stored state lacks its initial value', async () => {
  const store = await startStore(createServices());

  expect(store.getState().best).toEqual({ level1: 7, level2: 0 });
});

it('migrates an older version', async () => {
  const store = await startStore(createServices(), {
    version: 2,
    migrations: { 2: state => ({ best: { level1: state.best.level1 * 10 } }) },
  });

  expect(store.getState().best.level1).toBe(70);
});

describe('reading', () => {
  it('waits for a read that takes a minute', async () => {
    const services = createServices();
    services.storage.getItem = () =>
      new Promise(resolve => setTimeout(resolve, 60_000, STORED_VALUE));
    const store = await startStore(services);

    await recordScore(store, 1);
    await advanceTime(30_000);
    expect(services.storage.values.get(KEY)).toBe(STORED_VALUE);

    await advanceTime(30_000);
    expect(store.getState().best.level1).toBe(7);
  });

  it('retries a read that fails once', async () => {
    const services = createServices();
    jest
      .spyOn(services.storage, 'getItem')
      .mockRejectedValueOnce(new Error('EIO'));

    const store = await startStore(services);

    expect(store.getState().best.level1).toBe(7);
    expect(store.statuses).toEqual([]);
  });

  it('refuses writes after a read that keeps failing', async () => {
    const services = createServices();
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('EIO'));
    const store = await startStore(services);

    await recordScore(store, 1);

    expect(store.statuses).toEqual(['readFailed']);
    expect(services.storage.values.get(KEY)).toBe(STORED_VALUE);
  });
});

describe('a corrupt value', () => {
  it.each([STORED_VALUE.slice(0, 20), '{"best":"{"}', 'null', '5', '{}'])(
    '%s is copied before it is replaced',
    async value => {
      const services = createServices(value);

      await startStore(services);

      expect(readBackup(services)).toBe(value);
      expect(readStoredScore(services)).toBe(0);
    },
  );

  it('includes one whose migration throws', async () => {
    const services = createServices();

    await startStore(services, {
      version: 2,
      migrations: { 2: state => state.absent.field },
    });

    expect(readBackup(services)).toBe(STORED_VALUE);
  });

  it('is kept when it cannot be copied', async () => {
    const services = createServices('{');
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('full'));

    const store = await startStore(services);

    expect(store.statuses).toEqual(['readFailed']);
    expect(services.storage.values.get(KEY)).toBe('{');
  });
});

describe('writing', () => {
  it('retries a failed write without another state change', async () => {
    const services = createServices();
    const store = await startStore(services);
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('full'));

    await recordScore(store, 9);
    await advanceTime(5000);

    expect(store.statuses).toEqual(['writeFailed', 'ok']);
    expect(readStoredScore(services)).toBe(9);
  });

  it('never lets a slow write replace a later one', async () => {
    const services = createServices();
    const store = await startStore(services);
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementationOnce(async (key, value) => {
        await new Promise(resolve => setTimeout(resolve, 1000));
        services.storage.values.set(key, value);
      });

    await recordScore(store, 8);
    await recordScore(store, 9);
    await advanceTime(1000);

    expect(readStoredScore(services)).toBe(9);
  });
});
