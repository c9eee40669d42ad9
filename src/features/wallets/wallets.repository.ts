import { listPostings } from '@/database/postings';
import { wholeHistory, type Reader } from '@/database/reader';

export const hasTransactions = async (reader: Reader, walletId: string): Promise<boolean> =>
  (await listPostings(wholeHistory(reader), { walletIds: [walletId] }, { limit: 1 })).length > 0;
