import dayjs from 'dayjs';

import { dayAt, shiftDay } from '@/ledger/calendar';
import { toDecimal, toMoney } from '@/ledger/money';
import { type LiveRecord, recordSchema, removal, isLive } from '@/ledger/records';
import { FREE_WALLETS, walletsInUse } from '@/ledger/wallet-rules';
import type { Gate } from '@/vault/gate';
import type { OpenVault } from '@/vault/open-vault';

import { booksOf, firstSavedAt, outlastsReplacing } from './decoy.repository';
import { type Decoy, fillMoment, freshSeed, writeFill } from './decoy.service';
import { type Brief, briefSchema } from './generator/brief';
import { byDate } from './generator/days';
import { entryTimes } from './generator/entry-times';
import { drawFill } from './generator/first-fill';
import type { Character, Request } from './generator/life';
import { type Rng, seededRng } from './generator/rng';
import { drawTopUp } from './generator/top-up';
import type { Holdings, Plan } from './plan';

/** Before this hour today is left out, since a whole day's shopping by breakfast would stand out. */
const EVENING_HOUR = 18;

/** A plan, whom it tells of, and the books that it was drawn for. */
export type Invention = { plan: Plan; character: Character; holdings: Holdings; replace: boolean };

export function holdingsOf(records: readonly LiveRecord[]): Holdings {
  const { catalog, transactions, balances } = booksOf(records);
  const open = walletsInUse(catalog);
  return {
    catalog,
    // Premium may lapse, so the free limit holds either way.
    room: FREE_WALLETS - open.length,
    wallets: open.map(({ id, name, type, currency }) => ({
      id,
      name,
      type,
      currency,
      held: balances.get(id) ?? 0n,
      reserved: 0n,
      added: 0n,
      isNew: false,
    })),
    history: transactions
      .filter(({ debtId, adjustment, toAmount }) => !debtId && !adjustment && !toAmount)
      .sort((one, other) => byDate(one, other) || firstSavedAt(one) - firstSavedAt(other))
      .map(({ walletId, toWalletId, direction, categoryId, personId, date, note, amount }) => ({
        walletId,
        toWalletId,
        direction,
        date,
        note,
        amount: toMoney(amount),
        categoryId: catalog.categories.has(categoryId ?? '') ? categoryId : null,
        personId: catalog.people.has(personId ?? '') ? personId : null,
      })),
  };
}

const liveIn = ({ records }: Decoy) => [...records.values()].filter((record) => isLive(record));

export const hasBooks = (decoy: Decoy) => !liveIn(decoy).every(outlastsReplacing);

/** The last answers, or else none but the decoy's currency. */
export const briefOf = (decoy: Decoy): Brief =>
  decoy.recipe.character?.brief ??
  briefSchema.parse({ currency: booksOf(liveIn(decoy)).catalog.baseCurrency });

export const newCharacter = (answers: Partial<Brief>, seed: string): Character => ({
  brief: briefSchema.parse(answers),
  seed,
  labels: [],
  dropped: [],
});

/** The open vault lends its clock and its randomness, and nothing of what it holds. */
function invent(
  vault: OpenVault,
  decoy: Decoy,
  draw: (request: Request) => Plan,
  character: Character,
  replace: boolean,
): Invention {
  const holdings = holdingsOf(liveIn(decoy).filter((record) => !replace || outlastsReplacing(record)));
  const today = shiftDay(vault.today(), dayjs(vault.device.clock.now()).hour() < EVENING_HOUR ? -1 : 0);
  const plan = draw({ ...character, holdings, today, rng: seededRng(freshSeed(vault)), newId: vault.newId });
  return { plan, character, holdings, replace };
}

export const inventFill = (vault: OpenVault, decoy: Decoy, brief: Brief, { replace = false } = {}) =>
  invent(vault, decoy, drawFill, newCharacter(brief, freshSeed(vault)), replace);

