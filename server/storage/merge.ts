import { hash } from 'node:crypto';

import type { WireRecord } from '../../src/ledger/wire';

export interface Standing {
  address: string;
  updatedAt: number;
  digest: string;
  size: number;
}

/** Charged on top of each blob for its row and index entries, so that the quota bounds their count too. */
const ROW_BYTES = 256;

const beats = (record: Standing, held?: Standing) =>
  !held ||
  (record.updatedAt === held.updatedAt ? record.digest > held.digest : record.updatedAt > held.updatedAt);

export function asRow(vault: number, record: WireRecord) {
  const { id, updatedAt, blob } = record;
  const body = JSON.stringify(record);
  return { address: `${vault}/${id}`, updatedAt, digest: hash('sha256', blob), size: blob.length, body };
}

/** Picks the pushed rows that replace what is stored, one per record, and the bytes that they add. */
export function merge<Row extends Standing>(pushed: Row[], stored: Standing[]) {
  const held = new Map(stored.map((row) => [row.address, row]));
  const winners = new Map<string, Row>();
  let growth = 0;

  for (const row of pushed) {
    const rival = winners.get(row.address) ?? held.get(row.address);
    if (!beats(row, rival)) continue;
    winners.set(row.address, row);
    growth += row.size + (rival ? -rival.size : ROW_BYTES);
  }
  return { winners: [...winners.values()], growth };
}
