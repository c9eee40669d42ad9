import { codeText, isIsoCurrency } from './currency';

/** How a region writes numbers. */
export type NumberStyle = {
  decimal: string;
  group: string;
  /** Digits in each group above the thousands: two in South Asia, three elsewhere. */
  upperGroupSize: number;
  /** What stands before and after the digits of an amount. */
  affixes: (currency: string) => readonly [string, string];
};

const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Unicode keeps each script's digits in a run from zero to nine, so a digit's place gives its value. */
function digitValue(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((point - zero) % 10);
}

/** The same text with any script's digits as 0 to 9, and without invisible direction marks. */
export const westernDigits = (text: string): string =>
  text.replace(DIRECTION_MARKS, '').replace(/\p{Nd}/gu, digitValue);

/** Learns the style from formatted samples, since Hermes on iOS has no `formatToParts`. */
export function numberStyleOf(locale: string): NumberStyle {
  const sample = (value: number, options?: Intl.NumberFormatOptions) =>
    westernDigits(new Intl.NumberFormat(locale, { numberingSystem: 'latn', ...options }).format(value));
  const plain = sample(123456789.5);
  const marks = plain.match(/\D/g) ?? [];
  const known = new Map<string, readonly [string, string]>();

  function findAffixes(currency: string): readonly [string, string] {
    if (!isIsoCurrency(currency)) return ['', `\u00a0${codeText(currency)}`];
    const [before = '', after = ''] = sample(1, { style: 'currency', currency }).split(/1(?:\D0+)?/);
    return [before, after];
  }

  return {
    decimal: marks.at(-1) ?? '.',
    group: marks.at(-2) ?? ',',
    upperGroupSize: plain.split(/\D/).at(-3)?.length ?? 3,
    affixes(currency) {
      const affixes = known.get(currency) ?? findAffixes(currency);
      if (isIsoCurrency(currency)) known.set(currency, affixes);
      return affixes;
    },
  };
}
