import { hash } from 'node:crypto';

import type { WireRecord } from '../../src/ledger/wire';

export interface Standing {
  id: string;
  updatedAt: number;
  digest: string;
  size: number;
}

/** Charged on top of each blob for its row and index entries, so that the quota bounds their count too. */
const ROW_BYTES = 256;

const beats = (record: Standing, held?: Standing) =>
  !held ||
  (record.updatedAt === held.updatedAt ? record.digest > held.digest : record.updatedAt > held.updatedAt);

/** Picks the pushed records that replace what is stored, one per id, and the bytes that they add. */
export function merge(pushed: WireRecord[], stored: Standing[]) {
  const held = new Map(stored.map((row) => [row.id, row]));
  const winners = new Map<string, WireRecord & Standing>();
  let growth = 0;

  for (const { id, updatedAt, deleted, blob } of pushed) {
    const record = { id, updatedAt, deleted, blob, digest: hash('sha256', blob), size: blob.length };
    const rival = winners.get(id) ?? held.get(id);
    if (!beats(record, rival)) continue;
    winners.set(id, record);
    growth += record.size + (rival ? -rival.size : ROW_BYTES);
  }
  return { winners: [...winners.values()], growth };
}
