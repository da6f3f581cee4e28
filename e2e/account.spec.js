import { expect, PASSWORD, signIn, TENANT_EMAIL, test } from './support/fixtures.js';

const NEW_PASSWORD = 'another long password';

async function submitSignIn(page, password) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(TENANT_EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function requestResetLink(page, backend) {
  await page.goto('');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(TENANT_EMAIL);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  return (await backend.smtp.takeMail(TENANT_EMAIL)).link;
}

async function resetPassword(page, link) {
  await page.goto(link);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Change my password' }).click();
  await expect(page.getByText(/^Your password has been changed/)).toBeVisible();
}

async function inviteTenant(backend, home) {
  await backend.operator('POST', `/homes/${home.id}/invitations`, { email: TENANT_EMAIL });
  return (await backend.smtp.takeMail(TENANT_EMAIL)).link;
}

test.describe('a tenant with an account', () => {
  test.beforeEach(async ({ backend }) => {
    await backend.createTenant(await backend.createHome());
  });

  test('sees a wrong password as an inline error', async ({ page }) => {
    await page.goto('');

    await submitSignIn(page, 'not the password');

    await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  });

  test('signs in with a password set through the mailed link', async ({ page, backend }) => {
    await resetPassword(page, await requestResetLink(page, backend));

    await submitSignIn(page, NEW_PASSWORD);

    await expect(page.getByRole('heading', { name: '12 rue des Lilas' })).toBeVisible();
  });

  test('is told that a reset link was already used', async ({ page, backend }) => {
    const link = await requestResetLink(page, backend);
    await resetPassword(page, link);

    await page.goto(link);

    await expect(page.getByRole('heading', { name: 'This link was already used' })).toBeVisible();
  });

  test('gets mail in the language chosen in Settings', async ({ page, backend }) => {
    await signIn(page, TENANT_EMAIL, 'settings');
    const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
    await page.getByRole('radio', { name: 'Français' }).click();
    await saved;

    await backend.operator('POST', '/auth/reset', { email: TENANT_EMAIL });

    expect((await backend.smtp.takeMail(TENANT_EMAIL)).subject).toMatch(/mot de passe/i);
  });

  test('cannot sign in after deleting the account', async ({ page }) => {
    await signIn(page, TENANT_EMAIL, 'settings');
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('button', { name: 'Delete for good' }).click();
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();

    await submitSignIn(page, PASSWORD);

    await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  });
});

test.describe('an invitation link is explained on opening', () => {
  test('when a newer invitation replaced it', async ({ page, backend }) => {
    const home = await backend.createHome();
    const firstLink = await inviteTenant(backend, home);
    await inviteTenant(backend, home);

    await page.goto(firstLink);

    await expect(page.getByText('This invitation was withdrawn')).toBeVisible();
  });

  test('when it was already used', async ({ page, backend }) => {
    const link = await inviteTenant(backend, await backend.createHome());
    await page.goto(link);
    await page.getByLabel('New password').fill(PASSWORD);
    await page.getByRole('button', { name: 'Set my password' }).click();
    await expect(page.getByRole('heading', { name: '12 rue des Lilas' })).toBeVisible();

    await page.goto(link);

    await expect(page.getByText('This invitation was already used')).toBeVisible();
  });

  test('when it is truncated', async ({ page, backend }) => {
    const link = await inviteTenant(backend, await backend.createHome());

    await page.goto(link.slice(0, -5));

    await expect(page.getByText('This link does not work')).toBeVisible();
  });
});

test('a language chosen in Settings follows the account to another device', async ({
  page,
  browser,
  backend,
}) => {
  const tenant = await backend.createTenant(await backend.createHome());
  await signIn(page, TENANT_EMAIL, 'settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(() => tenant.request('GET', '/me')).toMatchObject({ isLocaleChosen: true });
  const otherDevice = await browser.newPage({ locale: 'en-GB' });

  await signIn(otherDevice, TENANT_EMAIL, 'settings');

  await expect(otherDevice.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await otherDevice.close();
});
