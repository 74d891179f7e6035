import { createFakeServices } from '../../dev/createFakeServices';
import { flushState } from './persistence';
import {
  selectLastMessage,
  selectMessages,
  selectRemainingCount,
} from './selectors/tutor';
import { firstLanguageChosen } from './settingsSlice';
import { createAppStore } from './store';
import { questionSent } from './tutorSlice';
import { askQuestion, refreshQuota, refreshStaleQuota } from './tutorThunks';

async function startStore(services = createFakeServices()) {
  const { store, persistor } = createAppStore(services);
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  store.dispatch(
    firstLanguageChosen({ language: 'en', chosenAt: services.clock.now() }),
  );
  return {
    services,
    server: services.fakes.server,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
  };
}

it('stores the question, the reply and the remaining count', async () => {
  const { dispatch, select } = await startStore();
  await dispatch(askQuestion('Has?'));
  expect(select(selectMessages)).toMatchObject([
    { role: 'child', text: 'Has?', lang: 'en', status: 'done' },
    { role: 'tutor', tenseId: 'presentSimple', status: 'done' },
  ]);
  expect(select(selectRemainingCount)).toBe(19);
});

it('ignores a question while another is in flight', async () => {
  const { dispatch, server } = await startStore();
  await Promise.all([
    dispatch(askQuestion('Has?')),
    dispatch(askQuestion('Has?')),
  ]);
  expect(server.requests).toHaveLength(1);
});

it.each([
  ['network', 'network'],
  ['captivePortal', 'network'],
  ['serverError', 'server'],
  [() => ({ status: 429, body: { code: 'throttled' } }), 'busy'],
])('maps the fault %s to the failure %s', async (fault, failure) => {
  const { dispatch, select, server } = await startStore();
  server.addFault('/tutor', fault);
  await dispatch(askQuestion('Has?'));
  expect(select(selectLastMessage)).toMatchObject({
    status: 'failed',
    failure,
  });
  expect(select(selectRemainingCount)).toBeNull();
});

it('moves a retried question to the end', async () => {
  const { dispatch, select, server } = await startStore();
  server.addFault('/tutor', 'network');
  await dispatch(askQuestion('First?'));
  const { id } = select(selectLastMessage);
  server.clearFaults();
  await dispatch(askQuestion('Second?'));
  await dispatch(askQuestion('First?', id));
  const questions = select(selectMessages).filter(
    ({ role }) => role === 'child',
  );
  expect(questions.map(({ text }) => text)).toEqual(['Second?', 'First?']);
});

it('restores a question that was in flight as failed', async () => {
  const { dispatch, services } = await startStore();
  dispatch(questionSent({ question: { id: 'a', text: 'Has?' } }));
  await dispatch(flushState());
  const { select } = await startStore(services);
  expect(select(selectMessages)).toMatchObject([
    { text: 'Has?', status: 'failed', failure: 'interrupted' },
  ]);
});

it('checks the entitlement after a 403', async () => {
  const { dispatch, server } = await startStore();
  server.addFault('/tutor', () => ({
    status: 403,
    body: { code: 'entitlement_expired' },
  }));
  await dispatch(askQuestion('Has?'));
  await new Promise(setImmediate);
  expect(server.requests.map(({ path }) => path)).toContain('/entitlement');
});

it('discards a quota response that a reply has superseded', async () => {
  const { dispatch, select, server } = await startStore();
  let releaseResponse;
  server.addFault(
    '/tutor',
    response =>
      new Promise(resolve => {
        releaseResponse = () => resolve(response);
      }),
  );
  const refresh = dispatch(refreshQuota());
  await new Promise(setImmediate);
  server.clearFaults();
  await dispatch(askQuestion('Has?'));
  releaseResponse();
  await refresh;
  expect(select(selectRemainingCount)).toBe(19);
});

it('requests no quota before resetsAt', async () => {
  const { dispatch, server } = await startStore();
  await dispatch(refreshQuota());
  await dispatch(refreshStaleQuota());
  expect(server.requests).toHaveLength(1);
});
