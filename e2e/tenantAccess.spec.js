import {
  addDays,
  createReading,
  expect,
  getParisDate,
  OPERATOR_EMAIL,
  PASSWORD,
  signIn,
  TENANT_EMAIL,
  test as baseTest,
} from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { WIDE_VIEWPORT, widenWindow } from './support/viewport.js';

const NEXT_TENANT_EMAIL = 'next-tenant@example.org';

/** `openPage` opens a page with its own storage, as a second device would. */
const test = baseTest.extend({
  openPage: async ({ browser }, provide) => {
    const pages = [];
    await provide(async () => {
      pages.push(await browser.newPage());
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

async function sendInvitation(page, email, historyChoice) {
  await page.getByLabel('Tenant’s e-mail').fill(email);
  await page.getByRole('radio', { name: historyChoice }).click();
  await getButton(page, 'Send invitation').click();
}

async function inviteFirstTenant(page, home, email = TENANT_EMAIL) {
  await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);
  await getButton(page, 'Invite a tenant').click();
  await sendInvitation(page, email, /since the readings began/);
}

async function acceptInvitation(page, link) {
  await page.goto(link);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await getButton(page, 'Set my password').click();
  await expect(page).toHaveURL(/\/app\/now$/);
}

test('acceptance check 2: an invited tenant lands on Home Now for that home only', async ({
  page,
  openPage,
  backend,
}) => {
  const home = await backend.createHome();
  const otherHome = await backend.createHome({ label: '2 rue du Port', meterId: 'METER-2' });
  await inviteFirstTenant(page, home);
  const { link } = await backend.smtp.takeMail(TENANT_EMAIL);
  await acceptInvitation(await openPage(), link);

  const tenantPage = await openPage();
  await signIn(tenantPage, TENANT_EMAIL, `homes/${otherHome.id}`);

  await expect(tenantPage).toHaveURL(/\/app\/now$/);
  await expect(tenantPage.getByRole('heading', { name: '12 rue des Lilas' })).toBeVisible();
  await expect(tenantPage.getByText('2 rue du Port')).toBeHidden();
});

test('inviting again revokes the earlier link', async ({ page, backend }) => {
  await inviteFirstTenant(page, await backend.createHome());
  const firstMail = await backend.smtp.takeMail(TENANT_EMAIL);
  await getButton(page, 'Invite again').click();
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, 'Send invitation')).toBeHidden();

  await page.goto(firstMail.link);

  await expect(page.getByText('This invitation was withdrawn')).toBeVisible();
});

test('the address of an operator is refused with the reason', async ({ page, backend }) => {
  await inviteFirstTenant(page, await backend.createHome(), OPERATOR_EMAIL);

  await expect(page.getByText(/belongs to a member of staff/)).toBeVisible();
});

test('a label with markup stays text in the invitation mail', async ({ page, backend }) => {
  await inviteFirstTenant(page, await backend.createHome({ label: "<b>O'Neil</b>" }));

  const { html } = await backend.smtp.takeMail(TENANT_EMAIL);

  await page.setContent(html);
  await expect(page.locator('body')).toContainText("<b>O'Neil</b>");
});

test('revoking unlinks a tenant whose app is open', async ({ page, openPage, backend }) => {
  const home = await backend.createHome();
  await backend.createTenant(home);
  const tenantPage = await openPage();
  await signIn(tenantPage, TENANT_EMAIL);
  await expect(tenantPage.getByRole('heading', { name: '12 rue des Lilas' })).toBeVisible();
  await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke access').click();

  await expect(tenantPage.getByText(/^Your home is not linked yet/)).toBeVisible();
});

test('the next tenant sees no reading of the former tenant', async ({
  page,
  openPage,
  backend,
}) => {
  const home = await backend.createHome();
  const date = addDays(getParisDate(Date.now()), -3);
  await backend.ingest('readings', home, [
    createReading(`${date}T12:00:00Z`, { directSelfWh: 1000 }),
  ]);
  await backend.createTenant(home);
  await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);
  await getButton(page, 'Change tenant').click();
  await getButton(page, 'Revoke and continue').click();
  await sendInvitation(page, NEXT_TENANT_EMAIL, /Moved in on/);
  const { link } = await backend.smtp.takeMail(NEXT_TENANT_EMAIL);
  const tenantPage = await openPage();
  await acceptInvitation(tenantPage, link);

  const response = tenantPage.waitForResponse(new RegExp(`/history\\?from=${date}`));
  await tenantPage.goto(`history?period=day&from=${date}&to=${date}`);

  const { totals } = await (await response).json();
  expect(totals).toMatchObject({ energy: null, readingCount: 0 });
});

test('staff are told when the mail server is down, and nobody is invited', async ({
  page,
  backend,
}) => {
  const home = await backend.createHome();
  await backend.smtp.close();

  await inviteFirstTenant(page, home);

  await expect(page.getByText(/could not be sent, so nobody was invited/)).toBeVisible();
  const { tenantAccess } = await backend.operator('GET', `/homes/${home.id}`);
  expect(tenantAccess).toMatchObject({ status: 'none', email: null });
});

test('the e-mail field has the focus in the wide layout', async ({ page, backend }) => {
  const home = await backend.createHome();
  await page.setViewportSize(WIDE_VIEWPORT);
  await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);

  await getButton(page, 'Invite a tenant').click();

  await expect(page.getByLabel('Tenant’s e-mail')).toBeFocused();
});

test.describe('a resize to the wide layout', () => {
  test('keeps a typed invitation', async ({ page, backend }) => {
    const home = await backend.createHome();
    await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);
    await getButton(page, 'Invite a tenant').click();
    await page.getByLabel('Tenant’s e-mail').fill(TENANT_EMAIL);

    await widenWindow(page);

    await expect(page.getByLabel('Tenant’s e-mail')).toHaveValue(TENANT_EMAIL);
  });

  test('keeps the confirmation of a revocation', async ({ page, backend }) => {
    const home = await backend.createHome();
    await backend.createTenant(home);
    await signIn(page, OPERATOR_EMAIL, `homes/${home.id}`);
    await getButton(page, 'Revoke').click();

    await widenWindow(page);

    await expect(getButton(page, 'Revoke access')).toBeVisible();
  });
});
