import { type DebtEvent, debtEvents, debtHistories, type DebtSum, debtSums } from '@/database/debts';
import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { compareDays, type Day, type DayRange, earlierOf, FIRST_DAY } from '@/ledger/calendar';
import { type Money, sum, toMoney } from '@/ledger/money';
import type { Debt } from '@/ledger/records';
import { currencyOf } from '@/ledger/wallet-rules';

import { daysAfter, eveOf } from './periods';
import type { Selection } from './selection';

/**
 * The lines before `closing` add up to it. What is owed is positive whichever way the debt runs. Four lines are
 * named for the kinds of `DebtEvent` that they add up, and `ahead` is what is dated after a period that reaches today.
 */
export const LOAN_LINES = [
  'opening',
  'earlier',
  'loan',
  'repayment',
  'forgiven',
  'ahead',
  'closing',
  'overdue',
] as const;
export type LoanLine = (typeof LOAN_LINES)[number];

/** One debt within a period, in its own currency. `overdue` is as of the period's end, or today if that is sooner. */
export type Loan = { debt: Debt; currency: string } & Record<LoanLine, Money>;

const netOf = (moved?: DebtSum) => (moved ? moved.advanced - moved.repaid : 0n);

const remainderOf = (row: Loan) =>
  row.opening + row.earlier + row.loan + row.repayment + row.forgiven + row.ahead;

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
  const [before, within, after] = await Promise.all([
    debtSums(reader, { range: { from: FIRST_DAY, to: eve } }),
    debtSums(reader, { range }),
    debtSums(reader, { range: daysAfter(range) }),
  ]);

  const lineOn = (day: Day, line: LoanLine) => (day <= eve ? 'opening' : day <= range.to ? line : 'ahead');

  return debts.flatMap((debt) => {
    const [past, present] = [before.get(debt.id), within.get(debt.id)];
    const currency = currencyOf(catalog, debt.walletId) ?? present?.currency ?? past?.currency;
    if (!currency) return [];
    const row: Loan = {
      debt,
      currency,
      opening: netOf(past),
      earlier: 0n,
      loan: present?.advanced ?? 0n,
      repayment: -(present?.repaid ?? 0n),
      forgiven: 0n,
      ahead: netOf(after.get(debt.id)),
      closing: 0n,
      overdue: 0n,
    };
    if (debt.owedSince) row[lineOn(debt.owedSince, 'earlier')] += toMoney(debt.principal);
    if (debt.forgivenOn) row[lineOn(debt.forgivenOn, 'forgiven')] -= remainderOf(row);
    if (range.to < today) row.ahead = 0n;
    row.closing = remainderOf(row);
    if (debt.dueDate && debt.dueDate < earlierOf(range.to, today)) row.overdue = row.closing;
    return present || row.opening || row.earlier || row.forgiven || row.ahead ? row : [];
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
