import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { button, DECOY_CODE, emptyPad, openApp, openTab, unlock } from '../support/app';

async function openPicker(page) {
  await openTab(page, 'Settings');
  await button(page, /^App icon/).click();
}

async function expectTab(page, title, icon) {
  await expect(page).toHaveTitle(title);
  const favicon = await page.request.get(await page.locator('link[rel=icon]').getAttribute('href'));
  expect(favicon.url()).toContain(`/icons/${icon}.svg`);
  expect(favicon.headers()['content-type']).toContain('image/svg+xml');
}

test('the tab wears the chosen icon and name from launch, whichever vault opens', async ({ page }) => {
  await openApp(page, { decoy: {} });
  await expectTab(page, 'Alcove', 'default');
  await openPicker(page);
  for (const name of ['Clock', 'Notes', 'Calculator']) {
    await page.getByRole('radio', { name }).click();
    await expectTab(page, name, name.toLowerCase());
  }
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.reload();
  await expect(emptyPad(page)).toBeVisible();
  await expectTab(page, 'Calculator', 'calculator');
  await unlock(page, DECOY_CODE);
  await openPicker(page);
  await expect(page.getByRole('radio', { name: 'Calculator' })).toBeChecked();
  await expectTab(page, 'Calculator', 'calculator');
});
