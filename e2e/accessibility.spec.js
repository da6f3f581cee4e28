import { AxeBuilder } from '@axe-core/playwright';

import {
  createReading,
  expect,
  OPERATOR_EMAIL,
  signIn,
  TENANT_EMAIL,
  test,
} from './support/fixtures.js';
import { createTenantWithData } from './support/tenant.js';
import { WIDE_VIEWPORT } from './support/viewport.js';

const LAYOUTS = {
  'phone, light': { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  'wide, dark': { viewport: WIDE_VIEWPORT, colorScheme: 'dark' },
};

/** Returns a list that collects console warnings, errors and requests that leave `apiUrl`. */
function collectProblems(page, apiUrl) {
  const problems = [];
  const checkHost = (connection) => {
    const { host } = new URL(connection.url());
    if (host !== new URL(apiUrl).host) problems.push(`request to ${connection.url()}`);
  };

  page.on('request', checkHost);
  page.on('websocket', checkHost);
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(`console: ${message.text()}`);
  });
  return problems;
}

async function listSeriousViolations(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} at ${page.url()}: ${html}`));
}

/** Each screen is a path, followed by the names of the buttons that open its sheets in turn. */
async function auditScreens(page, { apiUrl }, screens) {
  const problems = collectProblems(page, apiUrl);

  for (const [path, ...buttonNames] of screens) {
    await page.goto(path);
    problems.push(...(await listSeriousViolations(page)));
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).first().click();
      problems.push(...(await listSeriousViolations(page)));
    }
  }
  return problems;
}

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  test.describe(`no serious axe violation, console warning or other host (${layoutName})`, () => {
    test.use({ ...layout, reducedMotion: 'no-preference' });
    test.slow();

    test('on the screens of a guest', async ({ page, backend }) => {
      await backend.createTenant(await backend.createHome());
      const vacantHome = await backend.createHome({ meterId: 'METER-2' });
      const email = 'next-tenant@example.org';
      await backend.operator('POST', `/homes/${vacantHome.id}/invitations`, { email });
      await backend.operator('POST', '/auth/reset', { email: TENANT_EMAIL });

      const problems = await auditScreens(page, backend, [
        ['sign-in', 'Sign in'],
        ['forgot-password'],
        ['privacy'],
        [(await backend.smtp.takeMail(email)).link],
        [(await backend.smtp.takeMail(TENANT_EMAIL)).link],
      ]);

      expect(problems).toEqual([]);
    });

    test('on the screens of a tenant', async ({ page, backend }) => {
      const { historyPath } = await createTenantWithData(backend);
      await signIn(page, TENANT_EMAIL);

      const problems = await auditScreens(page, backend, [
        ['now'],
        [historyPath, /^Self-consumption/],
        ['appliances', 'Add an appliance'],
        ['settings', 'Delete my account'],
      ]);

      expect(problems).toEqual([]);
    });

    test('on the screens of an empty scheme', async ({ page, backend }) => {
      await signIn(page, OPERATOR_EMAIL);

      const problems = await auditScreens(page, backend, [
        ['overview', 'Create a group'],
        ['manage-homes/paste'],
        ['settings'],
      ]);

      expect(problems).toEqual([]);
    });

    test('on the screens of an operator', async ({ page, backend }) => {
      const { home, historyPath } = await createTenantWithData(backend);
      const period = historyPath.split('?')[1];
      const group = await backend.createGroup('North');
      await backend.operator('PUT', `/groups/${group.id}/homes`, { homeIds: [home.id] });
      const vacantHome = await backend.createHome({ label: '2 rue du Port', meterId: 'METER-2' });
      await backend.sendRecords('readings', [{ meterId: 'METER-3', ...createReading(0) }]);
      await signIn(page, OPERATOR_EMAIL);

      const problems = await auditScreens(page, backend, [
        [`overview?${period}`, /^Data status/],
        [`overview/charts?${period}`],
        [`homes/${home.id}?${period}`],
        [`homes/${vacantHome.id}`, 'Invite a tenant'],
        [`groups?${period}`, 'Actions for North'],
        [`groups/${group.id}?${period}`, 'Assign homes'],
        ['manage-homes'],
        [`manage-homes/form?homeId=${home.id}`, 'Archive this home'],
      ]);

      expect(problems).toEqual([]);
    });
  });
}
