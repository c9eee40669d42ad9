import { expect } from '@playwright/test';

import { button, openTab } from './app';

export const total = (page) => page.getByRole('group', { name: 'Total balance' });

/** Another device: a browser profile of its own. */
export const anotherDevice = async (browser) => (await browser.newContext()).newPage();

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await button(page, new RegExp(`^${name},`)).click();
}

export async function turnOnSync(page) {
  await openSetting(page, 'Sync');
  await button(page, 'Turn on sync').click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible({ timeout: 120_000 });
}

export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose the backup file').click();
  await (await chooser).setFiles(file);
}
