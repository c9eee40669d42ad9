import { findTransactions } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { photoRemoval, planPhoto, type PhotoChange } from '@/features/photos/photos.service';
import { codeText } from '@/ledger/currency';
import { removal, type Draft, type Transaction } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import {
  currencyOf,
  requireFit,
  requireNotAhead,
  requireWallet,
  requireWalletInUse,
} from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

/** Fields that do not apply to the direction are ignored, so a form may keep them while it changes. */
export type TransactionInput = Pick<
  Transaction,
  | 'direction'
  | 'amount'
  | 'walletId'
  | 'date'
  | 'toWalletId'
  | 'toAmount'
  | 'categoryId'
  | 'personId'
  | 'note'
> & { photo: PhotoChange };

/** A loan's transactions change through its debt. */
export const belongsToDebt = ({ catalog }: Reader, { debtId }: Transaction) =>
  catalog.debts.has(debtId ?? '');

async function requireEditable(reader: Reader, id: string): Promise<Transaction> {
  const [transaction] = await findTransactions(reader, [id]);
  if (!transaction) throw new Refusal('This transaction has been deleted.');
  if (belongsToDebt(reader, transaction)) throw new Refusal('Change this through its debt.');
  return transaction;
}

function draftOf(
  { catalog, today }: Reader,
  given: Partial<TransactionInput>,
  id: string,
  before: Transaction | null,
): Draft<Transaction> {
  const input = { ...before, ...given };
  const { direction = 'out', amount = '', date = today } = input;
  requireNotAhead(date, today, 'date', before?.date);

  function side(walletField: 'walletId' | 'toWalletId', amountField: 'amount' | 'toAmount') {
    const walletId = input[walletField] ?? null;
    // An archived wallet keeps the transactions it has, and they can still be corrected.
    const already = before && [before.walletId, before.toWalletId].includes(walletId);
    const wallet = (already ? requireWallet : requireWalletInUse)(catalog, walletId, walletField);
    const typedIn =
      before?.[amountField] && !(amountField in given) && currencyOf(catalog, before[walletField]);
    return { ...wallet, amount: typedIn && typedIn !== wallet.currency ? null : input[amountField] };
  }
  const from = side('walletId', 'amount');
  if (from.amount === null) throw new Refusal(`Enter the amount in ${codeText(from.currency)}.`, 'amount');
  requireFit(amount, from.currency, 'amount');

  const to = direction === 'transfer' ? side('toWalletId', 'toAmount') : null;
  if (to?.id === from.id) throw new Refusal('Choose two different wallets.', 'toWalletId');
  const crosses = to !== null && to.currency !== from.currency;
  const toAmount = (crosses && to.amount) || null;
  if (crosses && !toAmount) throw new Refusal('Enter the amount received.', 'toAmount');
  if (to && toAmount) requireFit(toAmount, to.currency, 'toAmount');

  // A loan whose debt another device has deleted must not turn into income or spending.
  const adjustment = !to && Boolean(before?.adjustment || before?.debtId);
  const category = to || adjustment ? undefined : catalog.categories.get(input.categoryId ?? '');
  const sameMoney =
    before?.amount === amount && before.direction === direction && before.walletId === from.id;
  return {
    record: 'transaction',
    id,
    direction,
    amount,
    date,
    walletId: from.id,
    toWalletId: to?.id ?? null,
    toAmount,
    // Money in may have a spending category, which makes it a refund.
    categoryId: category && (direction === 'in' || category.kind === 'expense') ? category.id : null,
    personId: to ? null : (input.personId ?? null),
    note: input.note?.trim() || null,
    receiptPhotoId: before?.receiptPhotoId ?? null,
    debtId: null,
    debtAmount: null,
    adjustment,
    balanceSet: sameMoney ? before.balanceSet : null,
  };
}

/** Adds a transaction, or with `id` changes the given fields of one. Returns its id. */
export async function saveTransaction(
  vault: OpenVault,
  input: Partial<TransactionInput>,
  id?: string,
): Promise<string> {
  const ownerId = id ?? vault.newId();
  await vault.write(
    async (reader) => {
      const draft = draftOf(reader, input, ownerId, id ? await requireEditable(reader, id) : null);
      const photo = planPhoto(vault, reader, { kind: 'receipt', ownerId }, draft.receiptPhotoId, input.photo);
      return Object.keys(input).length === 0 ? [] : [...photo.drafts, { ...draft, receiptPhotoId: photo.id }];
    },
    { undo: 'Saved' },
  );
  return ownerId;
}

export const removalWithPhoto = (transaction: Transaction) => [
  removal(transaction),
  ...photoRemoval(transaction.receiptPhotoId),
];

export const deleteTransaction = (vault: OpenVault, id: string) =>
  vault.write(async (reader) => removalWithPhoto(await requireEditable(reader, id)), { undo: 'Deleted' });
