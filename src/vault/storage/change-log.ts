import { Books } from '@/database/books';
import type { Change } from '@/database/entity-index';
import { upgradeRecord } from '@/ledger/record-codec';
import type { SqlEngine } from '@/platform/device.types';

import type { SealedSlot } from './sealed-slot';

/** One line of JSON a save. */
export const logEntryFor = (changes: readonly Change[]) =>
  new TextEncoder().encode(`${JSON.stringify(changes)}\n`);

/** The books as they stood at the last save: the image, with the log played over it. */
export async function loadBooks(engine: SqlEngine, slot: SealedSlot): Promise<Books> {
  const { image, log } = await slot.load();
  // A browser moves the image to SQLite's worker, which zeroes it, and leaves nothing here.
  const books = await Books.open(engine, image).finally(() => image.length > 0 && image.fill(0));
  try {
    const lines = new TextDecoder().decode(log).split('\n').slice(0, -1);
    const changes = lines
      .flatMap((line) => JSON.parse(line) as Change[])
      .map((change) => ({ ...change, record: upgradeRecord(change.record) }));
    if (changes.length > 0)
      await books.apply([...new Map(changes.map((change) => [change.record.id, change])).values()]);
    return books;
  } catch (error) {
    await books.close();
    throw error;
  } finally {
    log.fill(0);
  }
}
