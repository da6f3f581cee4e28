import { createReading, expect, OPERATOR_EMAIL, signIn, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { widenWindow } from './support/viewport.js';

const MAY_NOON = '2026-05-12T12:00:00+02:00';

const getAmountRow = (page, name) =>
  page.getByRole('listitem').filter({ hasText: name, visible: true });

test('acceptance check 11: the storage filter sums only the group’s storage homes', async ({
  page,
  backend,
}) => {
  const north = await backend.createGroup('North');
  const south = await backend.createGroup('South');
  const homes = [
    { label: '1 rue Haute', groupId: north.id, hasStorage: true, unitWh: 100 },
    { label: '2 rue Haute', groupId: north.id, hasStorage: true, unitWh: 200 },
    { label: '3 rue Haute', groupId: north.id, hasStorage: false, unitWh: 400 },
    { label: '4 rue Basse', groupId: south.id, hasStorage: true, unitWh: 800 },
  ];
  for (const { unitWh, ...details } of homes) {
    const home = await backend.createHome({ ...details, meterId: details.label });
    await backend.ingest('readings', home, [
      createReading(MAY_NOON, {
        directSelfWh: 10 * unitWh,
        exportWh: 5 * unitWh,
        gridImportWh: 7 * unitWh,
      }),
    ]);
    await backend.ingest('allocations', home, [
      { start: MAY_NOON, sharedReceivedWh: 4 * unitWh, sharedGivenWh: 0 },
    ]);
  }
  await signIn(page, OPERATOR_EMAIL, 'overview?period=month&from=2026-05-01');
  await page.getByRole('radio', { name: 'Groups' }).click();
  await page.getByRole('link', { name: /^North/ }).click();
  await expect(getAmountRow(page, 'Direct self-consumption')).toContainText('7.0 kWh');

  await page.getByRole('radio', { name: 'With storage' }).click();

  await expect(page.getByText('2 of 3 homes')).toBeVisible();
  await expect(getAmountRow(page, 'Direct self-consumption')).toContainText('3.0 kWh');
  await expect(getAmountRow(page, 'Indirect (collective)')).toContainText('1.2 kWh');
  await expect(getAmountRow(page, /^Grid/)).toContainText('2.1 kWh');
  await expect(getAmountRow(page, /^Surplus/)).toContainText('1.5 kWh');
  await expect(page.getByText('4.5 kWh', { exact: true })).toBeVisible();
});

test('the storage filter survives sign-in and a reload', async ({ page, backend }) => {
  const group = await backend.createGroup('North');
  await backend.createHome({ groupId: group.id });
  await signIn(page, OPERATOR_EMAIL, `groups/${group.id}?storage=without`);
  await expect(page.getByRole('heading', { name: 'North' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Without storage' })).toBeChecked();
});

test('a created group joins the comparison', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'groups');
  await getButton(page, 'Create a group').click();
  await page.getByLabel('Group name').fill('<b>O’Neil</b>');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('link', { name: /^<b>O’Neil<\/b>/ })).toBeVisible();
});

test('a duplicate group name is reported on its field', async ({ page, backend }) => {
  await backend.createGroup('North');
  await signIn(page, OPERATOR_EMAIL, 'groups');
  await getButton(page, 'Create a group').click();
  await page.getByLabel('Group name').fill('north');

  await getButton(page, 'Create group').click();

  await expect(page.getByLabel('Group name')).toHaveAccessibleDescription(/already/);
});

test('a renamed group shows its new name in its homes’ rows', async ({ page, backend }) => {
  const group = await backend.createGroup('North');
  await backend.createHome({ groupId: group.id });
  await signIn(page, OPERATOR_EMAIL, `groups/${group.id}`);
  await getButton(page, 'Actions for North').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Group name').fill('North bank');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('link', { name: /^12 rue des Lilas/ })).toContainText('North bank');
});

test('Rename focuses the name', async ({ page, backend }) => {
  await backend.createGroup('North');
  await signIn(page, OPERATOR_EMAIL, 'groups');
  await getButton(page, 'Actions for North').click();

  await getButton(page, 'Rename').click();

  await expect(page.getByLabel('Group name')).toBeFocused();
});

test('an assigned home leaves its former group', async ({ page, backend }) => {
  await backend.createGroup('North');
  const south = await backend.createGroup('South');
  await backend.createHome({ label: '2 rue de l’Église', meterId: 'M1', groupId: south.id });
  await backend.createHome({ label: '4 rue Basse', meterId: 'M2', groupId: south.id });
  await signIn(page, OPERATOR_EMAIL, 'groups');
  await getButton(page, 'Actions for North').click();
  await getButton(page, 'Assign homes').click();
  await page.getByRole('searchbox').fill('eglise');
  await page.getByRole('checkbox', { name: /Église/ }).click();
  await expect(page.getByText('Leaves South')).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('link', { name: /^North/ })).toContainText('1 home');
  await expect(page.getByRole('link', { name: /^South/ })).toContainText('1 home');
});

