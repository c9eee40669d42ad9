import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { removal } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';

import { copyChoicesSchema } from './copy/choices';
import { briefSchema } from './generator/brief';

const characterSchema = z.object({
  brief: briefSchema,
  seed: z.string(),
  dropped: z.array(z.string()),
  labels: z.array(
    z.object({ id: z.string(), kind: z.enum(['income', 'expense', 'person']), name: z.string() }),
  ),
});

const bodySchema = z.object({
  /** Whatever a fill wrote is stamped before this, so a later stamp in the decoy was made by hand. */
  filledAt: z.int().default(0),
  /** The decoy's revision before the last fill that had changes. If it still has it, that fill was cut short. */
  filledFrom: z.int().nullable().default(null),
  method: z.enum(['copied', 'invented']).nullable().default(null),
  choices: copyChoicesSchema.nullable().default(null),
  character: characterSchema.nullable().default(null),
});

/** How the owner fills the decoy. It names what is secret, so it is kept in the real vault alone. */
export type Recipe = z.infer<typeof bodySchema>;

/** Each decoy has its own, since two devices of one vault may have different decoys. */
const idIn = (vault: OpenVault) => vault.derivedId('recipe', bytesToHex(vault.header.otherKey));

export const readRecipe = (vault: OpenVault): Promise<Recipe> =>
  vault.read(({ books }) => {
    const stored = books.index.changes.get(idIn(vault))?.record;
    return bodySchema.parse(stored?.record === 'recipe' && !stored.deleted ? JSON.parse(stored.body) : {});
  });

export const saveRecipe = (vault: OpenVault, recipe: Recipe) =>
  vault.write(() => [{ record: 'recipe', id: idIn(vault), body: JSON.stringify(recipe) }]);

/** Runs `remove`, which takes the decoy away, and then deletes what this vault remembered of it. */
export async function forgetRecipeAfter(vault: OpenVault, remove: () => Promise<void>) {
  const id = idIn(vault);
  await remove();
  await vault.write(({ books }) => (books.index.changes.has(id) ? [removal({ record: 'recipe', id })] : []));
}
