import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { tour, treeOf } from '../support/tour';
import { MODEST, staleDecoy, tourLedger, WILD, withPhoto } from '../support/tour-ledger';
import { STOPS } from './stops/all';
import { TOP_UP_STOP } from './stops/decoy';
import { LOCK_STOPS } from './stops/privacy';

// Tall, so that the pictures hold what a phone would scroll to.
test.use({ viewport: { width: 390, height: 1500 } });

/** After a sheet slides in, Chromium may leave an edge a shade off. A change of scheme draws everything again. */
async function repaint(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
  }
}

test('two vaults that differ only in amounts look and read the same on every route while hidden, and differ when shown', async ({
  browser,
}) => {
  test.setTimeout(400_000);
  const pages = await Promise.all([browser.newPage(), browser.newPage()]);
  for (const [at, amounts] of [MODEST, WILD].entries()) {
    const seed = {
      ledger: tourLedger(amounts),
      decoy: staleDecoy(amounts),
      prepare: withPhoto(at ? 'green' : 'brown'),
    };
    await openApp(pages[at], {
      ...seed,
      premium: true,
      keepWords: false,
      preferences: { hideNumbers: true },
    });
  }
  const both = (job) => Promise.all(pages.map(job));
  const eye = (name) => (page) => page.getByRole('button', { name }).last().click();
  const differing = [];

  const unvisited = await tour(pages, { ...STOPS, ...TOP_UP_STOP, ...LOCK_STOPS }, async (stop) => {
    let [tree, tries] = ['', 0];
    await expect(async () => {
      if (tries++ > 0) await both(repaint);
      const trees = await both(treeOf);
      expect(trees[1], stop).toBe(trees[0]);
      const pixels = await both((page) => page.screenshot());
      expect(pixels[1].equals(pixels[0]), `the pixels of ${stop}`).toBe(true);
      [tree] = trees;
    }).toPass({ timeout: 10_000 });
    // The words guard Codes here, so only what lies behind the decoy code may speak of another vault.
    if (!stop.startsWith('decoy-')) expect(tree, stop).not.toMatch(/decoy|other vault/i);
    if (!/(img|textbox) "([^"]*, )?hidden"/.test(tree)) return;
    await both(eye('Show numbers'));
    if (new Set(await both(treeOf)).size === 2) differing.push(stop);
    await both(eye('Hide numbers'));
  });

  expect(unvisited).toEqual([]);
  expect(differing).toEqual(
    expect.arrayContaining([
      'books/home',
      'books/wallet',
      'books/edit-transaction',
      'people/people',
      'reports/overview',
      'reports/by-category',
      'reports/by-person',
      'reports/by-wallet',
      'settings/rates',
    ]),
  );
});
