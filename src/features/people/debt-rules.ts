import { type DebtHistory, debtHistory } from '@/database/debts';
import type { Reader } from '@/database/reader';
import type { Catalog } from '@/ledger/catalog';
import { codeText } from '@/ledger/currency';
import { type Money, toMoney } from '@/ledger/money';
import { type Debt, transactionSchema } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { currencyOf, requireFit, requireWalletInUse } from '@/ledger/wallet-rules';

/** What every loan and repayment has in common. */
export const DEBT_TRANSACTION = {
  record: 'transaction',
  toWalletId: null,
  toAmount: null,
  categoryId: null,
  receiptPhotoId: null,
  adjustment: false,
} as const;

export async function requireDebt(reader: Reader, id: string): Promise<DebtHistory> {
  const history = await debtHistory(reader, id);
  if (!history) throw new Refusal('This debt has been deleted.');
  return history;
}

/** Release 1.0 let the person of a settled debt be deleted. It must not come to be owed by no one. */
export function requireNamed({ people }: Catalog, debt: Debt | undefined): void {
  if (debt && !people.has(debt.personId)) throw new Refusal('First edit this debt, and choose its person.');
}

/** The wallet's currency. The wallet that a record already uses may stay, though archived or deleted since. */
export function currencyOfChoice(catalog: Catalog, walletId: string, usedId?: string): string | undefined {
  return walletId === usedId
    ? currencyOf(catalog, walletId)
    : requireWalletInUse(catalog, walletId, 'walletId').currency;
}

/** A currency that is no longer known differs from none. */
export const currenciesDiffer = (one?: string | null, other?: string | null): boolean =>
  Boolean(one && other && one !== other);

/** A number never changes its currency by itself. */
export const askAgain = (field: string, currency = '') =>
  new Refusal(`Enter the amount in ${codeText(currency)}.`, field);

export function checkedAmount(amount: string, currency: string | null | undefined, field: string): Money {
  if (!transactionSchema.shape.amount.safeParse(amount).success)
    throw new Refusal('Enter an amount above zero.', field);
  if (currency) requireFit(amount, currency, field);
  return toMoney(amount);
}
