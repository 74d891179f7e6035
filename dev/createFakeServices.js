import { createHash } from 'node:crypto';

import { Platform, View } from 'react-native';

import { createApiClient } from '../src/api/client';
import { createAudioPlayer } from '../src/services/audioPlayer';
import { createFileSystem } from '../src/services/fileSystem';
import { createNetworkMonitor } from '../src/services/networkMonitor';
import { createFakeBilling } from './fakeBilling';
import { createFakeServer } from './fakeServer';
import { createFakeAsyncStorage } from './libraries/fakeAsyncStorage';
import { createFakeDisk } from './libraries/fakeDisk';
import { createFakeNetInfo } from './libraries/fakeNetInfo';
import { createFakeRnfs } from './libraries/fakeRnfs';
import { createFakeSound } from './libraries/fakeSound';
import { createAxiosAdapter, requireConnection } from './transport';

const API_URL = 'https://api.tensehop.test';
const START_TIME = Date.UTC(2027, 0, 4, 2);

const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');

function createFakeClock() {
  let timeMs = START_TIME;
  return {
    now: () => timeMs,
    advance(milliseconds) {
      timeMs += milliseconds;
    },
  };
}

/**
 * Services for Jest: the real adapters over in-memory libraries that behave as
 * on `Platform.OS`. `fakes` holds what a test controls. To simulate a restart,
 * give the same services to a new store.
 */
export function createFakeServices({
  storage = createFakeAsyncStorage(),
  disk = createFakeDisk(),
  documentsPath,
  onDiskChange,
} = {}) {
  const platform = Platform.OS;
  const clock = createFakeClock();
  const server = createFakeServer({ clock, computeSha256 });
  const netInfo = createFakeNetInfo();
  const sendRequest = requireConnection(netInfo.isOnline, server.sendRequest);
  const rnfs = createFakeRnfs({
    platform,
    disk,
    sendRequest,
    computeSha256,
    documentsPath,
    onChange: onDiskChange,
  });
  const Sound = createFakeSound({
    platform,
    canLoad: async path =>
      !path.startsWith(rnfs.DocumentDirectoryPath) ||
      ((await rnfs.exists(path)) &&
        (await rnfs.readFile(path)).startsWith('RIFF')),
  });

  return {
    storage,
    clock,
    files: createFileSystem(rnfs),
    audio: createAudioPlayer(Sound),
    network: createNetworkMonitor(netInfo, API_URL),
    api: createApiClient({
      baseUrl: API_URL,
      adapter: createAxiosAdapter(sendRequest),
    }),
    billing: createFakeBilling({
      store: platform === 'ios' ? 'apple' : 'google',
    }),
    Gradient: View,
    fakes: { server, netInfo, disk, rnfs, Sound },
  };
}
