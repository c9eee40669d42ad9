import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { LIMB_SUMS } from './columns';

/** The index of ids stays, since a record may come twice. */
const UPKEEP = sql`SELECT type, name, sql FROM sqlite_schema
  WHERE tbl_name = 'postings' AND type <> 'table' AND name <> 'postings_by_id'`;

const FEED_ROLLUPS = sql`INSERT INTO rollup_feed
  SELECT count(*), wallet, flow, category, person, date / 100, ${LIMB_SUMS}
  FROM postings WHERE flow IS NOT NULL GROUP BY wallet, flow, category, person, date / 100`;

/**
 * Lets `fill` change the postings, then indexes and sums them all at once, which takes half the time of doing so
 * row by row. No sum may be read meanwhile, and a failure leaves the books of no use unless it is rolled back.
 */
export async function loadInBulk(db: SqliteRemoteDatabase, fill: () => Promise<void>) {
  const upkeep = await db.values<[type: string, name: string, source: string]>(UPKEEP);
  for (const [type, name] of upkeep) await db.run(sql.raw(`DROP ${type} ${name}`));
  await fill();
  for (const [, , source] of upkeep) await db.run(sql.raw(source));
  await db.run(sql`DELETE FROM rollups`);
  await db.run(FEED_ROLLUPS);
}
