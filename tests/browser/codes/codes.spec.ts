import { expect, test } from '@playwright/test';

import { wordsOf } from '@/vault/keys/recovery-words';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, CODE, DECOY_CODE, openApp, openTab, typeCode, unlock } from '../support/app';
import { confirmWords, enterWords, newCode, shownWords } from '../support/first-run';

const named = (name) => aLedger({ wallets: [aWallet({ name })] });
const both = { ledger: named('Floorboard stash'), decoy: { ledger: named('Purse') } };

async function openCodes(page) {
  await openTab(page, 'Settings');
  await button(page, /^Codes and recovery/).click();
}

test('first run keeps its words through Back, points out a wrong word, an easy code and a mismatch, and preselects no guard', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Create a vault').click();
  const words = await shownWords(page);
  await expect(page.getByText(/^Whoever finds the paper/)).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Create a vault').click();
  expect(await shownWords(page)).toEqual(words);
  await confirmWords(
    page,
    words.map(() => 'zzz'),
  );
  await expect(page.getByText(/That is not word \d+/)).toHaveCount(3);
  await expect(page.getByText('your data cannot be restored')).toBeVisible();
  await button(page, 'Back').click();
  await confirmWords(
    page,
    words.map((word) => ` ${word.toUpperCase()} `),
  );

  await typeCode(page, '123456');
  await button(page, 'Choose another').click();
  await typeCode(page, CODE);
  await expect(page.getByText('same six digits again')).toBeVisible();
  await typeCode(page, DECOY_CODE);
  await expect(page.getByText('did not match')).toBeVisible();
  await newCode(page, CODE);
  await button(page, 'Set a decoy code').click();
  await typeCode(page, CODE);
  await expect(page.getByText('must differ')).toBeVisible();
  await typeCode(page, `${CODE.slice(0, 5)}0`);
  await expect(page.getByText('too alike')).toBeVisible();
  await button(page, 'Choose another').click();
  await newCode(page, DECOY_CODE);
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(2);
  await expect(page.getByRole('radio', { name: /Recommended/ })).toHaveAccessibleName(
    /^My Recovery Code.*look alike/,
  );
  await expect(button(page, 'Open my vault')).toBeDisabled();
});

test('the Codes page changes the code, shows the words, and sets, changes and removes the decoy', async ({
  page,
}) => {
  const { entropy } = await openApp(page, { ledger: both.ledger });
  await openCodes(page);
  await typeCode(page, CODE);
  await button(page, /^View the Recovery Code/).click();
  expect(await shownWords(page)).toEqual(wordsOf(entropy));
  await button(page, 'Back').click();
  await button(page, /^Change the code/).click();
  await typeCode(page, CODE);
  await expect(page.getByText('That is the code already')).toBeVisible();
  await newCode(page, '360581');
  await expect(page.getByRole('radio', { name: /^My Recovery Code/ })).not.toContainText('Recommended');
  await button(page, /^Set a decoy code/).click();
  await button(page, /^Start a new decoy/).click();
  await newCode(page, '918274');
  await expect(page.getByRole('heading', { name: 'Fill the decoy' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Change the decoy code/).click();
  await typeCode(page, '918274');
  await expect(page.getByText('That is the code already')).toBeVisible();
  await newCode(page, DECOY_CODE);
  await expect(page.getByText('The decoy code is set.')).toBeVisible();
  await expect(page.getByText(/^Recommended: /)).toBeInViewport();

  await page.reload();
  await unlock(page, DECOY_CODE);
  await expect(page.getByText('Add your first wallet')).toBeVisible();
  await button(page, 'Lock').click();
  await unlock(page, '360581');
  await openCodes(page);
  await typeCode(page, '360581');
  await button(page, /^Remove the decoy/).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('The decoy is removed.')).toBeVisible();

  await page.getByRole('radio', { name: /^My Recovery Code/ }).click();
  await button(page, 'Erase the words').click();
  await expect(page.getByRole('radio', { name: /^My Recovery Code/ })).toBeChecked();
  await button(page, 'Lock').click();
  await typeCode(page, DECOY_CODE);
  await expect(page.getByText('Wrong code')).toBeVisible();
  await unlock(page, '360581');
  await openCodes(page);
  await enterWords(page, entropy);
  await expect(button(page, /^Set a decoy code/)).toBeVisible();
});

test('in the decoy the page asks for the words: slips are pointed out, and the right ones lead to the real vault', async ({
  page,
}) => {
  const entropy = Uint8Array.from({ length: 32 }, (_, at) => (at * 89 + 17) % 256);
  const words = wordsOf(entropy);
  await openApp(page, { ...both, entropy, code: DECOY_CODE });
  await openCodes(page);
  await enterWords(page, new Uint8Array(32).fill(3));
  await expect(page.getByText('not the Recovery Code for this device')).toBeVisible();
  await enterWords(page, words.with(3, words[4]).with(4, words[3]));
  await expect(page.getByText('Words 4 and 5 are swapped.')).toBeVisible();
  await enterWords(page, words.with(6, `${words[6]}x`));
  await expect(page.getByText(/^Word 7, .* is not on the word list/)).toBeVisible();
  await button(page, words[6]).click();
  await button(page, 'Continue').click();
  await expect(button(page, /^Floorboard stash/)).toBeVisible();
  await expect(page.getByText('Purse')).toHaveCount(0);
});

test('with the keychain gone, the words bring back both vaults', async ({ page }) => {
  const { entropy } = await openApp(page, both);
  await page.evaluate(() => void indexedDB.deleteDatabase('keyval-store'));
  await page.reload();
  await button(page, 'Use the Recovery Code').click();
  await page.getByRole('textbox').pressSequentially(wordsOf(entropy).join(' '));
  await page.keyboard.press('Enter');
  await newCode(page, '360581');
  await expect(page.getByRole('heading', { name: 'Decoy code' })).toBeVisible();
  await newCode(page, '918274');
  await expect(page.getByText('Floorboard stash')).toBeVisible();
  await button(page, 'Lock').click();
  await unlock(page, '918274');
  await expect(page.getByText('Purse')).toBeVisible();
});
