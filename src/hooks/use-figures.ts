import { MASK, NUMBER_IN_TEXT } from '@/ledger/masked-text';
import { proportion, toMoney, type Money } from '@/ledger/money';
import {
  formatChange,
  formatCompact,
  formatMoney,
  formatPercent,
  type MoneyOptions,
} from '@/ledger/money-format';

import { deviceNumberStyle } from './region';
import { useNumbersHidden } from './use-numbers-hidden';

/** Exact money, or a record's decimal text. */
export type Figure = Money | string;

const exact = (value: Figure) => (typeof value === 'string' ? toMoney(value) : value);

function figuresFor(hidden: boolean) {
  const veil = (text: () => string) => (hidden ? MASK : text());
  return {
    hidden,
    /** "$1,204.70" */
    amount: (value: Figure, currency: string, options?: MoneyOptions) =>
      veil(() => formatMoney(exact(value), currency, deviceNumberStyle(), options)),
    /** What one unit is worth in `base`, with every decimal place. */
    rate: (value: Figure, base: string) =>
      veil(() => formatMoney(exact(value), base, deviceNumberStyle(), { exact: true })),
    /** "12.5%" */
    share: (part: Money, whole: Money) => veil(() => formatPercent(part, whole, deviceNumberStyle())),
    /** "+12.5% vs before", "×142 vs before" or "None before". */
    change: (now: Money, before: Money) =>
      before === 0n && !hidden
        ? 'None before'
        : `${veil(() => formatChange(now, before, deviceNumberStyle()))} vs before`,
    /** "1.2K", for a chart's axis. */
    compact: (value: Money) => veil(() => formatCompact(value, deviceNumberStyle())),
    /** The owner's own text, with each number in it masked while hidden. */
    note: (text: string) => (hidden ? text.replace(NUMBER_IN_TEXT, MASK) : text),
    /** Any text made of the above, as a screen reader should say it. */
    spoken: (text: string) =>
      text.replaceAll(MASK, 'hidden').replaceAll('\u2212', 'minus ').replaceAll('≈', 'about '),
    /** From 0 to 1, for drawing; null while hidden. */
    fill: (part: Money, whole: Money) => (hidden ? null : Math.min(1, Math.max(0, proportion(part, whole)))),
    /** Largest first, or by name while hidden. Rank before cutting a list short. */
    ranked: <Row>(rows: readonly Row[], nameOf: (row: Row) => string, valueOf: (row: Row) => Money): Row[] =>
      [...rows].sort(
        (one, other) =>
          (hidden ? 0 : Math.sign(Number(valueOf(other) - valueOf(one)))) ||
          nameOf(one).localeCompare(nameOf(other)),
      ),
  };
}

export type Figures = ReturnType<typeof figuresFor>;

const [SHOWN, HIDDEN] = [figuresFor(false), figuresFor(true)];

/** The only way from money to text. While numbers are hidden, nothing it returns depends on a value. */
export const useFigures = (): Figures => (useNumbersHidden() ? HIDDEN : SHOWN);
