import { placesLimit, placesOf, placesProblem } from './currency';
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

const refuse = (error: string): Reading => ({ amount: null, error });

/** Leaves the sign, digits and marks, with `_` for each mark that can only be grouping. */
function bareNumber(typed: string, style: NumberStyle, currency: string): string {
  const fold = (text: string) =>
    westernDigits(text.replace(/´/g, "'").normalize('NFKC')).toUpperCase().trim();
  return [currency, ...style.affixes(currency)]
    .map(fold)
    .filter((label) => /[^\d\s.,]/.test(label))
    .reduce((text, label) => text.replace(label, ' '), fold(typed))
    .replace(/(^[A-Z]{1,2})?\p{Sc}/u, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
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
  // Nobody pads a rate in dollars to three places with zeros, so 60,000 is sixty thousand.
  const couldBeFraction = places >= 3 && !(text.endsWith('000') && placesOf(currency) < 3);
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
  if (!wellGrouped) return refuse('The separators are out of place. Type the digits with one decimal mark.');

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
