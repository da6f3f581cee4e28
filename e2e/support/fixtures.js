import { test as baseTest, expect } from '@playwright/test';

import { PASSWORD, startBackend } from './backend.js';

export { addDays, getParisDate, listIntervalStarts } from '../../dev/support/parisTime.js';
export { OPERATOR_EMAIL, PASSWORD, TENANT_EMAIL } from './backend.js';
export { expect };

/** Each test has its own server, database and SMTP stand-in; `page.goto` is relative to /app/. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  backend: async ({}, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await backend.close();
  },
  baseURL: ({ backend }, provide) => provide(`${backend.apiUrl}/app/`),
});

/** Opens `path`, signs in through the form in English or French, and waits for it to close. */
export async function signIn(page, email, path = '') {
  await page.goto(path);
  const passwordField = page.getByLabel(/^(Password|Mot de passe)$/);
  await page.getByLabel(/^(Adresse )?e-mail$/i).fill(email);
  await passwordField.fill(PASSWORD);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

/** A balanced reading that starts at `start`; omitted flows are 0. */
export function createReading(start, flows = {}) {
  const reading = {
    directSelfWh: 0,
    batteryChargeWh: 0,
    batteryDischargeWh: 0,
    gridImportWh: 0,
    exportWh: 0,
    ...flows,
  };
  const productionWh = reading.directSelfWh + reading.batteryChargeWh + reading.exportWh;
  return { start: new Date(start).toISOString(), productionWh, ...reading };
}

export function createSnapshot({ ageMinutes = 0, ...values }) {
  return { at: new Date(Date.now() - ageMinutes * 60_000).toISOString(), ...values };
}
