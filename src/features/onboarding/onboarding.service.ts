import { createDecoy } from '@/features/codes/codes.service';
import type { Cryptography } from '@/platform/device.types';
import type { Gate } from '@/vault/gate';
import { deriveRestoreKeys, masterKeyOf, type SourceKeys } from '@/vault/keys/keys';
import { WORD_COUNT } from '@/vault/keys/recovery-words';
import { StagedVault } from '@/vault/staged-vault';

const WORDS_TO_CONFIRM = 3;

export type Choices = { code: string; decoyCode: string | null; keepWords: boolean };

/** Three different places among the 24, in order. */
export function placesToConfirm(crypto: Cryptography): number[] {
  const places = new Set<number>();
  while (places.size < WORDS_TO_CONFIRM) places.add((crypto.random(1)[0] as number) % WORD_COUNT);
  return [...places].sort((a, b) => a - b);
}

export async function restoreKeysOf(crypto: Cryptography, entropy: Uint8Array): Promise<SourceKeys> {
  const master = await masterKeyOf(crypto, entropy);
  const [real, decoy, standalone] = await Promise.all([
    deriveRestoreKeys(crypto, master, 'real'),
    deriveRestoreKeys(crypto, master, 'decoy'),
    deriveRestoreKeys(crypto, master, 'standalone'),
  ]).finally(() => master.fill(0));
  return { ...real, others: { decoy, standalone } };
}

export function finishSetup(
  gate: Gate,
  entropy: Uint8Array,
  staged: StagedVault,
  { code, decoyCode, keepWords }: Choices,
) {
  return gate.setUp(
    { entropy, code, keepWords, staged },
    decoyCode ? (vault, access) => createDecoy(vault, access, decoyCode) : undefined,
  );
}

export async function finishNewSetup(
  gate: Gate,
  entropy: Uint8Array,
  baseCurrency: string,
  choices: Choices,
) {
  const staged = await StagedVault.withStarters(gate.device, baseCurrency);
  await finishSetup(gate, entropy, staged, choices).finally(() => staged.close());
}
