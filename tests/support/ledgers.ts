import { randomUUID } from 'node:crypto';

import { dayAt, shiftDay } from '@/ledger/calendar';

export const TODAY = dayAt(Date.now());
export const daysAgo = (count) => shiftDay(TODAY, -count);

export const aWallet = (more = {}) => ({
  id: randomUUID(),
  name: 'Cash',
  type: 'cash',
  currency: 'USD',
  openingBalance: '0',
  ...more,
});
export const aCategory = (name, kind = 'expense') => ({ id: randomUUID(), name, kind });
export const aPerson = (name) => ({ id: randomUUID(), name });

export const anEntry = (wallet, direction, amount, more = {}) => ({
  id: randomUUID(),
  walletId: wallet.id,
  direction,
  amount,
  date: TODAY,
  ...more,
});

/** A debt and the transaction that starts it. */
export function aLoan(wallet, person, direction, principal, { date = TODAY, ...more } = {}) {
  const debt = { id: randomUUID(), walletId: wallet.id, personId: person.id, direction, principal, ...more };
  const link = { debtId: debt.id, personId: person.id, date };
  return { debt, entry: anEntry(wallet, direction === 'lent' ? 'out' : 'in', principal, link) };
}

/** Loans to Ana from one wallet, each due that many days from today. */
export function loansDueIn(...days) {
  const [wallet, ana] = [aWallet(), aPerson('Ana')];
  const loans = days.map((count) => aLoan(wallet, ana, 'lent', '200', { dueDate: daysAgo(-count) }));
  return aLedger({
    wallets: [wallet],
    people: [ana],
    debts: loans.map(({ debt }) => debt),
    transactions: loans.map(({ entry }) => entry),
  });
}

export const aLedger = (more = {}) => ({ baseCurrency: 'USD', today: TODAY, ...more });
