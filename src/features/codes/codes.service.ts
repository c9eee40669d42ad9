import type { Gate } from '@/vault/gate';
import { nearbyOrders } from '@/vault/keys/recovery-words';
import type { OpenVault } from '@/vault/open-vault';
import type { OwnerAccess } from '@/vault/owner-access';
import { StagedVault } from '@/vault/staged-vault';

/** Sets a decoy, at first run or later: a restored one, or else one that starts as every new vault does. */
export async function createDecoy(
  vault: OpenVault,
  access: OwnerAccess,
  code: string,
  restored?: StagedVault,
) {
  if (restored) return access.addDecoy(vault, restored, code);
  const staged = await StagedVault.withStarters(vault.device, vault.state.getState().catalog.baseCurrency);
  await access.addDecoy(vault, staged, code).finally(() => staged.close());
}

/** With the words kept, the Codes page asks for the unlock code. Erased, it asks for the words. */
export const setWordsKept = (vault: OpenVault, access: OwnerAccess, kept: boolean) =>
  vault.setHeader({ entropy: kept ? new Uint8Array(access.entropy) : null });

/** The slip in these words' order, if putting one right opens the vault. */
export async function findSlip(gate: Gate, words: readonly string[]) {
  for (const { entropy, ...slip } of nearbyOrders(words)) {
    const access = await gate.access(entropy);
    await access?.close();
    if (access) return slip;
  }
  return null;
}
