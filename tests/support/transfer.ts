import { listChanges, portable } from '@/database/changes';
import { walletBalances } from '@/database/sums';
import { writeArchive } from '@/features/backup/export.service';
import { stageArchive } from '@/features/backup/restore.service';
import { restoreKeysOf } from '@/features/onboarding/onboarding.service';
import { stageSynced } from '@/features/sync/join.service';
import { countPending } from '@/features/sync/sync.service';
import { toDecimal } from '@/ledger/money';
import { RECORD_FIELDS } from '@/ledger/records';
import { Gate } from '@/vault/gate';
import { masterKeyOf, deriveRestoreKeys } from '@/vault/keys/keys';

import { fileOf, memoryFile } from '../../scripts/support/memory-file';
import { blankDevice, CODE, vaultOf } from './devices';

/** Every record, tombstones too, as another device should hold it. */
export async function recordsIn(vault) {
  const changes = await vault.read(({ books }) => listChanges(books, { after: 0, localOnly: false }, 1e6));
  return changes.map(({ record }) => portable(record)).sort((a, b) => a.id.localeCompare(b.id));
}

/** A fixture's record, with null in each field that came after its release. */
export const withLaterFields = (record) =>
  record.deleted || record.record === 'unknown'
    ? record
    : { ...Object.fromEntries(RECORD_FIELDS.get(record.record).map(([name]) => [name, null])), ...record };

export const balanceOf = async (vault, wallet) =>
  toDecimal((await vault.read(walletBalances)).get(wallet.id));

export const preferencesOf = (vault) => vault.state.getState().preferences;

export const pendingIn = (vault) =>
  vault.read((reader) => countPending(reader, preferencesOf(vault).syncLink));

export async function addPhoto(vault, image) {
  const id = vault.newId();
  await vault.write(() => [{ record: 'photo', id, kind: 'receipt', cipherFile: '', createdAt: 1, image }]);
  return id;
}

export async function archiveOf(vault, report?) {
  const file = memoryFile();
  await writeArchive(vault, file, report);
  return file.bytes();
}

/** What first run looks with; or with a `role`, what the Codes page does. */
export const keysOf = async ({ crypto }, entropy, role?) =>
  role ? deriveRestoreKeys(crypto, await masterKeyOf(crypto, entropy), role) : restoreKeysOf(crypto, entropy);

/** First run on a blank device, from the words and whatever `stage` finds with them. */
async function arrive(entropy, { now, role }, stage) {
  const blank = blankDevice(now);
  const gate = new Gate(blank.device);
  await gate.start();
  const staged = await stage(blank.device, await keysOf(blank.device, entropy, role));
  await gate.setUp({ entropy, code: CODE, keepWords: true, staged });
  await staged.close();
  return { ...blank, gate, entropy, vault: vaultOf(gate) };
}

export const restored = (entropy, bytes, options = {}) =>
  arrive(entropy, options, (device, keys) => stageArchive(device, keys, fileOf(bytes)));

export const joined = (entropy, address, options = {}) =>
  arrive(entropy, options, async (device, keys) => {
    await device.entitlement.purchase();
    return stageSynced(device, keys, { address, signal: new AbortController().signal });
  });
