import axios from 'axios';

import { DOWNLOAD_IDLE_TIMEOUT_MS } from '../services/download';
import { startIdleTimer } from '../services/idleTimer';
import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 20_000;

function readBody({ status, data }, expectedStatus) {
  const body = typeof data === 'object' ? data : null;
  if (status >= 400) {
    throw new ApiError({ status, code: body?.code ?? 'http_error', body });
  }
  // A captive portal answers every request with 200 and an HTML page.
  if (status !== expectedStatus || (status === 200 && body === null)) {
    throw new ApiError({ code: 'invalid_response' });
  }
  return body;
}

/**
 * Every endpoint function resolves to the response body or rejects with an
 * ApiError. `adapter` is axios's transport, XMLHttpRequest by default.
 */
export function createApiClient({ baseUrl, adapter }) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    validateStatus: null,
  });
  let getInstallId;

  async function sendRequest({ isDownload, expectedStatus = 200, ...config }) {
    const controller = new AbortController();
    const timer = startIdleTimer(
      isDownload ? DOWNLOAD_IDLE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      () => controller.abort(),
    );
    const response = await http
      .request({
        ...config,
        headers: { 'X-Install-Id': getInstallId() },
        signal: controller.signal,
        onDownloadProgress: isDownload ? timer.restart : undefined,
      })
      .catch(() => {
        const code = controller.signal.aborted ? 'timeout' : 'network';
        throw new ApiError({ code });
      })
      .finally(timer.cancel);
    return readBody(response, expectedStatus);
  }

  return {
    /** The store calls this once, because the install ID is persisted state. */
    setInstallIdGetter(getter) {
      getInstallId = getter;
    },

    /** Makes an audio URL absolute; object storage URLs already are. */
    resolveUrl: url => http.getUri({ url }),

    /** @returns {Promise<Schemas['PackCatalog']>} */
    getCatalog: () => sendRequest({ url: '/packs', isDownload: true }),

    /** @returns {Promise<Schemas['Pack']>} */
    getPack: (tenseId, version) =>
      sendRequest({
        url: `/packs/${tenseId}`,
        params: { version },
        isDownload: true,
      }),

    /** @returns {Promise<Schemas['Quota']>} */
    getTutorQuota: () => sendRequest({ url: '/tutor' }),

    /**
     * @param {Schemas['QuestionRequest']} data
     * @returns {Promise<Schemas['Answer']>}
     */
    askTutor: data => sendRequest({ method: 'post', url: '/tutor', data }),

    /**
     * @param {Schemas['ReportRequest']} data
     * @returns {Promise<null>}
     */
    reportTutorAnswer: data =>
      sendRequest({
        method: 'post',
        url: '/tutor/reports',
        data,
        expectedStatus: 204,
      }),

    /** @returns {Promise<Schemas['Entitlement']>} */
    getEntitlement: () => sendRequest({ url: '/entitlement' }),

    /**
     * @param {Schemas['PurchaseRequest']} data
     * @returns {Promise<Schemas['PurchaseResult']>}
     */
    submitPurchase: data =>
      sendRequest({ method: 'post', url: '/purchases', data }),
  };
}
