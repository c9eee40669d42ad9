import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Device } from '@/platform/device.types';
import { Gate } from '@/vault/gate';
import { ENTROPY_BYTES } from '@/vault/keys/recovery-words';
import type { OpenVault } from '@/vault/open-vault';
import type { Preferences } from '@/vault/preferences';
import { StagedVault } from '@/vault/staged-vault';

import { type LedgerFile, noonOf, recordsOf } from './ledger-file';
import { nodeDevice } from './node-device';

export const CODE = '482913';
export const DECOY_CODE = '705164';

/** With no ledger, a vault holds what first run gives it. */
export type VaultSeed = { ledger?: LedgerFile; preferences?: Partial<Preferences> };
export type InstallSeed = VaultSeed & { decoy?: VaultSeed; keepWords?: boolean; entropy?: Uint8Array };

async function stage(device: Device, { ledger, preferences }: VaultSeed) {
  const incoming = ledger && recordsOf(ledger).map((record) => ({ record }));
  const staged = await (incoming
    ? StagedVault.filled(device, (empty) => empty.add(incoming, { local: true }))
    : StagedVault.withStarters(device, 'USD'));
  staged.preferences = { ...staged.preferences, ...preferences };
  return staged;
}

export function vaultOf(gate: Gate): OpenVault {
  const state = gate.state.getState();
  if (state.phase !== 'open') throw new Error(`No vault is open: the gate is ${state.phase}.`);
  return state.vault;
}

/** Goes through first run on a blank device, and leaves the real vault open. */
export async function install(device: Device, seed: InstallSeed = {}) {
  const { decoy, keepWords = true, entropy = device.crypto.random(ENTROPY_BYTES) } = seed;
  const gate = new Gate(device);
  await gate.start();
  const staged = await stage(device, seed);
  await gate.setUp(
    { entropy, code: CODE, keepWords, staged },
    decoy &&
      (async (vault, access) => {
        const second = await stage(device, decoy);
        await access.addDecoy(vault, second, DECOY_CODE);
        await second.close();
      }),
  );
  await staged.close();
  await vaultOf(gate).compact();
  return { gate, vault: vaultOf(gate), entropy };
}

/** Seals the ledger into a temporary vault, locks, and unlocks it as a Premium owner on the ledger's `today`. */
export async function withLedgerVault<T>(
  ledger: LedgerFile,
  job: (opened: { gate: Gate; vault: OpenVault; entropy: Uint8Array; folder: string }) => Promise<T>,
) {
  const folder = mkdtempSync(join(tmpdir(), 'alcove-'));
  try {
    const device = nodeDevice(folder, {
      now: () => noonOf(ledger.today),
      uptime: async () => performance.now(),
    });
    await device.entitlement.simulate({ owned: true });
    const { gate, entropy } = await install(device, { ledger });
    gate.lock();
    await gate.unlock(CODE);
    return await job({ gate, vault: vaultOf(gate), entropy, folder }).finally(() => gate.stop());
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
