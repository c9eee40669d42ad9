import { expect, test } from '@playwright/test';

import { button, emptyPad, openApp, unlock } from '../support/app';
import { tour } from '../support/tour';
import { MODEST, staleDecoy, tourLedger, withPhoto } from '../support/tour-ledger';
import { STOPS } from './stops/all';
import { TOP_UP_STOP } from './stops/decoy';
import { CODES_STOPS } from './stops/privacy';
import { first, tap, type } from './stops/steps';

const seed = () => ({
  ledger: tourLedger(MODEST),
  decoy: staleDecoy(MODEST),
  prepare: withPhoto('brown'),
  premium: true,
});

/** A finger that goes to where the control is on Home. Unlike `click`, it waits for nothing and never tries again. */
async function fingerOn(page, name) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  return () => page.mouse.click(x + width / 2, y + height / 2);
}

test('at every stop one tap presses the padlock, and one the eye', async ({ page }) => {
  test.setTimeout(400_000);
  await openApp(page, seed());
  const names = ['Hide numbers', 'Lock'];
  const fingers = await Promise.all(names.map((name) => fingerOn(page, name)));
  // A lock would end the tour, so the press is caught on the button itself. The next test lets it through.
  const trap = await page.evaluateHandle((labels) => {
    const state = { pressed: null };
    for (const label of labels) {
      document.querySelector(`[aria-label="${label}"]`).addEventListener('click', (event) => {
        if (!state.pressed) return;
        state.pressed.push(label);
        event.stopPropagation();
      });
    }
    return state;
  }, names);

  await tour([page], { ...STOPS, ...TOP_UP_STOP, ...CODES_STOPS }, async (stop) => {
    await trap.evaluate((state) => (state.pressed = []));
    for (const tapOnce of fingers) await tapOnce();
    const pressed = await trap.evaluate((state) => {
      const { pressed } = state;
      state.pressed = null;
      return pressed;
    });
    expect(pressed, stop).toEqual(names);
  });
});

test('that one tap hides, and locks, over a draft, a sheet, a question, a photo and the camera', async ({
  page,
}) => {
  await openApp(page, seed());
  const [tapEye, tapPadlock] = [await fingerOn(page, 'Hide numbers'), await fingerOn(page, 'Lock')];
  const home = await button(page, /^Cash at home/).getAttribute('aria-label');
  const draft = [tap('Add transaction'), type('Amount', '12')];
  const wallet = first(/^Cash at home/);
  const situations = {
    'a name in a sheet over a draft': [...draft, first(/^Person,/), type('Search or add', 'Thư')],
    'the question over a draft': [...draft, tap('Close')],
    'the question over a sheet': [wallet, tap('Set balance'), type(/balance/i, '5'), tap('Close')],
    'a deletion': [wallet, tap('Delete')],
    'a photo': [wallet, first(/^View /)],
    'the camera': [...draft, tap('Scan receipt')],
  };

  for (const [situation, steps] of Object.entries(situations)) {
    for (const step of steps) await step(page);
    await expect(page.locator('[role$=dialog]').last(), situation).toBeVisible();
    await tapEye();
    await expect(button(page, 'Show numbers'), situation).toBeVisible();
    await expect(page.locator('[role$=dialog]').last(), situation).toBeVisible();
    await tapEye();
    await tapPadlock();
    await expect(emptyPad(page), situation).toBeVisible();
    await expect(page.locator('[role$=dialog]'), situation).toHaveCount(0);
    await unlock(page);
    await expect(button(page, home), situation).toBeVisible();
  }
});
