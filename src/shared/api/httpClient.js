import { create } from 'axios';

import { API_URL } from '../config/env';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates the app's only axios instance. It sends the token from `getToken` and calls
 * `onUnauthorized` when the server refuses that token. `adapter` replaces axios's transport.
 */
export function createHttpClient({ getToken, onUnauthorized, adapter }) {
  const httpClient = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS, adapter });

  function addToken(config) {
    const token = getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  }

  function reportUnauthorized(error) {
    // Under /auth/, a 401 refers to the password or link in the body, not to the session.
    const isSessionRefused =
      error.response?.status === 401 && !error.config.url.startsWith('/auth/');
    // A late response to an earlier session must not end the current one.
    if (isSessionRefused && error.config.headers.Authorization === `Bearer ${getToken()}`) {
      onUnauthorized();
    }
    throw error;
  }

  httpClient.interceptors.request.use(addToken, null, { synchronous: true });
  httpClient.interceptors.response.use(null, reportUnauthorized);
  return httpClient;
}
