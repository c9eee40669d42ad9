import { findTransaction } from '@/database/postings';
import { wholeHistory, type Reader } from '@/database/reader';
import { photoRemoval, planPhoto, type PhotoChange } from '@/features/photos/photos.service';
import { removal, type Draft, type Transaction } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { requireFit, requireWallet, requireWalletInUse } from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

/** Fields that do not apply to the direction are ignored, so a form may keep them while it changes. */
export type TransactionInput = Pick<Transaction, 'direction' | 'amount' | 'walletId' | 'date'> &
  Partial<Pick<Transaction, 'toWalletId' | 'toAmount' | 'categoryId' | 'personId' | 'note'>> & {
    photo?: PhotoChange;
  };

export const categoryKindOf = (direction: Transaction['direction']) =>
  direction === 'in' ? 'income' : 'expense';

async function requireEditable(reader: Reader, id: string): Promise<Transaction> {
  const transaction = await findTransaction(wholeHistory(reader), id);
  if (!transaction) throw new Refusal('This transaction has been deleted.');
  if (reader.catalog.debts.has(transaction.debtId ?? '')) throw new Refusal('Change this through its debt.');
  return transaction;
}

function draftOf(
  { catalog }: Reader,
  input: TransactionInput,
  id: string,
  before: Transaction | null,
): Draft<Transaction> {
  const { direction, amount, date } = input;
  // An archived wallet keeps the transactions it has, and they can still be corrected.
  const walletFor = (field: 'walletId' | 'toWalletId') => {
    const walletId = input[field] ?? null;
    const already = before && [before.walletId, before.toWalletId].includes(walletId);
    return (already ? requireWallet : requireWalletInUse)(catalog, walletId, field);
  };

  const from = walletFor('walletId');
  requireFit(amount, from.currency, 'amount');
  const to = direction === 'transfer' ? walletFor('toWalletId') : null;
  if (to?.id === from.id) throw new Refusal('Choose two different wallets.', 'toWalletId');
  const crosses = to !== null && to.currency !== from.currency;
  const toAmount = (crosses && input.toAmount) || null;
  if (crosses && !toAmount) throw new Refusal('Enter the amount received.', 'toAmount');
  if (to && toAmount) requireFit(toAmount, to.currency, 'toAmount');

  // A loan whose debt another device has deleted must not turn into income or spending.
  const adjustment = !to && Boolean(before?.adjustment || before?.debtId);
  const category = to || adjustment ? undefined : catalog.categories.get(input.categoryId ?? '');
  return {
    record: 'transaction',
    id,
    direction,
    amount,
    date,
    walletId: from.id,
    toWalletId: to?.id ?? null,
    toAmount,
    categoryId: category?.kind === categoryKindOf(direction) ? category.id : null,
    personId: to ? null : (input.personId ?? null),
    note: input.note?.trim() || null,
    receiptPhotoId: before?.receiptPhotoId ?? null,
    debtId: null,
    adjustment,
  };
}

/** Adds a transaction, or with `id` changes one. Returns its id. */
export async function saveTransaction(
  vault: OpenVault,
  input: TransactionInput,
  id?: string,
): Promise<string> {
  const transactionId = id ?? vault.newId();
  await vault.write(async (reader) => {
    const draft = draftOf(reader, input, transactionId, id ? await requireEditable(reader, id) : null);
    const photo = planPhoto(
      vault,
      reader,
      { kind: 'receipt', ownerId: transactionId },
      draft.receiptPhotoId,
      input.photo,
    );
    return [...photo.drafts, { ...draft, receiptPhotoId: photo.id }];
  });
  return transactionId;
}

export const deleteTransaction = (vault: OpenVault, id: string) =>
  vault.write(async (reader) => {
    const transaction = await requireEditable(reader, id);
    return [removal(transaction), ...photoRemoval(transaction.receiptPhotoId)];
  });
