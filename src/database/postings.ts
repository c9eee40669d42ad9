import dayjs from 'dayjs';
import { min, sql } from 'drizzle-orm';

import { type Day, FIRST_DAY, LAST_DAY, shiftDay } from '@/ledger/calendar';
import { firstSavedAt, type Transaction } from '@/ledger/records';

import { findChanges } from './changes';
import { packDate, unpackDate } from './columns';
import { dateWithin, matching, type PostingFilter, visibleRange } from './posting-filter';
import { type Posting, postingFrom, selectPostings } from './posting-rows';
import { type Reader, wholeHistory } from './reader';
import { postings } from './schema';

export type PostingCursor = { date: Day; savedAt: number; seq: number };

export const FIRST_SAVED_AT = sql`coalesce(rest ->> 'createdAt', updated_at)`;
const CORRECTABLE = { entries: 10, days: 7 };

export const cursorAfter = ({ seq, transaction }: Posting): PostingCursor => ({
  date: transaction.date,
  savedAt: firstSavedAt(transaction),
  seq,
});

/** Newest first, within the free window. A transfer comes once for each of its wallets that the filter admits. */
export async function listPostings(
  reader: Reader,
  filter: PostingFilter,
  { after, limit = -1 }: { after?: PostingCursor | null; limit?: number } = {},
): Promise<Posting[]> {
  const range = visibleRange(reader, filter.range);
  const older = after
    ? sql`AND (date < ${packDate(after.date)} OR (${FIRST_SAVED_AT}, seq) < (${after.savedAt}, ${after.seq}))`
    : sql``;
  const rows = await selectPostings(
    reader.books.db,
    sql`${dateWithin({ from: range.from, to: after?.date ?? range.to })} ${older} AND ${matching(reader, filter)}
        ORDER BY date DESC, ${FIRST_SAVED_AT} DESC, seq DESC LIMIT ${limit}`,
  );
  return rows.map((row) => postingFrom(row, reader.books.index));
}

/** The date of the earliest match, whatever the free window. */
export async function firstPostingDay(reader: Reader, filter: PostingFilter): Promise<Day | null> {
  const first = await reader.books.db
    .select({ date: min(postings.date) })
    .from(postings)
    .where(matching(reader, filter))
    .get();
  return first?.date ? unpackDate(first.date) : null;
}

/** Whether the free window keeps rows out of this list. */
export async function hasOlderPostings(reader: Reader, filter: PostingFilter): Promise<boolean> {
  if (!reader.visibleFrom) return false;
  const { from = FIRST_DAY, to = LAST_DAY } = filter.range ?? {};
  const range = { from, to: to < reader.visibleFrom ? to : shiftDay(reader.visibleFrom, -1) };
  return (await listPostings(wholeHistory(reader), { ...filter, range }, { limit: 1 })).length > 0;
}

/**
 * The entries before the free window that were saved last, so that a mistyped date can be put right. An import or a
 * merge would crowd them out, so rows as imported are left out, and those too old to have been opened this week go last.
 */
export async function correctableEntries({ books, today, visibleFrom }: Reader): Promise<Posting[]> {
  if (!visibleFrom) return [];
  const weekBefore = (day: Day) => dayjs(shiftDay(day, -CORRECTABLE.days)).valueOf();
  const imports = [...books.index.changes.values()].flatMap(({ record }) =>
    record.record === 'import' ? record.updatedAt : [],
  );
  const rows = await selectPostings(
    books.db,
    sql`+date < ${packDate(visibleFrom)} AND updated_at >= ${weekBefore(today)} AND seq % 2 = 0
        AND (rest ->> 'importedAt' IS NULL
          OR updated_at NOT IN (SELECT value FROM json_each(${JSON.stringify(imports)})))
        ORDER BY ${FIRST_SAVED_AT} < ${weekBefore(visibleFrom)}, updated_at DESC, seq DESC
        LIMIT ${CORRECTABLE.entries}`,
  );
  return rows.map((row) => postingFrom(row, books.index));
}

/** Those of these ids that are live, whatever their dates. */
export async function findTransactions({ books }: Reader, ids: readonly string[]): Promise<Transaction[]> {
  const changes = [...(await findChanges(books, ids)).values()];
  return changes.flatMap(({ record }) =>
    record.record === 'transaction' && !record.deleted ? [record] : [],
  );
}

/** Null if it is deleted, unknown, or before the free window and no longer correctable. */
export async function findTransaction(reader: Reader, id: string): Promise<Transaction | null> {
  const [found = null] = await findTransactions(reader, [id]);
  if (!found || found.date >= visibleRange(reader).from) return found;
  return (await correctableEntries(reader)).some(({ transaction }) => transaction.id === id) ? found : null;
}
