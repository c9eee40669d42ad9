import { sql } from 'drizzle-orm';

import { unpackDate } from '@/database/columns';
import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';
import type { Day, DayRange } from '@/ledger/calendar';

import { balanceLine, combined, type Holdings, walletStatements } from './balances.repository';
import { barGrain, lineGrain } from './buckets';
import { type Axis, breakdown, incomeAndSpending, trend } from './flows.repository';
import { loansIn } from './loans.repository';
import type { Timeline } from './periods';
import type { Filters, Selection } from './selection';

/** What the controls above a report have chosen. */
export type Scope = { range: DayRange; previous: DayRange | null; filters: Filters };

export async function readTimeline(reader: Reader): Promise<Timeline> {
  const { today } = reader;
  const [ends = []] = await reader.books.db.values<(number | null)[]>(
    sql`SELECT (SELECT min(date) FROM ${postings}), (SELECT max(date) FROM ${postings})`,
  );
  const days = [today, ...ends.flatMap((end) => (end === null ? [] : unpackDate(end)))].sort();
  return { today, ...visibleRange(reader, { from: days[0] as Day, to: days.at(-1) as Day }) };
}

/** A chart stops at today or the last transaction, rather than running flat into the future. */
async function charted(reader: Reader, wanted: DayRange): Promise<DayRange> {
  const range = visibleRange(reader, wanted);
  const { to } = await readTimeline(reader);
  return to >= range.from && to < range.to ? { from: range.from, to } : range;
}

export async function readBars(reader: Reader, selection: Selection) {
  const range = await charted(reader, selection.range);
  return trend(reader, { ...selection, range }, barGrain(range));
}

export async function readLine(reader: Reader, holdings: Holdings) {
  const range = await charted(reader, holdings.range);
  return balanceLine(reader, { ...holdings, range }, lineGrain(range));
}

/** A comparison is made whole or not at all, so the free window drops it. */
function withinWindow(reader: Reader, { range, previous, filters }: Scope): Scope {
  const comparable = previous && visibleRange(reader, previous).from === previous.from;
  return { range: visibleRange(reader, range), previous: comparable ? previous : null, filters };
}

// Each view's figures carry their scope, since the last ones stay on screen until the next are read.
// Queries are asked together, because each crosses to another thread and back.

export async function readOverview(reader: Reader, wanted: Scope) {
  const scope = withinWindow(reader, wanted);
  const { range, previous, filters } = scope;
  const holdings = { range, walletIds: filters.walletIds };
  const [now, before, bars, line, statements] = await Promise.all([
    incomeAndSpending(reader, { ...filters, range }),
    previous && incomeAndSpending(reader, { ...filters, range: previous }),
    readBars(reader, { ...filters, range }),
    readLine(reader, holdings),
    walletStatements(reader, holdings),
  ]);
  return { scope, now, before, bars, line, statement: combined(statements) };
}

export async function readRanking(reader: Reader, wanted: Scope, axis: Axis) {
  const scope = withinWindow(reader, wanted);
  const { range, previous, filters } = scope;
  const [now, before] = await Promise.all([
    breakdown(reader, { ...filters, range }, axis),
    previous && breakdown(reader, { ...filters, range: previous }, axis),
  ]);
  return { scope, axis, now, before };
}

export async function readPeople(reader: Reader, scope: Scope) {
  const [ranking, loans] = await Promise.all([
    readRanking(reader, scope, 'person'),
    loansIn(reader, { ...scope.filters, range: scope.range }),
  ]);
  return { ...ranking, loans };
}

export async function readWallets(reader: Reader, scope: Scope) {
  const [ranking, statements] = await Promise.all([
    readRanking(reader, scope, 'wallet'),
    walletStatements(reader, { range: scope.range, walletIds: scope.filters.walletIds }),
  ]);
  return { ...ranking, statements };
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;
export type Ranking = Awaited<ReturnType<typeof readRanking>>;
