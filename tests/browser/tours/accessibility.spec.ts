import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { tour } from '../support/tour';
import { MODEST, staleDecoy, tourLedger, withPhoto } from '../support/tour-ledger';
import { STOPS } from './stops/all';
import { TOP_UP_STOP } from './stops/decoy';
import { CODES_STOPS, LOCK_STOPS } from './stops/privacy';

test('axe finds no serious violation on any route, and the page reaches no other origin', async ({
  page,
  baseURL,
}) => {
  test.setTimeout(400_000);
  await openApp(page, {
    ledger: tourLedger(MODEST),
    decoy: staleDecoy(MODEST),
    prepare: withPhoto('brown'),
    premium: true,
  });
  const found = [];
  page.on(
    'request',
    (request) =>
      /^(blob|data):/.test(request.url()) || request.url().startsWith(baseURL) || found.push(request.url()),
  );
  page.on('pageerror', (error) => found.push(error.stack));
  let dark = false;

  const unvisited = await tour(
    [page],
    { ...STOPS, ...TOP_UP_STOP, ...CODES_STOPS, ...LOCK_STOPS },
    async (stop) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          found.push(`${stop}: ${id}: ${nodes[0].html.slice(0, 200)}`);
      }
      // The two palettes take turns.
      dark = !dark;
      await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
    },
  );

  expect(found).toEqual([]);
  expect(unvisited).toEqual([]);
});
