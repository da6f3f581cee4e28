import { setTimeout as sleep } from 'node:timers/promises';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../logins.js';
import { createApiClient } from '../support/apiClient.js';
import { createTenant } from '../support/invitations.js';
import {
  DEMO_HOMES,
  INVITED_HOME,
  STORAGE_TENANT_HOME,
  TENANT_HOME,
  VACATED_HOME,
} from './scheme.js';

const HOME_POLL_INTERVAL_MS = 3000;
const APPLIANCES = [
  { name: 'Lave-linge', powerW: 2000, cycleMin: 90 },
  { name: 'Lave-vaisselle', powerW: 1200, cycleMin: 120 },
  { name: 'Four', powerW: 2500, cycleMin: 45 },
];

async function createHomes(operator) {
  const groupIds = new Map();
  for (const name of new Set(DEMO_HOMES.map((home) => home.groupName))) {
    groupIds.set(name, (await operator('POST', '/groups', { name })).id);
  }
  const homeIds = [];
  for (const { details, groupName } of DEMO_HOMES) {
    const home = await operator('POST', '/homes', { ...details, groupId: groupIds.get(groupName) });
    homeIds.push(home.id);
  }
  return homeIds;
}

/** Creates the demo scheme's groups, homes and tenants in an empty database. */
export async function createDemoScheme(services) {
  const { apiUrl, operator } = services;
  const homeIds = await createHomes(operator);
  const addTenant = (home, { email }) =>
    createTenant(services, homeIds[home.index], { email, password: DEMO_PASSWORD });

  const { token } = await addTenant(STORAGE_TENANT_HOME, DEMO_LOGINS.storageTenant);
  const storageTenant = createApiClient(apiUrl, token);
  for (const appliance of APPLIANCES) await storageTenant('POST', '/appliances', appliance);

  await addTenant(TENANT_HOME, DEMO_LOGINS.tenant);
  await addTenant(VACATED_HOME, DEMO_LOGINS.unlinkedTenant);
  await operator('DELETE', `/homes/${homeIds[VACATED_HOME.index]}/tenant`);
  await operator('POST', `/homes/${homeIds[INVITED_HOME.index]}/invitations`, {
    email: 'invited@example.org',
  });
}

/** The demo homes as the tab-separated text that an operator pastes from a spreadsheet. */
export function formatDemoHomes() {
  const rows = DEMO_HOMES.map(({ groupName, details }) =>
    [details.label, groupName, details.meterId, details.peakKWp, details.batteryCapacityKWh].join(
      '\t',
    ),
  );
  return ['Label\tGroup\tMeter id\tPeak kWp\tBattery kWh', ...rows].join('\n');
}

/** Resolves once the meter id of every demo home belongs to a home on the server. */
export async function waitForDemoHomes(operator) {
  for (;;) {
    const meterIds = (await operator('GET', '/homes?status=all')).map((home) => home.meterId);
    if (DEMO_HOMES.every(({ details }) => meterIds.includes(details.meterId))) return;
    await sleep(HOME_POLL_INTERVAL_MS);
  }
}
