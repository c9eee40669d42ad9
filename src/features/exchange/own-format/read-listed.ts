import type { z } from 'zod';

import { monthOf } from '@/ledger/calendar';
import { toDecimal } from '@/ledger/money';
import { categorySchema, currencySchema, debtSchema, rateSchema, walletSchema } from '@/ledger/records';

import { type Listed, RowError } from '../history/history.types';
import type { Readers } from '../history/readers';
import type { Fields } from '../mapping/fields';
import type { NamedCells } from '../mapping/layout.types';
import type { Cell } from '../sheets/sheet';
import type { RowType } from './columns';

const LABEL_KINDS = {
  'spending category': 'expense',
  'income category': 'income',
  person: 'person',
} as const;
const WALLET = walletSchema.pick({ id: true, type: true, unitNote: true, archived: true });
const RATE = rateSchema.pick({ base: true, currency: true, month: true, rate: true });
const DEBT = debtSchema.pick({ id: true, direction: true, principal: true, note: true });

function checked<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { success, data } = schema.safeParse(value);
  if (!success) throw new RowError('It has been changed since it was exported, and cannot be read.');
  return data;
}

const dayOf = (read: Readers, written: Cell) => (written === '' ? null : read.moment(written).date);
const noteOf = (read: Readers, { note }: Fields) => read.text(note, 'note') || null;

/** Adds a row of this app's export to `listed`, and returns false if it is an entry instead. */
export function readListed(
  listed: Listed,
  fields: Fields,
  { cell, text }: NamedCells,
  read: Readers,
): boolean {
  const type = text('type').toLowerCase() as Lowercase<RowType>;

  switch (type) {
    case 'base currency':
      listed.baseCurrency = checked(currencySchema, fields.currency);
      return true;
    case 'rate': {
      const [month, rate] = [
        monthOf(read.moment(fields.date).date),
        toDecimal(read.amount(cell('to-amount'))),
      ];
      listed.rates.push(checked(RATE, { base: fields.toCurrency, currency: fields.currency, month, rate }));
      return true;
    }
    case 'wallet':
    case 'archived wallet': {
      const account = read.account(fields.account, read.currency(fields.currency));
      const opening = {
        amount: read.amount(fields.amount),
        date: dayOf(read, fields.date),
        place: fields.row,
      };
      const own = checked(WALLET, {
        id: text('id'),
        type: text('details'),
        unitNote: noteOf(read, fields),
        archived: type !== 'wallet',
      });
      listed.accounts.push(Object.assign(account, { opening, own }));
      return true;
    }
    case 'spending category':
    case 'income category':
    case 'person': {
      const field = type === 'person' ? type : 'category';
      const name = read.text(fields[field], field);
      if (!name) throw new RowError('It has no name.');
      listed.labels.push({
        kind: LABEL_KINDS[type],
        name,
        icon: checked(categorySchema.shape.icon, text('details') || null),
      });
      return true;
    }
    case 'owed to me':
    case 'i owe': {
      const [direction, principal] = [
        type === 'i owe' ? 'borrowed' : 'lent',
        toDecimal(read.amount(cell('debt-amount'))),
      ];
      const person = read.text(fields.person, 'person');
      if (!person) throw new RowError('It names no one.');
      listed.debts.push({
        ...checked(DEBT, { id: text('id'), direction, principal, note: noteOf(read, fields) }),
        owedSince: dayOf(read, fields.date),
        dueDate: dayOf(read, cell('due')),
        forgivenOn: dayOf(read, cell('forgiven')),
        account: read.account(fields.account, read.currency(fields.currency)),
        person,
      });
      return true;
    }
    default:
      return false;
  }
}
