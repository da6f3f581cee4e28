import { createSnapshot, expect, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { addPreset, createTenantWithData } from './support/tenant.js';
import { WIDE_VIEWPORT } from './support/viewport.js';

const getWasherRow = (page) => page.getByRole('button', { name: /^Washer/ });

test('acceptance check 5: a 2000 W washer is Good with pvW 3000 and loadW 800', async ({
  page,
  backend,
}) => {
  await createTenantWithData(backend, { pvW: 3000 });

  await signIn(page, TENANT_EMAIL, 'appliances');

  await expect(getWasherRow(page).getByText('Good', { exact: true })).toBeVisible();
});

// 1500 W leaves 700 W, which is under half of the washer's power.
for (const [pvW, expectedState] of [
  [1800, 'Marginal'],
  [1799, 'Wait'],
  [1500, 'Wait'],
  [30, 'Wait'],
]) {
  test(`acceptance check 6: the washer is ${expectedState} with pvW ${pvW}`, async ({
    page,
    backend,
  }) => {
    await createTenantWithData(backend, { pvW });

    await signIn(page, TENANT_EMAIL, 'appliances');

    await expect(getWasherRow(page).getByText(expectedState, { exact: true })).toBeVisible();
  });
}

test('a row’s state follows a new snapshot', async ({ page, backend }) => {
  const { home } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await expect(getWasherRow(page)).toContainText('Good');

  await backend.ingest('snapshots', home, [
    createSnapshot({ ageMinutes: -1, pvW: 1800, loadW: 800, socPct: 50 }),
  ]);

  await expect(getWasherRow(page)).toContainText('Marginal');
});

test('an appliance added from a preset reaches the server', async ({ page, backend }) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');

  await addPreset(page, 'Dishwasher');

  await expect.poll(listApplianceNames).toEqual(['Washer', 'Dishwasher']);
});

test('a tenant adds an appliance by keyboard alone', async ({ page, backend }) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  await page.setViewportSize(WIDE_VIEWPORT);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await page.getByRole('button', { name: 'Add an appliance' }).press('Enter');
  await expect(page.getByLabel('Name')).toBeFocused();

  for (const text of ['Kettle', '1800', '5']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }

  await expect.poll(listApplianceNames).toEqual(['Washer', 'Kettle']);
});

test('an edited name reaches the server', async ({ page, backend }) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await getWasherRow(page).click();

  await page.getByLabel('Name').fill('<b>O’Neil</b>');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(listApplianceNames).toEqual(['<b>O’Neil</b>']);
});

test('deleting the last appliance returns to the empty state', async ({ page, backend }) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await getWasherRow(page).click();

  await page.getByRole('button', { name: 'Delete this appliance' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Add your first appliance')).toBeVisible();
  await expect.poll(listApplianceNames).toEqual([]);
});
