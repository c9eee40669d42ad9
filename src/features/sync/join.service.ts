import type { OnProgress } from '@/ledger/progress';
import { Refusal } from '@/ledger/refusal';
import type { Device } from '@/platform/device.types';
import { keyringOf, type SourceKeys } from '@/vault/keys/keys';
import { StagedVault } from '@/vault/staged-vault';
import type { IncomingRecord } from '@/vault/storage/photo-pool';
import { syncLinkSchema } from '@/vault/sync-link';

import { openRecords } from './envelopes';
import { findPublishedKey } from './key-directory';
import { Remote } from './remote';
import { readServerAddress } from './server-address';

const NOT_FOUND =
  'This server has no vault for these 24 words. Check the words and the address, and that sync is on in the other device’s Settings.';
const EMPTY =
  'The vault is listed here, but its records have not arrived. Let the other device finish syncing, then try again.';

type JoinOptions = { address: string; signal: AbortSignal; report?: OnProgress };

async function fill(staged: StagedVault, device: Device, { address, signal, report }: JoinOptions) {
  const keyring = await keyringOf(device.crypto, staged.dataKey);
  let [received, syncSkipped] = [0, 0];
  async function read(records: unknown[]) {
    const { incoming } = await openRecords(keyring.sync, records);
    syncSkipped += records.length - incoming.length;
    return incoming;
  }
  async function take(incoming: IncomingRecord[]) {
    await staged.add(incoming, { local: false });
    received += incoming.length;
    await report?.({ label: `Records received: ${received}` });
  }
  const remote = new Remote(address, keyring.vaultId, signal);
  const pulledVersion = await remote.pullAll(read, take).finally(keyring.destroy);
  if (received === 0) throw new Refusal(EMPTY);
  const syncLink = syncLinkSchema.parse({
    ...remote.seen,
    address,
    listed: true,
    pulledVersion,
    pushedUpTo: staged.books.lastChange,
    resendUpTo: 0,
    syncedAt: device.clock.now(),
  });
  staged.preferences = { ...staged.preferences, syncOn: true, syncLink, syncSkipped };
}

/** Finds the vault that these keys listed last, and stages it with sync on. The caller closes it. */
export async function stageSynced(device: Device, keys: SourceKeys, options: JoinOptions) {
  const address = readServerAddress(options.address);
  if (!(await device.entitlement.isPremium()).premium)
    throw new Refusal('Sync needs Premium. Restore your purchase or buy it first.');
  await options.report?.({ label: 'Looking for your vault' });
  for (const tried of keys.others ? [keys, keys.others.standalone] : [keys]) {
    const dataKey = await findPublishedKey(device.crypto, tried, address, options.signal);
    if (!dataKey) continue;
    const staged = await StagedVault.filled(
      device,
      (empty) => fill(empty, device, { ...options, address }),
      dataKey,
    ).finally(() => dataKey.fill(0));
    if (tried !== keys) staged.header = { ...tried };
    return staged;
  }
  throw new Refusal(NOT_FOUND);
}
