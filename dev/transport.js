import axios from 'axios';

// A transport is a function from `{ method, url, headers, body, signal }` to a
// promise of `{ status, body }`, with the response body as a Uint8Array. The API
// client and the fake react-native-fs share one, so they share its faults.

export const createAxiosAdapter = sendRequest => config =>
  new Promise((resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(config.signal.reason));
    sendRequest({
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      body: config.data,
      signal: config.signal,
    }).then(
      ({ status, body }) =>
        resolve({ status, data: new TextDecoder().decode(body), config }),
      reject,
    );
  });

export const requireConnection = (isOnline, sendRequest) => request =>
  isOnline()
    ? sendRequest(request)
    : Promise.reject(new Error('The device is offline'));
