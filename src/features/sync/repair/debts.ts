import { debtHistories } from '@/database/debts';
import type { Reader } from '@/database/reader';
import { toMoney } from '@/ledger/money';
import type { Draft } from '@/ledger/records';

import { changedSince, idsNamed } from './repair.repository';

/** A debt's amount and wallet are those of the money that moved, and its transactions name its person. */
export async function alignDebts(reader: Reader, since: number): Promise<Draft[]> {
  const { books, catalog } = reader;
  const paid = new Set(await idsNamed(books, 'debt', changedSince(since)));
  const touched = [...catalog.debts.values()].filter(
    ({ id }) => paid.has(id) || (books.index.changes.get(id)?.number ?? 0) > since,
  );
  if (touched.length === 0) return [];

  const drafts: Draft[] = [];
  for (const { debt, opening, repayments } of await debtHistories(reader, touched)) {
    const { amount = debt.principal, walletId = debt.walletId } = opening?.transaction ?? {};
    if (toMoney(amount) !== toMoney(debt.principal) || walletId !== debt.walletId)
      drafts.push({ ...debt, principal: amount, walletId });
    for (const { transaction } of opening ? [opening, ...repayments] : repayments)
      if (transaction.personId !== debt.personId) drafts.push({ ...transaction, personId: debt.personId });
  }
  return drafts;
}
