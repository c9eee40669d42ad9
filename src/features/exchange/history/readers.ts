import type { Day } from '@/ledger/calendar';
import { placesOf } from '@/ledger/currency';
import { memoized } from '@/ledger/memoized';
import { magnitude, MAX_PLACES, MAX_WHOLE_DIGITS, type Money, ONE, roundTo } from '@/ledger/money';
import { categorySchema, personSchema, transactionSchema, walletSchema } from '@/ledger/records';
import { nameKey } from '@/ledger/text-match';

import type { Fields } from '../mapping/fields';
import type { Interview } from '../mapping/interview';
import type { Mapping } from '../mapping/mapping';
import type { Table } from '../mapping/tables';
import { MONEY_ROLES } from '../mapping/vocabulary';
import { OWN_LAYOUT } from '../own-format/layout';
import type { Cell } from '../sheets/sheet';
import { splitAmount, type WrittenAmount } from '../values/amounts';
import { unitInHeading } from '../values/currencies';
import { directionReader, type Priced } from './directions';
import { currencyReader, dateReader, sizeReader } from './forms';
import { type Account, RowError } from './history.types';

const TOO_LARGE = ONE * 10n ** BigInt(MAX_WHOLE_DIGITS);
const LENGTHS = {
  wallet: walletSchema.shape.name.maxLength,
  category: categorySchema.shape.name.maxLength,
  person: personSchema.shape.name.maxLength,
  note: transactionSchema.shape.note.unwrap().maxLength,
};

export const accountKey = (name: string, currency: string) =>
  `${currency} ${nameKey(name)
    .replace(/\p{Pd}/gu, '-')
    .replace(/\.$/, '')}`;

/** Text as a record will hold it, cut between whole characters if it is too long. */
export function fitted(text: string, field: keyof typeof LENGTHS) {
  const clean = text
    .replace(/\p{Cc}+/gu, ' ')
    .trim()
    .normalize('NFC');
  const kept = clean.slice(0, LENGTHS[field] ?? undefined);
  return kept === clean
    ? { text: clean, cut: false }
    : { text: kept.replace(/\s*[\ud800-\udbff]?$/, ''), cut: true };
}

/** Settles how each column is written, asking where it must, and gives the functions that then read a cell. */
export function studyColumns(
  rows: readonly Fields[],
  table: Table,
  mapping: Mapping,
  interview: Interview,
  today: Day,
) {
  const own = mapping.layout === OWN_LAYOUT;
  const changed = { rounded: 0, cut: 0 };
  const split = memoized(splitAmount);
  const wanted = rows.filter(({ skip }) => !skip);
  const momentIn = memoized(
    dateReader(
      wanted.map(({ date }) => date),
      interview,
      today,
    ),
  );
  // Totals and summary tables have no date, and so no say in how the entries are read.
  const priced: Priced[] = [];
  const amounts = new Set<WrittenAmount | null>();
  for (const fields of wanted) {
    const [dated, written] = [momentIn(fields.date), split(fields.amount)];
    if (dated && written) priced.push({ fields, written });
    if (dated || own) amounts.add(written).add(split(fields.toAmount ?? ''));
  }

  const heading = table.headings[mapping.roles.findIndex((role) => MONEY_ROLES.includes(role))] ?? '';
  const { currency, currencies } = currencyReader(priced, interview, {
    unit: unitInHeading(heading),
    exact: own,
  });
  const size = sizeReader(
    [...amounts].filter((written) => written !== null),
    interview,
    { currencies, expected: own && table.delimiter === ',' ? '.' : undefined },
  );

  function text(written: string, field: keyof typeof LENGTHS) {
    if (written === '') return '';
    const fit = fitted(written, field);
    changed.cut += Number(fit.cut);
    return fit.text;
  }

  const placesIn = memoized((code?: string) => (code && !own ? placesOf(code) : MAX_PLACES));
  const stepOf = memoized((places: number) => ONE / 10n ** BigInt(places));
  function rounded(exact: Money, code?: string) {
    const kept = exact % stepOf(placesIn(code)) === 0n ? exact : roundTo(exact, placesIn(code));
    if (magnitude(kept) >= TOO_LARGE) throw new RowError('Its amount is too large.');
    changed.rounded += Number(kept !== exact);
    return kept;
  }

  const accounts = new Map<string, Account>();
  const accountsIn = memoized((code: string) =>
    memoized((name: string) => {
      const key = accountKey(name, code);
      const account = accounts.get(key) ?? { key, name: text(name, 'wallet'), currency: code };
      accounts.set(key, account);
      return account;
    }),
  );

  return {
    changed,
    currency,
    split,
    size: memoized(size),
    text,
    rounded,
    direction: directionReader(priced, interview, mapping.layout?.signed ?? false),
    account: (name: string, code: string) => accountsIn(code)(name),
    /** With the sign that it is written with. */
    amount(cell: Cell, code?: string) {
      const written = split(cell);
      return rounded(written?.sign === '-' ? -size(written) : size(written), code);
    },
    moment(cell: Cell) {
      const moment = momentIn(cell);
      if (moment) return moment;
      throw new RowError(
        /\d/.test(String(cell)) ? 'Its date is not a real day with a year.' : 'It has no date.',
      );
    },
  };
}

export type Readers = ReturnType<typeof studyColumns>;
