import { opensTaxTable, type Role, roleOf, TOTALS, wordsIn } from './receipt-labels';
import { numbersIn, type PrintedNumber } from './receipt-numbers';
import type { Row } from './receipt-rows';

export type Figure = PrintedNumber & {
  role: Role;
  row: number;
  /** One of several figures under one label, or below a tax table's heading. */
  tabled: boolean;
};

/** False where prices are whole, as in yen. One figure with decimals may be a weight. */
export const hasPrices = (numbers: readonly { priced: boolean }[]): boolean =>
  numbers.filter(({ priced }) => priced).length > 1;

type Labelled = { label: string[]; numbers: PrintedNumber[] };

/** A row's numbers under the words before them. Without any, they take the `inherited` words. */
function byLabel(numbers: readonly PrintedNumber[], inherited: string[]): Labelled[] {
  let current: Labelled = { label: [], numbers: [] };
  const groups = [current];
  for (const number of numbers) {
    const words = wordsIn(number.before);
    if (words.join('').length > 1) {
      // After a price or a count in a box of its own, new words start a new label.
      const fresh =
        current.numbers.some(({ priced }) => priced) ||
        (current.numbers.length > 0 && roleOf(words) !== 'item' && roleOf(current.label) === 'count');
      if (!fresh) groups.pop();
      current = { label: fresh ? words : [...current.label, ...words], numbers: [] };
      groups.push(current);
    }
    current.numbers.push(number);
  }
  return current.label.length > 0 ? groups : [{ ...current, label: inherited }];
}

/** Under a banknote that is more than the total, a "balance" or a "refund" is the change. */
function isChange({ role, value }: Figure, above: readonly Figure[]): boolean {
  const cash = above.at(-1);
  return (
    TOTALS.includes(role) &&
    cash?.role === 'cash' &&
    above.some((total) => TOTALS.includes(total.role) && total.value === cash.value - value)
  );
}

/** Every sum on the receipt, with the role that the nearest words give it. */
export function figuresIn(rows: readonly Row[], places: number): Figure[] {
  const printed = numbersIn(
    rows.map(({ text }) => text),
    places,
  );
  const wholePrices = !hasPrices(printed.flat());
  const figures: Figure[] = [];
  let inTaxTable = false;

  rows.forEach(({ text, doubtful }, row) => {
    // A heading counts only once a total has gone before it; "tax code" also heads lists of items.
    inTaxTable ||= opensTaxTable(wordsIn(text)) && figures.some(({ role }) => TOTALS.includes(role));

    const inRow = printed[row] ?? [];
    const alone =
      wordsIn(text).length === 0 && !printed[row - 1]?.some(({ priced }) => priced || wholePrices);
    const beside = alone ? rows[row - 1]?.text : inRow.find(({ priced }) => priced)?.after;

    for (const { label, numbers } of byLabel(inRow, wordsIn(beside ?? ''))) {
      const role = roleOf(label);
      const prices = numbers.filter(({ priced }) => priced);
      // A recogniser makes bare numbers out of creases and tablecloths.
      const bare = !doubtful && role !== 'count' && (role !== 'item' || wholePrices) ? numbers.slice(-1) : [];
      const kept = prices.length > 0 ? prices : bare;
      const tabled = inTaxTable || kept.length > 1;
      for (const number of kept) {
        const figure = { ...number, role, row, tabled, doubtful: doubtful || number.doubtful };
        figures.push(isChange(figure, figures) ? { ...figure, role: 'change' } : figure);
      }
    }
  });
  return figures;
}
