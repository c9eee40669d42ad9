import { bytesToHex } from '@noble/hashes/utils.js';

import type { Reader } from '@/database/reader';
import { dayAt, daysFrom } from '@/ledger/calendar';
import { Refusal } from '@/ledger/refusal';
import { KEY_BYTES } from '@/platform/device.types';
import { DamagedStore } from '@/vault/errors';
import type { Gate } from '@/vault/gate';
import type { OpenVault } from '@/vault/open-vault';
import type { WriteDraft } from '@/vault/records/stamping';

import { type Snapshot, takeSnapshot } from './decoy.repository';
import { type Freshness, freshnessOf } from './freshness';
import { readRecipe, type Recipe, saveRecipe } from './recipe';

/** A fill may leave the decoy stale, as a copy of quiet wallets does. Home then waits this long. */
const QUIET_DAYS = 7;

type DecoyStatus = {
  freshness: Freshness;
  /** The one step that brings it up to date, if there is one. */
  upkeep: 'copy' | 'top-up' | null;
  /** Whether Home should prompt. */
  isDue: boolean;
};

/** What a fill starts from. */
export type Decoy = Snapshot & { recipe: Recipe; status: DecoyStatus };

export const freshSeed = ({ device }: OpenVault) => bytesToHex(device.crypto.random(KEY_BYTES));

async function statusOf(decoy: Reader, { method, filledAt, filledFrom }: Recipe): Promise<DecoyStatus> {
  const freshness = await freshnessOf(decoy);
  const hasHistory = freshness === 'fresh' || freshness === 'stale';
  const isResting =
    decoy.books.lastChange !== filledFrom && Math.abs(daysFrom(dayAt(filledAt), decoy.today)) < QUIET_DAYS;
  return {
    freshness,
    upkeep: method === 'copied' ? 'copy' : hasHistory ? 'top-up' : null,
    isDue: freshness === 'empty' || (freshness !== 'fresh' && !isResting),
  };
}

/** Null when there is no decoy, as in the decoy itself. */
export async function readDecoyStatus(gate: Gate, vault: OpenVault): Promise<DecoyStatus | null> {
  const recipe = await readRecipe(vault);
  return gate.withOtherVault(vault, (other) => other.read((reader) => statusOf(reader, recipe)));
}

export async function readDecoy(gate: Gate, vault: OpenVault): Promise<Decoy> {
  const recipe = await readRecipe(vault);
  const decoy = await gate.withOtherVault(vault, (other) =>
    other.read(async (reader) => ({
      ...(await takeSnapshot(reader, other.keys.vaultId)),
      status: await statusOf(reader, recipe),
    })),
  );
  if (!decoy) throw new DamagedStore();
  return { ...decoy, recipe };
}

/** The moment before which a fill stamps its records. It never goes back, whatever the clock does. */
export const fillMoment = ({ device }: OpenVault, { recipe }: Decoy) =>
  Math.max(device.clock.now(), recipe.filledAt + 2);

/** Writes an approved fill into the decoy, whole or not at all. */
export async function writeFill(
  gate: Gate,
  vault: OpenVault,
  { revision, recipe }: Decoy,
  drafts: WriteDraft[],
) {
  const written = await gate.withOtherVault(vault, async (other) => {
    if (other.state.getState().lastChange !== revision) return false;
    const stop = () => void other.lock();
    vault.signal.addEventListener('abort', stop);
    try {
      // The choices go first: were they lost, the next update would bring in what the owner left out.
      await saveRecipe(vault, { ...recipe, filledFrom: drafts.length > 0 ? revision : null });
      await other.write(() => drafts);
    } finally {
      vault.signal.removeEventListener('abort', stop);
    }
    return true;
  });
  if (!written) throw new Refusal('The decoy has changed meanwhile. Close this screen and start again.');
}
