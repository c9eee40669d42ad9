import { type Money, sum } from '@/ledger/money';

import type { Good, Persona, Topic } from './persona';
import { type Prices, scaled } from './prices';
import type { ShopKind } from './regions';
import type { Rng } from './rng';
import type { Purchase } from './spending';

export type Shelf = keyof Persona['goods'];

type Circumstances = {
  persona: Persona;
  prices: Prices;
  /** Decides what this person is like, and `rng` what happens to them. */
  traits: Rng;
  rng: Rng;
  /** 1 for an average purse. */
  means: number;
  /** The text of earlier notes, so that nobody buys a second frying pan. */
  known: string;
};

/** The share of larger amounts that are entered without the receipt, and so rounded. */
const FROM_MEMORY = 0.08;

/** A persona in the shops: how they choose, what it comes to, and how they write it down. */
export function shopperOf(circumstances: Circumstances) {
  const { persona, prices, traits, rng, known } = circumstances;
  const { goods, shops, voice, salesTax } = persona;
  const had = new Set<string>();
  const likesCash = traits.pick([0.1, 0.3, 0.6]);
  const taxed = (value: Money) => prices.exact(scaled(value, salesTax));
  const about = (dollars: number, spread: number) =>
    prices.exact(prices.dollars(dollars * rng.factor(spread)));
  const priceOf = ({ price, weighed }: Good) =>
    weighed ? about(price, 0.3) : prices.tagged(about(price, rng.pick([0, 0, 0.15])));
  const list = (bought: readonly Good[]) => voice.list(rng, bought);

  /** Up to `count` different things, mostly favourites. */
  function some(shelf: Shelf, count = 1) {
    const needed = goods[shelf].filter(({ name, lasts }) => !lasts || !had.has(name));
    const chosen = [...new Set(Array.from({ length: count }, () => rng.favourite(needed)))];
    for (const { name } of chosen) had.add(name);
    return chosen;
  }

  /** One of these that has not come up before, if any is left. */
  function novel<Item extends { name: string }>(items: readonly Item[]): Item[] {
    const chosen = rng.pick(items.filter(({ name }) => !had.has(name) && !known.includes(name)));
    if (chosen) had.add(chosen.name);
    return chosen ? [chosen] : [];
  }

  function buy(topic: Topic, amount: Money, what?: string, shop?: string): Purchase {
    const isRounded = amount * 2n > prices.lunch && rng.happens(FROM_MEMORY);
    return {
      topic,
      amount: isRounded ? prices.round(amount, 8) : amount,
      note: voice.note(rng, { what, shop }),
    };
  }

  return {
    ...circumstances,
    taxed,
    about,
    priceOf,
    list,
    some,
    novel,
    buy,
    shop: (kind: ShopKind): string | undefined => rng.favourite(shops.get(kind) ?? []),
    maybe: (odds: number, episode: () => Purchase[]) => (rng.happens(odds) ? episode() : []),
    cashOdds: () => (traits.happens(likesCash) ? 0.85 : 0.04),
    offMenu: (ordered: readonly Pick<Good, 'price'>[]) =>
      taxed(sum(ordered.map(({ price }) => prices.onMenu(prices.dollars(price))))),
    buyUnusual: (topic: Topic, amount: Money, what: string, shop?: string): Purchase => ({
      topic,
      amount,
      note: voice.note(rng, { what, shop, unusual: true }),
    }),
    basket(topic: Topic, shelf: Shelf, shop: string | undefined) {
      const bought = some(shelf, rng.pick([1, 1, 1, 1, 2, 2, 3]));
      return [buy(topic, taxed(sum(bought.map(priceOf))), list(bought), shop)];
    },
  };
}

export type Shopper = ReturnType<typeof shopperOf>;
