import { createFakeServices } from '../../dev/createFakeServices';
import { createApiClient } from './client';

jest.useFakeTimers();

const QUESTION = { question: 'When do I use has?', lang: 'en' };
const REPORT = { reason: 'wrong', sourceId: 'sample' };
const PURCHASE = { store: 'apple', receipt: 'dev:monthly:1' };

let api;
let server;

beforeEach(() => {
  ({
    api,
    fakes: { server },
  } = createFakeServices());
  api.setInstallIdGetter(() => 'install-id');
});

describe.each([
  ['getCatalog', undefined, 'GET', '/packs'],
  ['getTutorQuota', undefined, 'GET', '/tutor'],
  ['askTutor', QUESTION, 'POST', '/tutor'],
  ['reportTutorAnswer', REPORT, 'POST', '/tutor/reports'],
  ['getEntitlement', undefined, 'GET', '/entitlement'],
  ['submitPurchase', PURCHASE, 'POST', '/purchases'],
])('%s', (name, body, method, path) => {
  it(`sends ${method} ${path} with the install ID`, async () => {
    await api[name](body);

    expect(server.requests).toMatchObject([
      { method, path, body, headers: { 'X-Install-Id': 'install-id' } },
    ]);
  });

  it('rejects a 200 with HTML', async () => {
    server.addFault('/', 'captivePortal');

    await expect(api[name](body)).rejects.toMatchObject({
      status: null,
      code: 'invalid_response',
    });
  });
});

it('rejects with the status, code and body of an error response', async () => {
  const body = { code: 'daily_limit_reached', remaining: 0 };
  server.addFault('/tutor', () => ({ status: 429, body }));

  await expect(api.askTutor(QUESTION)).rejects.toMatchObject({
    name: 'ApiError',
    status: 429,
    code: 'daily_limit_reached',
    body,
  });
});

it("keeps the status of a proxy's HTML error page", async () => {
  server.addFault('/', () => ({ status: 502, body: '<h1>Bad Gateway</h1>' }));

  await expect(api.getEntitlement()).rejects.toMatchObject({
    status: 502,
    code: 'http_error',
    body: null,
  });
});

it('rejects with a null status when the network fails', async () => {
  server.addFault('/', 'network');

  await expect(api.getEntitlement()).rejects.toMatchObject({
    status: null,
    code: 'network',
  });
});

it('aborts a tutor question after 20 s', async () => {
  server.addFault('/', 'stall');
  const onError = jest.fn();
  api.askTutor(QUESTION).catch(onError);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls).toMatchObject([
    [{ status: null, code: 'timeout' }],
  ]);
});

it('lets a pack request outlast 30 s while data keeps arriving', async () => {
  const slowApi = createApiClient({
    baseUrl: 'https://api.tensehop.test',
    adapter: config =>
      new Promise(resolve => {
        setTimeout(config.onDownloadProgress, 20_000);
        setTimeout(resolve, 40_000, { status: 200, data: '{"version":1}' });
      }),
  });
  slowApi.setInstallIdGetter(() => 'install-id');

  const result = slowApi.getPack('pastSimple', 1);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(await result).toEqual({ version: 1 });
});

it.each([
  ['/audio/a.mp3', 'https://api.tensehop.test/audio/a.mp3'],
  ['https://cdn.tensehop.test/a.mp3', 'https://cdn.tensehop.test/a.mp3'],
])('resolves %s to %s', (url, expected) => {
  expect(api.resolveUrl(url)).toBe(expected);
});
