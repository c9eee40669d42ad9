import type { LedgerRecord } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';

import type { Snapshot } from '../decoy.repository';

/** All of a UUID but its last group. */
const STEM_LENGTH = 24;

const stemOf = (id: string) => id.slice(0, STEM_LENGTH);
const isGone = (record?: LedgerRecord) =>
  record !== undefined && (record.deleted || record.record === 'merged');

/**
 * The ids of copies. The start of one is derived from its original's id, and the end from that start, both under
 * the real vault's key. So that key knows a copy even when its original is gone, and to any other it looks random.
 */
export function copyIdsFor({ derivedId }: OpenVault, { vaultId, records }: Snapshot) {
  const held = new Map([...records.values()].map((record) => [stemOf(record.id), record]));
  const traces = new Map<string, { id: string; deletedAt?: number }>();
  const known = new Map<string, boolean>();
  const marked = (stem: string) => stem + derivedId('copy-mark', stem).slice(STEM_LENGTH);

  /** A deleted id is never used again, since sync holds some deletions to be final. */
  function trace(originalId: string, turn = 0, deletedAt?: number): { id: string; deletedAt?: number } {
    const stem = stemOf(derivedId('copy', vaultId, originalId, turn));
    const copy = held.get(stem);
    if (isGone(copy)) return trace(originalId, turn + 1, copy?.updatedAt);
    return copy ? { id: copy.id } : { id: marked(stem), deletedAt };
  }

  function find(originalId: string) {
    let found = traces.get(originalId);
    if (!found) {
      traces.set(originalId, (found = trace(originalId)));
      known.set(found.id, true);
    }
    return found;
  }

  return {
    of: (originalId: string) => find(originalId).id,
    /** When its last copy was deleted, if it has none now. */
    deletedAt: (originalId: string) => find(originalId).deletedAt,
    isCopy(id: string): boolean {
      if (!known.has(id)) known.set(id, marked(stemOf(id)) === id);
      return known.get(id) === true;
    },
    /** For a record of the decoy's own that takes a removed copy's place. */
    standInFor: (id: string) => derivedId('stand-in', id),
  };
}

export type CopyIds = ReturnType<typeof copyIdsFor>;
