import { debtBalances, type DebtEvent, debtEvents, debtHistories, debtSums } from '@/database/debts';
import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { compareDays, type Day, type DayRange, earlierOf, FIRST_DAY } from '@/ledger/calendar';
import { type Money, sum, toMoney } from '@/ledger/money';
import type { Debt } from '@/ledger/records';
import { currencyOf } from '@/ledger/wallet-rules';

import { eveOf } from './periods';
import type { Selection } from './selection';

/**
 * opening + earlier + loan + repayment + forgiven = closing. What is owed is positive whichever way the debt runs,
 * so the last two lines are negative. The four between are named for the kinds of `DebtEvent` that they add up.
 */
export const LOAN_LINES = [
  'opening',
  'earlier',
  'loan',
  'repayment',
  'forgiven',
  'closing',
  'overdue',
] as const;
export type LoanLine = (typeof LOAN_LINES)[number];

/** One debt within a period, in its own currency. `overdue` is as of the period's end, or today if that is sooner. */
export type Loan = { debt: Debt; currency: string } & Record<LoanLine, Money>;

/**
 * The debts that were unsettled at some time in the period. A wallet filter keeps the debts made from those
 * wallets, with their repayments into any wallet. What was owed at the start is a balance, and ignores the free window.
 */
export async function loansIn(reader: Reader, { walletIds, personIds, ...rest }: Selection): Promise<Loan[]> {
  const { catalog, today } = reader;
  const range = visibleRange(reader, rest.range);
  const eve = eveOf(range);
  const debts = [...catalog.debts.values()].filter(
    ({ walletId, personId }) =>
      (walletIds?.includes(walletId) ?? true) && (personIds?.includes(personId) ?? true),
  );
  const [before, within, forgiven] = await Promise.all([
    debtSums(reader, { range: { from: FIRST_DAY, to: eve } }),
    debtSums(reader, { range }),
    debtBalances(
      reader,
      debts.filter(({ forgivenOn }) => forgivenOn),
    ),
  ]);
  const writtenOff = new Map(forgiven.map((balance) => [balance.debt, balance.forgiven]));

  return debts.flatMap((debt) => {
    const [past, present] = [before.get(debt.id), within.get(debt.id)];
    const currency = currencyOf(catalog, debt.walletId) ?? present?.currency ?? past?.currency;
    if (!currency) return [];
    const row: Loan = {
      debt,
      currency,
      opening: past ? past.advanced - past.repaid : 0n,
      earlier: 0n,
      loan: present?.advanced ?? 0n,
      repayment: -(present?.repaid ?? 0n),
      forgiven: 0n,
      closing: 0n,
      overdue: 0n,
    };
    function enter(line: LoanLine, day: Day, owed: Money) {
      if (day <= range.to) row[day <= eve ? 'opening' : line] += owed;
    }
    if (debt.owedSince) enter('earlier', debt.owedSince, toMoney(debt.principal));
    if (debt.forgivenOn) enter('forgiven', debt.forgivenOn, -(writtenOff.get(debt) ?? 0n));
    row.closing = row.opening + row.earlier + row.loan + row.repayment + row.forgiven;
    if (debt.dueDate && debt.dueDate < earlierOf(range.to, today)) row.overdue = row.closing;
    return present || row.opening || row.earlier || row.forgiven ? row : [];
  });
}

/** For loans of one currency and one direction. */
export const loanTotal = (loans: readonly Loan[], line: LoanLine): Money =>
  sum(loans.map((loan) => loan[line]));

/** The events behind a line of a loan statement. */
export type OwedSelection = { debtIds: readonly string[]; range: DayRange; only?: DebtEvent['kind'] };

/** Sync can leave a debt with a second payment in its own direction, which `debtSums` counts as lent. */
const lineOf = ({ kind, owed }: DebtEvent) => (kind === 'repayment' && owed > 0n ? 'loan' : kind);

/** A line of a loan statement, taken apart: `carried` from before the free window, plus its events, is `value`. */
export async function readOwed(reader: Reader, { debtIds, range, only }: OwedSelection) {
  const { from } = visibleRange(reader, range);
  const debts = debtIds.flatMap((id) => reader.catalog.debts.get(id) ?? []);
  const all = (await debtHistories(reader, debts))
    .flatMap(debtEvents)
    .filter((event) => event.day >= range.from && event.day <= range.to && (!only || lineOf(event) === only))
    .sort((one, other) => compareDays(other.day, one.day));
  return {
    value: sum(all.map(({ owed }) => owed)),
    carried: from > range.from ? sum(all.filter(({ day }) => day < from).map(({ owed }) => owed)) : null,
    events: all.filter(({ day }) => day >= from),
  };
}
