import { listPostings } from '@/database/postings';
import { wholeHistory, type Reader } from '@/database/reader';
import { photoRemoval } from '@/features/photos/photos.service';
import { magnitude, sum, toDecimal, toMoney } from '@/ledger/money';
import { removal, type Debt, type Draft, type Transaction } from '@/ledger/records';
import { requireWallet } from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

/** The wallet's own debts go with it. Other debts shrink by the repayments that it holds. */
export async function debtsAffected(
  reader: Reader,
  walletId: string,
): Promise<{ deleted: Debt[]; reduced: Debt[] }> {
  const payments = await listPostings(wholeHistory(reader), {
    walletIds: [walletId],
    flows: ['debtIn', 'debtOut'],
  });
  const debts = [...reader.catalog.debts.values()];
  const paid = new Set(payments.map(({ transaction }) => transaction.debtId));
  return {
    deleted: debts.filter((debt) => debt.walletId === walletId),
    reduced: debts.filter((debt) => debt.walletId !== walletId && paid.has(debt.id)),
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

/** What was repaid into the deleted wallet leaves the loan and becomes an adjustment, so nobody owes it again. */
async function withoutRepaid(
  reader: Reader,
  debt: Debt,
  deletedId: string,
  newId: () => string,
): Promise<Draft[]> {
  const postings = await listPostings(wholeHistory(reader), { debtIds: [debt.id] });
  const repaid = magnitude(
    sum(postings.filter(({ walletId }) => walletId === deletedId).map(({ amount }) => amount)),
  );
  const kept = postings
    .filter(({ walletId }) => walletId !== deletedId)
    .map(({ transaction }) => transaction);
  const loan = kept.find(({ direction }) => direction === (debt.direction === 'lent' ? 'out' : 'in'));
  if (!loan || toMoney(loan.amount) <= repaid) {
    return [removal(debt), ...kept.map((transaction) => farSide(transaction, deletedId))];
  }
  const principal = toDecimal(toMoney(loan.amount) - repaid);
  return [
    { ...debt, principal },
    { ...loan, amount: principal },
    { ...farSide(loan, deletedId), id: newId(), amount: toDecimal(repaid) },
  ];
}

async function deletionOf(reader: Reader, id: string, newId: () => string): Promise<Draft[]> {
  const { catalog } = reader;
  const wallet = requireWallet(catalog, id);
  const { deleted: debts, reduced } = await debtsAffected(reader, id);
  const postings = [
    ...(await listPostings(wholeHistory(reader), { walletIds: [id] })),
    ...(await listPostings(wholeHistory(reader), { debtIds: debts.map((debt) => debt.id) })).filter(
      ({ walletId }) => walletId !== id,
    ),
  ];

  return [
    ...postings.flatMap(({ transaction }): Draft[] => {
      const kept = farSide(transaction, id);
      const survives = kept.walletId !== id && catalog.wallets.has(kept.walletId);
      return survives ? [kept] : [removal(transaction), ...photoRemoval(transaction.receiptPhotoId)];
    }),
    ...debts.map(removal),
    ...(await Promise.all(reduced.map((debt) => withoutRepaid(reader, debt, id, newId)))).flat(),
    ...photoRemoval(wallet.locationPhotoId),
    removal(wallet),
  ];
}

/** Removes the wallet with its transactions, debts and photos. No other wallet's balance changes. */
export const deleteWallet = (vault: OpenVault, id: string) =>
  vault.write((reader) => deletionOf(reader, id, vault.newId), { scrub: true });
