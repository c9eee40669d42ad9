import type { PostingFilter } from '@/database/posting-filter';
import { listPostings } from '@/database/postings';
import { wholeHistory, type Reader } from '@/database/reader';
import { sumPostings } from '@/database/sums';

export const hasTransactions = async (reader: Reader, walletId: string): Promise<boolean> =>
  (await listPostings(wholeHistory(reader), { walletIds: [walletId] }, { limit: 1 })).length > 0;

/** Transactions that sync brought after their wallet was deleted. */
export const ORPHANS: PostingFilter = { walletIds: [null] };

export const hasOrphans = async (reader: Reader): Promise<boolean> =>
  (await sumPostings(wholeHistory(reader), ORPHANS, { by: 'net', per: 'rate' })).length > 0;
