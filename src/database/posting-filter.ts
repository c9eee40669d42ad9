import { type SQL, sql } from 'drizzle-orm';

import { type DayRange, FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import { type Flow, FLOWS } from '@/ledger/flows';

import { packDate } from './columns';
import type { Reader } from './reader';
import { type SearchTerm, termCondition } from './search-term';

/** Conditions combine with AND. An absent one matches everything and an empty list nothing. */
export type PostingFilter = {
  range?: DayRange;
  /** Null stands for any deleted wallet. */
  walletIds?: readonly (string | null)[];
  /** Null stands for no category, or a deleted one. */
  categoryIds?: readonly (string | null)[];
  /** Null stands for no person, or a deleted one. */
  personIds?: readonly (string | null)[];
  flows?: readonly Flow[];
  debtIds?: readonly string[];
  withPhoto?: boolean;
  /** Leaves out a transfer's receiving side where its sending side is admitted. */
  transfersOnce?: boolean;
  terms?: readonly SearchTerm[];
};

/** Whether the filter asks about something that the rollups do not keep. */
export const needsRows = ({ debtIds, withPhoto, transfersOnce, terms }: PostingFilter): boolean =>
  Boolean(debtIds || withPhoto || transfersOnce || terms?.length);

/** The free window is applied here and nowhere else. The result may be empty: `from` after `to`. */
export function visibleRange(
  { visibleFrom }: Reader,
  range: DayRange = { from: FIRST_DAY, to: LAST_DAY },
): DayRange {
  return visibleFrom && visibleFrom > range.from ? { from: visibleFrom, to: range.to } : range;
}

export const dateWithin = ({ from, to }: DayRange) => sql`date BETWEEN ${packDate(from)} AND ${packDate(to)}`;

/** Everything but the range. `keyColumn` replaces the category's and the person's column, for the rollups. */
export function matching({ books, catalog }: Reader, filter: PostingFilter, keyColumn?: string): SQL {
  // Only integers of our own reach the text of the query.
  const refs = (ids: Iterable<string | null>) =>
    [...ids].flatMap((id) => (id === null ? [] : books.index.refOf(id))).join();
  const among = (column: string, ids: PostingFilter['walletIds'], live: ReadonlyMap<string, unknown>) =>
    ids &&
    `(${column} IN (${refs(ids)})${ids.includes(null) ? ` OR ${column} NOT IN (${refs(live.keys())})` : ''})`;
  const conditions = [
    among('wallet', filter.walletIds, catalog.wallets),
    among(keyColumn ?? 'category', filter.categoryIds, catalog.categories),
    among(keyColumn ?? 'person', filter.personIds, catalog.people),
    filter.flows && `flow IN (${filter.flows.map((flow) => FLOWS.indexOf(flow)).join()})`,
    filter.debtIds && `debt > 0 AND debt IN (${refs(filter.debtIds)})`,
    filter.withPhoto && 'photo > 0',
    filter.transfersOnce &&
      `NOT (flow = ${FLOWS.indexOf('transfersIn')} AND ${among('other_wallet', filter.walletIds, catalog.wallets) ?? 1})`,
  ];
  // The words come first, since they turn most rows away.
  const terms = (filter.terms ?? []).map((term) => termCondition(term, refs));
  return sql.join([...terms, sql.raw(conditions.filter(Boolean).join(' AND ') || '1')], sql` AND `);
}
