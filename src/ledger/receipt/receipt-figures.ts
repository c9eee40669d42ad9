import { MAX_WHOLE_DIGITS, type Money, toMoney } from '../money';
import { lettersOf, opensTaxTable, type Role, roleOf } from './receipt-labels';

export type Figure = {
  value: Money;
  role: Role;
  row: number;
  /** Printed with decimals. A bare number may as well be a count or a code. */
  priced: boolean;
  /** One of several figures under one label, or below a tax table's heading. */
  tabled: boolean;
};

// Dates, times, percentages and codes are matched whole, so that no part of them passes for a price.
const NOT_MONEY = /\d{1,4}([./-])\d{1,2}\1\d{2,4}(?![.,]?\d)|\d+:\d\d(:\d\d)?|\d+([.,]\d+)? ?%|#\d+|\d{9,}/g;
const NUMBER = /\d{1,3}(?: \d{3})+,\d\d(?!\d)|\d+ ?[.,] \d\d(?![\d.,])|\d+(?:[.,'’]\d+)*|[.,]\d\d(?!\d)/g;

function readNumber(printed: string, places: number): Pick<Figure, 'value' | 'priced'> | null {
  const parts = printed.replace(/ (?=[.,])|(?<=[.,]) /g, '').split(/[ .,'’]/);
  const last = parts.at(-1) ?? '';
  const priced = parts.length > 1 && (last.length < 3 || last.length === places);
  const groups = priced ? parts.slice(0, -1) : parts;
  // Groups of two are India's lakh and crore.
  const grouped = groups
    .slice(1)
    .every((group, index, rest) => group.length === 3 || (group.length === 2 && index < rest.length - 1));
  const whole = groups.join('');
  if (!grouped || whole.length > MAX_WHOLE_DIGITS) return null;
  return { value: toMoney(`0${whole}.${priced ? last : ''}`), priced };
}

/** Undoes a recogniser's usual slips: a letter in a price, and a digit in "total". */
const mended = (row: string) =>
  row
    .replace(/\b[\do]+[.,][\do]{2}\b/g, (price) => price.replace(/o/g, '0'))
    .replace(/t[o0]ta[l1i]/g, 'total');

const hasNumber = (row: string) => /\d[.,]\d\d/.test(row);

/** Every sum on the receipt, with the role that the nearest words before it give it. */
export function figuresIn(rows: readonly string[], places: number): Figure[] {
  const figures: Figure[] = [];
  let inTaxTable = false;

  rows.forEach((printed, row) => {
    const text = mended(printed).replace(NOT_MONEY, ' ');
    // A heading counts only once a total has gone before it; "tax code" also heads lists of items.
    inTaxTable ||=
      opensTaxTable(lettersOf(text)) && figures.some(({ role }) => role === 'total' || role === 'payable');

    const above = rows[row - 1] ?? '';
    const labelled: Omit<Figure, 'tabled'>[][] = [];
    let label = lettersOf(text) || hasNumber(above) ? '' : lettersOf(above);
    let end = 0;
    let current: Omit<Figure, 'tabled'>[] = [];

    for (const match of text.matchAll(NUMBER)) {
      const words = lettersOf(text.slice(end, match.index));
      end = match.index + match[0].length;
      if (words.length > 1) {
        // After a price or a count in a box of its own, new words start a new label.
        const fresh =
          current.some(({ priced }) => priced) ||
          (current.length > 0 && roleOf(words) !== 'item' && roleOf(label) === 'count');
        label = fresh ? words : label + words;
        if (fresh) labelled.push(current);
        current = [];
      }
      const number = readNumber(match[0], places);
      if (number) current.push({ ...number, role: roleOf(label), row });
    }

    for (const group of [...labelled, current]) {
      const prices = group.filter(({ priced }) => priced);
      const kept =
        prices.length > 0
          ? prices
          : group.slice(-1).filter(({ role }) => role !== 'item' && role !== 'count');
      figures.push(...kept.map((figure) => ({ ...figure, tabled: inTaxTable || kept.length > 1 })));
    }
  });
  return figures;
}
