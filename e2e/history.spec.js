import {
  createReading,
  expect,
  getParisDate,
  listIntervalStarts,
  OPERATOR_EMAIL,
  signIn,
  TENANT_EMAIL,
  test,
} from './support/fixtures.js';
import { WIDE_VIEWPORT } from './support/viewport.js';

const MAY_18_PATH = 'history?period=day&from=2026-05-18';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const MAY_18_READING = createReading('2026-05-18T12:00+02:00', { directSelfWh: 1500 });

async function createLinkedHome(backend, readings, homeDetails) {
  const home = await backend.createHome(homeDetails);
  await backend.createTenant(home);
  await backend.ingest('readings', home, readings);
  return home;
}

function getBar(page, name) {
  return page.getByRole('group', { name: 'Consumption chart' }).getByRole('button', { name });
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('acceptance check 4: a day with 6 of 10 kWh kept at home shows 60 %', async ({
  page,
  backend,
}) => {
  const flows = { directSelfWh: 100, batteryChargeWh: 50, exportWh: 100 };
  const readings = listIntervalStarts('2026-05-18').map((start, index) =>
    createReading(start, index >= 32 && index < 72 ? flows : {}),
  );
  await createLinkedHome(backend, readings, { hasStorage: true });

  await signIn(page, TENANT_EMAIL, MAY_18_PATH);

  await expect(page.getByRole('button', { name: /^Self-consumption/ })).toContainText('60 %');
});

test('acceptance check 8: History has no battery series without storage', async ({
  page,
  backend,
}) => {
  await createLinkedHome(backend, [MAY_18_READING], { hasStorage: false });

  await signIn(page, TENANT_EMAIL, MAY_18_PATH);

  await expect(getBar(page, /^12:00–13:00, 1\.5 kWh, Direct solar 1\.5, Scheme/)).toBeVisible();
  await expect(getVisibleText(page, 'Battery')).toHaveCount(0);
});

test("acceptance check 9: the scheme share is pending without today's allocation", async ({
  page,
  backend,
}) => {
  const now = Date.now();
  const [firstStart] = listIntervalStarts(getParisDate(now));
  await createLinkedHome(backend, [createReading(firstStart, { gridImportWh: 200 })]);
  await page.clock.setFixedTime(now);

  await signIn(page, TENANT_EMAIL, 'history');

  await expect(page.getByRole('listitem').filter({ hasText: 'Scheme share' })).toHaveText(
    'Scheme sharepending',
  );
});

test('acceptance check 12: a 4-year range shows a message and sends no request', async ({
  page,
  backend,
}) => {
  await createLinkedHome(backend, [MAY_18_READING]);
  await signIn(page, TENANT_EMAIL, MAY_18_PATH);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Start date').fill('01/01/2022');
  await page.getByLabel('End date').fill('31/12/2025');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Choose a range of 3 years or less.')).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('from=2022'))).toEqual([]);
});

test.describe('navigation', () => {
  test.beforeEach(async ({ page, backend }) => {
    await createLinkedHome(backend, [MAY_18_READING]);
    await signIn(page, TENANT_EMAIL, 'history?period=year&from=2026-01-01');
    await getBar(page, /^May 2026/).click();
    await getBar(page, /^Mon 18 May/).click();
  });

  test('drills down from a year to a month to a day', async ({ page }) => {
    await expect(getBar(page, /^12:00–13:00, 1\.5 kWh/)).toBeVisible();
    await expect(page).toHaveURL(/period=day&from=2026-05-18/);
  });

  test("returns one level with the browser's Back", async ({ page }) => {
    await page.goBack();

    await expect(getVisibleText(page, 'May 2026')).toBeVisible();
  });

  test("returns one more level with the app's Back after the browser's", async ({ page }) => {
    await page.goBack();
    await getVisibleText(page, 'May 2026').waitFor();

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByRole('radio', { name: 'Year' })).toBeChecked();
  });

  test('keeps the period after a reload', async ({ page }) => {
    await page.reload();

    await expect(page.getByText(/^Monday 18 May/)).toBeVisible();
  });
});

test.describe('crossing into the wide layout', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  test.beforeEach(async ({ page, backend }) => {
    await createLinkedHome(backend, [MAY_18_READING]);
    await signIn(page, TENANT_EMAIL, MAY_18_PATH);
    await getBar(page, /^12:00–13:00/).waitFor();
  });

  test('keeps the dates typed in the custom range sheet', async ({ page }) => {
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByLabel('Start date').fill('03/05/2026');

    await page.setViewportSize(WIDE_VIEWPORT);
    await page.locator('[aria-label^="12:00–12:15"]').first().waitFor();

    await expect(page.getByLabel('Start date')).toHaveValue('03/05/2026');
  });

  test('offline, shows the day that was cached by hour', async ({ page, context }) => {
    await context.setOffline(true);
    const failedRequest = page.waitForEvent('requestfailed', (request) =>
      request.url().includes('level=interval'),
    );

    await page.setViewportSize(WIDE_VIEWPORT);
    await failedRequest;

    await expect(getVisibleText(page, /^Offline, data from/)).toBeVisible();
    await expect(getBar(page, /^12:00–13:00, 1\.5 kWh/)).toBeVisible();
  });
});

