// `npm run dev:fake`: Expo against the in-memory fake API, without Go.
import { parseArgs } from 'node:util';

import { startFakeApi } from './fake/server.js';
import { DEMO_LOGINS, formatLogins } from './logins.js';
import { exitTogether, OPTIONS, resolveAddresses, startExpo } from './support/expoProcess.js';

const addresses = await resolveAddresses(parseArgs({ options: OPTIONS }).values);
await startFakeApi({ host: addresses.listenHost, port: addresses.apiPort });
exitTogether([startExpo(addresses)]);

console.log(`
Voisol is ready: ${addresses.appUrl}/app/
Switches (401, 403, 500, delay): ${addresses.apiUrl}/

${formatLogins(Object.values(DEMO_LOGINS))}
`);
