import { findTransactions } from '@/database/postings';
import type { Reader } from '@/database/reader';
import type { Draft, Transaction } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';

import { belongsToDebt, removalWithPhoto } from './transactions.service';

/** One write for them all. Returns the ids of those that `plan` had to leave as they are. */
async function changeEach(
  vault: OpenVault,
  ids: readonly string[],
  undo: string,
  plan: (transaction: Transaction, reader: Reader) => Draft[] | false,
): Promise<string[]> {
  const left: string[] = [];
  await vault.write(
    async (reader) =>
      (await findTransactions(reader, ids)).flatMap((transaction) => {
        const drafts = plan(transaction, reader);
        if (!drafts) left.push(transaction.id);
        return drafts || [];
      }),
    { undo },
  );
  return left;
}

const takesLabels = ({ direction, debtId, adjustment }: Transaction) =>
  direction !== 'transfer' && !debtId && !adjustment;

/** A category goes only to entries of its own kind, so that income never turns into a refund, nor the other way. */
export const setCategoryOf = (vault: OpenVault, ids: readonly string[], categoryId: string) =>
  changeEach(vault, ids, 'Category changed', (transaction, { catalog: { categories } }) => {
    const kind =
      transaction.direction === 'out'
        ? 'expense'
        : (categories.get(transaction.categoryId ?? '')?.kind ?? 'income');
    return (
      takesLabels(transaction) &&
      categories.get(categoryId)?.kind === kind && [{ ...transaction, categoryId }]
    );
  });

export const setPersonOf = (vault: OpenVault, ids: readonly string[], personId: string | null) =>
  changeEach(
    vault,
    ids,
    'Person changed',
    (transaction) => takesLabels(transaction) && [{ ...transaction, personId }],
  );

export const deleteTransactions = (vault: OpenVault, ids: readonly string[]) =>
  changeEach(
    vault,
    ids,
    'Deleted',
    (transaction, reader) => !belongsToDebt(reader, transaction) && removalWithPhoto(transaction),
  );
