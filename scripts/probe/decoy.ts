import { v4 } from 'uuid';

import { drawFill } from '@/features/decoy/generator/first-fill';
import { seededRng } from '@/features/decoy/generator/rng';
import { holdingsOf, newCharacter, previewOf } from '@/features/decoy/invent.service';
import { dayAt } from '@/ledger/calendar';
import { type LiveRecord, recordSchema, transactionSchema } from '@/ledger/records';
import { starterRecords } from '@/ledger/starter-records';

const ENVELOPE = ['record', 'updatedAt', 'createdAt'];

const rowsOf = (records: Iterable<LiveRecord>) =>
  [...records].map((record) =>
    Object.fromEntries(Object.entries(record).filter(([field, value]) => value && !ENVELOPE.includes(field))),
  );

/** Prints the ledger that a new decoy is given with the form's defaults. A seed always gives the same one on a day. */
export function decoy(currency: string, total: string, seed: string): void {
  const character = newCharacter({ currency, total: transactionSchema.shape.amount.parse(total) }, seed);
  const { brief } = character;
  const [rng, today] = [seededRng(seed), dayAt(Date.now())];
  const newId = () => v4({ random: Uint8Array.from({ length: 16 }, () => rng.whole(0, 255)) });
  const holdings = holdingsOf(
    starterRecords(brief.currency, newId).map(
      (draft) => recordSchema.parse({ ...draft, updatedAt: 0, deleted: false }) as LiveRecord,
    ),
  );
  const { catalog, transactions } = previewOf(
    drawFill({ ...character, holdings, today, rng, newId }),
    holdings,
  );
  const ledger = {
    baseCurrency: brief.currency,
    today,
    rates: {},
    wallets: rowsOf(catalog.wallets.values()),
    categories: rowsOf(catalog.categories.values()),
    people: rowsOf(catalog.people.values()),
    debts: [],
    transactions: rowsOf(transactions),
  };
  console.log(JSON.stringify(ledger));
}
