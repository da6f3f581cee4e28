import { expect, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { createTenantWithData, getVisibleText } from './support/tenant.js';

const TOAST = 'Could not load the latest data.';

const isHomeRead = (url) => url.pathname.startsWith('/homes/');

function refuseHomeReads(page, status, code) {
  return page.route(isHomeRead, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

test('a session that the server ended returns to Sign-in with the reason', async ({
  page,
  backend,
}) => {
  const { tenant } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await tenant.request('DELETE', '/me');

  await page.reload();

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/sign-in/);
});

test('a revoked tenant sees "not linked yet" at once', async ({ page, backend }) => {
  const { home, historyPath } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, historyPath);
  await expect(getVisibleText(page, '12.4 kWh')).toBeVisible();

  await backend.operator('DELETE', `/homes/${home.id}/tenant`);

  await expect(getVisibleText(page, /Your home is not linked yet/)).toBeVisible();
});

test('a 403 shows "Not allowed"', async ({ page, backend }) => {
  const { historyPath } = await createTenantWithData(backend);
  await refuseHomeReads(page, 403, 'forbidden');

  await signIn(page, TENANT_EMAIL, historyPath);

  await expect(getVisibleText(page, 'Not allowed')).toBeVisible();
});

test('several 500s show one toast over the cached figures', async ({ page, backend }) => {
  const { historyPath } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, historyPath);
  await expect(getVisibleText(page, '12.4 kWh')).toBeVisible();
  await refuseHomeReads(page, 500, 'internal');

  await page.reload();

  await expect(page.getByText(TOAST)).toHaveCount(1);
  await expect(getVisibleText(page, '12.4 kWh')).toBeVisible();
});

test('the toast’s Retry loads the figures', async ({ page, backend }) => {
  const { historyPath } = await createTenantWithData(backend);
  await refuseHomeReads(page, 500, 'internal');
  await signIn(page, TENANT_EMAIL, historyPath);
  await expect(getVisibleText(page, /The server has a problem/)).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).last().click();

  await expect(getVisibleText(page, '12.4 kWh')).toBeVisible();
});

test('a render error shows the recovery screen', async ({ page, backend }) => {
  await createTenantWithData(backend);
  await page.route(`${backend.apiUrl}/appliances`, (route) => route.fulfill({ json: {} }));

  await signIn(page, TENANT_EMAIL, 'appliances');

  await expect(page.getByRole('button', { name: 'Restart Voisol' })).toBeVisible();
});
