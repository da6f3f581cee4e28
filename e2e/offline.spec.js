import { expect, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { addPreset, createTenantWithData, getVisibleText } from './support/tenant.js';

const OFFLINE_BANNER = /^Offline, data from/;
const CONSUMPTION = '12.4 kWh';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

/** Resolves once the app's own files can be served without a network. */
function waitForServiceWorker(page) {
  return page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
}

test('acceptance check 10: History reopens offline from the cache', async ({
  page,
  context,
  backend,
}) => {
  const { historyPath } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, historyPath);
  await expect(getVisibleText(page, CONSUMPTION)).toBeVisible();
  await clickButton(page, 'Back');
  await context.setOffline(true);

  await clickButton(page, /^History/);
  await clickButton(page, 'Previous period');

  await expect(getVisibleText(page, CONSUMPTION)).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
});

test('acceptance check 10: an appliance added offline reaches the server after reconnect', async ({
  page,
  context,
  backend,
}) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await expect(getVisibleText(page, 'Washer')).toBeVisible();
  await context.setOffline(true);
  await addPreset(page, 'Oven');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(listApplianceNames).toEqual(['Washer', 'Oven']);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

test('a period that is not cached says so, with no other period’s figures', async ({
  page,
  context,
  backend,
}) => {
  const { historyPath } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, historyPath);
  await expect(getVisibleText(page, CONSUMPTION)).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('radio', { name: 'Year' }).click();

  await expect(getVisibleText(page, 'Not available offline')).toBeVisible();
  await expect(getVisibleText(page, CONSUMPTION)).toBeHidden();
});

test('History opens from the cache after a cold start with no network', async ({
  page,
  context,
  backend,
}) => {
  const { historyPath } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, historyPath);
  await expect(getVisibleText(page, CONSUMPTION)).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);
  // The browser's offline emulation may not apply to a service worker's own requests.
  await backend.stopServer();

  await page.reload();

  await expect(getVisibleText(page, CONSUMPTION)).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
});

test('a queued edit survives a reload', async ({ page, context, backend }) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await expect(getVisibleText(page, 'Washer')).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await addPreset(page, 'Oven');
  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(listApplianceNames).toEqual(['Washer', 'Oven']);
});

test('the offline banner follows a server that stops and starts again', async ({
  page,
  backend,
}) => {
  await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await expect(getVisibleText(page, 'Good')).toBeVisible();
  await backend.stopServer();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();

  await backend.restartServer();

  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeHidden({ timeout: 20_000 });
});

test('the service worker caches only the app’s own files', async ({ page, backend }) => {
  await page.goto('reset-password?token=mailed-token');
  await waitForServiceWorker(page);
  await createTenantWithData(backend);
  await signIn(page, TENANT_EMAIL, 'appliances');
  await expect(getVisibleText(page, 'Washer')).toBeVisible();

  const cachedUrls = await page.evaluate(async () => {
    const [cacheName] = await caches.keys();
    return (await (await caches.open(cacheName)).keys()).map(({ url }) => url);
  });

  const otherUrls = cachedUrls.filter((url) => !/\/app\/(_expo|assets)\//.test(url));
  expect(otherUrls).toEqual([`${backend.apiUrl}/app/`]);
});

test.describe('once the service worker is installed', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('sign-in');
    await waitForServiceWorker(page);
  });

  test('a new release replaces the cached one at the next load', async ({ page, context }) => {
    await context.route('**/app/sign-in', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>New release</h1>' }),
    );

    await page.reload();

    await expect(page.getByRole('heading', { name: 'New release' })).toBeVisible();
  });

  test('the app opens when a reverse proxy answers 502', async ({ page, context }) => {
    await context.route('**/app/**', (route) => route.fulfill({ status: 502 }));

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });
});
