import { listPostings } from '@/database/postings';
import { type Reader, wholeHistory } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { Refusal } from '@/ledger/refusal';
import { FREE_WALLETS, walletsInUse } from '@/ledger/wallet-rules';
import { DamagedStore } from '@/vault/errors';
import type { Gate } from '@/vault/gate';
import type { OpenVault } from '@/vault/open-vault';

import { type Decoy, fillMoment, freshSeed, writeFill } from '../decoy.service';
import { seededRng } from '../generator/rng';
import { type CopyChoices, NO_CHOICES, withLabels } from './choices';
import { copyIdsFor } from './copy-ids';
import { type CopyPlan, type CopySource, planCopy } from './copy-plan';
import { timedDrafts } from './copy-times';

const IDS_BETWEEN_FRAMES = 1000;

async function readWallets(limited: Reader, walletIds: string[]) {
  const reader = wholeHistory(limited);
  const { catalog } = reader;
  const postings = await listPostings(reader, { walletIds });
  const payments = await listPostings(reader, {
    walletIds: [...catalog.wallets.keys()].filter((id) => !walletIds.includes(id)),
    debtIds: [...catalog.debts.values()]
      .filter(({ walletId }) => walletIds.includes(walletId))
      .map(({ id }) => id),
  });
  return {
    catalog,
    balances: await walletBalances(reader),
    transactions: [
      ...new Map(postings.map(({ transaction }) => [transaction.id, transaction])).values(),
    ].reverse(),
    paidElsewhere: new Set(payments.map(({ transaction }) => transaction.debtId)),
  };
}

/** Derives the ids ahead of the preview and in steps, so that the padlock still answers during a long history. */
async function deriveIds({ transactions, ids }: CopySource) {
  for (let at = 0; at < transactions.length; at += IDS_BETWEEN_FRAMES) {
    if (at > 0) await new Promise((resolve) => setTimeout(resolve));
    for (const { id } of transactions.slice(at, at + IDS_BETWEEN_FRAMES)) ids.of(id);
  }
}

/** A label that took in one that was left out must be approved again. */
function afterMerges(choices: CopyChoices, { books }: Reader): CopyChoices {
  const labels = { ...choices.labels };
  for (const [id, ticked] of Object.entries(choices.labels)) {
    const passed = new Set<string>();
    let record = books.index.changes.get(id)?.record;
    while (!ticked && record?.record === 'merged' && !record.deleted && !passed.has(record.id)) {
      passed.add(record.id);
      delete labels[record.id];
      delete labels[record.intoId];
      record = books.index.changes.get(record.intoId)?.record;
    }
  }
  return { ...choices, labels };
}

/** What was deleted inside the decoy since the last copy counts as left out, and what was changed there stays. */
function afterHandChanges(
  choices: CopyChoices,
  { catalog, transactions, decoy, ids }: CopySource,
): CopyChoices {
  const { filledAt } = decoy.recipe;
  const wasDeleted = (id: string | null) => id !== null && (ids.deletedAt(id) ?? 0) >= filledAt;
  const wasChanged = (id: string) => (decoy.records.get(ids.of(id))?.updatedAt ?? 0) >= filledAt;
  const labelIds = Object.keys(choices.labels);
  const entries = transactions.filter(({ debtId }) => !wasDeleted(debtId)).map(({ id }) => id);
  const rates = catalog.rates.map(({ id }) => id);
  const changed = [...choices.wallets, ...choices.loans, ...labelIds, ...rates, ...entries].filter(
    wasChanged,
  );
  return {
    ...withLabels(choices, labelIds.filter(wasDeleted), false),
    loans: choices.loans.filter((id) => !wasDeleted(id)),
    leftOut: [...new Set([...choices.leftOut, ...entries.filter(wasDeleted)])],
    kept: [...new Set([...choices.kept, ...changed])],
  };
}

/** Reads what a copy needs. Without `chosen`, it goes on from the choices that were last accepted. */
export async function openCopy(vault: OpenVault, decoy: Decoy, chosen?: CopyChoices) {
  const { choices: remembered, filledAt } = decoy.recipe;
  const ids = copyIdsFor(vault, decoy);
  const isThere = (id: string) =>
    vault.state.getState().catalog.wallets.has(id) && (chosen || (ids.deletedAt(id) ?? 0) < filledAt);
  const start = chosen ?? (await vault.read((reader) => afterMerges(remembered ?? NO_CHOICES, reader)));
  const choices = { ...start, wallets: start.wallets.filter(isThere) };
  const source = { ...(await vault.read((reader) => readWallets(reader, choices.wallets))), decoy, ids };
  await deriveIds(source);
  return { source, choices: chosen || !remembered ? choices : afterHandChanges(choices, source) };
}

function requireRoom({ catalog, written }: CopyPlan, { decoy }: CopySource, premium: boolean) {
  const isOpened = written.some((record) => {
    const before = decoy.records.get(record.id);
    return (
      record.record === 'wallet' && !record.archived && !(before && 'archived' in before && !before.archived)
    );
  });
  if (!premium && isOpened && walletsInUse(catalog).length > FREE_WALLETS)
    throw new Refusal(
      `Without Premium a vault holds ${FREE_WALLETS} wallets, and the decoy would have more. Tick fewer.`,
    );
}

/** Writes what the preview of these choices showed, and remembers them. */
export async function acceptCopy(
  gate: Gate,
  vault: OpenVault,
  source: CopySource,
  choices: CopyChoices,
  options?: { replace: boolean },
): Promise<void> {
  const plan = planCopy(source, choices, options);
  requireRoom(plan, source, vault.isPremium());

  const images = new Map<string, Uint8Array>();
  const unreadable: string[] = [];
  for (const { id } of plan.written.filter(({ record }) => record === 'photo')) {
    const originalId = plan.originalPhotos.get(id) ?? '';
    const image = await vault.readPhoto(originalId).catch((error: unknown) => {
      if (!(error instanceof DamagedStore)) throw error;
    });
    if (image) images.set(id, image);
    else unreadable.push(originalId);
  }
  if (unreadable.length > 0)
    return acceptCopy(
      gate,
      vault,
      source,
      { ...choices, leftOut: [...choices.leftOut, ...unreadable] },
      options,
    );

  const filledAt = fillMoment(vault, source.decoy);
  const drafts = timedDrafts(plan, filledAt, seededRng(freshSeed(vault)));
  const decided = Object.fromEntries(plan.selection.labels.map(({ label, ticked }) => [label.id, ticked]));
  const accepted = {
    ...choices,
    labels: { ...choices.labels, ...decided },
    accepted: true,
    withheld: [...plan.selection.withheld],
  };
  await writeFill(
    gate,
    vault,
    { ...source.decoy, recipe: { ...source.decoy.recipe, filledAt, method: 'copied', choices: accepted } },
    drafts.map((draft) => (images.has(draft.id) ? { ...draft, image: images.get(draft.id) } : draft)),
  );
}
