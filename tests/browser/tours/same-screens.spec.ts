import { expect, test } from '@playwright/test';

import { aLedger, aPerson, aWallet } from '../../support/ledgers';
import { DECOY_CODE, openApp } from '../support/app';
import { tour, treeOf } from '../support/tour';
import { MODEST, tourLedger } from '../support/tour-ledger';
import { STOPS } from './stops/all';
import { LOCK_STOPS } from './stops/privacy';

test('a decoy reads the same on every route as an ordinary vault that asks for the Recovery Code', async ({
  browser,
}) => {
  test.setTimeout(300_000);
  const pages = await Promise.all([browser.newPage(), browser.newPage()]);
  const logged = [];
  pages[0].on('console', (message) => logged.push(message.text()));
  const ledger = tourLedger(MODEST);
  const hoard = aWallet({ name: 'Zanzibar hoard', openingBalance: '987654' });

  await openApp(pages[0], {
    premium: true,
    code: DECOY_CODE,
    decoy: { ledger },
    ledger: aLedger({ wallets: [hoard], people: [aPerson('Zanzibar friend')] }),
    // The real vault also has a photo, a backup date, and changes waiting for sync.
    async prepare({ vault }) {
      const image = vault.device.crypto.random(9000);
      await vault.write(() => [
        { record: 'photo', id: vault.newId(), kind: 'location', cipherFile: '', createdAt: 1, image },
      ]);

      await vault.setPreferences({ lastBackupAt: Date.now(), syncOn: true });
    },
  });
  await openApp(pages[1], { premium: true, ledger, keepWords: false });

  const unvisited = await tour(pages, { ...STOPS, ...LOCK_STOPS }, (stop) =>
    expect(async () => {
      const [decoy, ordinary] = await Promise.all(pages.map(treeOf));
      expect(decoy, stop).toBe(ordinary);
      expect(decoy, stop).not.toMatch(/decoy|real (vault|code)|zanzibar/i);
    }).toPass({ timeout: 10_000 }),
  );

  // Only a stale decoy's prompt leads to /practice. The phone tests follow a link to it from a decoy.
  expect(unvisited).toEqual(['/practice']);
  expect(logged.join()).not.toMatch(/zanzibar/i);
});
