import { type SQL, sql } from 'drizzle-orm';

import type { Books } from '@/database/books';
import { postingFrom, selectPostings } from '@/database/posting-rows';
import { postings } from '@/database/schema';
import type { Transaction } from '@/ledger/records';

type Column = 'wallet' | 'category' | 'person' | 'debt' | 'photo';

/** Only integers of our own reach the text of the query. */
export const naming = ({ index }: Books, column: Column, ids: readonly string[]): SQL =>
  sql.raw(`${column} IN (${ids.map(index.refOf).join()})`);

export const changedSince = (change: number): SQL => sql`seq > ${change * 2 + 1}`;

/** The live transactions that have such a posting, each once. */
export async function transactionsWhere({ db, index }: Books, condition: SQL): Promise<Transaction[]> {
  const rows = await selectPostings(db, condition);
  const transactions = rows.map((row) => postingFrom(row, index).transaction);
  return [...new Map(transactions.map((transaction) => [transaction.id, transaction])).values()];
}

/** The ids that such postings hold in this column. */
export async function idsNamed({ db, index }: Books, column: Column, condition = sql`1`): Promise<string[]> {
  const name = sql.raw(column);
  const rows = await db.values<[number]>(
    sql`SELECT DISTINCT +${name} FROM ${postings} WHERE +${name} > 0 AND ${condition}`,
  );
  return rows.flatMap(([ref]) => index.idOf(ref) ?? []);
}

/** Every record but the transactions, tombstones too. */
export const entitiesOf = ({ index }: Books) => [...index.changes.values()].map(({ record }) => record);
