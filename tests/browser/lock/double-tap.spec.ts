import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, openApp } from '../support/app';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Taps a control, and the same spot again in the first frame after the control has gone. */
async function tapTwice(page, control) {
  await expect(control).toBeEnabled();
  const { x, y, width, height } = await control.boundingBox();
  const secondTap = control.evaluate(
    async (element, spot) => {
      while (element.isConnected) await new Promise(requestAnimationFrame);
      document.elementFromPoint(...spot).dispatchEvent(new MouseEvent('click', { bubbles: true }));
    },
    [x + width / 2, y + height / 4],
  );
  await control.click({ position: { x: width / 2, y: height / 4 } });
  await secondTap;
  await page.waitForTimeout(500);
}

test('the second of two quick taps on Take photo or Save does nothing, and the pad takes both', async ({
  page,
}) => {
  await openApp(page, { ledger: aLedger({ wallets: [aWallet({ name: 'Tin', openingBalance: '100' })] }) });
  await button(page, 'Add transaction').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('12');
  await tapTwice(page, button(page, 'Save'));
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(button(page, /^Tin.*\$88\.00/)).toBeVisible();

  await button(page, 'Add wallet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Jar');
  await button(page, /photo/i).click();
  await tapTwice(page, button(page, 'Take photo'));
  await expect(heading(page, 'New wallet')).toBeVisible();

  await button(page, 'Lock').click();
  await button(page, '7').dblclick();
  await expect(page.getByRole('img', { name: '2 of 6 digits entered' })).toBeVisible();
});
