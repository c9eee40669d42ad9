import { type DebtHistory, debtHistory, owedFor } from '@/database/debts';
import { listPostings } from '@/database/postings';
import { type Reader, wholeHistory } from '@/database/reader';
import { type Day, dayAt } from '@/ledger/calendar';
import { placesProblem } from '@/ledger/currency';
import { type Money, toDecimal, toMoney } from '@/ledger/money';
import { type Debt, type Draft, removal, type Transaction, transactionSchema } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { requireFit, requireWalletInUse } from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

export type DebtInput = Pick<Debt, 'personId' | 'direction' | 'walletId' | 'dueDate' | 'note'> & {
  amount: string;
  /** Null keeps the stored date, which the free window may hide. */
  date: Day | null;
};

export type RepaymentInput = Pick<Transaction, 'walletId' | 'date' | 'note'> & {
  /** Null repays whatever remains. */
  amount: string | null;
};

const UNUSED = {
  toWalletId: null,
  toAmount: null,
  categoryId: null,
  receiptPhotoId: null,
  adjustment: false,
};

async function existing(reader: Reader, id: string): Promise<DebtHistory> {
  const history = await debtHistory(reader, id);
  if (!history) throw new Refusal('This debt has been deleted.');
  return history;
}

/** The wallet's currency. The wallet that a record already uses may stay, though archived or deleted since. */
function currencyOfChoice({ catalog }: Reader, walletId: string, usedId?: string): string | undefined {
  const wallet =
    walletId === usedId ? catalog.wallets.get(walletId) : requireWalletInUse(catalog, walletId, 'walletId');
  return wallet?.currency;
}

function checkedAmount(amount: string, currency: string | undefined): Money {
  if (!transactionSchema.shape.amount.safeParse(amount).success)
    throw new Refusal('Enter an amount above zero.', 'amount');
  if (currency) requireFit(amount, currency, 'amount');
  return toMoney(amount);
}

function assertFitsRepayments(before: DebtHistory, input: DebtInput, currency: string | undefined) {
  const first = before.repayments.at(-1)?.transaction;
  if (!first) return;
  if (input.direction !== before.debt.direction)
    throw new Refusal('A debt with repayments cannot change direction.');
  if (currency && before.currency && currency !== before.currency)
    throw new Refusal(
      `Its repayments are in ${before.currency}. Choose a wallet in that currency.`,
      'walletId',
    );
  // An overpaid debt can still be edited, as long as that does not make it worse.
  const principal = toMoney(input.amount);
  if (principal < before.repaid && principal < toMoney(before.debt.principal))
    throw new Refusal('That is less than has been repaid.', 'amount');
  if (input.date && input.date > first.date && input.date !== before.opening?.transaction.date)
    throw new Refusal('Choose a date on or before the first repayment.', 'date');
}

/** Adds a debt, or changes the one with `id`, together with the transaction that starts it. */
export async function saveDebt(vault: OpenVault, input: DebtInput, id?: string): Promise<string> {
  const debtId = id ?? vault.newId();
  const { personId, direction, walletId, dueDate, amount } = input;
  const note = input.note?.trim() || null;
  await vault.write(async (reader) => {
    const before = id ? await existing(reader, id) : undefined;
    if (personId !== before?.debt.personId && !reader.catalog.people.has(personId))
      throw new Refusal('Choose a person.', 'personId');
    const currency = currencyOfChoice(reader, walletId, before?.debt.walletId);
    checkedAmount(amount, currency);
    if (before) assertFitsRepayments(before, input, currency);
    const createdAt = before?.debt.createdAt ?? vault.device.clock.now();
    const date = input.date ?? before?.opening?.transaction.date ?? dayAt(createdAt);
    if (dueDate && dueDate < date)
      throw new Refusal('The due date is before the date of the loan.', 'dueDate');

    const common = { personId, walletId, note };
    return [
      { record: 'debt', id: debtId, ...common, direction, principal: amount, dueDate, createdAt },
      {
        record: 'transaction',
        id: before?.opening?.transaction.id ?? vault.newId(),
        ...UNUSED,
        ...common,
        direction: direction === 'lent' ? 'out' : 'in',
        amount,
        date,
        debtId,
      },
      ...(before?.repayments ?? [])
        .filter(({ transaction }) => transaction.personId !== personId)
        .map(({ transaction }): Draft => ({ ...transaction, personId })),
    ];
  });
  return debtId;
}

/** The most that a new repayment may be, or the one with `id`. */
export function repayable({ debt, remaining, repayments }: DebtHistory, id?: string): Money {
  const replaced = repayments.find(({ transaction }) => transaction.id === id);
  return remaining - owedFor(debt, replaced?.amount ?? 0n);
}

/** Records a repayment, or changes the one with `id`. */
export const saveRepayment = (vault: OpenVault, debtId: string, input: RepaymentInput, id?: string) =>
  vault.write(async (reader) => {
    const history = await existing(reader, debtId);
    const before = history.repayments.find(({ transaction }) => transaction.id === id)?.transaction;
    if (id && !before) throw new Refusal('This repayment has been deleted.');
    const currency = currencyOfChoice(reader, input.walletId, before?.walletId);
    if (currency && history.currency && currency !== history.currency)
      throw new Refusal(`Choose a wallet in ${history.currency}.`, 'walletId');

    const most = repayable(history, id);
    if (input.amount === null && most <= 0n) throw new Refusal('Nothing remains to be repaid.');
    const amount = input.amount ?? toDecimal(most);
    // In full, the form has no amount field to put a message beside.
    if (input.amount === null && currency && placesProblem(amount, currency))
      throw new Refusal('What remains does not fit that currency. Choose another wallet.', 'walletId');
    const paid = checkedAmount(amount, currency);
    // A repayment of an overpaid debt may stay as it is, or shrink.
    if (paid > most && paid > toMoney(before?.amount ?? '0'))
      throw new Refusal('That is more than remains to be repaid.', 'amount');
    if (input.date !== before?.date && input.date < (history.opening?.transaction.date ?? ''))
      throw new Refusal('A repayment cannot be dated before the loan.', 'date');

    return [
      {
        record: 'transaction',
        id: id ?? vault.newId(),
        ...UNUSED,
        walletId: input.walletId,
        direction: history.debt.direction === 'lent' ? 'in' : 'out',
        amount,
        date: input.date,
        note: input.note?.trim() || null,
        personId: history.debt.personId,
        debtId,
      },
    ];
  });

export const deleteRepayment = (vault: OpenVault, id: string) =>
  vault.write(() => [removal({ record: 'transaction', id })]);

/** Its transactions go with it, so its wallets stand as if it had never been. */
export const deleteDebt = (vault: OpenVault, id: string) =>
  vault.write(
    async (reader) => [
      removal({ record: 'debt', id }),
      ...(await listPostings(wholeHistory(reader), { debtIds: [id] })).map(({ transaction }) =>
        removal(transaction),
      ),
    ],
    { scrub: true },
  );
