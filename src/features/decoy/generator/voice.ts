import type { Rng } from './rng';

/** What there is to say of a purchase. An `unusual` one always says what was bought. */
type Facts = { shop?: string; what?: string; unusual?: boolean };

const LAYOUTS = [
  'S W',
  'S W',
  'W S',
  'S - W',
  'W at S',
  'W from S',
  'S (W)',
  'W @ S',
  'S: W',
  'W - S',
  'S, W',
];

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const CASINGS = [
  capitalised,
  capitalised,
  capitalised,
  (text: string) => text.toLowerCase(),
  (text: string) => text.toLowerCase(),
  (text: string) =>
    capitalised(
      text.replace(/[ (](?!(at|and|from|for|to|with|etc)\b)\p{Ll}/gu, (start) => start.toUpperCase()),
    ),
];

/** One person's way of writing notes: habitual, but never quite consistent. Without `english`, a note is one of `ownShops`. */
export function drawVoice(traits: Rng, ownShops: readonly string[], english: boolean) {
  const [usualLayout, otherLayout] = [traits.pick(LAYOUTS), traits.pick(['S W', 'W S'])];
  const casing = traits.pick(CASINGS);
  const joiners = traits.shuffled([', ', ', ', ' + ', ' and ', ' & ', ' ']).slice(0, 2);
  const namesShop = traits.pick([0.25, 0.75, 0.9, 1, 1]);
  const namesGoods = traits.between(0.6, 1);
  const skips = traits.pick([0, 0, 0, 0, 0.05, 0.3]);
  const stuff = traits.pick(['stuff', 'things', 'supplies', 'items', 'bits']);
  const chattiness = traits.pick([0, 0.04, 0.15]);
  const slips = traits.pick([0, 0.01, 0.03]);

  return {
    /** `_` stands for the words. */
    remarked: (rng: Rng, words: string, remarks: readonly string[]) =>
      rng.happens(chattiness) ? rng.pick(remarks).replace('_', words) : words,

    list(rng: Rng, things: readonly { name: string }[]) {
      const words = things.map(({ name }) => name);
      const joiner = rng.favourite(joiners);
      return words.join(words.length > 2 && /and|&/.test(joiner) ? ', ' : joiner);
    },

    note(rng: Rng, { shop, what, unusual }: Facts): string | null {
      if (!english) return shop && ownShops.includes(shop) ? shop : null;
      if (!unusual && rng.happens(skips)) return null;
      const withShop = shop && (!what || rng.happens(namesShop));
      const withGoods = what && (!withShop || unusual || rng.happens(namesGoods));
      const both = rng.happens(0.85) ? usualLayout : otherLayout;
      const layout = withShop && withGoods ? both : withShop ? 'S' : 'W';
      const text = layout.replace(
        /[SW]/g,
        (part) => (part === 'S' ? shop : what?.replace('stuff', stuff)) ?? '',
      );
      const typed = rng.happens(slips) ? text.replace(/([a-z]{3})[a-z](?=[a-z]{2})/, '$1') : text;
      return (rng.happens(slips * 4) ? typed : casing(typed)) || null;
    },
  };
}