export const inventTopUp = (vault: OpenVault, decoy: Decoy) =>
  invent(
    vault,
    decoy,
    drawTopUp,
    decoy.recipe.character ?? newCharacter(briefOf(decoy), freshSeed(vault)),
    false,
  );

/** The plan as records, stamped as if a person had entered them before `now`. */
export function recordsOf(plan: Plan, { catalog }: Holdings, now: number, rng: Rng): LiveRecord[] {
  const firstDay = plan.entries[0]?.date ?? dayAt(now);
  const steps: { date: string; fields: (time: number) => object }[] = [];
  if (catalog.profile && plan.currency !== catalog.baseCurrency && plan.wallets.some(({ isNew }) => isNew))
    steps.push({ date: firstDay, fields: () => ({ ...catalog.profile, baseCurrency: plan.currency }) });

  for (const { id, name, type, currency, added } of plan.wallets.filter(
    (one) => one.isNew || one.added > 0n,
  )) {
    const before = catalog.wallets.get(id);
    const blank = {
      record: 'wallet',
      id,
      name,
      type,
      currency,
      unitNote: null,
      locationPhotoId: null,
      archived: false,
    };
    steps.push({
      date: firstDay,
      fields: (time) => ({
        ...(before ?? blank),
        openingBalance: toDecimal(toMoney(before?.openingBalance ?? '0') + added),
        createdAt: Math.min(time, before?.createdAt ?? time),
        heldSince: before && (before.heldSince ?? '') < firstDay ? before.heldSince : firstDay,
      }),
    });
  }

  const unwritten = new Set(
    plan.labels.filter(({ id }) => !catalog.categories.has(id) && !catalog.people.has(id)),
  );
  for (const entry of plan.entries) {
    const { date, amount, categoryId, personId } = entry;
    for (const label of [...unwritten].filter(({ id }) => id === categoryId || id === personId)) {
      unwritten.delete(label);
      steps.push({
        date,
        fields: () => ({ ...label, record: label.kind === 'person' ? 'person' : 'category' }),
      });
    }
    const blank = {
      record: 'transaction',
      toAmount: null,
      receiptPhotoId: null,
      debtId: null,
      adjustment: false,
    };
    steps.push({ date, fields: () => ({ ...blank, ...entry, amount: toDecimal(amount) }) });
  }

  const times = entryTimes(
    steps.map(({ date }) => date),
    now,
    rng,
  );
  return steps.map(({ fields }, at) => {
    const updatedAt = times[at] as number;
    return recordSchema.parse({ ...fields(updatedAt), updatedAt, deleted: false }) as LiveRecord;
  });
}

/** The planned entries, and the catalog that they would be read with. */
export function previewOf(plan: Plan, holdings: Holdings) {
  const { wallets, categories, people } = holdings.catalog;
  const planned = recordsOf(plan, holdings, Number.MAX_SAFE_INTEGER, seededRng('Their times are not shown.'));
  return booksOf([...wallets.values(), ...categories.values(), ...people.values(), ...planned]);
}

export async function acceptInvention(gate: Gate, vault: OpenVault, decoy: Decoy, invention: Invention) {
  const { plan, holdings, replace } = invention;
  const filledAt = fillMoment(vault, decoy);
  const character = { ...invention.character, labels: plan.labels, dropped: plan.dropped };
  const replaced = replace ? liveIn(decoy).filter((record) => !outlastsReplacing(record)) : [];
  const records = recordsOf(plan, holdings, filledAt, seededRng(freshSeed(vault)));
  await writeFill(
    gate,
    vault,
    { ...decoy, recipe: { ...decoy.recipe, filledAt, method: 'invented', character } },
    [
      ...records.map((record) => ({ ...record, madeAt: record.updatedAt })),
      ...replaced.map((record) => ({ ...removal(record), madeAt: filledAt - 1 })),
    ],
  );
}
