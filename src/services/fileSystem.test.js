import { createFakeServices } from '../../dev/createFakeServices';

jest.useFakeTimers();

const AUDIO_URL = 'https://api.tensehop.test/audio/a.wav';
const ABC_FILE = {
  sizeBytes: 3,
  sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
};

let files;
let fakes;

beforeEach(() => {
  ({ files, fakes } = createFakeServices());
});

describe('downloadFile', () => {
  async function downloadWithFault(fault, elapsedMs = 0) {
    fakes.server.addFault('/audio/', fault);
    let outcome = 'pending';
    files.downloadFile(AUDIO_URL, 'a.wav').then(
      () => (outcome = 'resolved'),
      error => (outcome = error.reason),
    );
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return outcome;
  }

  it('rejects on an error status, for which the library resolves', async () => {
    expect(await downloadWithFault('serverError')).toBe('server');
  });

  it('rejects at once when the connection drops', async () => {
    const fault = response => ({ ...response, isInterrupted: true });

    expect(await downloadWithFault(fault)).toBe('network');
  });

  it('is still waiting just before 30 s without progress', async () => {
    expect(await downloadWithFault('stall', 29_999)).toBe('pending');
  });

  it('stops the job after 30 s without progress', async () => {
    expect(await downloadWithFault('stall', 30_000)).toBe('timeout');
    expect(fakes.rnfs.getActiveJobCount()).toBe(0);
  });

  it('outlasts 30 s while data keeps arriving', async () => {
    const fault = response => ({ ...response, chunkDelayMs: 20_000 });

    expect(await downloadWithFault(fault, 80_000)).toBe('resolved');
  });
});

it.each([
  ['abc', true],
  ['abd', false],
  ['ab', false],
])('verifyFile of "%s" against "abc" is %s', async (text, expected) => {
  await files.writeText('a.txt', text);

  expect(await files.verifyFile('a.txt', ABC_FILE)).toBe(expected);
});

it('verifyFile of a missing file is false', async () => {
  expect(await files.verifyFile('a.txt', ABC_FILE)).toBe(false);
});

it('movePath replaces an existing file', async () => {
  await files.writeText('a.txt', 'new');
  await files.writeText('b.txt', 'old');

  await files.movePath('a.txt', 'b.txt');

  expect(await files.readText('b.txt')).toBe('new');
});

it('removePath accepts a missing path', async () => {
  await expect(files.removePath('absent')).resolves.toBeUndefined();
});

it('createDirectory excludes the directory from iOS backups', async () => {
  const mkdir = jest.spyOn(fakes.rnfs, 'mkdir');

  await files.createDirectory('packs');

  expect(mkdir).toHaveBeenCalledWith('/documents/packs', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
