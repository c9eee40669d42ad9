import type { Reader } from '@/database/reader';
import { type Draft, type Import, type LiveRecord, removal } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

import { entriesOf, importsIn, usedOutside } from './imports.repository';

/** All that the import brought, except what the owner has since built on. */
async function recordsToRemove(reader: Reader, made: Import): Promise<LiveRecord[]> {
  const { wallets, categories, people, debts, rates, photos } = reader.catalog;
  const added = new Set<string | null>(made.added);
  const used = await usedOutside(reader, made);
  const goes = ({ id }: LiveRecord) => added.has(id) && !used.has(id);

  // A debt with a payment from elsewhere stays whole.
  const entries = (await entriesOf(reader, made)).filter(({ debtId, walletId }) => {
    const stays = added.has(debtId) && used.has(debtId);
    if (stays) used.add(walletId);
    return !stays;
  });
  for (const debt of debts.values()) if (!goes(debt)) used.add(debt.walletId).add(debt.personId);

  const emptied = [...wallets.values()].filter(goes);
  const photoIds = [
    ...entries.map((entry) => entry.receiptPhotoId),
    ...emptied.map((wallet) => wallet.locationPhotoId),
  ];
  return [
    made,
    ...entries,
    ...emptied,
    ...[...debts.values(), ...categories.values(), ...people.values(), ...rates].filter(goes),
    ...photoIds.flatMap((id) => photos.get(id ?? '') ?? []),
  ];
}

function restorations(
  { catalog: { wallets, profile } }: Reader,
  made: Import,
  removed: LiveRecord[],
): Draft[] {
  const reopened = Object.entries(made.formerOpenings).flatMap(([id, openingBalance]) => {
    const wallet = wallets.get(id);
    return wallet ? [{ ...wallet, openingBalance }] : [];
  });
  const noneLeft = removed.filter(({ record }) => record === 'wallet').length === wallets.size;
  return profile && made.formerCurrency && noneLeft
    ? [{ ...profile, baseCurrency: made.formerCurrency }]
    : reopened;
}

export const undoImport = (vault: OpenVault, id: string) =>
  vault.write(async (reader) => {
    const made = importsIn(reader).find((candidate) => candidate.id === id);
    if (!made) throw new Refusal('This import has already been undone.');
    const removed = await recordsToRemove(reader, made);
    return [...removed.map(removal), ...restorations(reader, made, removed)];
  });
