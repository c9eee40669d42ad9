import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Catalog } from '@/ledger/catalog';

import { packDate } from './columns';
import type { EntityIndex } from './entity-index';
import { AXES, ratePeriods, rollups } from './schema';

/** The months in which each currency's rate changes against any base, so that changing the base refiles nothing. */
function rateChanges({ rates }: Catalog): Map<string, string> {
  const quoted = new Set<string>();
  const changes = new Map<string, Set<number>>();
  for (const { base, currency, month } of rates) {
    const pair = `${currency}\n${base}`;
    if (quoted.has(pair))
      changes.set(currency, (changes.get(currency) ?? new Set<number>()).add(packDate(month)));
    quoted.add(pair);
  }
  return new Map([...changes].map(([currency, months]) => [currency, [...months].join()]));
}

/** Refiles the rollups of each wallet whose rates now change in other months than before. */
export async function realignRatePeriods(db: SqliteRemoteDatabase, catalog: Catalog, index: EntityIndex) {
  const stored = new Map(
    await db.values<[number, string]>(
      sql`SELECT wallet, group_concat(month ORDER BY month) FROM ${ratePeriods} GROUP BY wallet`,
    ),
  );
  const changes = rateChanges(catalog);
  for (const { id, currency } of catalog.wallets.values()) {
    const wallet = index.refOf(id);
    const months = changes.get(currency) ?? '';
    if (months === (stored.get(wallet) ?? '')) continue;
    await db.run(sql`DELETE FROM ${ratePeriods} WHERE wallet = ${wallet}`);
    await db.run(sql`INSERT INTO ${ratePeriods} SELECT ${wallet}, value FROM json_each(${`[${months}]`})`);
    const ratePeriod = sql`(SELECT coalesce(max(month), 0) FROM ${ratePeriods} WHERE wallet = ${wallet} AND month <= ${rollups.month})`;
    // Naming every axis lets the primary key find the wallet's rows.
    await db
      .update(rollups)
      .set({ ratePeriod })
      .where(
        sql`axis IN ${Object.values(AXES)} AND wallet = ${wallet} AND ${rollups.ratePeriod} <> ${ratePeriod}`,
      );
  }
}
