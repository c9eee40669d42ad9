import { expect, test } from '@playwright/test';

import { aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { button, openApp, openTab, unlock } from '../support/app';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name });
const total = (page) => page.getByRole('group', { name: 'Total balance' });
const balance = (page) => page.getByRole('group', { name: 'Balance', exact: true });

async function addTransaction(page, amount, ...choices) {
  await button(page, 'Add transaction').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type(amount);
  for (const choice of choices) await radio(page, choice).click();
  await button(page, 'Save').click();
  await expect(field(page, 'Amount')).toBeHidden();
}

test('3. Wallet limit: with 8 wallets in the free tier, Add opens the Paywall', async ({ page }) => {
  const wallets = Array.from({ length: 8 }, (_, at) => aWallet({ name: `Jar ${at}` }));
  await openApp(page, { ledger: aLedger({ wallets }) });
  await button(page, 'Add wallet').click();
  await expect(button(page, /^Buy/)).toBeVisible();
  await page.goBack();

  await button(page, /^Jar 0/).click();
  await button(page, 'Delete').click();
  await button(page, 'Archive instead').click();
  await button(page, 'Back').click();
  await button(page, 'Add wallet').click();
  await field(page, 'Name').fill('Ninth');
  await button(page, 'Save').click();
  await button(page, /^Jar 0/).click();
  await button(page, 'Unarchive').click();
  await expect(button(page, /^Buy/)).toBeVisible();
});

test('4. Balance formula: opening 100, in 50 and out 30 shows 120, also after a reload', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add wallet').click();
  await field(page, 'Opening balance').fill('100');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Name').fill('Tin');
  await button(page, 'Save').click();
  await addTransaction(page, '50', /^In$/, 'Wages');
  await addTransaction(page, '30', 'Groceries');
  await expect(total(page)).toContainText('$120.00');

  await page.reload();
  await unlock(page);
  await expect(total(page)).toContainText('$120.00');
  await button(page, 'Tin, Cash, $120.00').click();
  await expect(balance(page)).toContainText('$120.00');
  await expect(button(page, /^(Groceries|Wages)/)).toHaveText([/Groceries−\$30\.00/, /Wages\+\$50\.00/]);
});

test('6. Hide numbers: the eye masks Home, the wallet and the reports', async ({ page }) => {
  const cash = aWallet({ openingBalance: '8642' });
  await openApp(page, { ledger: aLedger({ wallets: [cash], transactions: [anEntry(cash, 'out', '975')] }) });
  const app = page.getByRole('main');
  const figures = /7,667|8,642|975|\$/;
  await expect(app).toContainText('$7,667.00');

  await button(page, 'Hide numbers').click();
  await expect(total(page)).toContainText('•••••');
  await button(page, 'Cash, Cash, hidden').click();
  await expect(balance(page)).toContainText('•••••');
  await expect(button(page, 'Uncategorised, hidden')).toContainText('•••••');
  await expect(app).not.toContainText(figures);
  await button(page, 'Back').click();
  await openTab(page, 'Reports');
  await expect(button(page, /^Spending.*hidden/).first()).toContainText('•••••');
  await expect(app).not.toContainText(figures);
  await button(page, 'Show numbers').click();
  await expect(button(page, /^Spending.*975/).first()).toBeVisible();
});

test('a transfer across currencies, a rate, a new person and a deletion', async ({ page }) => {
  const [cash, euros] = [aWallet({ openingBalance: '500' }), aWallet({ name: 'Euros', currency: 'EUR' })];
  const transactions = [anEntry(cash, 'in', '1', { date: daysAgo(60) })];
  await openApp(page, { ledger: aLedger({ wallets: [cash, euros], transactions }) });
  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('1,2,3');
  await radio(page, 'Transfer').click();
  await button(page, 'To, Choose').click();
  await radio(page, 'Euros').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/separators/, 'Enter an amount.']);
  await expect(field(page, 'Amount')).toHaveValue('1,2,3');
  await field(page, 'Amount').fill('100');
  await field(page, 'Amount received').fill('90');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(total(page)).toContainText(/\$401\.00.*Not in total: Euros/);

  await button(page, /Add a rate/).click();
  await button(page, 'Add EUR rate').click();
  await field(page, '1 EUR =').pressSequentially('1.1004');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(total(page)).toContainText('$500.04');

  await button(page, /^Cash, /).click();
  await expect(button(page, 'See Premium')).toBeVisible();
  await button(page, /^To Euros/).click();
  await button(page, 'Close').click();
  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('1');
  await radio(page, 'Transfer').click();
  await radio(page, 'Out').click();
  await button(page, 'Person, No one').click();
  await field(page, 'Search or add').fill('Noor');
  await button(page, 'Add “Noor”').click();
  await button(page, 'Save').click();
  await button(page, /^Uncategorised.*Noor$/).click();
  await field(page, 'Note').fill('A change that is never saved');
  await button(page, 'Delete transaction').click();
  await button(page, 'Delete').click();
  await expect(balance(page)).toContainText('$401.00');

  await button(page, 'Delete').click();
  await button(page, 'Delete wallet').click();
  await expect(total(page)).toContainText('$99.04');
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a lock takes a half-typed form away without asking', async ({ page }) => {
  await openApp(page, { ledger: aLedger({ wallets: [aWallet()] }) });
  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('12');
  await button(page, 'Lock').click();
  await unlock(page);
  await expect(total(page)).toContainText('$0.00');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('1.204,70 saved for 1 March in Auckland is the same in Honolulu', async ({ page, context }) => {
    const devtools = await context.newCDPSession(page);
    const flyTo = (timezoneId) => devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Pacific/Auckland');
    await openApp(page, {
      premium: true,
      ledger: aLedger({ baseCurrency: 'EUR', wallets: [aWallet({ currency: 'EUR' })] }),
    });
    await button(page, 'Add transaction').click();
    await field(page, 'Amount').fill('1.204,70');
    await page.getByLabel('Date', { exact: true }).fill('2024-03-01');
    await button(page, 'Save').click();
    await expect(total(page)).toContainText('−1.204,70 €');

    await flyTo('Pacific/Honolulu');
    await page.reload();
    await unlock(page);
    await button(page, /^Cash, /).click();
    await button(page, /^Uncategorised/).click();
    await expect(field(page, 'Amount')).toHaveValue('1204,70');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Fri 1 Mar 2024' })).toBeVisible();
    await expect(balance(page)).toContainText('−1.204,70 €');
  });
});
