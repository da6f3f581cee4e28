import { i18n } from '../i18n';

/**
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status; null when no response arrived.
 * @property {string} code The server's code, `network_error`, `timeout` or `unknown`.
 * @property {Record<string, string>} [fields] The code of each refused field.
 */

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** @returns {ApiError} */
export function toApiError({ response, code }) {
  if (!response) {
    return { status: null, code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'network_error' };
  }
  // A reverse proxy's error page has no JSON body.
  const body = typeof response.data === 'object' ? response.data : null;
  return { code: 'unknown', ...body, status: response.status };
}

/** Whether the same request may succeed later. */
export function isTransientError({ status }) {
  return status == null || status === 408 || status === 429 || status >= 500;
}

export function getErrorMessage(error) {
  return i18n.t([`codes.${error.code}`, 'codes.unknown'], { ns: 'errors' });
}

/** Returns the translated message of each refused field, by field name. */
export function getFieldMessages(error) {
  return Object.fromEntries(
    Object.entries(error.fields ?? {}).map(([field, code]) => [
      field,
      i18n.t([`fields.${code}`, `codes.${code}`, 'fields.invalid'], { ns: 'errors' }),
    ]),
  );
}
