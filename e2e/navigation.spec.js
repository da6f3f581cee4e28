import { expect, OPERATOR_EMAIL, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { createTenantWithData } from './support/tenant.js';
import { WIDE_VIEWPORT } from './support/viewport.js';

test('a URL survives sign-in and a reload', async ({ page, backend }) => {
  await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'history?period=year');

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Year' })).toBeChecked();
  await expect(page).toHaveURL(/\/app\/history\?period=year/);
});

test('the page title names the screen', async ({ page, backend }) => {
  await createTenantWithData(backend);

  await signIn(page, TENANT_EMAIL, 'appliances');

  await expect(page).toHaveTitle('Appliances · Voisol');
});

test('the browser’s Back returns to the previous screen', async ({ page, backend }) => {
  await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL);
  await page.getByRole('button', { name: /^Appliances/ }).click();
  await expect(page).toHaveURL(/\/app\/appliances$/);

  await page.goBack();

  await expect(page.getByRole('button', { name: /^History/ })).toBeVisible();
});

test('the app’s Back leaves a linked screen for the first screen', async ({ page, backend }) => {
  await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL(/\/app\/now$/);
});

test('an operator who opens a tenant’s URL gets the Overview', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'appliances');

  await expect(page).toHaveURL(/\/app\/overview$/);
});

test('the browser’s Back returns to the previous section of the sidebar', async ({ page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await signIn(page, OPERATOR_EMAIL, 'settings');
  await page.getByRole('navigation').getByText('Overview').click();
  await expect(page).toHaveURL(/\/app\/overview$/);

  await page.goBack();

  await expect(page).toHaveURL(/\/app\/settings$/);
});

test.describe('in a French browser', () => {
  test.use({ locale: 'fr-FR' });

  test('the document declares its language', async ({ page }) => {
    await page.goto('');

    await expect(page).toHaveTitle('Connexion · Voisol');
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });
});
