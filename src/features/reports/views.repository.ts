import { min } from 'drizzle-orm';

import { unpackDate } from '@/database/columns';
import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';
import { ratesAreDense, sumPostings } from '@/database/sums';
import { type DayRange, earlierOf, laterOf } from '@/ledger/calendar';

import { balanceLine, firstHolding } from './balance-line.repository';
import { combined, type Holdings, walletStatements } from './balances.repository';
import { barGrain, lineGrain } from './buckets';
import {
  type Axis,
  breakdown,
  breakdownOf,
  incomeAndSpending,
  type Sides,
  trend,
  trendOf,
} from './flows.repository';
import { loansIn } from './loans.repository';
import { type Timeline, untilToday } from './periods';
import { type Filters, isNarrowed, reportCurrencies, type Selection } from './selection';
import { totalOf } from './tally';

/** What the controls above a report have chosen. */
export type Scope = { range: DayRange; previous: DayRange | null; filters: Filters };

/** What a report counts. Its figures carry this, since the last ones stay on screen until the next are read. */
export type Coverage = {
  selection: Selection;
  earlier: Selection | null;
  holdings: Holdings;
  currency: string;
};

/** As a range, it is all of the books' days that this owner may see. */
export async function readTimeline({
  books,
  catalog,
  today,
  visibleFrom,
}: Reader): Promise<Timeline & DayRange> {
  const first = await books.db
    .select({ date: min(postings.date) })
    .from(postings)
    .get();
  let began = first?.date ? earlierOf(unpackDate(first.date), today) : today;
  for (const { heldSince } of catalog.wallets.values()) began = earlierOf(began, heldSince ?? began);
  return { today, began, visibleFrom, from: laterOf(began, visibleFrom ?? began), to: today };
}

/** Nothing after today counts, and a comparison is made whole or not at all, so the free window drops it. */
function coverageOf(reader: Reader, { previous, filters, ...scope }: Scope): Coverage {
  const range = visibleRange(reader, untilToday(scope.range, reader.today));
  const [currency] = reportCurrencies(reader.catalog, filters);
  const comparable = previous && visibleRange(reader, previous).from === previous.from;
  return {
    selection: { ...filters, range, currency },
    earlier: comparable ? { ...filters, range: previous, currency } : null,
    holdings: { walletIds: filters.walletIds, range, currency },
    currency: currency ?? reader.catalog.baseCurrency,
  };
}

export function readBars(reader: Reader, selection: Selection) {
  const range = visibleRange(reader, selection.range);
  return trend(reader, { ...selection, range }, barGrain(range));
}

/** It starts with the first holding, and so is empty for a period before that. */
export async function readLine(reader: Reader, holdings: Holdings) {
  const { from, to } = visibleRange(reader, holdings.range);
  const range = { from: laterOf(from, await firstHolding(reader, holdings)), to };
  return balanceLine(reader, { ...holdings, range }, lineGrain(range));
}

// Queries are asked together, because each crosses to another thread and back.

export async function readOverview(reader: Reader, scope: Scope) {
  const coverage = coverageOf(reader, scope);
  const { selection, earlier, holdings } = coverage;
  const grain = barGrain(holdings.range);
  // Where sums cannot be merged in SQL they are costly, and the bars share those of the statement.
  const shared = !isNarrowed(selection) && ratesAreDense(reader.catalog, holdings.range);
  const sums = sumPostings(reader, holdings, { by: 'flow', per: shared ? grain : undefined });
  const [before, bars, line, statements] = await Promise.all([
    earlier && incomeAndSpending(reader, earlier),
    shared
      ? sums.then((read) => trendOf(reader.catalog, selection, grain, read))
      : trend(reader, selection, grain),
    readLine(reader, holdings),
    walletStatements(reader, holdings, sums),
  ]);
  const now: Sides = {
    income: totalOf(bars.map(({ income }) => income)),
    expense: totalOf(bars.map(({ expense }) => expense)),
  };
  return { ...coverage, now, before, bars, line, statement: combined(statements, holdings.currency) };
}

export async function readRanking(reader: Reader, scope: Scope, axis: Axis) {
  const coverage = coverageOf(reader, scope);
  const [now, before] = await Promise.all([
    breakdown(reader, coverage.selection, axis),
    coverage.earlier && breakdown(reader, coverage.earlier, axis),
  ]);
  return { ...coverage, axis, now, before };
}

/** Most transactions name no person, and that row would dwarf the people, so it is left out. */
export async function readPeople(reader: Reader, scope: Scope) {
  const personIds = (scope.filters.personIds ?? [...reader.catalog.people.keys()]).filter(Boolean);
  const [ranking, loans] = await Promise.all([
    readRanking(reader, { ...scope, filters: { ...scope.filters, personIds } }, 'person'),
    loansIn(reader, coverageOf(reader, scope).selection),
  ]);
  return { ...ranking, loans };
}

export async function readWallets(reader: Reader, scope: Scope) {
  const coverage = coverageOf(reader, scope);
  const { selection, earlier, holdings } = coverage;
  const sums = sumPostings(reader, holdings, { by: 'flow' });
  const [statements, now, before] = await Promise.all([
    walletStatements(reader, holdings, sums),
    isNarrowed(selection)
      ? breakdown(reader, selection, 'wallet')
      : sums.then((read) => breakdownOf(reader.catalog, selection, 'wallet', read)),
    earlier && breakdown(reader, earlier, 'wallet'),
  ]);
  return { ...coverage, axis: 'wallet' as const, now, before, statements };
}

/** Income and spending in each currency that a report leaves out for want of a rate. */
export function readUnrated(reader: Reader, scope: Scope) {
  const { selection } = coverageOf(reader, scope);
  const others = reportCurrencies(reader.catalog, scope.filters).slice(1) as string[];
  return Promise.all(
    others.map(async (currency) => ({
      selection: { ...selection, currency },
      ...(await incomeAndSpending(reader, { ...selection, currency })),
    })),
  );
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;
export type Ranking = Awaited<ReturnType<typeof readRanking>>;
