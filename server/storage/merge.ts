import { hash } from 'node:crypto';

import type { PushRequest } from '../../src/ledger/wire';

export interface StoredRow {
  address: string;
  updatedAt: number;
  deleted: number;
  digest: string;
  size: number;
}

export type PushedRow = StoredRow & { body: string; replaces?: number };

/** Charged on top of each blob for its row and index entries, so that the quota bounds their count too. */
const ROW_BYTES = 256;

const bytesOf = (row?: StoredRow) => (row ? row.size + ROW_BYTES : 0);
const liveBytesOf = (row?: StoredRow) => (row?.deleted ? 0 : bytesOf(row));

const beats = (row: PushedRow, held?: StoredRow) =>
  !held ||
  row.replaces === held.updatedAt ||
  (row.updatedAt === held.updatedAt ? row.digest > held.digest : row.updatedAt > held.updatedAt);

export const asRow = (
  vault: number,
  { id, updatedAt, deleted, blob, replaces }: PushRequest['records'][number],
): PushedRow => ({
  address: `${vault}/${id}`,
  updatedAt,
  deleted: Number(deleted),
  digest: hash('sha256', blob),
  size: blob.length,
  // The schema admits no character that JSON would escape.
  body: `{"id":"${id}","updatedAt":${updatedAt},"deleted":${deleted},"blob":"${blob}"}`,
  replaces,
});

/** Picks the pushed rows that replace what is stored, one per record, and the bytes that they add. */
export function merge(pushed: PushedRow[], stored: StoredRow[], skipGrowth = false) {
  const held = new Map(stored.map((row) => [row.address, row]));
  const winners = new Map<string, PushedRow>();
  const growth = { used: 0, live: 0 };

  for (const row of pushed) {
    const rival = winners.get(row.address) ?? held.get(row.address);
    const grows = liveBytesOf(row) - liveBytesOf(rival);
    if (!beats(row, rival) || (skipGrowth && grows > 0)) continue;
    winners.set(row.address, row);
    growth.used += bytesOf(row) - bytesOf(rival);
    growth.live += grows;
  }
  return { winners: [...winners.values()], growth };
}
