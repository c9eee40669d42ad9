import { sql } from 'drizzle-orm';

import { FIRST_SAVED_AT } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';

export const SETS_BALANCE = sql`rest ->> 'balanceSet' IS NOT NULL`;

/** Places a balance that is being set after everything that it counts, whatever the other devices' clocks said. */
export async function nextBalanceTurn({ books }: Reader, walletId: string, now: number) {
  const [turn, latest] = await books.db.get<[number | null, number | null]>(
    sql`SELECT max(rest ->> 'balanceTurn') FILTER (WHERE ${SETS_BALANCE}), max(${FIRST_SAVED_AT})
        FROM ${postings} WHERE wallet = ${books.index.refOf(walletId)}`,
  );
  return { balanceTurn: (turn ?? 0) + 1, createdAt: Math.max(now, (latest ?? 0) + 1) };
}
