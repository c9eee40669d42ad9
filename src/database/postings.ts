import { sql } from 'drizzle-orm';

import { type Day, FIRST_DAY, LAST_DAY, shiftDay } from '@/ledger/calendar';
import type { Transaction } from '@/ledger/records';

import { findChanges } from './changes';
import { packDate } from './columns';
import { dateWithin, matching, type PostingFilter, visibleRange } from './posting-filter';
import { type Posting, postingFrom, selectPostings } from './posting-rows';
import { type Reader, wholeHistory } from './reader';

export type PostingCursor = { date: Day; seq: number };

export const cursorAfter = ({ seq, transaction }: Posting): PostingCursor => ({
  date: transaction.date,
  seq,
});

/** Newest first, within the free window. A transfer comes once for each of its wallets that the filter admits. */
export async function listPostings(
  reader: Reader,
  filter: PostingFilter,
  { after, limit = -1 }: { after?: PostingCursor | null; limit?: number } = {},
): Promise<Posting[]> {
  const range = visibleRange(reader, filter.range);
  const older = after ? sql`AND (date < ${packDate(after.date)} OR seq < ${after.seq})` : sql``;
  const rows = await selectPostings(
    reader.books.db,
    sql`${dateWithin({ from: range.from, to: after?.date ?? range.to })} ${older} AND ${matching(reader, filter)}
        ORDER BY date DESC, seq DESC LIMIT ${limit}`,
  );
  return rows.map((row) => postingFrom(row, reader.books.index));
}

/** Whether the free window keeps rows out of this list. */
export async function hasOlderPostings(reader: Reader, filter: PostingFilter): Promise<boolean> {
  if (!reader.visibleFrom) return false;
  const { from = FIRST_DAY, to = LAST_DAY } = filter.range ?? {};
  const range = { from, to: to < reader.visibleFrom ? to : shiftDay(reader.visibleFrom, -1) };
  return (await listPostings(wholeHistory(reader), { ...filter, range }, { limit: 1 })).length > 0;
}

/** Null if it is deleted, unknown or before the free window. */
export async function findTransaction(reader: Reader, id: string): Promise<Transaction | null> {
  const record = (await findChanges(reader.books, [id])).get(id)?.record;
  const live = record?.record === 'transaction' && !record.deleted;
  return live && record.date >= visibleRange(reader).from ? record : null;
}
