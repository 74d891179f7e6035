import { createApiClient } from '../../src/api/client';
import { createAudioPlayer } from '../../src/services/audioPlayer';
import { createFileSystem } from '../../src/services/fileSystem';
import { createNetworkMonitor } from '../../src/services/networkMonitor';
import { createFakeBilling } from '../fakeBilling';
import { createFakeServer } from '../fakeServer';
import { createFakeNetInfo } from '../libraries/fakeNetInfo';
import { createFakeRnfs } from '../libraries/fakeRnfs';
import { createAxiosAdapter, requireConnection } from '../transport';
import { openBrowserDisk } from './browserDisk';
import { BrowserGradient } from './BrowserGradient';
import { createBrowserSound } from './browserSound';

const DAY_MS = 24 * 60 * 60 * 1000;

function createBrowserStorage(getSettings) {
  function throwIfFailing(operation) {
    if (getSettings().storageFailure === operation) {
      throw new Error(`storageFailure is "${operation}"`);
    }
  }
  return {
    async getItem(key) {
      throwIfFailing('read');
      return localStorage.getItem(key);
    },
    async setItem(key, value) {
      throwIfFailing('write');
      localStorage.setItem(key, value);
    },
    removeItem: async key => localStorage.removeItem(key),
  };
}

async function computeSha256(bytes) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

async function sendHttpRequest({ url, ...options }) {
  const response = await fetch(url, options);
  const body = new Uint8Array(await response.arrayBuffer());
  return { status: response.status, body };
}

/** The real adapters over browser stand-ins, driven by the panel's settings. */
export async function createPreviewServices({ getSettings, subscribe }) {
  // Vite forwards the API's paths to the Django server.
  const apiUrl = window.location.origin;
  const clock = {
    now: () => Date.now() + Math.round(getSettings().clockOffsetDays * DAY_MS),
  };
  const fakeServer = createFakeServer({ clock, computeSha256 });
  const netInfo = createFakeNetInfo();
  const billing = createFakeBilling({ accountId: getSettings().accountId });
  const sendRequest = requireConnection(netInfo.isOnline, request =>
    getSettings().usesFakeServer
      ? fakeServer.sendRequest(request)
      : sendHttpRequest(request),
  );
  const disk = await openBrowserDisk();
  const rnfs = createFakeRnfs({
    platform: 'ios',
    disk,
    sendRequest,
    computeSha256,
    onChange: disk.saveChanges,
  });
  const Sound = createBrowserSound(rnfs);

  function applySettings() {
    const settings = getSettings();
    netInfo.setOnline(!settings.isOffline);
    billing.setPurchaseOutcome(settings.purchaseOutcome);
    billing.setPaymentsBlocked(settings.arePaymentsBlocked);
    billing.setProductsAvailable(settings.areProductsAvailable);
  }

  applySettings();
  subscribe(applySettings);

  return {
    services: {
      storage: createBrowserStorage(getSettings),
      files: createFileSystem(rnfs),
      audio: createAudioPlayer(Sound),
      network: createNetworkMonitor(netInfo, apiUrl),
      api: createApiClient({
        baseUrl: apiUrl,
        adapter: createAxiosAdapter(sendRequest),
      }),
      billing,
      clock,
      Gradient: BrowserGradient,
    },
    fakes: { billing, fakeServer, disk, Sound },
  };
}
