import { type Brief, namesIn } from './brief';
import { GOODS } from './goods';
import { regionOf, SHOP_KINDS, type ShopKind } from './regions';
import type { Rng } from './rng';
import { drawVoice } from './voice';

/** For each kind of spending: the starter category that it falls under, then those that people make for it. */
const CATEGORIES = {
  groceries: ['Groceries'],
  meals: ['Eating out'],
  coffee: ['Eating out', 'Coffee', 'Cafe'],
  snacks: ['Groceries', 'Snacks', 'Treats'],
  transport: ['Transport'],
  rent: ['Rent'],
  bills: ['Bills'],
  phone: ['Bills', 'Phone', 'Mobile'],
  subscriptions: ['Bills', 'Subscriptions', 'Subs'],
  health: ['Health'],
  toiletries: ['Health', 'Personal care', 'Toiletries', 'Personal'],
  household: ['Shopping', 'Household', 'Home', 'House stuff'],
  clothes: ['Shopping', 'Clothes', 'Clothing'],
  gadgets: ['Shopping', 'Electronics', 'Tech'],
  shopping: ['Shopping'],
  leisure: ['Leisure'],
  other: ['Shopping', 'Misc', 'Other', 'Random'],
} as const;

export type Topic = keyof typeof CATEGORIES;

/** `price` is in US dollars. What is `weighed` never costs the same twice. */
export type Good = { name: string; price: number; weighed: boolean; lasts: boolean };

const mapValues = <Key extends string, From, To>(
  table: Record<Key, From>,
  change: (value: From, key: Key) => To,
) =>
  Object.fromEntries(
    Object.entries<From>(table).map(([key, value]) => [key, change(value, key as Key)]),
  ) as Record<Key, To>;

/** What stays the same about someone from month to month. The same `traits` give the same person again. */
export function drawPersona(traits: Rng, brief: Brief) {
  const own = mapValues(
    { grocer: brief.grocers, cafe: brief.cafes, eatery: brief.eateries, other: brief.shops },
    namesIn,
  );
  const ownShops = Object.values(own).flat();
  // Beside the owner's true shops, a chain that they never visit would stand out.
  const region = regionOf(brief.currency, { chains: ownShops.length === 0 });
  const inDialect = (words: string) => words.split('/').at(region.northAmerican ? 0 : -1) ?? words;
  const tidiness = traits.between(0.45, 0.9);

  const lists = {
    ...GOODS,
    staples: [GOODS.staples, region.western ? GOODS.western : region.pantry].join(),
    lunches: region.dishes ?? GOODS.lunches,
    dinners: region.dishes ?? GOODS.dinners,
  };
  const parsed = (list: string) =>
    [...list.matchAll(/\s*([^,]+) ([\d.]+)([~!]?)/g)].map(([, name = '', price, mark]): Good => ({
      name: inDialect(name),
      price: Number(price) * traits.factor(0.1),
      weighed: mark === '~',
      lasts: mark === '!',
    }));
  const shopsOf = (kind: ShopKind) => {
    const given = (own as Partial<Record<ShopKind, string[]>>)[kind];
    return given?.length ? given : traits.shuffled(region.shopsOf(kind)).slice(0, 4);
  };

  return {
    ...region,
    inDialect,
    people: namesIn(brief.people),
    otherShops: own.other,
    travel: brief.travel,
    voice: drawVoice(traits, ownShops, brief.english),
    salesTax: region.northAmerican ? traits.between(1.055, 1.12) : 1,
    /** Favourites first, as are the shops. */
    goods: mapValues(lists, (list) => traits.shuffled(parsed(list))),
    shops: new Map(SHOP_KINDS.map((kind) => [kind, shopsOf(kind)])),
    categories: mapValues<Topic, readonly string[], string>(CATEGORIES, ([starter = '', ...made]) =>
      made.length > 0 && traits.happens(tidiness) && brief.english ? traits.pick(made) : starter,
    ),
  };
}

export type Persona = ReturnType<typeof drawPersona>;
