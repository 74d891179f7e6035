const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns the API address, without a trailing slash.
 *
 * @param {string} configuredUrl TENSEHOP_API_URL from the native build. Release
 *   builds require it; a debug build may leave it empty.
 * @param {?string} bundleUrl Where the JavaScript bundle was loaded from. An
 *   empty `configuredUrl` selects the API on the same host as Metro.
 */
export function resolveApiUrl({ configuredUrl, bundleUrl }) {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const metroHost = bundleUrl?.match(/^https?:\/\/([^:/]+)/)?.[1];
  if (!metroHost) {
    throw new Error(
      `TENSEHOP_API_URL is required when Metro does not serve the bundle, got bundleUrl ${bundleUrl}`,
    );
  }
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
