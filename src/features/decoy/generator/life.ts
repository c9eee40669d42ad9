import type { Day } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import type { Money } from '@/ledger/money';
import { STARTER_CATEGORIES } from '@/ledger/starter-records';

import type { Cast, Persona } from './persona';
import type { CategoryName } from './purchases';
import type { Setting, Wish } from './routine';

export type Circumstances = Setting & {
  persona: Persona;
  cast: Cast;
  categories: Catalog['categories'];
};

/** Circumstances, with the person's way of writing things down. */
export function lifeOf(circumstances: Circumstances) {
  const { rng, persona, cast, categories } = circumstances;
  const named = (name: string) =>
    [...categories.values()].find((one) => one.name.toLowerCase() === name.toLowerCase());
  const mostlyRenamed = STARTER_CATEGORIES.expense.filter(named).length < 5;
  const wordiness = rng.happens(0.35) ? 0 : rng.between(0.15, 0.6);
  let habits = 0;

  return {
    ...circumstances,
    /** A category that the owner removed stands for something they do not buy, unless most are gone. */
    buys: (category: CategoryName) => mostlyRenamed || named(category) !== undefined,

    /** Makes the entries of one habit. `noted` raises the odds that it carries a word. */
    habit(direction: Wish['direction'], category: CategoryName | null, words = '', noted = 1) {
      const word =
        words && rng.happens(wordiness * noted) ? persona.written(rng.pick(words.split(' '))) : null;
      const diligence = rng.between(0.2, 0.6) * noted;
      const shared = {
        direction,
        categoryId: (category && named(category)?.id) ?? null,
        personId: null,
        walletId: cast.main,
        toWalletId: null,
        series: String((habits += 1)),
        whim: 0,
      };
      return (date: Day, amount: Money, more?: Partial<Wish>): Wish => ({
        ...shared,
        date,
        amount,
        note: rng.happens(diligence) ? word : null,
        ...more,
      });
    },
  };
}

export type Life = ReturnType<typeof lifeOf>;
