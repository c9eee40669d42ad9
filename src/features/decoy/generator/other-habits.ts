import { cafeVisit, meal } from './food-habits';
import { STORIES } from './goods';
import type { Topic } from './persona';
import type { ShopKind } from './regions';
import type { Shelf, Shopper } from './shopper';
import type { Habit, Purchase } from './spending';

const ERRANDS: [Topic, ShopKind, what?: string][] = [
  ['shopping', 'online'],
  ['shopping', 'store'],
  ['household', 'store', 'house stuff'],
  ['clothes', 'outfitter', 'clothes'],
];

/** Shopping, getting about, and whatever else is neither food nor due on a date. */
export function otherHabits(shopper: Shopper): Habit[] {
  const { persona, prices, traits, rng, means, shop, buy, buyUnusual, basket, maybe } = shopper;
  const { novel, some, taxed, about, priceOf, offMenu } = shopper;
  const { goods, travel, voice, inDialect, otherShops } = persona;
  const errands = traits
    .shuffled(ERRANDS)
    .filter(([, kind, what]) => what ?? persona.shops.get(kind)?.length);
  const rides = persona.shops.get('fare') ?? [];
  const fare = 2.6 * traits.factor(0.15);
  const hasTravelCard = traits.happens(0.3) && travel === 'transit';
  const haircut = prices.round(prices.dollars(26 * traits.factor(0.3)), 8);

  /** Something that is bought once. Now and then it goes back, for exactly what it cost. */
  const once =
    (topic: Topic, shelf: Shelf, ...kinds: ShopKind[]) =>
    () =>
      novel(goods[shelf]).flatMap((good) => {
        const [amount, from] = [taxed(priceOf(good)), shop(rng.pick(kinds))];
        const what = voice.remarked(
          rng,
          good.name,
          kinds.length > 0 ? ['new _', '_ (sale)', 'replacement _'] : ['_'],
        );
        const back = buyUnusual(
          topic,
          amount,
          rng.pick([`returned ${good.name}`, `${good.name} refund`]),
          from,
        );
        const refund = maybe(good.price > 18 ? 0.15 : 0, () => [
          { ...back, refund: true, later: 24 * rng.whole(2, 11) },
        ]);
        return [buyUnusual(topic, amount, what, from), ...refund];
      });

  /** Most shopping is written down too vaguely to be checked. */
  function errand() {
    const [topic, kind, what] = rng.favourite(errands);
    const amount = about(36 * means ** 0.5, 0.75);
    return [
      otherShops.length > 0
        ? buy('shopping', amount, undefined, rng.favourite(otherShops))
        : buy(topic, amount, what, shop(kind)),
    ];
  }

  /** The same fare there and back, around what is bought in between. */
  function journey(hours: number, between: Purchase[], line = 0) {
    const parking = () => [buy('transport', offMenu([{ price: rng.whole(2, 9) }]), 'parking')];
    if (travel !== 'transit' || hasTravelCard)
      return [...maybe(travel === 'car' ? 0.5 : 0, parking), ...between];
    const amount = prices.onMenu(prices.dollars(fare * 1.2 ** line));
    const ride = (ways: string[]) => buy('transport', amount, `${rides[line]} ${rng.favourite(ways)}`.trim());
    const back = maybe(0.85, () => [{ ...ride(['home', '', 'back']), later: hours }]);
    return [ride(['', 'fare', inDialect('downtown/to town')]), ...between, ...back];
  }

  function outing() {
    const show = () => some('shows').map((one) => buyUnusual('leisure', offMenu([one]), one.name));
    const purpose = rng.pick([
      once('clothes', 'clothes', 'outfitter'),
      once('household', 'homeware', 'store'),
      show,
    ]);
    const bite = rng.happens(0.5) ? cafeVisit(shopper) : meal(shopper, 'lunches', 'lunch');
    return journey(4, [...purpose(), ...bite], rng.whole(0, rides.length - 1));
  }

  const stories = STORIES.map((text) => [...text.matchAll(/(\w+): ([^;]+) ([\d.]+) \+(\d+)/g)]);
  const story = () =>
    novel(stories.map((steps) => ({ name: inDialect(steps[0]?.[2] ?? ''), steps }))).flatMap(({ steps }) =>
      steps.map(([, topic, words = '', price, hours]) => ({
        ...buyUnusual(topic as Topic, taxed(prices.tagged(about(Number(price), 0.2))), inDialect(words)),
        later: Number(hours),
      })),
    );

  const fuel = () => [buy('transport', about(42, 0.2), inDialect('gas/petrol'), shop('fuel'))];
  const topUp = () => [buy('transport', prices.round(about(22, 0.4), 2), `${rides[0]} card top up`)];

  return [
    { perMonth: 1.2, hour: 11, on: 'rest days', pause: 3, episode: outing },
    { perMonth: 3, takers: 0.35, hour: 7, on: 'workdays', episode: () => journey(10, []) },
    { perMonth: hasTravelCard ? 2 : 0, hour: 8, pause: 7, episode: topUp },
    { perMonth: travel === 'car' ? 5 : 0, hour: 17, pause: 7, episode: fuel },
    { perMonth: 1, hour: 17, pause: 9, episode: () => basket('toiletries', 'toiletries', shop('chemist')) },
    { perMonth: 0.5, hour: 17, pause: 20, episode: () => basket('health', 'remedies', shop('chemist')) },
    { perMonth: 0.7, hour: 17, pause: 9, episode: () => basket('household', 'supplies', shop('grocer')) },
    { perMonth: 3.5 * means ** 0.5, hour: 16, pause: 3, episode: errand },
    { perMonth: 0.5 * means ** 0.3, hour: 15, episode: once('household', 'homeware', 'store', 'online') },
    { perMonth: 0.5 * means ** 0.3, hour: 15, episode: once('clothes', 'clothes', 'outfitter', 'online') },
    { perMonth: 0.5 * means ** 0.3, hour: 21, episode: once('gadgets', 'gadgets', 'online') },
    { perMonth: 0.5, hour: 15, episode: once('leisure', 'pastimes') },
    { perMonth: 0.9, hour: 14, pause: 6, episode: once('other', 'trifles') },
    { perMonth: 1, takers: 0.6, hour: 14, pause: 33, episode: () => [buy('toiletries', haircut, 'haircut')] },
    { perMonth: 0.7, hour: 12, pause: 12, episode: story },
  ];
}
