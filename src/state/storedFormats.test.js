import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/createFakeServices';
// What the first release writes to AsyncStorage. Never edit it: add a migration and a new fixture.
import STORAGE_VERSION_1 from '../../dev/fixtures/storageVersion1.json';
import { advanceTime } from '../../dev/jest/packTestApp';
import { renderApp } from '../../dev/jest/renderApp';
import { createFakeAsyncStorage } from '../../dev/libraries/fakeAsyncStorage';
import { createAppStore } from './store';

jest.useFakeTimers();

const STORED_ENTRIES = Object.entries(STORAGE_VERSION_1);
const SLICE_NAMES = STORED_ENTRIES.map(([key]) => key.replace('persist:', ''));

const createServices = entries =>
  createFakeServices({ storage: createFakeAsyncStorage(new Map(entries)) });

async function restoreState(services) {
  const { store } = createAppStore(services);
  await advanceTime(100);
  return store.getState();
}

/** Decodes a slice of the fixture. Each of its fields is a JSON string. */
function decodeSlice(name) {
  const fields = JSON.parse(STORAGE_VERSION_1[`persist:${name}`]);
  delete fields._persist;
  return Object.fromEntries(
    Object.entries(fields).map(([field, text]) => [field, JSON.parse(text)]),
  );
}

const decodeSlices = names =>
  Object.fromEntries(names.map(name => [name, decodeSlice(name)]));

describe('storage of version 1', () => {
  it.each(SLICE_NAMES)('restores every field of %s', async name => {
    const state = await restoreState(createServices(STORED_ENTRIES));

    expect(state[name]).toMatchObject(decodeSlice(name));
  });

  it('has every key that the app writes', async () => {
    const services = createServices([]);

    await restoreState(services);

    expect([...services.storage.values.keys()].sort()).toEqual(
      Object.keys(STORAGE_VERSION_1),
    );
  });

  it('opens Home with the progress that it records', async () => {
    renderApp(createServices(STORED_ENTRIES));

    expect(await screen.findByText('1/12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Continue: Past Simple')).toBeOnTheScreen();
  });
});

describe('storage without the activity, review and verbs keys', () => {
  const absentNames = ['activity', 'review', 'verbs'];
  const presentNames = SLICE_NAMES.filter(name => !absentNames.includes(name));
  const entries = STORED_ENTRIES.filter(([key]) =>
    presentNames.includes(key.replace('persist:', '')),
  );

  it('restores every other slice', async () => {
    expect(await restoreState(createServices(entries))).toMatchObject({
      ...decodeSlices(presentNames),
      storageStatus: 'ok',
    });
  });

  it('starts those three empty', async () => {
    const { activity, review, verbs } = await restoreState(
      createServices(entries),
    );

    expect([activity.days, review.items, verbs.starredVerbs]).toEqual([
      [],
      {},
      [],
    ]);
  });
});
