import { findChanges } from '@/database/changes';
import { carriedRepaymentId, farSide } from '@/features/wallets/wallet-deletion.service';
import { type LedgerRecord, type Transaction, isLive } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';
import { keepNewer, type Weigh } from '@/vault/records/incoming';

import { keepFormerCurrencies } from './deleted-wallets';
import { keepNeededLabels } from './labels';
import { Outcome } from './outcome';
import { keepNeededPhotos } from './photos';

async function wentWithItsOwner(vault: OpenVault, outcome: Outcome, transaction: Transaction) {
  const { id, walletId, toWalletId, debtId } = transaction;
  if (outcome.isDeleted(debtId) || [walletId, toWalletId ?? walletId].every(outcome.isDeleted)) return true;
  return debtId !== null && (await findChanges(outcome.books, [carriedRepaymentId(vault, id)])).size > 0;
}

/** What must stand instead of the newer version, if that was written without knowing of a wallet's or debt's deletion. */
async function afterDeletions(vault: OpenVault, outcome: Outcome, newer: LedgerRecord, older: LedgerRecord) {
  if (isLive(newer, 'wallet') || isLive(newer, 'debt')) return older.deleted ? older : null;
  if (!isLive(newer, 'transaction')) return null;
  if (!isLive(older, 'transaction')) return (await wentWithItsOwner(vault, outcome, newer)) ? older : null;

  if (outcome.isDeleted(newer.debtId) && isLive(outcome.get(older.debtId), 'debt'))
    return { ...newer, debtId: older.debtId };
  const gone = [newer.walletId, newer.toWalletId, newer.debtId].find(outcome.isDeleted);
  return gone && older.adjustment && older.origin === 'deletedWallet' && !newer.adjustment
    ? farSide(newer, gone)
    : null;
}

/**
 * The newest version of a record wins, and the loser is then gone. This is the part of the repair that needs the
 * loser: it upholds deletions that are final, and keeps what a deletion would take from a live record.
 */
export const weighClashes =
  (vault: OpenVault): Weigh =>
  async (books, incoming, imageOf) => {
    const { newer, outranking } = await keepNewer(books, incoming);
    const outcome = new Outcome(books, newer);
    const held = await findChanges(
      books,
      incoming.map(({ record }) => record.id),
    );
    // Wallets and debts first, since their transactions follow them.
    const arriving = incoming
      .map(({ record }) => record)
      .sort((a, b) => Number(a.record === 'transaction') - Number(b.record === 'transaction'));
    for (const record of arriving) {
      const own = held.get(record.id)?.record;
      if (!own) continue;
      const [winner, loser] = record.updatedAt >= own.updatedAt ? [record, own] : [own, record];
      const instead = await afterDeletions(vault, outcome, winner, loser);
      if (instead) outcome.overrule(winner, instead);
    }
    await keepNeededLabels(outcome);
    await keepNeededPhotos(outcome, imageOf);
    await keepFormerCurrencies(outcome, vault);

    const stands = ({ record }: { record: LedgerRecord }) => !outcome.overruling.has(record.id);
    return {
      newer: newer.filter(stands),
      outranking: outranking.filter(stands),
      overruling: [...outcome.overruling.values()],
    };
  };
