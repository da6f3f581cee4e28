import { readFile } from 'node:fs/promises';

import {
  addDays,
  createReading,
  createSnapshot,
  expect,
  getParisDate,
  listIntervalStarts,
  OPERATOR_EMAIL,
  signIn,
  test,
} from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { WIDE_VIEWPORT } from './support/viewport.js';

const MAY_NOON = '2026-05-12T12:00:00+02:00';
const MAY = 'period=month&from=2026-05-01';
const FIGURE_LINE_HEIGHT = 26;

const getHomeRows = (page) => page.getByRole('link', { name: /^\d+ rue/ });

async function expectHomeOrder(page, expectedLabels) {
  await expect(getHomeRows(page)).toContainText(expectedLabels);
  await expect(getHomeRows(page)).toHaveCount(expectedLabels.length);
}

test.describe('a scheme of three homes', () => {
  let homes;

  test.beforeEach(async ({ backend }) => {
    homes = {
      lilas: await backend.createHome({ label: '12 rue des Lilas', meterId: 'FR-0042' }),
      eglise: await backend.createHome({ label: '2 rue de l’Église', meterId: 'FR-0107' }),
      moulin: await backend.createHome({ label: '30 rue du Moulin', meterId: 'FR-0300' }),
    };
    for (const [home, directSelfWh] of [
      [homes.lilas, 1000],
      [homes.eglise, 3000],
    ]) {
      await backend.ingest('readings', home, [
        createReading(MAY_NOON, { directSelfWh, exportWh: 1000 }),
      ]);
      await backend.ingest('snapshots', home, [createSnapshot({ pvW: 0, loadW: 300 })]);
    }
  });

  test('the totals are the sum over the homes', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, `overview?${MAY}`);

    await expect(page.getByRole('link', { name: /^Solar production/ })).toContainText(
      /Solar production6\.0 kWhDirect self-consumption4\.0 kWh/,
    );
  });

  test('the search field keeps the focus while the list shrinks', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, 'overview');

    await page.getByRole('searchbox').pressSequentially('EGLISE');

    await expectHomeOrder(page, ['2 rue de l’Église']);
    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test('the search finds a meter id', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, 'overview');

    await page.getByRole('searchbox').fill('0042');

    await expectHomeOrder(page, ['12 rue des Lilas']);
  });

  test('a seven-digit total stays on one line at 1024 px', async ({ page }) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await page.route('**/scheme/history*', async (route) => {
      const history = await (await route.fetch()).json();
      if (history.totals.energy) history.totals.energy.gridImportWh = 8_888_888_000;
      await route.fulfill({ json: history });
    });

    await signIn(page, OPERATOR_EMAIL, `overview?${MAY}`);

    const figureBox = await page.getByText('8,888,888 kWh').first().boundingBox();
    expect(figureBox.height).toBeLessThan(2 * FIGURE_LINE_HEIGHT);
  });

  test('a badge is beside its home’s label on a phone', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, 'overview');

    const labelBox = await page.getByText('30 rue du Moulin').boundingBox();
    const badgeBox = await page.getByText('No data', { exact: true }).boundingBox();
    expect(badgeBox.x).toBeGreaterThan(labelBox.x + labelBox.width);
  });

  test('the no-data filter survives a reload', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, 'overview');
    await getButton(page, 'No data for 24 h · 1').click();
    await expect(page).toHaveURL(/filter=no_data/);

    await page.reload();

    await expectHomeOrder(page, ['30 rue du Moulin']);
  });

  test('an archived home is listed only under its filter', async ({ page, backend }) => {
    await backend.operator('POST', `/homes/${homes.lilas.id}/archive`);
    await signIn(page, OPERATOR_EMAIL, `overview?${MAY}`);
    await expectHomeOrder(page, ['30 rue du Moulin', '2 rue de l’Église']);

    await getButton(page, 'Archived · 1').click();

    await expectHomeOrder(page, ['12 rue des Lilas']);
  });

  test('a second click on a column heading reverses the table', async ({ page }) => {
    await page.setViewportSize({ width: 1400, height: 1200 });
    await signIn(page, OPERATOR_EMAIL, `overview?${MAY}`);
    await getButton(page, 'Sort by Production').click();
    await expectHomeOrder(page, ['12 rue des Lilas', '2 rue de l’Église', '30 rue du Moulin']);

    await getButton(page, 'Sort: Production, ascending').click();

    await expectHomeOrder(page, ['2 rue de l’Église', '12 rue des Lilas', '30 rue du Moulin']);
  });

  test('a row opens Home Detail at the same period', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, `overview?${MAY}`);

    await page.getByRole('link', { name: /^12 rue des Lilas/ }).click();

    await expect(page).toHaveURL(new RegExp(`/homes/${homes.lilas.id}\\?${MAY}`));
  });

  test('a link to Home Detail survives sign-in and a reload', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, `homes/${homes.eglise.id}?${MAY}`);
    await expect(page.getByRole('heading', { name: '2 rue de l’Église' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('button', { name: /^Self-consumption/ })).toContainText('75 %');
  });

  test('the browser tab is named after the home', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, `homes/${homes.eglise.id}`);

    await expect(page).toHaveTitle('2 rue de l’Église · Voisol');
  });

  test('Home Detail downloads the period as CSV', async ({ page }) => {
    await signIn(page, OPERATOR_EMAIL, `homes/${homes.lilas.id}?${MAY}`);
    const downloadPromise = page.waitForEvent('download');

    await getButton(page, 'Download this period (CSV)').click();

    const download = await downloadPromise;
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^2026-05-12.*,2(\.0+)?,/m);
  });

  test('the data status leads to the correction of a mistyped meter id', async ({
    page,
    backend,
  }) => {
    await backend.sendRecords('readings', [{ meterId: 'FR-0030', ...createReading(MAY_NOON) }]);
    await signIn(page, OPERATOR_EMAIL, 'overview');
    await page.getByRole('button', { name: /1 record rejected/ }).click();
    await page.getByRole('button', { name: /Did you mean 30 rue du Moulin/ }).click();

    await getButton(page, 'Use FR-0030').click();
    await getButton(page, 'Save').click();

    await expect(page.getByText('30 rue du Moulin was saved.')).toBeVisible();
    const home = await backend.operator('GET', `/homes/${homes.moulin.id}`);
    expect(home.meterId).toBe('FR-0030');
  });

  test('the sidebar opens Groups at the same period', async ({ page }) => {
    await page.setViewportSize(WIDE_VIEWPORT);
    await signIn(page, OPERATOR_EMAIL, `overview?${MAY}`);

    await page.getByRole('navigation').getByText('Groups').click();

    await expect(page).toHaveURL(new RegExp(`/groups\\?${MAY}`));
  });

  test('a rejected record of a known meter opens its home', async ({ page, backend }) => {
    const reading = createReading(MAY_NOON, { directSelfWh: 90_000 });
    await backend.sendRecords('readings', [{ meterId: 'FR-0042', ...reading }]);
    await signIn(page, OPERATOR_EMAIL, 'overview');
    await page.getByRole('button', { name: /1 record rejected/ }).click();

    await page.getByRole('button', { name: /FR-0042/ }).click();

    await expect(page.getByRole('heading', { name: '12 rue des Lilas' })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('the data status warns of an old allocation', async ({ page, backend }) => {
    await backend.ingest('allocations', homes.lilas, [
      { start: MAY_NOON, sharedReceivedWh: 0, sharedGivenWh: 500 },
    ]);

    await signIn(page, OPERATOR_EMAIL, 'overview');

    await expect(page.getByText('No allocation since 12 May')).toBeVisible();
  });
});

test('a low-yield home is listed first and explained', async ({ page, backend }) => {
  const today = getParisDate(Date.now());
  // Covers the last 3 complete days even if midnight passes during the test.
  const starts = [-3, -2, -1, 0]
    .flatMap((offset) => listIntervalStarts(addDays(today, offset)))
    .filter((start) => start < Date.now());
  for (const number of [1, 2, 3, 4, 5, 6]) {
    const home = await backend.createHome({ label: `${number} rue Haute`, meterId: `M${number}` });
    const directSelfWh = number === 6 ? 34 : 100;
    await backend.ingest(
      'readings',
      home,
      starts.map((start) => createReading(start, { directSelfWh })),
    );
  }
  await signIn(page, OPERATOR_EMAIL, 'overview');
  await expect(getHomeRows(page).first()).toContainText(/^6 rue Haute.*Low yield/);

  await getHomeRows(page).first().click();

  await expect(
    page.getByText('This roof produced 34 % of what similar roofs did over the last 3 days.'),
  ).toBeVisible();
});

test.describe('a scheme of 1,230 homes', () => {
  test.beforeEach(async ({ page, backend }) => {
    const rows = Array.from({ length: 1230 }, (_, index) => `${index + 1} rue Haute;M${index};3`);
    const text = ['Label;Meter id;Peak kWp', ...rows].join('\n');
    await backend.operator('POST', '/homes/import', { text, dryRun: false });
    await signIn(page, OPERATOR_EMAIL, 'overview');
    await expect(page.getByText('1,230 homes')).toBeVisible();
  });

  test('a covered Overview mounts only a window of its rows', async ({ page }) => {
    await getHomeRows(page).first().click();
    await expect(page.getByRole('heading', { name: 'Tenant access' })).toBeVisible();

    expect(await page.getByText(/^\d+ rue Haute$/).count()).toBeLessThan(60);
  });

  test('a tall window is filled with rows without scrolling', async ({ page }) => {
    await page.setViewportSize({ width: 1400, height: 1400 });

    await page.reload();

    await expect(getHomeRows(page).nth(11)).toBeInViewport();
  });

  test('the rows below the window follow a period change', async ({ page }) => {
    await page.getByRole('radio', { name: 'Year' }).click();

    await expect(getHomeRows(page).nth(7)).toHaveAttribute('href', /period=year/);
  });

  test('Back returns to the same scroll position', async ({ page }) => {
    const row = page.getByRole('link', { name: /^30 rue Haute/ });
    await page.getByRole('searchbox').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(row).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });
    await row.click();
    await expect(page.getByRole('heading', { name: 'Tenant access' })).toBeVisible();

    await page.goBack();

    await expect(row).toBeInViewport();
  });
});

test('the guide of an empty scheme records the first group', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL);
  await getButton(page, 'Create a group').click();
  await page.getByLabel('Group name').fill('North');

  await getButton(page, 'Create group').click();

  await expect(page.getByText('Created: North')).toBeVisible();
});

test('an unknown home is not found', async ({ page }) => {
  await signIn(page, OPERATOR_EMAIL, 'homes/unknown');

  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
});
