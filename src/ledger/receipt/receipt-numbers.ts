import { MAX_WHOLE_DIGITS, type Money, toMoney } from '../money';
import { CURRENCY_MARK } from './receipt-currency';

export type PrintedNumber = {
  /** Without its sign. */
  value: Money;
  negative: boolean;
  /** Printed with decimals. A bare number may as well be a count or a code. */
  priced: boolean;
  /** It may be a count, or only a piece of what was printed. */
  doubtful: boolean;
  /** The text since the number before it, and the rest of the row. */
  before: string;
  after: string;
};

// Dates, times, percentages, codes and counts are matched whole, so that no part of them passes for a price.
const NOT_MONEY =
  /\d{1,4}([./-])\d{1,2}\1\d{2,4}(?![.,]?\d)|\d+:\d\d(:\d\d)?|\d+([.,]\d+)? ?%|#\d+(?![\d.,])|\d{9,}|(?<![\d.,])\d+ ?(items?|articles?|artikel|pcs)\b/g;
const NUMBER = /\d{1,3}(?: \d{3})+(?:,\d\d)?(?![.,]?\d)|\d+(?:[.,'’]\d+)*|[.,]\d\d(?!\d)/g;
const SPACED_THOUSANDS = new RegExp(
  `(?<=(?:${CURRENCY_MARK}|total\\D{0,4})\\s?)\\d{1,3}(?: \\d{3})+(?=\\.\\d\\d)`,
  'g',
);
const LETTERED_PRICE = new RegExp(
  `(?:(?<![a-z])|(?<=\\br[smp]))[\\doli][\\doli,]*[.,][\\doli]{2}(?![a-z])`,
  'g',
);
const MINUS_BEFORE = new RegExp(`(?:^|\\s|${CURRENCY_MARK})[-−–](?:${CURRENCY_MARK} ?)?$`);

/** Undoes a recogniser's usual slips, and spells out the ways of printing "no cents". */
const mended = (row: string) =>
  row
    .replace(/t[o0]ta[l1i]/g, 'total')
    .replace(LETTERED_PRICE, (price) =>
      /\d/.test(price) ? price.replace(/o/g, '0').replace(/[li]/g, '1') : price,
    )
    .replace(/(?<![\d.,])(\d{1,3})(?: ([.,]) ?|([.,]) )(?=\d{3}(?!\d))/g, '$1$2$3')
    .replace(/(?<![.,]\d?)(\d) ?([.,]) ?(?=\d\d(?![\d.,]))/g, '$1$2')
    .replace(SPACED_THOUSANDS, (whole) => whole.replace(/ /g, ''))
    .replace(/(?<![\d.,])(\d+)€(?=\d\d(?![\d.,]))/g, '$1,')
    .replace(/(?<![.,]\d?)(\d)[.,:][-–]+(?!\d)/g, '$1,00');

const count = (text: string, pattern: string) => text.match(new RegExp(pattern, 'gm'))?.length ?? 0;

/** Whether 2.750 is under three on this receipt, as it is beside 0.750 or among prices like 1.20. */
const setsOffFractions = (text: string, mark: string) =>
  count(text, `\\s0[${mark}]\\d{3}$`) > 0 ||
  count(text, `\\d[${mark}]\\d\\d\\D{0,4}$`) > count(text, `\\d[${mark}]\\d{3}(?!\\d)`);

function valueOf(printed: string, fractionMarks: readonly string[]) {
  const parts = printed.split(/[ .,'’]/);
  const last = parts.at(-1) ?? '';
  const thousandths = last.length === 3 && fractionMarks.includes(printed.at(-4) ?? '');
  const priced = parts.length > 1 && (last.length < 3 || thousandths);
  const groups = priced ? parts.slice(0, -1) : parts;
  // Groups of two are India's lakh and crore.
  const grouped = groups
    .slice(1)
    .every((group, index, rest) => group.length === 3 || (group.length === 2 && index < rest.length - 1));
  const whole = groups.join('');
  if (!grouped || whole.length > MAX_WHOLE_DIGITS) return null;
  return { value: toMoney(`0${whole}.${priced ? last : ''}`), priced };
}

function isDoubtful(left: string, printed: string, right: string): boolean {
  if (/^\d\d?$/.test(printed)) return !new RegExp(CURRENCY_MARK).test(left + right);
  return (
    /\d(\S|[.,] )?$/.test(left) || /^\S\d/.test(right) || (/\d $/.test(left) && /^\d{3}\b/.test(printed))
  );
}

/** The numbers in each row, on a receipt whose currency has this many decimal places. */
export function numbersIn(rows: readonly string[], places: number): PrintedNumber[][] {
  const texts = rows.map((row) => mended(row).replace(NOT_MONEY, ' '));
  const fractionMarks = ['.', ','].filter((mark) => places === 3 || setsOffFractions(texts.join('\n'), mark));

  return texts.map((text) => {
    let end = 0;
    return [...text.matchAll(NUMBER)].flatMap(({ 0: printed, index }) => {
      const number = valueOf(printed, fractionMarks);
      if (!number) return [];
      const before = text.slice(end, index);
      end = index + printed.length;
      const after = text.slice(end);
      const bracketed = /\(\W?$/.test(before) && after.startsWith(')');
      const negative = MINUS_BEFORE.test(before) || (number.priced && (bracketed || /^-(?!\S)/.test(after)));
      const doubtful = isDoubtful(text.slice(0, index), printed, after);
      return [{ ...number, negative, doubtful, before, after }];
    });
  });
}
