import {
  addDays,
  createReading,
  createSnapshot,
  getParisDate,
  listIntervalStarts,
} from './fixtures.js';

const WASHER = { name: 'Washer', powerW: 2000, cycleMin: 90 };

/** Creates a home with storage, its tenant, a washer, a snapshot, and one reading of yesterday. */
export async function createTenantWithData(backend, { pvW = 3000 } = {}) {
  const yesterday = addDays(getParisDate(Date.now()), -1);
  const home = await backend.createHome({ hasStorage: true });
  const tenant = await backend.createTenant(home);
  await tenant.request('POST', '/appliances', WASHER);
  await backend.ingest('snapshots', home, [createSnapshot({ pvW, loadW: 800, socPct: 50 })]);
  await backend.ingest('readings', home, [
    createReading(listIntervalStarts(yesterday)[48], { directSelfWh: 4000, gridImportWh: 8400 }),
  ]);

  return {
    home,
    tenant,
    historyPath: `history?period=day&from=${yesterday}&to=${yesterday}`,
    listApplianceNames: async () =>
      (await tenant.request('GET', '/appliances')).map(({ name }) => name),
  };
}

export async function addPreset(page, presetName) {
  await page.getByRole('button', { name: 'Add an appliance' }).click();
  await page.getByRole('button', { name: presetName, exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}
