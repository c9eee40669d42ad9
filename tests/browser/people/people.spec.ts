import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { aLedger, aLoan, anEntry, aPerson, aWallet, daysAgo, loansDueIn } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const amountField = (page) => page.getByRole('textbox', { name: /^Amount/ });
const debtCard = (page) => page.getByRole('group', { name: 'Debt' });
const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
};

/** Ana is overdue and has repaid a part, Ben is not due yet, Cy is owed, and Di settled long ago. */
function ledgerWith({ ana = '437.50', repaid = '100', ben = '50', cy = '30', di = '8' } = {}) {
  const cash = aWallet({ openingBalance: '1000' });
  const euros = aWallet({ name: 'Euros', currency: 'EUR' });
  const people = ['Ana', 'Ben', 'Cy', 'Di'].map(aPerson);
  const loans = [
    aLoan(cash, people[0], 'lent', ana, { date: daysAgo(60), dueDate: daysAgo(1), note: `${ana} for rent` }),
    aLoan(cash, people[1], 'lent', ben, { dueDate: daysAgo(-5) }),
    aLoan(euros, people[2], 'borrowed', cy),
    aLoan(cash, people[3], 'lent', di, { date: daysAgo(60) }),
  ];
  const repayment = ({ debt }, amount) =>
    anEntry(cash, 'in', amount, { debtId: debt.id, personId: debt.personId, date: daysAgo(45) });
  return aLedger({
    // Saved too long ago to be corrected.
    today: daysAgo(10),
    wallets: [cash, aWallet({ name: 'Bank' }), euros],
    people,
    debts: loans.map(({ debt }) => debt),
    transactions: [...loans.map(({ entry }) => entry), repayment(loans[0], repaid), repayment(loans[3], di)],
  });
}

test('a debt is listed, repaid, reopened, edited and deleted', async ({ page }) => {
  await openApp(page, { ledger: ledgerWith() });
  await openTab(page, 'People');
  await expect(page.getByText('$387.50')).toBeVisible();
  await expect(button(page, /^Not in total: EUR/)).toBeVisible();
  await expect(button(page, /^(Ana|Ben|Cy|Di),/)).toHaveText([/Ana.*Overdue/, /Ben.*Open/, /Cy.*€30.00/]);
  await expectAccessible(page);

  await button(page, /^Ana/).click();
  await button(page, 'Record repayment').click();
  await radio(page, 'Repay in full').click();
  await button(page, /^Into wallet/).click();
  await expect(page.getByRole('dialog', { name: 'Into wallet' }).getByRole('radio')).toHaveText([
    /Cash/,
    /Bank/,
    /Euros/,
  ]);
  await page.getByRole('radio', { name: /^Bank/ }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(debtCard(page)).toContainText('Settled');
  await expect(page.getByText('Transactions older than 30 days are kept')).toBeVisible();
  await expect(button(page, /^Lent,/)).toBeHidden();

  await button(page, /^Repayment, \+\$337.50.*Bank/).click();
  await button(page, 'Delete repayment').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(debtCard(page)).toContainText(/Overdue.*\$337.50/);
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await amountField(page).fill('99');
  await button(page, 'Save').click();
  await expect(page.getByText('That is less than has been repaid.')).toBeVisible();
  await expectAccessible(page);
  await amountField(page).fill('150');
  await button(page, 'Save').click();
  await expect(button(page, /^Lent, minus \$150.00/)).toBeVisible();

  await button(page, 'Delete').click();
  await button(page, 'Delete debt').click();
  await expect(button(page, /^(Ana|Ben),/)).toHaveText([/Ben/]);
  await openTab(page, 'Home');
  await expect(button(page, /^Cash.*\$950.00/)).toBeVisible();
});

test('a long list draws only the rows in sight, also while another screen covers it', async ({ page }) => {
  await openApp(page, { ledger: loansDueIn(...Array(300).fill(5)) });
  await openTab(page, 'People');
  await button(page, /^Ana/).first().click();
  await button(page, 'Edit').click();
  await expect(amountField(page)).toBeVisible();
  const rows = page.locator('[aria-label^="Ana,"]');
  await expect(rows.first()).toBeHidden();
  expect(await rows.count()).toBeLessThan(30);
});

test('with the eye closed, debts that differ only in amounts look and read the same', async ({ browser }) => {
  async function tour(amounts) {
    const page = await browser.newPage();
    await openApp(page, { ledger: ledgerWith(amounts), premium: true, preferences: { hideNumbers: true } });
    const seen = [];
    async function look(at) {
      await expect(at).toBeVisible();
      // A sheet slides in.
      await at.hover();
      // Chromium repaints only what moved, which leaves edges a shade off. A change of scheme repaints it all.
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot();
      }
      seen.push({ tree: await page.locator('body').ariaSnapshot(), pixels: await page.screenshot() });
    }
    await openTab(page, 'People');
    await look(button(page, /^Cy/));
    await radio(page, 'Settled').click();
    await look(button(page, /^Di/));
    await radio(page, 'Open').click();
    await button(page, /^Ana/).click();
    await look(button(page, /^Lent,/));
    await button(page, 'Edit').click();
    await look(amountField(page));
    await button(page, 'Close').click();
    await button(page, /^Repayment/).click();
    await look(amountField(page));
    await page.keyboard.press('Escape');
    await button(page, 'Record repayment').click();
    await amountField(page).fill('500');
    await button(page, 'Save').click();
    await look(page.getByText('That is more than remains to be repaid.'));
    await radio(page, 'Repay in full').click();
    await look(page.getByText('Everything that remains'));
    await button(page, 'Save').click();
    await expect(debtCard(page)).toContainText('Settled');
    await page.close();
    return seen;
  }

  const one = await tour({});
  const other = await tour({ ana: '9', repaid: '8.99', ben: '123456789012345', cy: '0.01', di: '7000' });
  expect(other.map(({ tree }) => tree)).toEqual(one.map(({ tree }) => tree));
  expect(other.map(({ pixels }, at) => pixels.equals(one[at].pixels))).not.toContain(false);
  expect(one.map(({ tree }) => tree).join()).not.toContain('437');
});

test('the Paywall reports each answer of the store, and a purchase and a lapse move the window', async ({
  page,
}) => {
  async function setStore(control) {
    await button(page, /^Stand-in store/).click();
    await control.click();
    await button(page, 'Done').click();
  }
  await openApp(page, { ledger: ledgerWith() });
  await openTab(page, 'People');
  await radio(page, 'Settled').click();
  await expect(button(page, 'See Premium')).toBeVisible();
  await expect(button(page, /^Di/)).toBeHidden();
  await button(page, 'See Premium').click();
  await expect(button(page, 'Buy for $2.99 a month')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('no purchase to restore')).toBeVisible();
  await expectAccessible(page);

  for (const [answer, outcome] of [
    ['Is cancelled', 'The purchase was cancelled'],
    ['Fails', 'The purchase failed'],
    ['Store unreachable', 'cannot be completed now'],
    ['Succeeds', 'Premium is on'],
  ]) {
    await setStore(radio(page, answer));
    await button(page, /^Buy/).click();
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await button(page, 'Continue').click();
  await expect(button(page, /^Di, \$8.00, Settled/)).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Premium, On').click();
  await setStore(page.getByRole('switch', { name: /^Premium/ }));
  await button(page, 'Close').click();
  await openTab(page, 'People');
  await expect(button(page, 'See Premium')).toBeVisible();
  await expect(button(page, /^Di/)).toBeHidden();
});
