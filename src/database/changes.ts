import { type SQL, sql } from 'drizzle-orm';

import { encodeRecord } from '@/ledger/record-codec';
import type { LedgerRecord } from '@/ledger/records';

import type { Books } from './books';
import type { Change } from './entity-index';
import { changeFrom, selectPostings } from './posting-rows';
import { postings } from './schema';

/** `localOnly` leaves out what sync brought, which the server already has, except up to the number `resendUpTo`. */
export type ChangeFilter = { after: number; localOnly: boolean; resendUpTo?: number };

export const ALL_CHANGES: ChangeFilter = { after: 0, localOnly: false };

async function transactionChanges(books: Books, condition: SQL) {
  const rows = await selectPostings(books.db, sql`seq % 2 = 0 AND ${condition}`);
  return rows.map((row) => changeFrom(row, books.index));
}

const since = ({ after, localOnly, resendUpTo = 0 }: ChangeFilter) =>
  sql`seq > ${after * 2} AND (local >= ${Number(localOnly)} OR seq <= ${resendUpTo * 2})`;

export const passes = ({ number, local }: Change, { after, localOnly, resendUpTo = 0 }: ChangeFilter) =>
  number > after && (local || !localOnly || number <= resendUpTo);

const entitiesSince = (books: Books, filter: ChangeFilter) =>
  [...books.index.changes.values()].filter((change) => passes(change, filter));

/** Each record's latest change, tombstones too, oldest first. Pass the last `number` as `after` for the next page. */
export async function listChanges(books: Books, filter: ChangeFilter, limit: number): Promise<Change[]> {
  const transactions = await transactionChanges(books, sql`${since(filter)} ORDER BY seq LIMIT ${limit}`);
  return [...entitiesSince(books, filter), ...transactions]
    .sort((a, b) => a.number - b.number)
    .slice(0, limit);
}

export async function countChanges(books: Books, filter: ChangeFilter): Promise<number> {
  return (
    entitiesSince(books, filter).length +
    (await books.db.$count(postings, sql`seq % 2 = 0 AND ${since(filter)}`))
  );
}

export async function countLiveRecords(books: Books): Promise<number> {
  const entities = [...books.index.changes.values()].filter(({ record }) => !record.deleted);
  return entities.length + (await books.db.$count(postings, sql`seq % 2 = 0 AND flow IS NOT NULL`));
}

/** The latest change to each of these ids, where there is one. */
export async function findChanges(books: Books, ids: readonly string[]): Promise<Map<string, Change>> {
  const entities = ids.flatMap((id) => books.index.changes.get(id) ?? []);
  const transactions = await transactionChanges(
    books,
    // Given `id IN`, SQLite would first sort all the ids, most of which an import does not find.
    sql`seq IN (SELECT seq FROM json_each(${JSON.stringify(ids)}) CROSS JOIN postings ON postings.id = unhex(value, '-'))`,
  );
  return new Map([...entities, ...transactions].map((change) => [change.record.id, change]));
}

/**
 * Sorts records from elsewhere into those that win and the held changes that outrank one. The newest wins.
 * In a tie the arriving record does, since the server has already chosen between the two.
 */
export async function weighIncoming(books: Books, incoming: readonly LedgerRecord[]) {
  const held = await findChanges(
    books,
    incoming.map(({ id }) => id),
  );
  const winners = new Map<string, LedgerRecord>();
  const outranking: Change[] = [];
  for (const record of incoming) {
    const change = held.get(record.id);
    const rival = winners.get(record.id) ?? change?.record;
    if (!rival || record.updatedAt > rival.updatedAt) winners.set(record.id, record);
    else if (record.updatedAt === rival.updatedAt) {
      if (!sameContent(record, rival)) winners.set(record.id, record);
    } else if (change) outranking.push(change);
  }
  return {
    winners: [...winners.values()],
    outranking,
    added: [...winners.keys()].filter((id) => !held.has(id)).length,
  };
}

/** The record without what is true on this device only. */
export const portable = (record: LedgerRecord): LedgerRecord =>
  record.record === 'photo' && !record.deleted ? { ...record, cipherFile: '' } : record;

const contentOf = (record: LedgerRecord) => JSON.stringify(encodeRecord(portable(record)));

/** Whether two versions of a record differ in nothing but their stamps. */
const sameContent = (one: LedgerRecord, other: LedgerRecord) => contentOf(one) === contentOf(other);
