import { sum } from '@/ledger/money';

import type { Shelf, Shopper } from './shopper';
import type { Habit, Purchase } from './spending';

const SHOP_WORDS = ['groceries', 'groceries', 'food', 'grocery run/food shop', 'big shop'];
const BASKET_WORDS = ['dinner stuff', '_ etc', '_ and more', 'essentials', 'meal prep', 'lunch stuff'];

export function cafeVisit({ rng, some, buy, offMenu, list, shop }: Shopper): Purchase[] {
  const ordered = [...some('drinks'), ...some('bakes', Number(rng.happens(0.3)))];
  return [buy('coffee', offMenu(ordered), list(ordered), shop('cafe'))];
}

export function meal(
  { rng, persona, means, some, buy, offMenu, list, shop }: Shopper,
  shelf: Shelf,
  word: string,
): Purchase[] {
  const person = rng.happens(0.2) ? rng.favourite(persona.people) : undefined;
  const together = person && `${word} with ${person}`;
  // A dish is named only without a shop, which might not serve it.
  if (rng.happens(0.6)) {
    const amount = offMenu([{ price: 12 * rng.factor(0.25) }]);
    return [{ ...buy('meals', amount, together ?? rng.pick([word, undefined]), shop('eatery')), person }];
  }
  const dish = some(shelf);
  const amount = offMenu([...dish, ...(rng.happens(0.45) ? [{ price: 3 * rng.factor(0.3) }] : [])]);
  return [{ ...buy('meals', amount, together ?? (rng.happens(0.7) ? list(dish) : word)), person }];
}

/** The one thing that this person buys again and again, at one price and under one note. */
function signature({ traits, persona, offMenu, maybe, cashOdds }: Shopper): Habit {
  const [topic, shelf, kind, hour] = traits.favourite([
    ['coffee', 'drinks', 'cafe', 8],
    ['snacks', 'cravings', 'kiosk', 15],
    ['coffee', 'bakes', 'cafe', 8],
  ] as const);
  const usual = persona.goods[shelf].slice(0, 1);
  const note = persona.voice.note(traits, { shop: persona.shops.get(kind)?.[0], what: usual[0]?.name });
  const same = { topic, amount: offMenu(usual), note };
  const episode = () => [same, ...maybe(0.1, () => [{ ...same, later: 5 }])];
  return { perMonth: traits.pick([0, 0, 4, 7, 11]), hour, on: 'workdays', cashOdds: cashOdds(), episode };
}

export function foodHabits(shopper: Shopper): Habit[] {
  const { persona, traits, rng, means, shop, buy, list, some, about, priceOf, basket, maybe, cashOdds } =
    shopper;
  // Whoever cooks more eats out less, which gives most logs one dominant category.
  const cooks = traits.factor(0.6);
  const trolley = 58 * traits.factor(0.3) * means ** 0.6;
  const ordersIn = traits.pick([0, 0, 0.3, 0.6]);
  const shopWord = persona.inDialect(traits.pick(SHOP_WORDS));
  const basketWords = ['groceries', ...traits.shuffled(BASKET_WORDS).slice(0, 3)];

  function smallShop() {
    const bought = some('staples', rng.pick([1, 1, 2, 2, 3, 3, 5, 7, 10]));
    const what =
      bought.length < 4
        ? persona.voice.remarked(rng, list(bought), [
            'forgot _',
            'just _',
            'more _',
            '_ (on sale)',
            'out of _',
          ])
        : rng.pick(basketWords).replace('_', list(bought.slice(0, 2)));
    return [buy('groceries', sum(bought.map(priceOf)), what, shop('grocer'))];
  }

  function bigShop() {
    const grocer = shop('grocer');
    const what = rng.happens(0.3) ? `${list(some('staples', 3))} etc` : shopWord;
    return [
      buy('groceries', about(trolley, what === shopWord ? 0.6 : 0.3), what, grocer),
      ...maybe(0.15, () => basket('household', 'supplies', grocer)),
      ...maybe(0.2, smallShop),
    ];
  }

  const dinner = () =>
    rng.happens(ordersIn)
      ? some('dinners').map(({ name, price }) =>
          buy(
            'meals',
            about(price + 8, 0.15),
            persona.shops.get('delivery')?.length ? name : `${name} delivery`,
            shop('delivery'),
          ),
        )
      : meal(shopper, 'dinners', 'dinner');
  const lunch = () => meal(shopper, 'lunches', 'lunch');
  const snack = () => basket('snacks', 'snacks', shop('kiosk'));

  return [
    signature(shopper),
    { perMonth: 4.5 * cooks ** 0.5, takers: 0.9, hour: 12, on: 'rest days', pause: 5, episode: bigShop },
    { perMonth: 7 * cooks, hour: 18, cashOdds: cashOdds() / 3, episode: smallShop },
    { perMonth: 3, takers: 0.6, hour: 10, cashOdds: cashOdds(), episode: () => cafeVisit(shopper) },
    { perMonth: (5 * means ** 0.3) / cooks, hour: 13, on: 'workdays', cashOdds: cashOdds(), episode: lunch },
    { perMonth: (3.6 * means ** 0.6) / cooks, hour: 20, episode: dinner },
    { perMonth: 2.5, takers: 0.7, hour: 16, cashOdds: cashOdds(), episode: snack },
  ];
}
