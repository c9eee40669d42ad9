import { expect, test } from '@playwright/test';

import { aLedger, aWallet, daysAgo } from '../../support/ledgers';
import { button, openApp, unlock } from '../support/app';
import { aReceipt, photo, pixelsOf, putBeforeLens, takePhoto, withCamera } from '../support/camera';

test.use(withCamera);

test('8. Receipt photo: a scan fills the form, and its photo is in the transaction and nowhere else', async ({
  page,
  browser,
  context,
  baseURL,
}) => {
  await putBeforeLens(browser, aReceipt(daysAgo(3)));
  const origins = new Set();
  const downloads = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('download', (download) => downloads.push(download));
  await openApp(page, { premium: true, ledger: aLedger({ wallets: [aWallet({ openingBalance: '100' })] }) });

  await button(page, 'Add transaction').click();
  await takePhoto(page, 'Scan receipt');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('23.47');
  // A trial click fails if Save covers the notice.
  await expect(page.getByText(/^Amount and date filled in/)).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss').click({ trial: true });
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(daysAgo(3));
  await button(page, 'Save').click();
  await expect(button(page, 'Cash, Cash, $76.53')).toBeVisible();

  await page.reload();
  await unlock(page);
  await button(page, /^Cash/).click();
  await button(page, /23\.47/).click();
  expect(await pixelsOf(photo(page, 'Receipt photo'))).toEqual([960, 1280]);
  expect(downloads).toEqual([]);
  // An inline picture has no origin.
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([baseURL]);
});
