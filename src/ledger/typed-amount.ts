import { codeText, isIsoCurrency, placesLimit, placesOf, placesProblem } from './currency';
import { currencyWords, isForeignSign } from './currency-words';
import { MAX_WHOLE_DIGITS, toDecimal, toMoney } from './money';
import { westernDigits, type NumberStyle } from './number-style';

/** Plain decimal text, or the cause of the refusal. An error never repeats what was typed. */
export type Reading = { amount: string; error?: undefined } | { amount: null; error: string };

export type AmountRules = {
  currency: string;
  /** A balance may also be zero or negative. */
  balance?: boolean;
  /** Overrides the currency's decimal places, as a rate does. */
  places?: number;
};

const ARABIC_DECIMAL = '\u066b';
const GROUPED = /^[1-9]\d{0,2}((_\d{3})+|(_\d{2})+_\d{3})$/;
const THOUSANDS_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** "12,-", "12.–", "12:-", "500/-", "500/=", "500 only" and "500整". */
const NO_CENTS = /(\d)\s*([.,:/]\s?[-=]{1,2}|=|ONLY|整)(?!\s*\d)/;

const refuse = (error: string): Reading => ({ amount: null, error });

const fold = (text: string) =>
  westernDigits(text.replace(/´/g, "'").normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .toUpperCase()
    .trim();

/** The dot in "Rs.50" ends the word, while that in "$.50" starts the fraction. */
const withEndings = (word: string) =>
  /[\p{L}/₹]/u.test(word) ? [word, `${word}.`, `${word}S`, `${word}S.`] : word;

/** A word stands beside the digits, never among them. */
function withoutWord(text: string, word: string): string {
  const sides = text.split(word);
  return sides.filter((side) => /\d/.test(side)).length > 1 ? text : sides.join(' ');
}

function withoutCurrency(text: string, style: NumberStyle, currency: string): string {
  if (/^[\d\s.,+-]*$/.test(text)) return text;
  const words = isIsoCurrency(currency)
    ? [currency, ...style.affixes(currency), ...currencyWords(currency)].map(fold).flatMap(withEndings)
    : [codeText(currency)];
  return words
    .filter((word) => /[^\d\s.,]/.test(word))
    .sort((one, other) => other.length - one.length)
    .reduce(withoutWord, text)
    .replace(/(?:^[A-Z]{1,2})?(\p{Sc})/u, (whole, sign: string) =>
      isForeignSign(sign, currency) ? whole : ' ',
    );
}

/** Ways of writing an amount that belong to one currency: "12€50", "12:50" and "¥1,000-". */
const LOCAL_FORMS: Record<string, [form: RegExp, plain: string]> = {
  EUR: [/^(\d+)\s?€\s?(\d\d)$/, '$1.$2'],
  SEK: [/(\d):(\d\d)\b/, '$1.$2'],
  JPY: [/^(¥[\d,]+)-$/, '$1'],
};

/** Leaves the sign, digits and marks, with `_` for each mark that can only be grouping. */
function bareNumber(typed: string, style: NumberStyle, currency: string): string {
  const local = LOCAL_FORMS[currency];
  return withoutCurrency(local ? fold(typed).replace(...local) : fold(typed), style, currency)
    .replace(NO_CENTS, '$1')
    .replace(/[\u060c\u3001]/g, ',')
    .replace(/\u3002/g, '.')
    .replace(/(\d)[\s'\u2018\u2019\u02bc\u066c]+(?=\d)/g, '$1_')
    .replace(/\s/g, '');
}

/** Reads an amount as people type it. */
export function readTypedAmount(typed: string, style: NumberStyle, rules: AmountRules): Reading {
  const { currency, balance = false, places = placesOf(currency) } = rules;
  if (!typed.trim()) return refuse('Enter an amount.');

  const signed = bareNumber(typed, style, currency);
  const text = signed.replace(/^[+-]/, '');
  if (!/^[\d.,_\u066b]+$/.test(text) || !/\d/.test(text)) {
    return refuse('Use only digits and a decimal mark.');
  }

  // A lone mark before three digits is read the region's way, and only where the other way is unlikely.
  const doubtful = THOUSANDS_OR_FRACTION.test(text);
  if (doubtful && text.includes(style.decimal) && places < 3) return refuse(placesLimit(currency, places));
  // A rate is always read the region's way: the field echoes it.
  const couldBeFraction = places >= 3 && rules.places === undefined;
  if (doubtful && !text.includes(style.decimal) && (couldBeFraction || !text.includes(style.group))) {
    return refuse(
      `This could mean thousands or decimals. Leave the mark out, or use “${style.decimal}” for decimals.`,
    );
  }

  const marks: string[] = text.match(/[.,\u066b]/g) ?? [];
  const last = marks.at(-1);
  const groupsOnly =
    last === undefined || marks.indexOf(last) < marks.length - 1 || (doubtful && last !== style.decimal);
  const [grouped = '', fraction = ''] = groupsOnly ? [text] : text.split(last);
  const groupMarks = new Set(grouped.match(/\D/g));
  const wellGrouped =
    groupMarks.size === 0 ||
    (groupMarks.size === 1 && !groupMarks.has(ARABIC_DECIMAL) && GROUPED.test(grouped.replace(/\D/g, '_')));
  // Another region's decimal mark is accepted, but never where a slip in grouping, as in 1,50000, would shrink the amount.
  const mayBeGrouping =
    last !== style.decimal &&
    last !== ARABIC_DECIMAL &&
    /[1-9]/.test(grouped) &&
    fraction.length > Math.min(places, last === style.group ? 2 : places);
  if (!wellGrouped || mayBeGrouping)
    return refuse(`The separators are out of place. Leave them out, or use “${style.decimal}” for decimals.`);

  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (whole.length > MAX_WHOLE_DIGITS) {
    return refuse(`Use at most ${MAX_WHOLE_DIGITS} digits before the decimal mark.`);
  }
  const decimal = `${whole}.${fraction.replace(/_/g, '').replace(/0+$/, '')}`;
  const tooFine = placesProblem(decimal, currency, places);
  if (tooFine) return refuse(tooFine);

  const value = signed.startsWith('-') ? -toMoney(decimal) : toMoney(decimal);
  return value > 0n || balance ? { amount: toDecimal(value) } : refuse('Enter an amount above zero.');
}

/** A stored amount as a field holds it: without grouping, so that it reads back unchanged in any region. */
export function editableAmount(decimal: string, currency: string, style: NumberStyle): string {
  const [whole = '', fraction] = toDecimal(toMoney(decimal)).split('.');
  return fraction
    ? whole + style.decimal + fraction.padEnd(isIsoCurrency(currency) ? placesOf(currency) : 0, '0')
    : whole;
}
