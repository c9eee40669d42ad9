import { MAX_PLACES } from '@/ledger/money';
import { westernDigits } from '@/ledger/number-style';

import type { Cell } from '../sheets/sheet';
import { possibleForms } from './tally';

export type DecimalMark = '.' | ',';

/** An amount taken apart. Its `digits` keep their marks, which only the whole column can explain. */
export type WrittenAmount = {
  sign: string;
  digits: string;
  exponent: number;
  /** What stood beside the number, such as "$" or "EUR". */
  unit: string;
  /** A workbook's number, whose mark is always a point. */
  typed: boolean;
};

const PLAIN = /^([+-]?)(\d+(?:[.,]\d+)?)(?:e([+-]?\d\d?))?$/i;
const DECORATED = /^(\D*?)((?:\d|(?<![\p{L}/])[.,](?=\d))(?:[\d.,' ]*\d)?)(\D*)$/u;
const LONGEST_UNIT = 6;
/** "12k" is not 12 of a currency, nor "#DIV/0!" zero. */
const NO_UNIT = /^(k|m|mm|mn|b|bn|rb|ribu|jt|juta|tr|mil|mio|lakh|к|тыс|млн)$|[%:!万萬千만천]/i;

const wellFormed = (group: string, mark: string) =>
  new RegExp(`^(\\d*|[1-9]\\d{0,2}(?:[${group}' ]\\d{2,3})*[${group}' ]\\d{3})(?:[${mark}](\\d+))?$`);
const FORMS = { '.': wellFormed(',', '.'), ',': wellFormed('.', ',') };

/** Empty, or the dash by which a spreadsheet shows nothing. */
export const isBlankAmount = (cell: Cell): boolean => /^[\s\p{Sc}\p{Pd}]*$/u.test(String(cell));

export function splitAmount(cell: Cell): WrittenAmount | null {
  const typed = typeof cell === 'number';
  // A spreadsheet keeps 15 significant digits; the rest is the noise of binary fractions.
  const plain = PLAIN.exec(typed ? cell.toExponential(14) : cell);
  if (plain)
    return { sign: plain[1] ?? '', digits: plain[2] ?? '', exponent: Number(plain[3] ?? 0), unit: '', typed };
  if (typed || cell.length > 60) return null;

  const text = westernDigits(cell.normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[\u2019\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .replace(/(\d)[.,/]-+(?!\d)/, '$1');
  const [, before = '', digits = '', after = ''] = DECORATED.exec(text) ?? [];
  const around = `${before} ${after}`.replace(/\bdr\b\.?/i, '-').replace(/\bcr\b\.?/i, '+');
  const unit = around.replace(/[-+()'\s▲△]/g, '');
  if (!digits || unit.length > LONGEST_UNIT || NO_UNIT.test(after.replace(/[\s\p{Sc}.()-]/gu, '')))
    return null;
  const sign = /[-▲△]/.test(around) || before.includes('(') ? '-' : around.includes('+') ? '+' : '';
  return { sign, digits, exponent: 0, unit: unit === '.' ? '' : unit, typed };
}

/** The size as plain decimal text, or null if the marks make no sense with this one for decimals. */
export function decimalOf({ digits, exponent, typed }: WrittenAmount, mark: DecimalMark): string | null {
  const [matched, grouped = '', fraction = ''] = FORMS[typed ? '.' : mark].exec(digits) ?? [];
  const whole = grouped.replace(/\D/g, '');
  if (!matched || (exponent !== 0 && whole !== grouped)) return null;
  const zeros = '0'.repeat(Math.abs(exponent));
  const all = `0${zeros}${whole}${fraction}${zeros}`;
  const point = 1 + zeros.length + whole.length + exponent;
  return `${all.slice(0, point)}.${all.slice(point, point + 2 * MAX_PLACES)}`;
}

export function looksLikeAmount(cell: Cell): boolean {
  const written = splitAmount(cell);
  return written !== null && (decimalOf(written, '.') ?? decimalOf(written, ',')) !== null;
}

/** The decimal marks that a whole column may have, and its amounts such as 1,200, whose size turns on that. */
export function decimalMarks(amounts: readonly WrittenAmount[]) {
  const marked = amounts.filter(({ digits, typed }) => !typed && /[.,]/.test(digits));
  const doubtful = marked.filter((amount) => decimalOf(amount, '.') && decimalOf(amount, ','));
  const both: DecimalMark[] = ['.', ','];
  // One 12.5 among many like 25.000 does not make decimals of them all.
  const outweighed = doubtful.length > 4 * (marked.length - doubtful.length);
  const marks = possibleForms(both, marked, decimalOf);
  const asDecimals = marks.every((mark) => doubtful.some(({ digits }) => digits.includes(mark)));
  return { marks: outweighed && asDecimals ? both : marks, doubtful };
}
