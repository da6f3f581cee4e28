import { expect, OPERATOR_EMAIL, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { WIDE_VIEWPORT } from './support/viewport.js';

const MAX_TAB_COUNT = 150;

test.use({ viewport: WIDE_VIEWPORT });

async function pressTabUntil(page, locator) {
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${locator}`);
}

async function activate(page, locator, key = 'Enter') {
  await pressTabUntil(page, locator);
  await page.keyboard.press(key);
}

async function typeInto(page, name, text) {
  await pressTabUntil(page, page.getByRole('textbox', { name }));
  await page.keyboard.type(text);
}

test('an operator adds a home and invites its tenant by keyboard alone', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL);
  await activate(page, getButton(page, 'Add a home'));
  await typeInto(page, 'Label', '2 rue du Port');
  await typeInto(page, 'Meter id', '0041250');
  await typeInto(page, 'Panel peak power', '3.2');
  await page.keyboard.press('Enter');
  await activate(page, page.getByRole('link', { name: /^2 rue du Port/ }));
  await activate(page, getButton(page, 'Invite a tenant'));
  await typeInto(page, 'Tenant’s e-mail', TENANT_EMAIL);
  await activate(page, page.getByRole('radio', { name: /Moved in on/ }), 'Space');

  await activate(page, getButton(page, 'Send invitation'));

  await expect(page.getByText(`Invitation sent to ${TENANT_EMAIL}.`)).toBeVisible();
});

test('123 presses of Tab reach the last of 123 homes', async ({ page, backend }) => {
  test.slow();
  const labels = Array.from({ length: 123 }, (_, index) => `${index + 1} rue Haute`);
  const rows = labels.map((label, index) => `${label};M${index};3`);
  const text = ['Label;Meter id;Peak kWp', ...rows].join('\n');
  await backend.operator('POST', '/homes/import', { text, dryRun: false });
  await signIn(page, OPERATOR_EMAIL);
  await getButton(page, 'Sort: Status, ascending').focus();

  for (const label of labels) {
    await page.getByText(label, { exact: true }).waitFor();
    await page.keyboard.press('Tab');
  }

  await expect(page.getByRole('link', { name: /^123 rue Haute/ })).toBeFocused();
});

test('an arrow key selects the next segment', async ({ page, backend }) => {
  await backend.createHome();
  await signIn(page, OPERATOR_EMAIL, 'manage-homes');

  await page.getByRole('radio', { name: 'Active · 1' }).press('ArrowRight');

  await expect(page.getByRole('radio', { name: 'Archived · 0' })).toBeChecked();
});

test('Space toggles a switch', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'manage-homes/form');

  await page.getByRole('switch').press('Space');

  await expect(page.getByRole('switch')).toBeChecked();
});

test('Escape closes a sheet and returns the focus to its button', async ({ page, backend }) => {
  const home = await backend.createHome();
  await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);
  await getButton(page, 'Invite a tenant').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Invite a tenant' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Invite a tenant')).toBeFocused();
});