test('a home is assigned with the keyboard alone', async ({ page, backend }) => {
  await backend.createGroup('North');
  await backend.createHome();
  await signIn(page, OPERATOR_EMAIL, 'groups');
  await getButton(page, 'Actions for North').press('Enter');
  await getButton(page, 'Assign homes').press('Enter');
  await page.getByRole('checkbox').press('Space');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('link', { name: /^North/ })).toContainText('1 home');
});

test('a deleted group leaves its homes ungrouped', async ({ page, backend }) => {
  const group = await backend.createGroup('North');
  await backend.createHome({ groupId: group.id });
  await signIn(page, OPERATOR_EMAIL, `groups/${group.id}`);
  await getButton(page, 'Actions for North').click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete group').click();

  await expect(page.getByRole('heading', { name: 'Compare homes in groups' })).toBeVisible();
  await page.getByRole('radio', { name: 'Homes' }).click();
  await expect(page.getByRole('link', { name: /^12 rue des Lilas/ })).toContainText(
    '12 rue des LilasNo reading yet',
  );
});

test.describe('a resize to the wide layout', () => {
  for (const path of ['groups', 'overview?tab=groups']) {
    test(`keeps the name of a new group on ${path}`, async ({ page, backend }) => {
      await backend.createHome();
      await signIn(page, OPERATOR_EMAIL, path);
      await getButton(page, 'Create a group').click();
      await page.getByLabel('Group name').fill('North');

      await widenWindow(page);

      await expect(page.getByLabel('Group name')).toHaveValue('North');
    });
  }

  test('keeps the new name of a listed group', async ({ page, backend }) => {
    await backend.createGroup('North');
    await signIn(page, OPERATOR_EMAIL, 'groups');
    await getButton(page, 'Actions for North').click();
    await getButton(page, 'Rename').click();
    await page.getByLabel('Group name').fill('North bank');

    await widenWindow(page);

    await expect(page.getByLabel('Group name')).toHaveValue('North bank');
  });

  test('keeps the homes selected for a group', async ({ page, backend }) => {
    const group = await backend.createGroup('North');
    await backend.createHome({ groupId: group.id });
    await signIn(page, OPERATOR_EMAIL, `groups/${group.id}`);
    await expect(page.getByRole('link', { name: /^12 rue des Lilas/ })).toBeVisible();
    await getButton(page, 'Assign homes').click();
    await page.getByRole('checkbox').click();

    await widenWindow(page);

    await expect(page.getByRole('checkbox')).not.toBeChecked();
  });

  test('keeps the confirmation of a deletion', async ({ page, backend }) => {
    const group = await backend.createGroup('North');
    await signIn(page, OPERATOR_EMAIL, `groups/${group.id}`);
    await getButton(page, 'Actions for North').click();
    await getButton(page, 'Delete').click();

    await widenWindow(page);

    await expect(getButton(page, 'Delete group')).toBeVisible();
  });
});
