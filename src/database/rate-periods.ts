import { and, eq, ne, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Catalog } from '@/ledger/catalog';

import { packDate } from './columns';
import type { EntityIndex } from './entity-index';
import { ratePeriods, rollups } from './schema';

/** Refiles the rollups of each wallet whose rates now change in other months than before. */
export async function realignRatePeriods(db: SqliteRemoteDatabase, catalog: Catalog, index: EntityIndex) {
  const stored = new Map(
    await db.values<[number, string]>(
      sql`SELECT wallet, group_concat(month ORDER BY month) FROM ${ratePeriods} GROUP BY wallet`,
    ),
  );
  for (const { id, currency } of catalog.wallets.values()) {
    const wallet = index.refOf(id);
    const months = (catalog.rateSteps.get(currency) ?? []).slice(1).map((step) => packDate(step.month));
    if (months.join() === (stored.get(wallet) ?? '')) continue;
    await db.delete(ratePeriods).where(eq(ratePeriods.wallet, wallet));
    if (months.length > 0) await db.insert(ratePeriods).values(months.map((month) => ({ wallet, month })));
    const ratePeriod = sql`(SELECT coalesce(max(month), 0) FROM ${ratePeriods} WHERE wallet = ${wallet} AND month <= ${rollups.month})`;
    await db
      .update(rollups)
      .set({ ratePeriod })
      .where(and(eq(rollups.wallet, wallet), ne(rollups.ratePeriod, ratePeriod)));
  }
}
