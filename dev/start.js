// `npm run dev`: the Go server, Expo, an SMTP stand-in and the meter simulator.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SCENARIO_NAMES } from './demo/meters.js';
import { createDemoScheme, formatDemoHomes, waitForDemoHomes } from './demo/setup.js';
import { createSimulator } from './demo/simulator.js';
import { DEMO_LOGINS, DEMO_PASSWORD, formatLogins } from './logins.js';
import { createApiClient, createSessionClient } from './support/apiClient.js';
import { exitTogether, OPTIONS, resolveAddresses, startExpo } from './support/expoProcess.js';
import { createOperator, getSmtpEnvironment, startServer } from './support/serverProcess.js';
import { startSmtpServer } from './support/smtpServer.js';

const { values: options } = parseArgs({
  options: {
    ...OPTIONS,
    scenario: { type: 'string', default: 'real-time' },
    empty: { type: 'boolean', default: false },
  },
});
if (!SCENARIO_NAMES.includes(options.scenario)) {
  throw new Error(`--scenario is "${options.scenario}", expected ${SCENARIO_NAMES.join(' or ')}`);
}

const addresses = await resolveAddresses(options);
const { apiUrl, appUrl } = addresses;
const dataDirectory = path.join(import.meta.dirname, '.data', options.empty ? 'empty' : 'demo');
const binaryPath = path.join(import.meta.dirname, '.data', 'voisol');
const logPath = path.join(dataDirectory, 'server.log');

// The secrets are saved last, so their absence marks a set-up that has to start again.
const secretsPath = path.join(dataDirectory, 'secrets.json');
const isSetUp = existsSync(secretsPath);
if (!isSetUp) rmSync(dataDirectory, { recursive: true, force: true });
mkdirSync(dataDirectory, { recursive: true });
const secrets = isSetUp
  ? JSON.parse(readFileSync(secretsPath, 'utf8'))
  : {
      VOISOL_JWT_SECRET: randomBytes(24).toString('hex'),
      VOISOL_INGEST_TOKEN: randomBytes(24).toString('hex'),
    };

console.log('Building the server (the first build compiles SQLite and takes a minute or two)');
execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/voisol'], {
  stdio: 'inherit',
});

const smtp = await startSmtpServer();
const environment = {
  ...secrets,
  ...getSmtpEnvironment(smtp),
  VOISOL_ADDRESS: `${addresses.listenHost}:${addresses.apiPort}`,
  VOISOL_DATABASE_PATH: path.join(dataDirectory, 'voisol.db'),
  VOISOL_PUBLIC_URL: appUrl,
  VOISOL_ALLOWED_ORIGINS: `${appUrl},http://localhost:${addresses.appPort}`,
};
const server = await startServer({ binaryPath, environment, apiUrl, logPath });
exitTogether([server, startExpo(addresses)]);

const operatorCredentials = { email: DEMO_LOGINS.operator.email, password: DEMO_PASSWORD };
if (!isSetUp) {
  createOperator({ binaryPath, environment }, operatorCredentials);
  const operator = await createSessionClient(apiUrl, operatorCredentials);
  if (!options.empty) await createDemoScheme({ apiUrl, operator, smtp });
  writeFileSync(secretsPath, JSON.stringify(secrets), { mode: 0o600 });
}
smtp.events.on('mail', ({ to, subject, link }) => console.log(`[mail] ${to}: ${subject}\n${link}`));

function printSummary(logins) {
  console.log(`
Voisol is ready: ${appUrl}/app/
API ${apiUrl}, ingest token ${secrets.VOISOL_INGEST_TOKEN}
Server log: ${path.relative('.', logPath)}

${formatLogins(logins)}
`);
}

async function runSimulator(onRecentDaysSent) {
  const simulator = createSimulator({
    ingest: createApiClient(apiUrl, secrets.VOISOL_INGEST_TOKEN),
    // Each write to a .json file would make Metro show its refresh indicator over the app.
    progressPath: path.join(dataDirectory, 'progress.state'),
    scenarioName: options.scenario,
    log: (message) => console.log(`[simulator] ${message}`),
  });
  simulator.runSnapshots();
  await simulator.sendRecentDays();
  onRecentDaysSent();
  await simulator.runReadings();
}

async function runSimulatorAfterImport() {
  const homesPath = path.join(dataDirectory, 'homes.tsv');
  writeFileSync(homesPath, formatDemoHomes());
  console.log(`Paste ${path.relative('.', homesPath)} in Manage homes, and those homes start to report.
To send readings for homes of your own, use the API address and token above (docs/ingestion.md).
`);
  try {
    await waitForDemoHomes(await createSessionClient(apiUrl, operatorCredentials));
  } catch (error) {
    // A reset of the operator's password must not stop the server and the app.
    console.log(`[simulator] not started: ${error.message}`);
    return;
  }
  await runSimulator(() => console.log('[simulator] recent readings sent; reload the Overview'));
}

if (options.empty) {
  printSummary([DEMO_LOGINS.operator]);
  await runSimulatorAfterImport();
} else {
  await runSimulator(() => printSummary(Object.values(DEMO_LOGINS)));
}
