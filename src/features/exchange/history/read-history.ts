import { type Day, LAST_DAY } from '@/ledger/calendar';
import { magnitude, sum } from '@/ledger/money';
import type { OnProgress } from '@/ledger/progress';

import type { Fields } from '../mapping/fields';
import { type Answers, Interview, type Question } from '../mapping/interview';
import { mapColumns, type Mapping } from '../mapping/mapping';
import { fieldsReader } from '../mapping/read-fields';
import type { Table } from '../mapping/tables';
import { MONEY_ROLES, saysTotal } from '../mapping/vocabulary';
import { OWN_LAYOUT } from '../own-format/layout';
import { readListed } from '../own-format/read-listed';
import { forEachPaced } from '../paced';
import { groupBy } from '../values/tally';
import { fillDates } from './forms';
import { type History, type LeftOut, leftOutAt, type Leg, type Listed, RowError } from './history.types';
import { readLeg } from './read-leg';
import { studyColumns } from './readers';
import { pairTransfers } from './transfers';

/** There is no history while a question is open, or the date or amount has no column. */
export type Reading = Pick<Mapping, 'layout' | 'roles'> & {
  questions: Question[];
  problem?: string;
  history?: History;
};

/** A dated row that calls itself a total is one only if it adds up the rows above it: Total also sells petrol. */
function totalWatch() {
  let [overall, sinceLast] = [0n, 0n];
  return ({ amount, category, note }: Leg) => {
    const addsUp = [overall, sinceLast].some((above) => magnitude(above) === magnitude(amount));
    if (addsUp && (saysTotal(category) || saysTotal(note))) {
      sinceLast = 0n;
      throw new RowError('It is the total of the rows above it.');
    }
    overall += amount;
    sinceLast += amount;
  };
}

function oldestFirst(legs: Leg[], newestOnTop: boolean): Leg[] {
  const trend = (legs.at(-1)?.second ?? 0) - (legs[0]?.second ?? 0);
  return (trend < 0 || (trend === 0 && newestOnTop) ? legs.reverse() : legs).sort(
    (a, b) => a.second - b.second,
  );
}

/** An account's first opening row becomes its opening balance, and any later one a correction. */
function withoutOpenings(legs: Leg[]): Leg[] {
  return legs.filter((leg) => {
    if (leg.kind !== 'opening') return true;
    if (leg.account.opening) leg.kind = 'adjustment';
    else leg.account.opening = leg;
    return leg.kind === 'adjustment';
  });
}

function markRefunds(legs: readonly Leg[]) {
  const categorised = legs.filter(({ kind, category }) => kind === 'plain' && category);
  for (const alike of groupBy(categorised, ({ category }) => category).values()) {
    if (sum(alike.map(({ amount }) => amount)) > 0n) continue;
    for (const leg of alike) if (leg.amount > 0n) leg.kind = 'refund';
  }
}

/** From a table and the owner's answers to entries. Every row ends up in the history or in its `leftOut`. */
export async function readHistory(
  table: Table,
  answers: Answers,
  today: Day,
  report: OnProgress,
): Promise<Reading> {
  const mapping = mapColumns(table, answers);
  const { layout, roles } = mapping;
  const interview = new Interview(answers);
  const reading = { layout, roles, questions: interview.questions };
  if (!roles.includes('date')) return { ...reading, problem: 'Choose the column that holds the date.' };
  if (!roles.some((role) => MONEY_ROLES.includes(role)))
    return {
      ...reading,
      problem:
        'Choose the column that holds the amount. If there are several, read each as Money out or Money in.',
    };

  const rows: Fields[] = [];
  const fieldsOf = fieldsReader(table, mapping, answers);
  await forEachPaced(table.rows, 'Reading the columns', report, (row) => rows.push(...fieldsOf(row)));
  if (!layout) fillDates(rows, interview);
  const read = studyColumns(rows, table, mapping, interview, today);
  if (!interview.settled) return reading;

  const own = layout === OWN_LAYOUT;
  const listed: Listed = { accounts: [], rates: [], labels: [], debts: [] };
  const legs: Leg[] = [];
  const leftOut: LeftOut[] = table.above.map((row) => leftOutAt(row, 'It stands above the table.'));
  const rejectTotal = totalWatch();
  await forEachPaced(rows, 'Reading the rows', report, (fields) => {
    try {
      if (fields.skip) throw new RowError(fields.skip);
      if (own && readListed(listed, fields, mapping.named(fields.row), read)) return;
      // A vault may already hold entries dated ahead, and its export must give the same balances.
      const leg = readLeg(fields, read, own ? LAST_DAY : today);
      if (!layout) rejectTotal(leg);
      legs.push(leg);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      leftOut.push(leftOutAt(fields.row, error.message));
    }
  });

  const ordered = oldestFirst(legs, own);
  const [first, last] = [ordered[0], ordered.at(-1)];
  const entries = pairTransfers(withoutOpenings(ordered));
  if (layout?.sharedCategories) markRefunds(entries);
  const holders = [...listed.debts, ...ordered, ...entries.flatMap(({ arrival }) => arrival ?? [])];
  const accounts = [...new Set([...listed.accounts, ...holders.map(({ account }) => account)])];
  const range = first && last ? { from: first.date, to: last.date } : null;
  return { ...reading, history: { ...listed, ...read.changed, accounts, entries, range, leftOut } };
}
