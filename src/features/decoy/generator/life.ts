import { findNamesake, type LabelKind } from '@/features/labels/labels.service';
import type { Day } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { type Money, proportion } from '@/ledger/money';

import type { Entry, Holdings, PlannedLabel, Wish } from '../plan';
import type { Brief } from './brief';
import { foodHabits } from './food-habits';
import { otherHabits } from './other-habits';
import { drawPersona } from './persona';
import type { Prices } from './prices';
import { type Rng, seededRng } from './rng';
import type { Cast } from './settle';
import { shopperOf } from './shopper';
import { drawSpending } from './spending';

/** What a fill and each later top-up share, so that they tell of one person. */
export type Character = { brief: Brief; seed: string; labels: PlannedLabel[]; dropped: string[] };

export type Request = Character & {
  holdings: Holdings;
  /** The last day to fill. */
  today: Day;
  rng: Rng;
  newId: () => string;
};

/** A month's everyday spending of an average purse, in lunches. */
export const USUAL_LUNCHES = 58;
/** A draw whose newest days hold less than this share of the usual entries would soon be stale, and is made again. */
export const LIVELY_SHARE = 0.8;
export const ATTEMPTS = 7;
const MOST_MEANS = 60;

/** Finds a category or person by name, also after it was renamed in the vault, or plans a new one. */
function labelsIn(catalog: Catalog, earlier: readonly PlannedLabel[], newId: () => string) {
  const all = earlier.filter(({ id }) => catalog.categories.has(id) || catalog.people.has(id));
  function idOf(kind: LabelKind, name: string): string {
    const known = all.find((label) => label.kind === kind && label.name === name);
    if (known) return known.id;
    const id = findNamesake(catalog, kind, name)?.id ?? newId();
    all.push({ id, kind, name });
    return id;
  }
  return { all, idOf };
}

export function lifeOf(request: Request, prices: Prices, cast: Cast, history: readonly Entry[]) {
  const { brief, seed, holdings, today, rng, newId } = request;
  const persona = drawPersona(seededRng(`${seed} persona`), brief);
  const labels = labelsIn(holdings.catalog, request.labels, newId);

  const known = history.map(({ note }) => note?.toLowerCase()).join();

  /** Someone whose tastes cost less than they have to spend grows dearer ones. */
  function spend(days: readonly Day[], monthly: Money, means: number) {
    const traits = seededRng(`${seed} habits`);
    const shopper = shopperOf({ persona, prices, rng, traits, means: Math.min(means, MOST_MEANS), known });
    const habits = [...foodHabits(shopper), ...otherHabits(shopper)]
      .filter(({ takers = 1 }) => traits.happens(takers))
      .map((habit) => ({ ...habit, perMonth: habit.perMonth * traits.factor(0.4) }));
    const { purchases, isSpent } = drawSpending(habits, days, { monthly, currency: prices.currency, rng });
    return isSpent || means >= MOST_MEANS ? purchases : null;
  }

  /** Everyday entries for about `monthly` a month, on those of these days that have none. */
  function everyday(days: readonly Day[], monthly: Money): Wish[] {
    let purchases = null;
    for (let means = proportion(monthly, prices.lunches(USUAL_LUNCHES)); !purchases; means *= 1.7)
      purchases = spend(days, monthly, means);
    const taken = new Set(history.map(({ date }) => date));
    return purchases
      .filter(({ date, series }) => !taken.has(date) && !request.dropped.includes(series))
      .map(({ date, topic, amount, note, refund, person, series, inCash }) => ({
        walletId: (inCash && amount < prices.lunch * 2n && cast.pocket) || cast.main,
        toWalletId: null,
        direction: refund ? 'in' : 'out',
        categoryId: labels.idOf('expense', persona.categories[topic]),
        personId: person ? labels.idOf('person', person) : null,
        date,
        amount,
        note,
        series,
        refund,
      }));
  }

  return { brief, persona, prices, cast, history, labels, today, rng, everyday };
}

export type Life = ReturnType<typeof lifeOf>;
