import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { button, CODE, DECOY_CODE, openApp, openTab, typeCode, unlock } from '../support/app';

const DAY = 86_400_000;
const walletRows = (page) => button(page, /^Wallet .*, /);
const entryRows = (page) => button(page, /^[^,]+, (minus |\+)¥/);

async function switchTo(page, code) {
  await button(page, 'Lock').click();
  await unlock(page, code);
}

test('the owner fills the decoy, and tops it up from the nudge three weeks later', async ({ page }) => {
  await openApp(page, { decoy: {} });
  await expect(button(page, 'Add everyday entries')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, /^Codes and recovery/).click();
  await typeCode(page, CODE);
  await button(page, /^Fill the decoy/).click();

  await button(page, /^Currency/).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('yen');
  await page.getByRole('radio', { name: /^JPY/ }).click();
  const total = page.getByRole('textbox', { name: 'Rough total' });
  await total.fill('50');
  await button(page, 'Preview').click();
  await expect(page.getByText('That is too little to live on in JPY.')).toBeVisible();
  await total.fill('2,500,000');
  await button(page, 'Preview').click();
  await expect(page.getByText(/^¥2,[3-6]\d\d,\d\d\d$/).first()).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  const first = await walletRows(page).allInnerTexts();
  await button(page, 'Redraw').click();
  await expect.poll(() => walletRows(page).allInnerTexts()).not.toEqual(first);

  await button(page, 'Hide numbers').click();
  await expect(page.getByText('¥')).toHaveCount(0);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/¥|\d,\d{3}/);
  await button(page, 'Show numbers').click();

  const count = await walletRows(page).count();
  await walletRows(page).last().click();
  await button(page, 'Drop this wallet').click();
  await expect(walletRows(page)).toHaveCount(count - 1);
  await walletRows(page).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Saifu');
  await button(page, 'Done').click();

  await button(page, /^[^,]+, minus ¥/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('9000000');
  await button(page, 'Done').click();
  await expect(page.getByText('would go below zero')).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount' }).fill('37');
  await page.getByRole('textbox', { name: 'Note' }).fill('ame');
  await button(page, 'Done').click();
  await expect(button(page, /minus ¥37, ame/)).toBeVisible();

  await button(page, 'Redraw').click();
  await button(page, 'Keep editing').click();
  const approved = (await walletRows(page).allInnerTexts()).map((text) => text.match(/¥[\d,]+/)[0]);
  await button(page, 'Accept').click();
  await expect(button(page, /^Add the missing days, The decoy’s last entry is/)).toBeVisible();

  await switchTo(page, DECOY_CODE);
  await expect(button(page, /^Saifu, /)).toBeVisible();
  for (const balance of approved)
    await expect(page.getByText(balance, { exact: true }).first()).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 21 * DAY);
  await switchTo(page, CODE);
  await expect(page.getByText('Add your first wallet')).toBeVisible();
  await button(page, 'Add the missing days').click();
  await expect(entryRows(page).first()).toBeVisible();
  await expect(page.getByText(/decoy|\breal\b/i)).toHaveCount(0);
  await button(page, 'Accept').click();
  await expect(page.getByText('Add your first wallet')).toBeVisible();
  await expect(button(page, 'Add the missing days')).toBeHidden();
});
