import { type DebtBalance, type DebtHistory, owedBy } from '@/database/debts';
import type { Reader } from '@/database/reader';
import type { Day } from '@/ledger/calendar';
import { placesOf, placesProblem } from '@/ledger/currency';
import { type Money, toDecimal } from '@/ledger/money';
import type { Debt, Draft, Transaction } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { currencyOf, requireNotAhead } from '@/ledger/wallet-rules';

import { askAgain, checkedAmount, currenciesDiffer, currencyOfChoice, DEBT_TRANSACTION } from './debt-rules';
import { apportion, splitPayment, totalRemaining } from './payment-split';

export type RepaymentInput = Pick<Transaction, 'walletId' | 'date' | 'note'> & {
  /** In the debt's currency. Null repays whatever remains. */
  amount: string | null;
  /** What moved, where the wallet has another currency. It is ignored otherwise. */
  walletAmount?: string;
};

export const blankRepayment = (today: Day): Required<RepaymentInput> => ({
  walletId: '',
  date: today,
  note: '',
  amount: '',
  walletAmount: '',
});

export const repaymentAsInput = ({ walletId, date, note, amount, debtAmount }: Transaction) => ({
  walletId,
  date,
  note: note ?? '',
  amount: debtAmount ?? amount,
  walletAmount: debtAmount ? amount : '',
});

/** The most that a new repayment may be, or the one with `id`. */
export function repayable({ debt, remaining, forgiven, repayments }: DebtHistory, id?: string): Money {
  const replaced = repayments.find(({ transaction }) => transaction.id === id);
  return replaced ? remaining + forgiven - owedBy(debt, replaced) : remaining;
}

/** `moved` is null unless the wallet has another currency than the debt. */
type Amounts = { counted: Money; moved: Money | null };

function amountsOf(input: RepaymentInput, most: Money, owedIn: string | null, paidIn?: string): Amounts {
  if (input.amount === null && most <= 0n) throw new Refusal('Nothing remains to be repaid.');
  // In full, the form has no amount field to put a message beside.
  if (input.amount === null && !owedIn && paidIn && placesProblem(toDecimal(most), paidIn))
    throw new Refusal('What remains does not fit that currency. Choose another wallet.', 'walletId');
  const counted = input.amount === null ? most : checkedAmount(input.amount, owedIn ?? paidIn, 'amount');
  if (!currenciesDiffer(owedIn, paidIn)) return { counted, moved: null };
  if (!input.walletAmount) throw askAgain('walletAmount', paidIn);
  return { counted, moved: checkedAmount(input.walletAmount, paidIn, 'walletAmount') };
}

const tooMuch = () => new Refusal('That is more than remains to be repaid.', 'amount');

const draftOf = (id: string, debt: Debt, input: RepaymentInput, { counted, moved }: Amounts): Draft => ({
  ...DEBT_TRANSACTION,
  id,
  walletId: input.walletId,
  direction: debt.direction === 'lent' ? 'in' : 'out',
  amount: toDecimal(moved ?? counted),
  debtAmount: moved === null ? null : toDecimal(counted),
  date: input.date,
  note: input.note?.trim() || null,
  personId: debt.personId,
  debtId: debt.id,
});

/** A repayment of one debt, which replaces the one with that id if there is one. */
export function planRepayment(
  { catalog, today }: Reader,
  history: DebtHistory,
  change: Partial<RepaymentInput>,
  id: string,
): Draft {
  const { debt, opening, repayments } = history;
  const replaced = repayments.find(({ transaction }) => transaction.id === id);
  const stored = replaced && repaymentAsInput(replaced.transaction);
  const input = { ...(stored ?? blankRepayment(today)), ...change };
  const paidIn = currencyOfChoice(catalog, input.walletId, stored?.walletId);
  if (currenciesDiffer(paidIn, currencyOf(catalog, stored?.walletId ?? null)))
    input.walletAmount = change.walletAmount ?? '';
  // What moved would be lost with no currency to hold it.
  if (!paidIn && input.walletAmount) throw new Refusal('Choose a wallet.', 'walletId');

  const most = repayable(history, id);
  const amounts = amountsOf(input, most, history.currency, paidIn);
  // A repayment of an overpaid debt may stay as it is, or shrink.
  if (amounts.counted > most && amounts.counted > (replaced ? -owedBy(debt, replaced) : 0n)) throw tooMuch();
  if (input.date !== stored?.date) {
    requireNotAhead(input.date, today, 'date');
    if (input.date < (debt.owedSince ?? opening?.transaction.date ?? ''))
      throw new Refusal('A repayment cannot be dated before the loan.', 'date');
    if (debt.forgivenOn && input.date > debt.forgivenOn)
      throw new Refusal('Choose a date on or before the day it was forgiven.', 'date');
  }
  return draftOf(id, debt, input, amounts);
}

/** One payment as a repayment of each debt that it reaches. The debts come from `payableDebts`. */
export function planPayment(
  { catalog, today }: Reader,
  debts: readonly DebtBalance[],
  input: RepaymentInput,
  newId: () => string,
): Draft[] {
  requireNotAhead(input.date, today, 'date');
  if (!debts[0]) throw new Refusal('Nothing that is still owed had been lent by that day.', 'date');
  const paidIn = currencyOfChoice(catalog, input.walletId) ?? '';
  const most = totalRemaining(debts);
  const { counted, moved } = amountsOf(input, most, debts[0].currency, paidIn);
  if (counted > most) throw tooMuch();

  const reached = splitPayment(debts, counted).filter(({ share }) => share > 0n);
  const weights = reached.map(({ share }) => share);
  const parts = moved === null ? [] : apportion(moved, weights, placesOf(paidIn));
  if (!parts) throw new Refusal('That is too little to divide among these debts.', 'walletAmount');
  return reached.map(({ balance, share }, at) =>
    draftOf(newId(), balance.debt, input, { counted: share, moved: parts[at] ?? null }),
  );
}
