/**
 * A failed API call. `status` is null when no response came from our server,
 * and `code` is then 'network', 'timeout' or 'invalid_response'.
 */
export class ApiError extends Error {
  constructor({ status = null, code, body = null }) {
    super(`API request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.body = body;
  }
}
