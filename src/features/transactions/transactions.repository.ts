import type { PostingFilter } from '@/database/posting-filter';
import { cursorAfter, hasOlderPostings, listPostings, type PostingCursor } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { walletsInUse } from '@/features/wallets/wallets.service';
import { last30Days } from '@/ledger/calendar';

const PAGE_SIZE = 60;

/** `withheld` is true on the last page when the free window keeps older rows out. */
export async function readPostingPage(reader: Reader, filter: PostingFilter, after: PostingCursor | null) {
  const postings = await listPostings(reader, filter, { after, limit: PAGE_SIZE });
  const last = postings[PAGE_SIZE - 1];
  return {
    postings,
    next: last && cursorAfter(last),
    withheld: !last && (await hasOlderPostings(reader, filter)),
  };
}

/** The wallet last spent from, which is the likeliest for the next expense; else the oldest. */
export async function usualWalletId(reader: Reader): Promise<string | null> {
  const walletIds = walletsInUse(reader.catalog).map(({ id }) => id);
  const [latest] = await listPostings(
    reader,
    { walletIds, flows: ['expense'], range: last30Days(reader.today) },
    { limit: 1 },
  );
  return latest?.walletId ?? walletIds[0] ?? null;
}
