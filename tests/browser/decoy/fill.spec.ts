import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { aCategory, aLedger, anEntry, aPerson, aWallet, daysAgo } from '../../support/ledgers';
import { button, CODE, DECOY_CODE, openApp, openTab, typeCode, unlock } from '../support/app';

const DAY = 86_400_000;
const walletRows = (page) => button(page, /^Wallet .*, /);
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tickBox = (page, name) => page.getByRole('checkbox', { name });

// Tall, so that the lists draw their rows without scrolling.
test.use({ viewport: { width: 390, height: 1500 } });

async function switchTo(page, code, daysLater = 0) {
  await button(page, 'Lock').click();
  if (daysLater) {
    await page.clock.setSystemTime(Date.now() + daysLater * DAY);
    await page.reload();
  }
  await unlock(page, code);
}

async function followPrompt(page) {
  await button(page, 'Practise now').click();
  await expect(page.getByText(/decoy|other vault/i)).toHaveCount(0);
  await typeCode(page, DECOY_CODE);
}

async function accept(page) {
  await button(page, 'Accept').click();
  await expect(button(page, 'Accept')).toBeHidden();
}

test('the owner copies a wallet, and later brings it up to date with the decoy code and one tap', async ({
  page,
}) => {
  const [purse, fund] = [aWallet({ name: 'Purse', openingBalance: '200' }), aWallet({ name: 'Escape fund' })];
  const [food, sam] = [aCategory('Food'), aPerson('Sam')];
  const transactions = [
    anEntry(purse, 'out', '4', { categoryId: food.id, note: 'bread', date: daysAgo(70) }),
    anEntry(purse, 'out', '6', { categoryId: food.id, note: 'noodles' }),
    anEntry(purse, 'out', '9', { categoryId: food.id, note: 'spare key' }),
    anEntry(purse, 'out', '30', { categoryId: food.id, personId: sam.id }),
    anEntry(purse, 'transfer', '20', { toWalletId: fund.id, note: 'nearly there' }),
  ];
  const ledger = aLedger({ wallets: [purse, fund], categories: [food], people: [sam], transactions });
  await openApp(page, { ledger, decoy: {}, keepWords: false });
  await followPrompt(page);
  await button(page, /^Copy everyday wallets/).click();
  await expect(button(page, 'Preview')).toBeDisabled();
  await tickBox(page, /^Purse/).click();
  await button(page, 'Preview').click();

  await expect(button(page, /^Food, minus \$4.00, bread/)).toBeVisible();
  await button(page, /^People, 1 of 1/).click();
  await tickBox(page, /^Sam/).click();
  await button(page, 'Done').click();
  await button(page, /^Money to other wallets, 1 transaction · left out/).click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await button(page, /spare key/).click();
  await button(page, 'Leave out this transaction').click();
  for (const balance of ['$170.00', '$131.00']) await expect(page.getByText(balance).last()).toBeVisible();
  await accept(page);

  await switchTo(page, CODE, 10);
  await button(page, /^Purse, /).click();
  await button(page, /noodles/).click();
  await field(page, 'Amount').fill('16');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await followPrompt(page);
  await expect(button(page, /^Food, minus \$16.00, noodles, Purse, Changed/)).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
  await accept(page);
  await expect(button(page, 'Practise now')).toBeHidden();

  await switchTo(page, DECOY_CODE);
  await button(page, /^Purse, .*\$160.00/).click();
  await expect(button(page, /^Food, minus \$20.00$/)).toBeVisible();
  await expect(page.getByText(/Escape|Sam|spare key|nearly there/)).toHaveCount(0);
});

test('the owner invents a history from the Codes page, edits it and accepts it', async ({ page }) => {
  await openApp(page, { decoy: {} });
  await openTab(page, 'Settings');
  await button(page, /^Codes and recovery/).click();
  await typeCode(page, CODE);
  await button(page, /^Fill or update the decoy, It has no transactions/).click();
  await button(page, /^Invent a history/).click();

  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('yen');
  await page.getByRole('radio', { name: /^JPY/ }).click();
  await field(page, 'Rough total').fill('2,500,000');
  await field(page, 'Food shops').fill('ライフ、西友');
  await button(page, 'Preview').click();
  await expect(page.getByText(/^¥2,[45]\d\d,\d\d\d$/).first()).toBeVisible();

  const first = await walletRows(page).allInnerTexts();
  await button(page, 'Redraw').click();
  await expect.poll(() => walletRows(page).allInnerTexts()).not.toEqual(first);
  await walletRows(page).last().click();
  await button(page, 'Drop this wallet').click();
  await expect(walletRows(page)).toHaveCount(first.length - 1);
  await walletRows(page).first().click();
  await field(page, 'Name').fill('Saifu');
  await button(page, 'Done').click();

  await button(page, /^(?!To )[^,]+, minus ¥\d[\d,]{2}/)
    .first()
    .click();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await field(page, 'Amount').fill('37');
  await field(page, 'Note').fill('ame');
  await button(page, 'Done').click();
  await expect(button(page, /minus ¥37, ame/)).toBeVisible();

  await button(page, 'Redraw').click();
  await button(page, 'Keep editing').click();
  const approved = (await walletRows(page).allInnerTexts()).map((text) => text.match(/¥[\d,]+/)[0]);
  await accept(page);
  await expect(button(page, /^Fill or update the decoy, Its last 30 days are as full/)).toBeVisible();

  await switchTo(page, DECOY_CODE);
  await expect(button(page, /^Saifu, /)).toBeVisible();
  for (const balance of approved)
    await expect(page.getByText(balance, { exact: true }).first()).toBeVisible();
});
