import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { aLedger, aWallet, daysAgo, TODAY } from '../../support/ledgers';
import { button, emptyPad, openApp, unlock } from '../support/app';
import { aReceipt, photo, pixelsOf, putBeforeLens, takePhoto, withCamera } from '../support/camera';
import { shake } from '../support/motion';

test.use(withCamera);

const ledger = aLedger({ wallets: [aWallet()] });
const amount = (page) => page.getByRole('textbox', { name: 'Amount' });
const pictures = (page) => page.locator('img[src^="data:image/jpeg"]');
const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

const NOISE = `<body style="margin:0"><canvas width="3000" height="2000"></canvas><script>
  const noise = new ImageData(3000, 2000);
  noise.data.forEach((_, at) => (noise.data[at] = at % 4 === 3 ? 255 : Math.random() * 256));
  document.querySelector('canvas').getContext('2d').putImageData(noise, 0, 0);
</script>`;

test('a free scan keeps no image, and a scan that finds nothing or fails changes nothing', async ({
  page,
  browser,
  context,
}) => {
  await putBeforeLens(browser, '<body style="background:#8a7560">');
  await openApp(page, { ledger });
  await button(page, 'Add transaction').click();
  await takePhoto(page, 'Scan receipt');
  await expect(page.getByRole('alert')).toContainText('No amount was found');
  await expect(amount(page)).toHaveValue('');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(TODAY);

  await putBeforeLens(browser, aReceipt(daysAgo(2)));
  await amount(page).fill('7');
  await context.route('**/ocr/*.gz', (route) => route.abort());
  await takePhoto(page, 'Scan receipt');
  await expect(page.getByRole('alert')).toContainText('The text could not be read');
  await expect(amount(page)).toHaveValue('7');

  await context.unrouteAll();
  await takePhoto(page, 'Scan receipt');
  await expect(amount(page)).toHaveValue('23.47');
  await expect(page.getByRole('alert')).toContainText('The image was discarded');
  await expect(pictures(page)).toHaveCount(0);
  await expectAccessible(page);
});

test('a huge location photo is shrunk, covered while hidden, and gone at a shake', async ({
  page,
  browser,
}) => {
  await putBeforeLens(browser, NOISE, { width: 3000, height: 2000 });
  await openApp(page, { ledger, preferences: { shakeLock: true } });
  await button(page, /^Cash/).click();
  await button(page, 'Edit').click();
  await takePhoto(page, 'Add photo');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  await button(page, 'View location photo').click();
  const viewer = page.getByRole('dialog', { name: 'Location photo' });
  const [width, height] = await pixelsOf(photo(viewer, 'Location photo'));
  expect(width).toBeLessThanOrEqual(1600);
  expect(width).toBeGreaterThan(height);
  await expectAccessible(page);

  await button(page, 'Hide numbers').click();
  await expect(photo(viewer, 'Photo hidden')).toBeVisible();
  await expect(pictures(page)).toHaveCount(0);
  await button(page, 'Show numbers').click();
  await expect(photo(viewer, 'Location photo')).toBeVisible();

  await shake(page);
  await expect(emptyPad(page)).toBeVisible();
  await expect(pictures(page)).toHaveCount(0);
});

test('a denied camera explains itself, and a lock turns an allowed one off', async ({
  page,
  browser,
  context,
}) => {
  await putBeforeLens(browser, aReceipt(TODAY));
  await context.clearPermissions();
  await openApp(page, { ledger });
  await button(page, 'Add transaction').click();
  await button(page, 'Scan receipt').click();
  await expect(page.getByRole('heading', { name: 'The camera is not allowed' })).toBeVisible();
  await button(page, 'Open settings').click();
  await expectAccessible(page);

  await context.grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  const stream = await page.locator('video').evaluateHandle((video) => video.srcObject);
  await button(page, 'Take photo').click();
  await button(page, 'Lock').click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  await unlock(page);
  await expect(button(page, 'Cash, Cash, $0.00')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
