import type { PostingFilter } from '@/database/posting-filter';
import { firstPostingDay, hasOlderPostings } from '@/database/postings';
import { wholeHistory, type Reader } from '@/database/reader';
import { openingDays, sumPostings } from '@/database/sums';
import type { Day } from '@/ledger/calendar';

/** Whether a transaction or a debt takes its currency from this wallet. */
export const hasEntries = async (reader: Reader, walletId: string): Promise<boolean> =>
  [...reader.catalog.debts.values()].some((debt) => debt.walletId === walletId) ||
  (await firstPostingDay(reader, { walletIds: [walletId] })) !== null;

/** The day from which its opening balance counts: `FIRST_DAY` if always, and null if the free window cuts its list short of it. */
export async function openingDay(reader: Reader, walletId: string): Promise<Day | null> {
  if (await hasOlderPostings(reader, { walletIds: [walletId] })) return null;
  return (await openingDays(reader)).get(walletId) ?? null;
}

/** Transactions that sync brought after their wallet was deleted. */
export const ORPHANS: PostingFilter = { walletIds: [null] };

export const hasOrphans = async (reader: Reader): Promise<boolean> =>
  (await sumPostings(wholeHistory(reader), ORPHANS, { by: 'net' })).length > 0;
