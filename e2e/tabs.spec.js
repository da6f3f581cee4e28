import { expect, signIn, TENANT_EMAIL, test } from './support/fixtures.js';
import { addPreset, createTenantWithData, getVisibleText } from './support/tenant.js';

/** Signs in on `page`, and returns a second tab. Both show Appliances. */
async function openTwoTabs(page) {
  await signIn(page, TENANT_EMAIL, 'appliances');
  await expect(getVisibleText(page, 'Washer')).toBeVisible();
  const secondPage = await page.context().newPage();
  await secondPage.goto('appliances');
  await expect(getVisibleText(secondPage, 'Washer')).toBeVisible();
  return secondPage;
}

test('edits queued in two tabs are all sent after both close', async ({
  page,
  context,
  backend,
}) => {
  const { listApplianceNames } = await createTenantWithData(backend);
  const secondPage = await openTwoTabs(page);
  await context.setOffline(true);
  await addPreset(page, 'Oven');
  await addPreset(secondPage, 'Dryer');
  await expect(page.getByText('Waiting to sync')).toHaveCount(2);
  await Promise.all([page.close(), secondPage.close()]);
  await context.setOffline(false);

  await (await context.newPage()).goto('appliances');

  await expect.poll(listApplianceNames).toEqual(['Washer', 'Oven', 'Dryer']);
});

test('an appliance saved in one tab appears in the other', async ({ page, backend }) => {
  await createTenantWithData(backend);
  const secondPage = await openTwoTabs(page);

  await addPreset(page, 'Oven');

  await expect(secondPage.getByRole('button', { name: /^Oven(?!.*Waiting)/ })).toBeVisible();
});

test('signing out in one tab signs the other out, even offline', async ({
  page,
  context,
  backend,
}) => {
  await createTenantWithData(backend);
  const secondPage = await openTwoTabs(page);
  await page.goto('settings');
  const signOutButton = page.getByRole('button', { name: 'Sign out' });
  await expect(signOutButton).toBeVisible();
  await context.setOffline(true);

  await signOutButton.click();

  await expect(secondPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
