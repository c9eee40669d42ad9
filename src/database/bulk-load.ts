import type { SqlConnection } from '@/platform/device.types';

/** The index of ids stays, since a record may come twice. */
const UPKEEP = `SELECT type, name, sql FROM sqlite_schema
  WHERE tbl_name = 'postings' AND type <> 'table' AND name <> 'postings_by_id'`;

const FEED_ROLLUPS = `INSERT INTO rollup_feed
  SELECT count(*), wallet, flow, category, person, date / 100, sum(l0), sum(l1), sum(l2), sum(l3)
  FROM postings WHERE flow IS NOT NULL GROUP BY wallet, flow, category, person, date / 100`;

/**
 * Lets `fill` add to books that have no postings yet, then indexes and sums them all at once, which takes half
 * the time of doing so row by row. No sum may be read meanwhile, and after a failure the books are of no use.
 */
export async function loadInBulk(connection: SqlConnection, fill: () => Promise<void>) {
  const upkeep = await connection.rows<[type: string, name: string, source: string]>(UPKEEP);
  await connection.exec(upkeep.map(([type, name]) => `DROP ${type} ${name}`).join(';'));
  await fill();
  // Loading leaves the pages about a fifth empty.
  await connection.exec([...upkeep.map(([, , source]) => source), FEED_ROLLUPS, 'VACUUM'].join(';'));
}
