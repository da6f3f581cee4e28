import { AxiosError } from 'axios';

import { stubNetInfo } from './stubNetInfo';

class Reply {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export const NETWORK_ERROR = Symbol('network error');
export const TIMEOUT = Symbol('timeout');

/** A response with a status other than 200. */
export function reply(status, body) {
  return new Reply(status, body);
}

/**
 * Creates an axios adapter that answers from `initialResponses`, keyed like `GET /appliances`.
 * A response is a body, a `reply`, `NETWORK_ERROR`, `TIMEOUT`, or a function that returns one.
 */
export function createStubServer(initialResponses) {
  const responses = { ...initialResponses };
  const requests = [];

  async function getResponse(config) {
    if (!stubNetInfo.state.isInternetReachable) return NETWORK_ERROR;

    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      params: config.params,
      data: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);

    const route = `${request.method} ${request.url}`;
    if (!(route in responses)) return reply(404, { code: 'not_found' });
    return typeof responses[route] === 'function' ? responses[route](request) : responses[route];
  }

  async function adapter(config) {
    const result = await getResponse(config);
    if (result === NETWORK_ERROR) throw new AxiosError('Network error', 'ERR_NETWORK', config);
    if (result === TIMEOUT) throw new AxiosError('Timeout', 'ECONNABORTED', config);

    const { status, body } = result instanceof Reply ? result : reply(200, result);
    const response = { status, data: JSON.stringify(body) ?? '', headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  }

  return {
    adapter,
    requests,
    respond: (newResponses) => Object.assign(responses, newResponses),
    getRequests: (route) => requests.filter(({ method, url }) => `${method} ${url}` === route),
  };
}
