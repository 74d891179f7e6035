/* eslint-env jest */
import { downloadPack, startPackMaintenance } from '../../src/state/packThunks';
import { selectPackDownload } from '../../src/state/selectors/packs';
import { createAppStore } from '../../src/state/store';
import { createFakeServices } from '../createFakeServices';
import { buildSamplePack } from '../samplePack';

export const TENSE_ID = 'presentSimple';

/** Lets pending promises and due fake timers run. */
export const advanceTime = (milliseconds = 10) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** A pack with six audio files, of which the sentence's differs by version. */
export function buildSmallPack(version = 1) {
  const pack = buildSamplePack(TENSE_ID, version);
  const [first, second] = pack.sentences;
  return {
    ...pack,
    sentences: [
      { ...first, audioUrl: `/audio/changed-${version}.wav` },
      second,
    ],
    questions: pack.questions.filter(({ id }) => id.endsWith('-1')),
    scenes: [],
  };
}

/** Starts a store as App does, under fake timers, with the small pack served. */
export async function launchApp(services = createFakeServices(), version = 1) {
  const { server, disk } = services.fakes;
  server.publishPack(buildSmallPack(version));
  const { store } = createAppStore(services);
  await advanceTime();
  store.dispatch(startPackMaintenance());
  await advanceTime();

  return {
    ...services.fakes,
    ...store,
    services,
    getDownload: (tenseId = TENSE_ID) =>
      selectPackDownload(store.getState(), tenseId),
    listFiles: () =>
      [...disk.entries.keys()].filter(path => path.includes('.')),
    listAudioRequests: () =>
      server.requests
        .map(({ path }) => path)
        .filter(path => path.startsWith('/audio/')),
  };
}

export async function launchAppWithPack(services) {
  const app = await launchApp(services);
  await app.dispatch(downloadPack(TENSE_ID));
  app.server.requests.length = 0;
  return app;
}
