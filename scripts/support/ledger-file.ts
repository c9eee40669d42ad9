import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Day } from '@/ledger/calendar';
import { type LedgerRecord, recordSchema } from '@/ledger/records';

type Row = { id: string } & Record<string, unknown>;

/** A whole ledger as JSON, with the records' field names. An absent field is null or false. */
export type LedgerFile = {
  baseCurrency: string;
  today: Day;
  /** Currency, then month, then rate. */
  rates?: Record<string, Record<string, string>>;
} & Partial<Record<'wallets' | 'categories' | 'people' | 'debts' | 'transactions', Row[]>>;

export const readLedgerFile = (path: string) => JSON.parse(readFileSync(path, 'utf8')) as LedgerFile;

export const noonOf = (day: Day) => new Date(`${day}T12:00`).getTime();

export function recordsOf(ledger: LedgerFile): LedgerRecord[] {
  const updatedAt = noonOf(ledger.today);
  const make = (record: string, rows: Row[] = [], absent: object = {}) =>
    rows.map((row, at) =>
      recordSchema.parse({ record, updatedAt, deleted: false, createdAt: at, ...absent, ...row }),
    );
  const rates = Object.entries(ledger.rates ?? {}).flatMap(([currency, months]) =>
    Object.entries(months).map(([month, rate]) => ({ id: randomUUID(), currency, month, rate })),
  );
  return [
    ...make('profile', [{ id: randomUUID(), baseCurrency: ledger.baseCurrency }]),
    ...make('rate', rates, { base: ledger.baseCurrency }),
    ...make('wallet', ledger.wallets, {
      type: 'cash',
      unitNote: null,
      locationPhotoId: null,
      archived: false,
    }),
    ...make('category', ledger.categories),
    ...make('person', ledger.people),
    ...make('debt', ledger.debts, { dueDate: null, note: null }),
    ...make('transaction', ledger.transactions, {
      createdAt: null,
      toWalletId: null,
      toAmount: null,
      categoryId: null,
      personId: null,
      note: null,
      receiptPhotoId: null,
      debtId: null,
      adjustment: false,
    }),
  ];
}
