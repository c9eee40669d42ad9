import { cursorAfter, listPostings, type PostingCursor } from '@/database/postings';
import { type Reader, wholeHistory } from '@/database/reader';
import { photoRemoval } from '@/features/photos/photos.service';
import type { OnProgress } from '@/ledger/progress';
import { firstSavedAt, type Debt, type Draft, removal, type Transaction } from '@/ledger/records';
import { requireWallet } from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

const POSTINGS_PER_STEP = 5_000;
const LABEL = 'Deleting its transactions';

/** The wallet's own debts go with it. Others stay, with the repayments that it holds. */
export async function debtsAffected(
  reader: Reader,
  walletId: string,
): Promise<{ deleted: Debt[]; repaidHere: Debt[] }> {
  const payments = await listPostings(wholeHistory(reader), {
    walletIds: [walletId],
    flows: ['debtIn', 'debtOut'],
  });
  const debts = [...reader.catalog.debts.values()];
  const paid = new Set(payments.map(({ transaction }) => transaction.debtId));
  return {
    deleted: debts.filter((debt) => debt.walletId === walletId),
    repaidHere: debts.filter((debt) => debt.walletId !== walletId && paid.has(debt.id)),
  };
}

/** What a transaction did to a wallet other than the deleted one, as an adjustment there. */
export function farSide(transaction: Transaction, deletedId: string): Transaction {
  const { walletId, toWalletId, direction, amount, toAmount } = transaction;
  const adjustment: Transaction = {
    ...transaction,
    toWalletId: null,
    toAmount: null,
    debtId: null,
    debtAmount: null,
    adjustment: true,
    origin: 'deletedWallet',
  };
  if (walletId === deletedId && toWalletId) {
    return { ...adjustment, walletId: toWalletId, direction: 'in', amount: toAmount ?? amount };
  }
  return { ...adjustment, direction: direction === 'transfer' ? 'out' : direction };
}

export const carriedRepaymentId = (vault: OpenVault, id: string) => vault.derivedId('carried repayment', id);

/**
 * A repayment moves to its debt's own wallet, beside an adjustment that takes the money out again, so nobody owes it
 * twice and no balance changes. The loan is left alone: another device's edit of it could undo half of a split.
 */
function carriedOver(
  vault: OpenVault,
  repayment: Transaction,
  { walletId }: Debt,
): [Transaction, Transaction] {
  const carried: Transaction = {
    ...repayment,
    id: carriedRepaymentId(vault, repayment.id),
    walletId,
    amount: repayment.debtAmount ?? repayment.amount,
    debtAmount: null,
    note: null,
    receiptPhotoId: null,
    createdAt: firstSavedAt(repayment),
    origin: 'deletedWallet',
  };
  const direction = carried.direction === 'in' ? 'out' : 'in';
  const id = vault.derivedId('carried adjustment', repayment.id);
  return [carried, { ...farSide(carried, repayment.walletId), id, direction, personId: null }];
}

/** What becomes of a transaction of the deleted wallet, or of one of its debts. */
function remainsOf(
  vault: OpenVault,
  { catalog }: Reader,
  transaction: Transaction,
  deletedId: string,
): Draft[] {
  const { walletId, toWalletId, debtId, receiptPhotoId } = transaction;
  if (catalog.wallets.has((walletId === deletedId ? toWalletId : walletId) ?? ''))
    return [farSide(transaction, deletedId)];
  const gone = [removal(transaction), ...photoRemoval(receiptPhotoId)];
  const debt = catalog.debts.get(debtId ?? '');
  if (!debt || debt.walletId === deletedId) return gone;
  const [carried, adjustment] = carriedOver(vault, transaction, debt);
  return [carried, ...(catalog.wallets.has(debt.walletId) ? [adjustment] : []), ...gone];
}

async function planDeletion(vault: OpenVault, reader: Reader, id: string, report?: OnProgress) {
  const wallet = requireWallet(reader.catalog, id);
  const debts = [...reader.catalog.debts.values()].filter(({ walletId }) => walletId === id);
  const drafts = (await listPostings(reader, { debtIds: debts.map((debt) => debt.id) }))
    .filter(({ walletId }) => walletId !== id)
    .flatMap(({ transaction }) => remainsOf(vault, reader, transaction, id));

  for (let after: PostingCursor | null | undefined; after !== null;) {
    const page = await listPostings(reader, { walletIds: [id] }, { after, limit: POSTINGS_PER_STEP });
    for (const { transaction } of page) drafts.push(...remainsOf(vault, reader, transaction, id));
    const last = page[POSTINGS_PER_STEP - 1];
    after = last ? cursorAfter(last) : null;
    if (after) await report?.({ label: LABEL });
  }
  return [...drafts, ...debts.map(removal), ...photoRemoval(wallet.locationPhotoId), removal(wallet)];
}

/** Removes the wallet with its transactions, debts and photos. No other wallet's balance changes, nor what others owe. */
export const deleteWallet = (vault: OpenVault, id: string, report?: OnProgress) =>
  vault.write((reader) => planDeletion(vault, wholeHistory(reader), id, report), {
    async onProgress(fraction) {
      try {
        if (fraction < 1) await report?.({ label: LABEL, fraction });
      } catch (error) {
        // A lock closes the dialog too, but only Cancel takes the deletion back.
        if (!vault.signal.aborted) throw error;
      }
    },
  });
