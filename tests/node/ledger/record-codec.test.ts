import { randomUUID } from 'node:crypto';

import { decodeRecord, encodeRecord, upgradeRecord } from '@/ledger/record-codec';
import { RECORD_FIELDS } from '@/ledger/records';

import { generateLedger } from '../../../scripts/support/generate-ledger';
import { recordsOf } from '../../../scripts/support/ledger-file';

const RELEASED_ORDER = {
  profile: 'baseCurrency',
  wallet: 'name type currency openingBalance unitNote locationPhotoId archived createdAt',
  transaction:
    'walletId toWalletId direction amount toAmount categoryId personId date note receiptPhotoId debtId adjustment',
  category: 'name kind',
  person: 'name',
  debt: 'personId direction principal dueDate walletId note createdAt',
  rate: 'base currency month rate',
  photo: 'kind cipherFile createdAt',
};

test.each(Object.entries(RELEASED_ORDER))(
  'a %s keeps its released fields in place, and later ones have defaults',
  (kind, order) => {
    const released = order.split(' ');
    const fields = RECORD_FIELDS.get(kind);
    expect(fields.slice(0, released.length).map(([name]) => name)).toEqual(released);
    expect(
      fields.slice(released.length).filter(([, schema]) => !schema.safeParse(undefined).success),
    ).toEqual([]);
  },
);

test('every record comes back as it went', () => {
  const records = recordsOf(generateLedger({ transactions: 500, days: 90 }));
  expect(records.map((record) => decodeRecord(record.id, record.updatedAt, encodeRecord(record)))).toEqual(
    records,
  );
});

test('what an older release kept unread is read once its name is known', () => {
  const stamp = { id: randomUUID(), updatedAt: 5, deleted: false };
  const category = { ...stamp, record: 'category', name: 'Pets', kind: 'expense' };
  for (const stored of [
    { ...stamp, record: 'category', name: 'Pets', unknownValues: { 2: 'expense' } },
    { ...stamp, record: 'unknown', kind: 'category', unknownValues: { 1: 'Pets', 2: 'expense' } },
  ]) {
    expect(upgradeRecord(stored)).toMatchObject(category);
    expect(upgradeRecord(stored).unknownValues).toBeUndefined();
  }
});

test('a record whose last value is null comes back with it', () => {
  const record = {
    record: 'import',
    id: randomUUID(),
    updatedAt: 5,
    deleted: false,
    source: 'Sheet',
    createdAt: 1,
    added: [],
    formerOpenings: {},
    formerCurrency: null,
  };
  expect(decodeRecord(record.id, record.updatedAt, encodeRecord(record))).toMatchObject(record);
});
