export const MASK = '•••••';

export const NUMBER_IN_TEXT = /\p{N}+(?:[.,'’\s\u066b\u066c]\p{N}+)*/gu;

/** Text as a field shows it while numbers are hidden, and what its masks stand for. */
export type MaskedText = { shown: string; secrets: readonly string[] };

// Where there are several masks, each carries its number in invisible variation selectors, so that no edit mixes them up.
const SELECTOR_ZERO = 0xfe00;
const WHOLE_OR_BROKEN = /•([\ufe00-\ufe09]*)•{4}|[•\ufe00-\ufe09]{2,}/g;

const tagOf = (place: number) =>
  String.fromCharCode(...[...String(place)].map((digit) => SELECTOR_ZERO + Number(digit)));
const placeOf = (tag: string) => Number([...tag].map((mark) => mark.charCodeAt(0) - SELECTOR_ZERO).join(''));

export function mask(text: string, secret: RegExp): MaskedText {
  // Bullets that the owner typed are put aside too, or they would be taken for a mask.
  const pattern = new RegExp(`${secret.source}|•+`, 'gu');
  const secrets = text.match(pattern) ?? [];
  let place = 0;
  const shown = text.replace(pattern, () => (secrets.length > 1 ? `•${tagOf(place++)}••••` : MASK));
  return { shown, secrets };
}

/** A tap may leave the caret among a mask's dots. What is typed there goes after the mask. */
function withoutSplit(shown: string, typed: string): string {
  const added = typed.length - shown.length;
  let at = 0;
  while (at < shown.length && shown[at] === typed[at]) at++;
  const split = [...shown.matchAll(WHOLE_OR_BROKEN)].find(
    ({ index, 0: dots }) => index < at && at < index + dots.length,
  );
  if (!split || added <= 0 || !typed.endsWith(shown.slice(at))) return typed;
  const end = split.index + split[0].length;
  return shown.slice(0, end) + typed.slice(at, at + added) + shown.slice(end);
}

/** After an edit in the field. A mask that was cut into goes whole, so that no number changes unseen. */
export const edited = ({ shown, secrets }: MaskedText, typed: string): MaskedText => ({
  shown: withoutSplit(shown, typed).replace(WHOLE_OR_BROKEN, (found, tag?: string) =>
    tag === undefined ? '' : found,
  ),
  secrets,
});

export const unmask = ({ shown, secrets }: MaskedText): string =>
  shown.replace(WHOLE_OR_BROKEN, (_, tag: string) => secrets[placeOf(tag)] ?? '');
