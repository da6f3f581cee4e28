import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/logins.js';
import { createApiClient, createSessionClient } from '../../dev/support/apiClient.js';
import { createTenant } from '../../dev/support/invitations.js';
import {
  createOperator,
  getSmtpEnvironment,
  reservePort,
  startServer,
  stopProcess,
} from '../../dev/support/serverProcess.js';
import { startSmtpServer } from '../../dev/support/smtpServer.js';

export const PASSWORD = DEMO_PASSWORD;
export const OPERATOR_EMAIL = DEMO_LOGINS.operator.email;
export const TENANT_EMAIL = DEMO_LOGINS.tenant.email;

const INGEST_TOKEN = 'e2e-ingest-token-7c41d09be85f23a6c19d';
export const BUILD_DIRECTORY =
  process.env.E2E_BUILD_DIRECTORY ?? path.join(import.meta.dirname, '../../build');

/** Starts the output of `npm run build` on an empty database that has one operator. */
export async function startBackend() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'voisol-e2e-'));
  const smtp = await startSmtpServer();
  const address = `127.0.0.1:${await reservePort()}`;
  const apiUrl = `http://${address}`;
  const serverOptions = {
    apiUrl,
    binaryPath: path.join(BUILD_DIRECTORY, 'voisol'),
    logPath: path.join(dataDirectory, 'server.log'),
    environment: {
      ...getSmtpEnvironment(smtp),
      VOISOL_ADDRESS: address,
      VOISOL_DATABASE_PATH: path.join(dataDirectory, 'voisol.db'),
      VOISOL_PUBLIC_URL: apiUrl,
      VOISOL_JWT_SECRET: 'e2e-jwt-secret-93b7e2f0a4c85d16e0b2f7',
      VOISOL_INGEST_TOKEN: INGEST_TOKEN,
      VOISOL_WEB_DIRECTORY: path.join(BUILD_DIRECTORY, 'web'),
    },
  };
  const credentials = { email: OPERATOR_EMAIL, password: PASSWORD };
  createOperator(serverOptions, credentials);
  let server = await startServer(serverOptions);
  const operator = await createSessionClient(apiUrl, credentials);
  const ingestClient = createApiClient(apiUrl, INGEST_TOKEN);

  return {
    apiUrl,
    smtp,
    operator,

    createGroup: (name) => operator('POST', '/groups', { name }),

    createHome: (details) =>
      operator('POST', '/homes', {
        label: '12 rue des Lilas',
        meterId: 'METER-1',
        hasStorage: false,
        batteryCapacityKWh: details?.hasStorage ? 5 : null,
        peakKWp: 3.2,
        ...details,
      }),

    /** Resolves to `{token, user, request}`, where `request` calls the API as that tenant. */
    async createTenant(home, invitation) {
      const session = await createTenant({ apiUrl, operator, smtp }, home.id, {
        email: TENANT_EMAIL,
        password: PASSWORD,
        locale: 'en',
        ...invitation,
      });
      return { ...session, request: createApiClient(apiUrl, session.token) };
    },

    sendRecords: (kind, records) => ingestClient('POST', `/ingest/${kind}`, { records }),

    /** Sends `records` of one `kind` for `home`, and throws if any is rejected. */
    async ingest(kind, home, records) {
      const { rejected } = await this.sendRecords(
        kind,
        records.map((record) => ({ meterId: home.meterId, ...record })),
      );
      if (rejected.length > 0) throw new Error(`${kind} rejected: ${rejected[0].message}`);
    },

    stopServer: () => stopProcess(server),

    async restartServer() {
      await stopProcess(server);
      server = await startServer(serverOptions);
    },

    async close() {
      await Promise.all([stopProcess(server), smtp.close()]);
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
