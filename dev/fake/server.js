import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocketServer } from 'ws';

import { appOperations } from './contract.js';
import { createApiError, createHandlers } from './handlers.js';

const SWITCH_NAMES = ['off', '401', '403', '500', 'delay'];
const ERROR_CODES = { 401: 'unauthorized', 403: 'forbidden', 500: 'internal' };
const DELAY_MS = 4000;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*, Authorization',
  'Access-Control-Allow-Methods': '*',
};

function sendResponse(response, status, body, contentType = 'application/json') {
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': contentType });
  response.end(contentType === 'application/json' ? JSON.stringify(body) : body);
}

function renderSwitchPage(activeSwitch) {
  const buttons = SWITCH_NAMES.map(
    (name) => `<button formaction="/switch/${name}">${name}</button>`,
  );
  return `<!doctype html><title>Voisol fake API</title>
<h1>Active switch: ${activeSwitch}</h1><form method="post">${buttons.join(' ')}</form>`;
}

/** Starts the in-memory API. `POST /switch/<name>` changes how routes that need a session answer. */
export async function startFakeApi({ host = '127.0.0.1', port = 0 } = {}) {
  const { users, handlers } = createHandlers();
  const sockets = new WebSocketServer({ noServer: true });
  let activeSwitch = 'off';

  async function authenticate(token) {
    if (activeSwitch === 'delay') await sleep(DELAY_MS);
    const code = ERROR_CODES[activeSwitch];
    if (code) throw createApiError(Number(activeSwitch), code);
    const user = users.find(({ id }) => id === token);
    if (!user) throw createApiError(401, 'unauthorized');
    return user;
  }

  async function serveOperation(request, response, { pathname, searchParams }) {
    const operation = appOperations.find(
      ({ method, pattern }) => method === request.method && pattern.test(pathname),
    );
    if (!operation) throw createApiError(404, 'not_found');
    const token = request.headers.authorization?.replace('Bearer ', '');
    const result = handlers[operation.operationId]({
      user: operation['x-access'] === 'public' ? null : await authenticate(token),
      id: pathname.match(operation.pattern).groups?.id,
      query: Object.fromEntries(searchParams),
      body: JSON.parse((await text(request)) || 'null'),
    });
    const contentType = typeof result === 'string' ? 'text/csv' : undefined;
    sendResponse(response, operation.successStatus, result, contentType);
  }

  function serveRequest(request, response) {
    const url = new URL(request.url, 'http://fake');
    const switchName = SWITCH_NAMES.find((name) => url.pathname === `/switch/${name}`);
    if (request.method === 'OPTIONS') {
      sendResponse(response, 204);
    } else if (request.method === 'POST' && switchName) {
      activeSwitch = switchName;
      sockets.clients.forEach((socket) => socket.close());
      response.writeHead(303, { Location: '/' }).end();
    } else if (url.pathname === '/') {
      sendResponse(response, 200, renderSwitchPage(activeSwitch), 'text/html');
    } else {
      serveOperation(request, response, url).catch(({ status = 500, code = 'internal', message }) =>
        sendResponse(response, status, { code, message }),
      );
    }
  }

  async function serveSocket(socket) {
    try {
      const [message] = await once(socket, 'message');
      const user = await authenticate(JSON.parse(message).token);
      socket.send(JSON.stringify(handlers.getLiveSnapshot({ id: user.homeId })));
    } catch ({ status = 500 }) {
      socket.close(status === 500 ? 1013 : 4000 + status);
    }
  }

  const server = createServer(serveRequest).listen(port, host);
  server.on('upgrade', (...upgrade) => sockets.handleUpgrade(...upgrade, serveSocket));
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      sockets.clients.forEach((socket) => socket.terminate());
      server.close();
      server.closeAllConnections();
    },
  };
}
