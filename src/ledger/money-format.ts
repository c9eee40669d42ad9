import { isIsoCurrency, placesOf } from './currency';
import { magnitude, ONE, roundTo, toDecimal, type Money } from './money';
import type { NumberStyle } from './number-style';

const MINUS = '\u2212';
const SCALE_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
/** More places than these would shrink a row until it could not be read. */
const LISTED_PLACES = 8;
const LEAST_LISTED = ONE / 10n ** BigInt(LISTED_PLACES);
const MOST_PERCENT = 999n * ONE;

const signOf = (value: Money, signed: boolean) => (value < 0n ? MINUS : signed && value > 0n ? '+' : '');

function digitsOf(value: Money, style: NumberStyle, leastPlaces = 0): string {
  const [whole = '', fraction = ''] = toDecimal(magnitude(value)).split('.');
  const groupEnds = new RegExp(`\\B(?=(\\d{${style.upperGroupSize}})*\\d{3}$)`, 'g');
  const places = fraction.padEnd(leastPlaces, '0');
  return whole.replace(groupEnds, style.group) + (places && style.decimal + places);
}

const fixedPlaces = (currency: string) => (isIsoCurrency(currency) ? placesOf(currency) : 0);

export type MoneyOptions = {
  /** Marks a positive value with a plus. */
  signed?: boolean;
  /** Leaves out the currency's sign. */
  bare?: boolean;
  /** Keeps every decimal place, as a rate or a wallet's own page needs. */
  exact?: boolean;
};

/** A ticker that loses places is marked with ≈, and reads "<0.00000001" rather than zero. */
export function formatMoney(
  value: Money,
  currency: string,
  style: NumberStyle,
  options: MoneyOptions = {},
): string {
  const held = options.exact ? value : roundTo(value, placesOf(currency));
  const shown = options.exact ? held : roundTo(held, LISTED_PLACES);
  const sign = signOf(held, options.signed ?? false);
  const [before, after] = options.bare ? ['', ''] : style.affixes(currency);
  const written = (size: Money) => before + digitsOf(size, style, fixedPlaces(currency)) + after;
  if (shown === held) return sign + written(shown);
  return shown === 0n ? `${sign}<${written(LEAST_LISTED)}` : `≈${sign}${written(shown)}`;
}

/** About three significant digits, for a chart's axis. */
export function formatCompact(value: Money, style: NumberStyle): string {
  const [whole = '', fraction = ''] = toDecimal(magnitude(value)).split('.');
  const places = whole === '0' ? fraction.search(/[^0]|$/) + 3 : 3 - whole.length;
  const rounded = roundTo(value, Math.min(places, 18));
  const wholeDigits = (magnitude(rounded) / ONE).toString().length;
  const scale = Math.min(Math.floor((wholeDigits - 1) / 3), SCALE_SUFFIXES.length - 1);
  return signOf(rounded, false) + digitsOf(rounded / 1000n ** BigInt(scale), style) + SCALE_SUFFIXES[scale];
}

const percentOf = (part: Money, whole: Money) =>
  whole === 0n ? 0n : roundTo((part * 100n * ONE) / magnitude(whole), 1);

/** `part` as a percentage of `whole`, to one decimal place. */
export function formatPercent(part: Money, whole: Money, style: NumberStyle, signed = false): string {
  const percent = percentOf(part, whole);
  return `${signOf(percent, signed)}${digitsOf(percent, style)}%`;
}

/** "+12.5%", or above 999% a multiple: "×142". A figure that has crossed zero is no multiple of what it was. */
export function formatChange(now: Money, before: Money, style: NumberStyle): string {
  const percent = percentOf(now - before, before);
  if (magnitude(percent) <= MOST_PERCENT) return formatPercent(now - before, before, style, true);
  const multiple = roundTo((now * ONE) / before, 0);
  return multiple > 0n
    ? `×${digitsOf(multiple, style)}`
    : `Over ${signOf(percent, true)}${digitsOf(MOST_PERCENT, style)}%`;
}
