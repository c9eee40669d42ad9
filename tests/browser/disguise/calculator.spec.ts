import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, CODE, DECOY_CODE, openApp, openTab } from '../support/app';

const named = (name) => aLedger({ wallets: [aWallet({ name })] });

test('the calculator calculates, opens either vault, and shows nothing of a wrong code or a wait', async ({
  page,
}) => {
  await openApp(page, { ledger: named('Floorboard stash'), decoy: { ledger: named('Purse') } });
  const display = page.getByRole('status');
  const holdEquals = () => button(page, 'Equals').click({ delay: 1200 });
  const front = page.getByRole('switch', { name: /^Open as a calculator/ });
  await openTab(page, 'Settings');
  await button(page, /^App icon/).click();
  await page.getByRole('radio', { name: 'Calculator' }).click();
  await front.click();
  await expect(display).toHaveText('0');
  await page.keyboard.type(`${CODE}=`);
  await expect(page.getByText(/^2 of 2/)).toBeVisible();
  await holdEquals();
  await expect(front).toBeChecked();

  await page.reload();
  for (const key of ['7', 'Multiply', '6']) await button(page, key).click();
  // Enter is "=", and does not also press the 6 that has the focus.
  await page.keyboard.press('Enter');
  await expect(display).toHaveText('42');
  await page.keyboard.type(`0.1+0.2=0+${CODE}=`);
  await expect(display).toHaveText('482,913');
  const { violations } = await new AxeBuilder({ page }).disableRules('page-has-heading-one').analyze();
  expect(violations).toEqual([]);

  await page.keyboard.type(`111111=${DECOY_CODE}=`);
  await expect(page.getByText('Purse')).toBeVisible();
  await button(page, 'Lock').click();

  /** The same digits with a point after them are no attempt. */
  async function expectNoSign(code) {
    const looks = [];
    for (const typed of [`${code}.=`, `${code}=`]) {
      await expect(display).toBeVisible();
      await page.keyboard.type(typed);
      await page.waitForTimeout(1000);
      looks.push([await page.locator('#root').innerHTML(), await page.screenshot()]);
    }
    expect(looks[1]).toEqual(looks[0]);
  }
  await expectNoSign('222222');
  await page.keyboard.type(`333333=444444=${CODE}=`);
  await expect(page.getByText('Floorboard stash')).toBeVisible();
  await button(page, 'Lock').click();
  await expectNoSign('555555');
  await expectNoSign(CODE);

  await page.keyboard.down('=');
  await page.keyboard.down('=');
  await expect(page.getByRole('timer')).toHaveText(/^Try again in 0:/);
  await expect(button(page, 'Forgot')).toBeVisible();
  await button(page, 'Back').click();
  await expect(display).toHaveText('0');
});
