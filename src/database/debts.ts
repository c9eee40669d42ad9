import { sql } from 'drizzle-orm';

import { type Day, type DayRange, FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { type Flow, FLOWS } from '@/ledger/flows';
import { magnitude, type Money, toMoney } from '@/ledger/money';
import type { Debt } from '@/ledger/records';
import { currencyOf } from '@/ledger/wallet-rules';

import { fromLimbs, type Limbs, selectRows, unpackDate } from './columns';
import { dateWithin, matching } from './posting-filter';
import type { Posting } from './posting-rows';
import { listPostings } from './postings';
import { type Reader, wholeHistory } from './reader';
import { postings } from './schema';

/** The flow of the transaction that starts a debt. Its repayments run the other way. */
export const openingFlow = ({ direction }: Pick<Debt, 'direction'>): Flow =>
  direction === 'lent' ? 'debtOut' : 'debtIn';

/** What a posting adds to its debt, in the debt's currency. A repayment is below zero. */
export function owedBy(debt: Debt, { flow, transaction }: Posting): Money {
  const counted = toMoney(transaction.debtAmount ?? transaction.amount);
  return flow === openingFlow(debt) ? counted : -counted;
}

/** A debt's transactions, added up in its own currency. */
export type DebtSum = {
  advanced: Money;
  repaid: Money;
  /** Packed. */
  firstDate: number;
  lastDate: number;
  /** That of a wallet which they moved without converting. */
  currency: string | undefined;
};

type PaymentRow = [
  debt: number,
  flow: number,
  wallet: number,
  debtAmount: string | null,
  date: number,
  ...Limbs,
];

/** By the id of each live debt with a transaction in the range. It ignores the free window. */
export async function debtSums(
  reader: Reader,
  { range = { from: FIRST_DAY, to: LAST_DAY }, only }: { range?: DayRange; only?: readonly Debt[] } = {},
): Promise<Map<string, DebtSum>> {
  const { books, catalog } = reader;
  const sums = new Map<string, DebtSum>();
  // SQLite reduces an empty list to false, and then cannot use the index that it is told to.
  if (only?.length === 0) return sums;
  // The index answers alone. A debt has so few transactions that grouping them would cost more than it saves.
  const rows = await selectRows<PaymentRow>(
    books.db,
    sql`debt, flow, wallet, rest ->> 'debtAmount', date, l0, l1, l2, l3`,
    sql`${postings} INDEXED BY postings_by_debt
        WHERE debt > 0 AND ${dateWithin(range)} AND ${matching(reader, { debtIds: only?.map(({ id }) => id) })}`,
  );
  for (const [ref, flow, wallet, debtAmount, date, l0, l1, l2, l3] of rows) {
    const debt = catalog.debts.get(books.index.idOf(ref) ?? '');
    if (!debt) continue;
    let total = sums.get(debt.id);
    if (!total)
      sums.set(
        debt.id,
        (total = { advanced: 0n, repaid: 0n, firstDate: date, lastDate: date, currency: undefined }),
      );
    const counted = debtAmount ? toMoney(debtAmount) : magnitude(fromLimbs(l0, l1, l2, l3));
    if (FLOWS[flow] === openingFlow(debt)) total.advanced += counted;
    else total.repaid += counted;
    total.firstDate = Math.min(total.firstDate, date);
    total.lastDate = Math.max(total.lastDate, date);
    if (!debtAmount) total.currency ??= currencyOf(catalog, books.index.idOf(wallet));
  }
  return sums;
}

/** `principal` − `repaid` − `forgiven` = `remaining`, all in the debt's currency. */
export type DebtBalance = {
  debt: Debt;
  /** Null once every wallet in that currency that it touched has been deleted on another device. */
  currency: string | null;
  principal: Money;
  repaid: Money;
  forgiven: Money;
  /** Below zero when two devices each recorded the same repayment while offline. */
  remaining: Money;
  status: 'open' | 'overdue' | 'settled';
  /** The days of its first and latest events; null if it has none. */
  firstDay: Day | null;
  lastDay: Day | null;
};

function balanceFrom({ catalog, today }: Reader, debt: Debt, moved?: DebtSum): DebtBalance {
  const principal = (debt.owedSince ? toMoney(debt.principal) : 0n) + (moved?.advanced ?? 0n);
  const repaid = moved?.repaid ?? 0n;
  const forgiven = debt.forgivenOn ? principal - repaid : 0n;
  const remaining = principal - repaid - forgiven;
  const late = debt.dueDate !== null && debt.dueDate < today;
  const paidOn = moved ? [moved.firstDate, moved.lastDate].map(unpackDate) : [];
  const days = [debt.owedSince, ...paidOn, debt.forgivenOn].filter(Boolean).sort();
  return {
    debt,
    currency: currencyOf(catalog, debt.walletId) ?? moved?.currency ?? null,
    principal,
    repaid,
    forgiven,
    remaining,
    status: remaining === 0n ? 'settled' : late ? 'overdue' : 'open',
    firstDay: days[0] ?? null,
    lastDay: days.at(-1) ?? null,
  };
}

/** Every live debt, oldest first, or only those asked for. It ignores the free window. */
export async function debtBalances(reader: Reader, only?: readonly Debt[]): Promise<DebtBalance[]> {
  const sums = await debtSums(reader, { only });
  return (only ?? [...reader.catalog.debts.values()]).map((debt) =>
    balanceFrom(reader, debt, sums.get(debt.id)),
  );
}

/** Open or settled, oldest first. */
export const debtsWith = ({ debts }: Catalog, personId: string): Debt[] =>
  [...debts.values()].filter((debt) => debt.personId === personId);

export type DebtHistory = DebtBalance & {
  /** Missing for an earlier debt, or if another device deleted it. */
  opening: Posting | undefined;
  /** Newest first. */
  repayments: Posting[];
};

/** Debts with all of their transactions, whatever the free window. */
export async function debtHistories(reader: Reader, debts: readonly Debt[]): Promise<DebtHistory[]> {
  const byDebt = new Map(debts.map(({ id }): [string | null, Posting[]] => [id, []]));
  for (const posting of await listPostings(wholeHistory(reader), { debtIds: debts.map(({ id }) => id) }))
    byDebt.get(posting.transaction.debtId)?.push(posting);
  return (await debtBalances(reader, debts)).map((balance) => {
    const all = byDebt.get(balance.debt.id) ?? [];
    const opening = all.findLast(({ flow }) => flow === openingFlow(balance.debt));
    return { ...balance, opening, repayments: all.filter((posting) => posting !== opening) };
  });
}

/** Null if the debt is deleted or unknown. */
export async function debtHistory(reader: Reader, id: string): Promise<DebtHistory | null> {
  const debt = reader.catalog.debts.get(id);
  return (debt && (await debtHistories(reader, [debt]))[0]) ?? null;
}

/** One line of a debt's statement. An earlier debt and a forgiving move no wallet, and so have no posting. */
export type DebtEvent = {
  debt: Debt;
  kind: 'loan' | 'earlier' | 'repayment' | 'forgiven';
  day: Day;
  /** What it adds to the debt. */
  owed: Money;
  posting?: Posting;
};

/** Newest first. They add up to what remains. */
export function debtEvents({ debt, opening, repayments, forgiven }: DebtHistory): DebtEvent[] {
  const moved = (kind: DebtEvent['kind'], posting: Posting): DebtEvent => ({
    debt,
    kind,
    day: posting.transaction.date,
    owed: owedBy(debt, posting),
    posting,
  });
  const events = repayments.map((posting) => moved('repayment', posting));
  if (opening) events.push(moved('loan', opening));
  if (debt.owedSince)
    events.push({ debt, kind: 'earlier', day: debt.owedSince, owed: toMoney(debt.principal) });
  if (debt.forgivenOn) events.unshift({ debt, kind: 'forgiven', day: debt.forgivenOn, owed: -forgiven });
  return events;
}
