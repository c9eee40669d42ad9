import type { Reader } from '@/database/reader';
import type { Draft } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';

import { reconcileSetBalances } from './balances';
import { alignDebts } from './debts';
import { clearDeletedWallets, dropFormerWallets } from './deleted-wallets';
import { followMerges, mergeNamesakes } from './labels';
import { eraseLoosePhotos, reattachPhotos } from './photos';

/** Plans from the books alone, and plans nothing the second time. Changes numbered up to `since` are known to be sound. */
type Rule = (reader: Reader, since: number) => Draft[] | Promise<Draft[]>;

/** Each sees what those before it did, and none undoes another. */
const RULES: Rule[] = [
  mergeNamesakes,
  followMerges,
  clearDeletedWallets,
  alignDebts,
  dropFormerWallets,
  reconcileSetBalances,
  reattachPhotos,
  eraseLoosePhotos,
];

/**
 * Makes merged records agree with each other (docs/sync.md). Its changes are stamped just past the versions that they
 * replace, so every device makes the same ones and the owner's later edits win. Returns the next `since`.
 */
export async function repair(vault: OpenVault, since: number): Promise<number> {
  const { lastChange } = vault.state.getState();
  for (const rule of RULES) await vault.write((reader) => rule(reader, since), { now: 0 });
  return lastChange;
}
