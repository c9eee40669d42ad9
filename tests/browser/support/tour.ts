import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

const control = (role) => (name) => (page) => page.getByRole(role, { name, exact: true }).last().click();
const [tap, tab, pick] = ['button', 'tab', 'radio'].map(control);
const first = (name) => (page) => page.getByRole('button', { name }).first().click();
const type = (name, text) => (page) => page.getByRole('textbox', { name }).fill(text);
const dismiss = async (page) => {
  await page
    .getByRole('button', { name: /^(Close|Cancel)$/ })
    .last()
    .click();
};
const back = tap('Back');

/** Every screen, sheet, confirmation and kind of validation error that an unlock code reaches, and the taps that lead there. */
export const STOPS = {
  home: [],
  wallet: [first(/^Cash at home/)],
  'set-balance': [tap('Set balance')],
  'set-balance-error': [tap('Save')],
  'delete-wallet': [dismiss, tap('Delete')],
  'edit-wallet': [dismiss, tap('Edit')],
  'edit-wallet-error': [type('Name', ''), tap('Save')],
  discard: [tap('Close')],
  'edit-transaction': [tap('Discard'), first(/^Groceries/)],
  'delete-transaction': [tap('Delete transaction')],
  'crypto-wallet': [dismiss, tap('Close'), back, first(/^Cold storage/)],
  'edit-transfer': [first(/^From Everyday/)],
  'deleted-wallet': [tap('Close'), back, first(/^Deleted wallet/)],
  'new-wallet': [back, tap('Add wallet')],
  'currency-picker': [first(/^Currency/)],
  'new-transaction': [dismiss, tap('Close'), tap('Add transaction')],
  'wallet-picker': [first(/^Wallet,/)],
  'person-picker': [dismiss, first(/^Person,/)],
  'transaction-error': [dismiss, type('Amount', '1.2.3'), tap('Save')],
  people: [tap('Close'), tap('Discard'), tab('People')],
  debt: [first(/^Ana/)],
  'edit-debt': [tap('Edit')],
  'delete-debt': [tap('Close'), tap('Delete')],
  'edit-repayment': [dismiss, first(/^Repayment/)],
  'repayment-error': [dismiss, tap('Record repayment'), type('Amount', '500'), tap('Save')],
  'repay-in-full': [pick('Repay in full')],
  settled: [tap('Save')],
  'settled-debts': [back, pick('Settled')],
  'new-debt': [tap('Add debt')],
  overview: [tap('Close'), tab('Reports')],
  'drill-down': [first(/^Net,/)],
  filters: [back, tap('Filters')],
  'custom-period': [dismiss, pick('Custom')],
  'by-category': [dismiss, pick('Category')],
  category: [first(/^Groceries/)],
  'by-person': [back, pick('Person')],
  person: [first(/^Ana/)],
  'by-wallet': [back, pick('Wallet')],
  statement: [first(/^Cash at home/)],
  'statement-line': [first(/^Transfers/)],
  daily: [back, back, pick('Overview'), pick('Last 30 days')],
  settings: [tab('Settings')],
  rates: [first(/^Currency and rates/)],
  'edit-rate': [first(/^From /)],
  'rate-error': [dismiss, tap('Add GOLD-G rate'), tap('Save')],
  labels: [dismiss, back, first(/^Categories and people/)],
  'edit-label': [tap('Groceries')],
  'app-icon': [dismiss, back, first(/^App icon/)],
  backup: [back, first(/^Backup/)],
  sync: [back, first(/^Sync/)],
  premium: [back, first(/^Premium/)],
  codes: [tap('Close'), first(/^Codes and recovery/)],
  'home-again': [back, tab('Home')],
};

/** Reached only from the Home of a vault whose decoy is stale. */
export const TOP_UP_STOP = { 'top-up': [first(/missing days|top up/i)] };

export const LOCK_STOPS = { locked: [tap('Lock')], recovery: [tap('Forgot')] };

/** Waits until the page has stood still for a moment and nothing is loading. */
async function settle(page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const finish = () => resolve(watcher.disconnect());
        let timer = setTimeout(finish, 120);
        const watcher = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, 120);
        });
        watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Takes the pages through the stops in step, calling `look` at each. Returns the routes that were not visited. */
export async function tour(pages, stops, look) {
  const visited = new Set();
  for (const [name, steps] of Object.entries(stops)) {
    await Promise.all(
      pages.map(async (page) => {
        page.setDefaultTimeout(15_000);
        for (const step of steps) await step(page);
        await settle(page);
        visited.add(new URL(page.url()).pathname.replace(/[0-9a-f-]{36}/, '[id]'));
      }),
    );
    await look(name);
  }
  return readdirSync(join(__dirname, '../../../src/app'), { recursive: true })
    .filter((file) => /\.tsx$/.test(file) && !/(^|[\\/])[_+]/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`)
    .filter((route) => !visited.has(route));
}

export const treeOf = (page) => page.locator('body').ariaSnapshot();
