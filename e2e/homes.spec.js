import { expect, OPERATOR_EMAIL, signIn, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { WIDE_VIEWPORT, widenWindow } from './support/viewport.js';

const PASTE_HEADER = 'Libellé\tGroupe\tCompteur\tPuissance kWc\tBatterie kWh';

async function fillHomeForm(page, { label, meterId }) {
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await page.getByRole('textbox', { name: 'Meter id' }).fill(meterId);
  await page.getByRole('textbox', { name: 'Panel peak power' }).fill('3,2');
}

async function previewRows(page, rows) {
  await signIn(page, OPERATOR_EMAIL, 'manage-homes/paste');
  await page.getByLabel('Spreadsheet rows').fill([PASTE_HEADER, ...rows].join('\n'));
  await getButton(page, 'Preview').click();
}

test('acceptance check 1: a new home in a new group is listed with no data', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'manage-homes');
  await getButton(page, 'Add a home').click();
  await fillHomeForm(page, { label: '12 rue des Lilas', meterId: '0041250' });
  await getButton(page, 'New group').click();
  await page.getByLabel('Name of the new group').fill('North');
  await page.getByRole('switch', { name: 'This home has a battery' }).click();
  await page.getByLabel('Battery capacity').fill('5');
  await getButton(page, 'Add home').click();
  await expect(page.getByText('North · 3.2 kWp · 5 kWh battery')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL(/\/app\/overview/);
  const row = page.getByRole('link', { name: /^12 rue des Lilas/ });
  await expect(row).toContainText('North');
  await expect(row).toContainText('No data');
});

test('a duplicate meter id is reported on its field', async ({ page, backend }) => {
  await backend.createHome({ meterId: '0041250' });
  await signIn(page, OPERATOR_EMAIL, 'manage-homes/form');
  await fillHomeForm(page, { label: '2 rue du Port', meterId: '0041250' });

  await getButton(page, 'Add home').click();

  await expect(page.getByRole('textbox', { name: 'Meter id' })).toHaveAccessibleDescription(
    'Another home, active or archived, has this meter id',
  );
});

test('an archived home can be restored', async ({ page, backend }) => {
  await backend.createHome();
  await signIn(page, OPERATOR_EMAIL, 'manage-homes');
  await getButton(page, 'Edit 12 rue des Lilas').click();
  await getButton(page, 'Archive this home').click();
  await getButton(page, 'Archive').click();
  await page.getByRole('radio', { name: 'Archived · 1' }).click();

  await getButton(page, 'Restore 12 rue des Lilas').click();

  await expect(page.getByRole('radio', { name: 'Active · 1' })).toBeVisible();
});

test('the Back button of the browser asks before it discards a typed home', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'manage-homes');
  await getButton(page, 'Add a home').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('2 rue du Port');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('2 rue du Port');
});

test('a label with markup stays text', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'manage-homes');
  await getButton(page, 'Add a home').click();
  await fillHomeForm(page, { label: "<b>O'Neil</b>", meterId: '0041250' });

  await getButton(page, 'Add home').click();

  await expect(page.getByRole('alert')).toHaveText("<b>O'Neil</b> was added.");
  await expect(getButton(page, "Edit <b>O'Neil</b>")).toBeVisible();
  await expect(page.locator('b')).toHaveCount(0);
});

test('123 pasted homes are imported with their groups and leading zeros', async ({
  page,
  backend,
}) => {
  const rows = Array.from(
    { length: 123 },
    (_, index) => `${index + 1} rue du Port\tNord\t00${index + 1}\t3,2\t5`,
  );
  await previewRows(page, rows);

  await getButton(page, 'Import 123 homes').click();

  await expect(page.getByText('123 homes imported.')).toBeVisible();
  const homes = await backend.operator('GET', '/homes');
  expect(homes).toHaveLength(123);
  expect(homes.find((home) => home.label === '1 rue du Port')).toMatchObject({
    groupName: 'Nord',
    meterId: '001',
    peakKWp: 3.2,
    batteryCapacityKWh: 5,
  });
});

test('one invalid pasted row blocks the import', async ({ page }) => {
  await previewRows(page, ['1 rue du Port\tNord\t001\t3,2\t', '2 rue du Port\tNord\t002\t3200\t']);

  await expect(page.getByText('Panel peak power: “3200” is not between 0.1 and 100')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
});

test('a home is added with the keyboard alone in the wide layout', async ({ page, backend }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await signIn(page, OPERATOR_EMAIL, 'manage-homes');
  await getButton(page, 'Add a home').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Label' })).toBeFocused();

  await page.keyboard.type('2 rue du Port\n0041250\n3,2\n');

  await expect(page.getByText('2 rue du Port was added.')).toBeVisible();
  expect(await backend.operator('GET', '/homes')).toMatchObject([
    { label: '2 rue du Port', meterId: '0041250', peakKWp: 3.2 },
  ]);
});

test('the paste field has the focus in the wide layout', async ({ page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);

  await signIn(page, OPERATOR_EMAIL, 'manage-homes/paste');

  await expect(page.getByLabel('Spreadsheet rows')).toBeFocused();
});

test.describe('a resize to the wide layout', () => {
  test('keeps the name of a group typed in the form', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, 'manage-homes/form');
    await getButton(page, 'New group').click();
    await page.getByLabel('Name of the new group').fill('North');

    await widenWindow(page);

    await expect(page.getByLabel('Name of the new group')).toHaveValue('North');
  });

  test('keeps the confirmation of an archiving', async ({ page, backend }) => {
    const home = await backend.createHome();
    await signIn(page, OPERATOR_EMAIL, `manage-homes/form?homeId=${home.id}`);
    await getButton(page, 'Archive this home').click();

    await widenWindow(page);

    await expect(getButton(page, 'Archive')).toBeVisible();
  });
});
