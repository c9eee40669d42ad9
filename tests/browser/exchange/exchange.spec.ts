import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { daysAgo } from '../../support/ledgers';
import { button, CODE, openApp, openTab, typeCode } from '../support/app';
import { chooseFile } from '../tours/stops/exchange';

const HISTORY = `Datum;Konto;Kategorie;Notiz;Betrag (EUR)
${daysAgo(90)};Tin;Pets;Old vet bill;-1.200,00
${daysAgo(1)};Tin;Pets;=Futter;-12,50`;

test('a sheet is imported to its real balance, and leaves again as CSV', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(page, /^Import/)
    .last()
    .click();
  await chooseFile(HISTORY)(page);
  await expect(page.getByText('Your total will be in EUR.')).toBeVisible();
  await button(page, /^Tin, New/).click();
  await page.getByRole('textbox', { name: /^Balance today/ }).fill('300');
  await button(page, 'Done').click();
  await expect(button(page, /^Tin, New.*€300\.00/)).toBeVisible();
  await button(page, 'Import 2 transactions').click();
  await button(page, 'Go to Home').click();
  await expect(button(page, /^Tin.*€300\.00/)).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, /^Export/).click();
  await button(page, 'Export as CSV').click();
  const downloading = page.waitForEvent('download');
  await typeCode(page, CODE);
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^table-[0-9a-f]{6}\.csv$/);
  const text = readFileSync(await download.path(), 'utf8');
  expect(text).toContain(`${daysAgo(90)},Wallet,Tin,1512.5,EUR`);
  expect(text).toContain(`${daysAgo(90)},Expense,Tin,-1200,EUR,Pets,,Old vet bill`);
  expect(text).toContain(",'=Futter,");
});
