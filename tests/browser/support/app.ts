import { expect } from '@playwright/test';

import { CODE } from '../../../scripts/support/install-ledger';
import { plantVault } from './seed';

export { CODE, DECOY_CODE } from '../../../scripts/support/install-ledger';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const emptyPad = (page) => page.getByRole('img', { name: '0 of 6 digits entered' });

export async function typeCode(page, code) {
  await expect(emptyPad(page)).toBeVisible();
  await page.keyboard.type(code);
}

export async function unlock(page, code = CODE) {
  await typeCode(page, code);
  await expect(button(page, 'Lock')).toBeVisible();
}

/** Plants a vault (see `plantVault`), launches the app and unlocks it. Navigate by tapping: `goto` reloads and locks. */
export async function openApp(page, { code = CODE, ...seed } = {}) {
  const planted = await plantVault(page, seed);
  await page.goto('/');
  await unlock(page, code);
  return planted;
}