test.describe('tooltip', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, backend }) => {
    await createLinkedHome(backend, [
      MAY_18_READING,
      createReading('2026-05-19T12:00+02:00', { gridImportWh: 2500 }),
    ]);
    await signIn(page, TENANT_EMAIL, 'history?period=month&from=2026-05-01');
  });

  test('names the series of a hovered bar', async ({ page }) => {
    await getBar(page, /^Mon 18 May/).hover();

    await expect(page.getByTestId('chart-tooltip')).toContainText('Direct solar1.5');
  });

  test('follows the arrow keys', async ({ page }) => {
    await getBar(page, /^Mon 18 May/).press('ArrowRight');

    await expect(page.getByTestId('chart-tooltip')).toContainText('Tue 19 May · 2.5 kWh');
  });

  test('follows a finger that holds and slides', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    async function touchBar(type, name) {
      const { x, y, width } = await getBar(page, name).boundingBox();
      const touchPoints = [{ x: x + width / 2, y: y + 40 }];
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    await touchBar('touchStart', /^Mon 18 May/);
    await expect(page.getByTestId('chart-tooltip')).toContainText('Mon 18 May');
    await touchBar('touchMove', /^Mon 25 May/);

    await expect(page.getByTestId('chart-tooltip')).toContainText('Mon 25 May · no data');
  });
});

test('a day of zeros has a bar for each hour', async ({ page, backend }) => {
  await createLinkedHome(
    backend,
    listIntervalStarts('2026-05-18').map((start) => createReading(start)),
  );

  await signIn(page, TENANT_EMAIL, MAY_18_PATH);

  await expect(getBar(page, /, 0\.0 kWh/)).toHaveCount(24);
});

test('a day without readings shows the empty state', async ({ page, backend }) => {
  await createLinkedHome(backend, [MAY_18_READING]);

  await signIn(page, TENANT_EMAIL, 'history?period=day&from=2026-05-19');

  await expect(page.getByText('No readings for this period')).toBeVisible();
});

test('the wide layout charts the 100 quarter-hours of the autumn DST day', async ({
  page,
  backend,
}) => {
  await createLinkedHome(
    backend,
    listIntervalStarts('2025-10-26').map((start) => createReading(start, { gridImportWh: 50 })),
  );
  await page.setViewportSize(WIDE_VIEWPORT);

  await signIn(page, TENANT_EMAIL, 'history?period=day&from=2025-10-26');

  await expect(getBar(page, /, 0\.050 kWh/)).toHaveCount(100);
});

test("staff download a period's totals without leaving the page", async ({ page, backend }) => {
  await createLinkedHome(backend, [MAY_18_READING]);
  await signIn(page, OPERATOR_EMAIL, 'overview/charts?period=month&from=2026-05-01');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download totals per home (CSV)' }).click();

  expect((await download).suggestedFilename()).toMatch(/2026-05-01.*\.csv$/);
  await expect(page).toHaveURL(/overview\/charts/);
});

test.describe('on a device in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a reading at midnight on 1 June in Paris counts in June', async ({ page, backend }) => {
    await createLinkedHome(backend, [
      createReading('2026-05-31T23:45+02:00', { gridImportWh: 1000 }),
      createReading('2026-06-01T00:00+02:00', { gridImportWh: 2000 }),
    ]);

    await signIn(page, TENANT_EMAIL, 'history?period=year&from=2026-01-01');

    await expect(getBar(page, /^May 2026, 1\.0 kWh/)).toBeVisible();
    await expect(getBar(page, /^June 2026, 2\.0 kWh/)).toBeVisible();
  });

  test('stepping back from 30 March 2026 gives 29 then 28 March', async ({ page, backend }) => {
    await createLinkedHome(backend, [MAY_18_READING]);
    await signIn(page, TENANT_EMAIL, 'history?period=day&from=2026-03-30');

    await page.getByRole('button', { name: 'Previous period' }).click();
    await expect(page.getByText(/^Sunday 29 March/)).toBeVisible();

    await page.getByRole('button', { name: 'Previous period' }).click();
    await expect(page.getByText(/^Saturday 28 March/)).toBeVisible();
  });
});
