import { listPostings } from '@/database/postings';
import { wholeHistory, type Reader } from '@/database/reader';
import { removal, type Debt, type Draft, type Transaction } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';

import { requireWallet } from './wallets.service';

const debtsOf = ({ catalog }: Reader, walletId: string) =>
  [...catalog.debts.values()].filter((debt) => debt.walletId === walletId);

/** The wallet's own debts go with it. Other debts lose the repayments that it holds, and so reopen. */
export async function debtsAffected(
  reader: Reader,
  walletId: string,
): Promise<{ deleted: Debt[]; reopened: Debt[] }> {
  const payments = await listPostings(wholeHistory(reader), {
    walletIds: [walletId],
    flows: ['debtIn', 'debtOut'],
  });
  const paid = new Set(payments.map(({ transaction }) => transaction.debtId));
  return {
    deleted: debtsOf(reader, walletId),
    reopened: [...reader.catalog.debts.values()].filter(
      (debt) => debt.walletId !== walletId && paid.has(debt.id),
    ),
  };
}

/** What a transaction did to a wallet other than the deleted one, as an adjustment there. */
function farSide(transaction: Transaction, deletedId: string): Transaction {
  const { walletId, toWalletId, direction, amount, toAmount } = transaction;
  const adjustment = { ...transaction, toWalletId: null, toAmount: null, debtId: null, adjustment: true };
  if (walletId === deletedId && toWalletId) {
    return { ...adjustment, walletId: toWalletId, direction: 'in', amount: toAmount ?? amount };
  }
  return { ...adjustment, direction: direction === 'transfer' ? 'out' : direction };
}

async function deletionOf(reader: Reader, id: string): Promise<Draft[]> {
  const { catalog } = reader;
  const wallet = requireWallet(catalog, id);
  const debts = debtsOf(reader, id);
  const postings = [
    ...(await listPostings(wholeHistory(reader), { walletIds: [id] })),
    ...(await listPostings(wholeHistory(reader), { debtIds: debts.map((debt) => debt.id) })).filter(
      ({ walletId }) => walletId !== id,
    ),
  ];
  const photoRemoval = (photoId: string | null) =>
    photoId ? [removal({ record: 'photo', id: photoId })] : [];

  return [
    ...postings.flatMap(({ transaction }): Draft[] => {
      const kept = farSide(transaction, id);
      const survives = kept.walletId !== id && catalog.wallets.has(kept.walletId);
      return survives ? [kept] : [removal(transaction), ...photoRemoval(transaction.receiptPhotoId)];
    }),
    ...debts.map(removal),
    ...photoRemoval(wallet.locationPhotoId),
    removal(wallet),
  ];
}

/** Removes the wallet with its transactions, debts and photos. No other wallet's balance changes. */
export const deleteWallet = (vault: OpenVault, id: string) =>
  vault.write((reader) => deletionOf(reader, id), { scrub: true });
