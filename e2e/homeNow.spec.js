import { createSnapshot, expect, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { createTenantWithData } from './support/tenant.js';

const SUNNY = { pvW: 3000, loadW: 800, socPct: 50 };

async function openHomeNow({ page, backend }, { hasStorage = false, ageMinutes = 1 } = {}) {
  const home = await backend.createHome({ hasStorage });
  const tenant = await backend.createTenant(home);
  await backend.ingest('snapshots', home, [createSnapshot({ ...SUNNY, ageMinutes })]);
  await signIn(page, TENANT_EMAIL);
  await expect(page.getByRole('button', { name: 'Solar 3.0 kW' })).toBeVisible();
  return { home, tenant };
}

test("acceptance check 3: a tenant gets 403 for another home's readings", async ({ backend }) => {
  const tenant = await backend.createTenant(await backend.createHome());
  const otherHome = await backend.createHome({ label: '14 rue des Lilas', meterId: 'METER-2' });

  for (const path of ['live', 'insights', 'history?from=2026-06-16&to=2026-06-16&level=hour']) {
    await expect(tenant.request('GET', `/homes/${otherHome.id}/${path}`)).rejects.toMatchObject({
      status: 403,
    });
  }
});

test('acceptance check 7: a 20-minute-old snapshot shows the stale banner', async ({
  page,
  backend,
}) => {
  await openHomeNow({ page, backend }, { ageMinutes: 20 });

  await expect(page.getByText('Stale data: no reading for 20 minutes.')).toBeVisible();
});

test('acceptance check 8: Home Now has no battery card without storage', async ({
  page,
  backend,
}) => {
  await openHomeNow({ page, backend });

  await expect(page.getByText('Today so far')).toBeVisible();
  await expect(page.getByText('Battery')).toHaveCount(0);
});

test('Home Now shows the battery charge of a home with storage', async ({ page, backend }) => {
  await openHomeNow({ page, backend }, { hasStorage: true });

  await expect(page.getByRole('progressbar', { name: 'Battery charge' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
});

test('a tenant picks the indicator’s appliance by keyboard alone', async ({ page, backend }) => {
  const { tenant } = await createTenantWithData(backend);
  await tenant.request('POST', '/appliances', { name: 'Oven', powerW: 3000, cycleMin: 45 });
  await signIn(page, TENANT_EMAIL);
  await page.getByRole('button', { name: 'Washer' }).press('Enter');

  await page.getByRole('radio', { name: /^Oven/ }).press('Space');

  await expect(page.getByRole('button', { name: 'Oven' })).toBeFocused();
});

test('a new snapshot reaches Home Now over the WebSocket', async ({ page, backend }) => {
  const { home } = await openHomeNow({ page, backend });
  await page.route('**/live', (route) => route.abort());

  await backend.ingest('snapshots', home, [createSnapshot({ ...SUNNY, pvW: 1900 })]);

  await expect(page.getByRole('heading', { name: 'Marginal' })).toBeVisible();
});

test('live updates resume after a server restart', async ({ page, backend }) => {
  const { home } = await openHomeNow({ page, backend });
  await backend.restartServer();

  await backend.ingest('snapshots', home, [createSnapshot({ ...SUNNY, pvW: 1900 })]);

  await expect(page.getByText('Solar covers part of it.')).toBeVisible({ timeout: 30_000 });
});

test('revoking a tenant unlinks an open Home Now at once', async ({ page, backend }) => {
  const { home } = await openHomeNow({ page, backend });

  await backend.operator('DELETE', `/homes/${home.id}/tenant`);

  await expect(page.getByText(/^Your home is not linked yet/)).toBeVisible();
});
