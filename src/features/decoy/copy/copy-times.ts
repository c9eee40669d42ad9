import { dayAt } from '@/ledger/calendar';
import { type LiveRecord, removal } from '@/ledger/records';
import type { WriteDraft } from '@/vault/records/stamping';

import { firstSavedAt, isTransaction } from '../decoy.repository';
import { entryTimes } from '../generator/entry-times';
import type { Rng } from '../generator/rng';
import { type CopyPlan, looksDifferent } from './copy-plan';
import { referencesOf } from './mending';

const SECOND = 1000;
const MOST_LATE = 120 * SECOND;
/** Stamps this close belong to one save. */
const ONE_SAVE = SECOND / 2;

/**
 * Each of these moments up to two minutes later, in the same order and before `now`. A sync server sees every
 * record's stamp, and equal ones would prove to it that two vaults belong together.
 */
function blurred(moments: readonly number[], now: number, rng: Rng): (moment: number) => number {
  const moved = new Map<number, number>();
  let [last, lateness, to] = [-Infinity, 0, 0];
  for (const moment of [...new Set(moments)].sort((one, other) => one - other)) {
    if (moment - last > ONE_SAVE) {
      lateness = Math.max(lateness - (moment - last) / 2, rng.between(SECOND, MOST_LATE));
      to = Math.min(now - 1, moment + Math.round(Math.min(lateness, (now - moment) / 2)));
    }
    moved.set(moment, to);
    last = moment;
  }
  return (moment) => moved.get(moment) ?? moment;
}

/** When each new record was first saved: with its original, but never after something that needs it. */
function birthsOf(
  { held, written }: CopyPlan,
  changedAt: (record: LiveRecord) => number,
  { when, now, rng }: Timing,
) {
  const added = written.filter(({ id }) => !held.has(id));
  const births = new Map(added.map((record) => [record.id, when(firstSavedAt(record))]));
  const birthOf = ({ id }: LiveRecord) => births.get(id) ?? now;

  // Entries that came in one save, as imported ones do, are spread over their days.
  const entries = added.filter(isTransaction);
  const sizes = new Map<number, number>();
  for (const entry of entries)
    if (!entry.debtId) sizes.set(birthOf(entry), (sizes.get(birthOf(entry)) ?? 0) + 1);
  const batched = entries.filter((entry) => (sizes.get(birthOf(entry)) ?? 0) > 1);
  const times = entryTimes(
    batched.map(({ date }) => date),
    now,
    rng,
  );
  batched.forEach(({ id }, at) => births.set(id, times[at] as number));

  const firstUses = new Map<string, number>();
  for (const record of written) {
    const usedAt = births.get(record.id) ?? changedAt(record);
    for (const id of referencesOf(record)) firstUses.set(id, Math.min(usedAt, firstUses.get(id) ?? usedAt));
  }
  // Names that one entry needs were typed one after another.
  const typedBefore = new Map<number, number>();
  function justBefore(usedAt: number) {
    const at = Math.max(0, (typedBefore.get(usedAt) ?? usedAt) - rng.whole(5 * SECOND, 25 * SECOND));
    typedBefore.set(usedAt, at);
    return at;
  }
  for (const record of added) {
    const usedAt = firstUses.get(record.id);
    if (usedAt === undefined) continue;
    // A name is added from the form of its first entry. A photo or a loan is saved together with its entry.
    if (record.record === 'wallet') births.set(record.id, Math.min(birthOf(record), justBefore(usedAt)));
    else if (record.record === 'debt') births.set(record.id, Math.min(birthOf(record), usedAt));
    else births.set(record.id, record.record === 'photo' ? usedAt : justBefore(usedAt));
  }
  return birthOf;
}

type Timing = { when: (moment: number) => number; now: number; rng: Rng };

/** Whether it can have come to be as it is only by a later change. */
const showsEdit = (record: LiveRecord, bornAt: number) =>
  (record.record === 'wallet' && record.archived) ||
  (record.record === 'debt' && record.forgivenOn !== null) ||
  (record.record === 'transaction' && record.createdAt !== null && dayAt(bornAt) < record.date);

/** The plan's changes, each at the moment at which a person would have made it. */
export function timedDrafts(plan: CopyPlan, now: number, rng: Rng): WriteDraft[] {
  const { held, written, removed } = plan;
  const when = blurred(
    written.flatMap((record) => [firstSavedAt(record), record.updatedAt]),
    now,
    rng,
  );

  // What no original dates was done a little while ago. A wallet or loan goes in one save with all that it held.
  const gone = new Set(removed.map(({ id }) => id));
  const saves = new Map<string, number>();
  let lately = now;
  function recently(record: LiveRecord) {
    const owners = record.record === 'transaction' ? [record.walletId, record.debtId] : [];
    const save = owners.find((id) => gone.has(id ?? '')) ?? record.id;
    if (!saves.has(save)) saves.set(save, (lately -= rng.whole(4 * SECOND, 20 * SECOND)));
    return saves.get(save) as number;
  }

  function changedAt(record: LiveRecord) {
    const before = held.get(record.id);
    if (before && !looksDifferent(before, record)) return before.updatedAt;
    return before && record.updatedAt <= before.updatedAt ? recently(record) : when(record.updatedAt);
  }

  const birthOf = birthsOf(plan, changedAt, { when, now, rng });
  const drafts = written.map((record): WriteDraft => {
    const before = held.get(record.id);
    const bornAt = before ? firstSavedAt(before) : birthOf(record);
    const isEdit = before !== undefined || showsEdit(record, bornAt);
    const madeAt = isEdit ? changedAt(record) : bornAt;
    if (!('createdAt' in record)) return { ...record, madeAt };
    if (isTransaction(record) && !isEdit && record.balanceSet === null)
      return { ...record, createdAt: null, madeAt };
    return { ...record, createdAt: bornAt, madeAt };
  });
  return [...drafts, ...removed.map((record) => ({ ...removal(record), madeAt: recently(record) }))];
}
