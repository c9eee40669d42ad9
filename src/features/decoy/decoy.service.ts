import dayjs from 'dayjs';

import type { Reader } from '@/database/reader';
import { type Day, dayAt, daysFrom, shiftDay } from '@/ledger/calendar';
import { toDecimal, toMoney } from '@/ledger/money';
import { Refusal } from '@/ledger/refusal';
import type { Device } from '@/platform/device.types';
import { type Gate, INSTALLED_AT } from '@/vault/gate';
import type { OpenVault } from '@/vault/open-vault';
import type { WriteDraft } from '@/vault/records/stamping';

import { lastEntryDay, lastWriteTime, readHoldings } from './decoy.repository';
import { entryTimes } from './generator/entry-times';
import { drawFill } from './generator/first-fill';
import { seededRng, SEED_BYTES } from './generator/rng';
import { drawTopUp } from './generator/top-up';
import type { Holdings, Plan } from './plan';

const STALE_DAYS = 14;
/** Before this hour today is left out, since a whole day's shopping by breakfast would stand out. */
const EVENING_HOUR = 18;

/** The days since the last entry; null if there is none. */
export type Freshness = { age: number | null };

export const isStale = ({ age }: Freshness): boolean => age === null || age >= STALE_DAYS;

/** What a plan is drawn from. `revision` tells whether the vault has changed since. */
export type Snapshot = Holdings & { revision: number; installed: Day };

const freshRng = ({ crypto }: Device) => seededRng(crypto.random(SEED_BYTES));

async function installTime({ storage, clock }: Device) {
  const now = clock.now();
  return Math.min(now, Number(await storage.get(INSTALLED_AT)) || now);
}

function lastDayToFill({ device, today }: OpenVault): Day {
  return dayjs(device.clock.now()).hour() < EVENING_HOUR ? shiftDay(today(), -1) : today();
}

/** Null when there is no decoy, as in the decoy itself. */
export const readFreshness = (gate: Gate, vault: OpenVault): Promise<Freshness | null> =>
  gate.withOtherVault(vault, async (other) => {
    const lastDay = await other.read(lastEntryDay);
    return { age: lastDay ? daysFrom(lastDay, other.today()) : null };
  });

/** Null when there is no decoy, as in the decoy itself. */
export const snapshotDecoy = (gate: Gate, vault: OpenVault): Promise<Snapshot | null> =>
  gate.withOtherVault(vault, (other) =>
    other.read(async (reader) => ({
      ...(await readHoldings(reader)),
      revision: reader.books.lastChange,
      installed: dayAt(await installTime(other.device)),
    })),
  );

export type FillChoice = { currency: string; total: string };

/** The open vault lends its clock and its randomness, and nothing of what it holds. */
export const planFill = (vault: OpenVault, snapshot: Snapshot, { currency, total }: FillChoice): Plan =>
  drawFill({
    currency,
    total: toMoney(total),
    holdings: snapshot,
    installed: snapshot.installed,
    through: lastDayToFill(vault),
    rng: freshRng(vault.device),
    newId: vault.newId,
  });

export const planTopUp = (vault: OpenVault, snapshot: Snapshot): Plan =>
  drawTopUp(snapshot, lastDayToFill(vault), freshRng(vault.device));

/** The least time in which an entry can be typed. */
const TYPING_MS = 10_000;

/** The plan as records, in the order and at the times at which a person would have entered them. */
async function draftsOf(plan: Plan, reader: Reader, { device, newId }: OpenVault): Promise<WriteDraft[]> {
  const { profile, wallets } = reader.catalog;
  const firstDay = plan.entries[0]?.date ?? reader.today;
  const steps: { date: Day; draft: (madeAt: number) => WriteDraft }[] = [];
  if (plan.currency !== reader.catalog.baseCurrency) {
    const id = profile?.id ?? newId();
    steps.push({ date: firstDay, draft: () => ({ record: 'profile', id, baseCurrency: plan.currency }) });
  }
  for (const { id, name, type, currency, start } of plan.wallets.filter(({ origin }) => origin !== 'kept')) {
    const blank = {
      record: 'wallet',
      id,
      type,
      currency,
      unitNote: null,
      locationPhotoId: null,
      archived: false,
    } as const;
    const draft = (createdAt: number) => ({
      ...blank,
      createdAt,
      ...wallets.get(id),
      name,
      openingBalance: toDecimal(start),
    });
    steps.push({ date: firstDay, draft });
  }
  for (const { key: _key, series: _series, amount, ...entry } of plan.entries) {
    const blank = {
      record: 'transaction',
      toAmount: null,
      receiptPhotoId: null,
      debtId: null,
      adjustment: false,
    } as const;
    steps.push({
      date: entry.date,
      draft: () => ({ ...blank, ...entry, id: newId(), amount: toDecimal(amount) }),
    });
  }

  const now = device.clock.now();
  const installed = await installTime(device);
  const written = await lastWriteTime(reader);
  // Following the last write keeps the times in the order of the rows, if that leaves time to type them.
  const earliest = now - written > steps.length * TYPING_MS ? Math.max(installed, written) : installed;
  const times = entryTimes(
    steps.map(({ date }) => date),
    earliest,
    now,
    freshRng(device),
  );
  return steps.map(({ draft }, index) => {
    const madeAt = times[index] as number;
    return { ...draft(madeAt), madeAt };
  });
}

/** Writes an approved plan into the decoy, whole or not at all. */
export async function acceptPlan(
  gate: Gate,
  vault: OpenVault,
  snapshot: Snapshot,
  plan: Plan,
): Promise<void> {
  const outdated = new Refusal(
    'That vault has changed since this was drawn. Close this screen and start again.',
  );
  const written = await gate.withOtherVault(vault, async (other) => {
    await other.write(
      (reader) => {
        if (reader.books.lastChange !== snapshot.revision) throw outdated;
        return draftsOf(plan, reader, other);
      },
      // A log would show that the rows came in one batch.
      { scrub: true },
    );
    return true;
  });
  if (!written) throw outdated;
}
