import { expect } from '@playwright/test';

export const WIDE_VIEWPORT = { width: 1400, height: 900 };

/** Resizes an operator's window to the wide layout, and waits for its sidebar. */
export async function widenWindow(page) {
  await page.setViewportSize(WIDE_VIEWPORT);
  await expect(page.getByText('Voisol', { exact: true })).toBeVisible();
}
