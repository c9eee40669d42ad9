import { isIsoCurrency, placesOf } from './currency';
import { magnitude, ONE, roundTo, toDecimal, type Money } from './money';
import type { NumberStyle } from './number-style';

const MINUS = '\u2212';
const SCALE_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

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
  /** Keeps every decimal place, as a rate needs. */
  exact?: boolean;
};

export function formatMoney(
  value: Money,
  currency: string,
  style: NumberStyle,
  options: MoneyOptions = {},
): string {
  const shown = options.exact ? value : roundTo(value, placesOf(currency));
  const [before, after] = options.bare ? ['', ''] : style.affixes(currency);
  return (
    signOf(shown, options.signed ?? false) + before + digitsOf(shown, style, fixedPlaces(currency)) + after
  );
}

/** Without grouping, so that the amount reader takes it back unchanged in any region. */
export function formatForEditing(value: Money, currency: string, style: NumberStyle): string {
  const leastPlaces = value % ONE === 0n ? 0 : fixedPlaces(currency);
  return (value < 0n ? '-' : '') + digitsOf(value, { ...style, group: '' }, leastPlaces);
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

/** `part` as a percentage of `whole`, to one decimal place. */
export function formatPercent(part: Money, whole: Money, style: NumberStyle, signed = false): string {
  const percent = whole === 0n ? 0n : roundTo((part * 100n * ONE) / magnitude(whole), 1);
  return `${signOf(percent, signed)}${digitsOf(percent, style)}%`;
}
