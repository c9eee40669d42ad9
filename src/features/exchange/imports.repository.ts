import { sql } from 'drizzle-orm';

import { postingFrom, selectPostings } from '@/database/posting-rows';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';
import type { Import, Transaction } from '@/ledger/records';

const IMPORTED_AT = sql`rest ->> 'importedAt'`;

/** Newest first. */
export const importsIn = ({ books }: Reader): Import[] =>
  [...books.index.changes.values()]
    .flatMap(({ record }) => (record.record === 'import' && !record.deleted ? [record] : []))
    .sort((a, b) => b.createdAt - a.createdAt);

/** Each import with the number of its entries that remain. */
export async function listImports(reader: Reader): Promise<(Import & { entries: number })[]> {
  const imports = importsIn(reader);
  if (imports.length === 0) return [];
  const counts = new Map(
    await reader.books.db.values<[number, number]>(
      sql`SELECT ${IMPORTED_AT}, count(*) FROM ${postings} WHERE seq % 2 = 0 AND rest IS NOT NULL GROUP BY 1`,
    ),
  );
  return imports.map((made) => ({ ...made, entries: counts.get(made.createdAt) ?? 0 }));
}

/** Whatever the free window. */
export async function entriesOf({ books }: Reader, { createdAt }: Import): Promise<Transaction[]> {
  const rows = await selectPostings(books.db, sql`seq % 2 = 0 AND ${IMPORTED_AT} = ${createdAt}`);
  return rows.map((row) => postingFrom(row, books.index).transaction);
}

/** The ids of the wallets, categories, people and debts that transactions from elsewhere name. */
export async function usedOutside({ books }: Reader, { createdAt }: Import): Promise<Set<string | null>> {
  const rows = await books.db.values<number[]>(
    sql`SELECT DISTINCT wallet, category, person, debt FROM ${postings}
        WHERE flow IS NOT NULL AND ${IMPORTED_AT} IS NOT ${createdAt}`,
  );
  return new Set(rows.flat().map(books.index.idOf));
}
