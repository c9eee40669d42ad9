import type { PostingFilter } from '@/database/posting-filter';
import { cursorAfter, hasOlderPostings, listPostings, type PostingCursor } from '@/database/postings';
import { type Reader, wholeHistory } from '@/database/reader';
import { type Day, FIRST_DAY, shiftDay } from '@/ledger/calendar';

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

export type DatedPhoto = { id: string; date: Day };

/** The photos of entries before the free window, newest first. They stay readable without Premium. */
export async function withheldPhotos(reader: Reader): Promise<DatedPhoto[]> {
  if (!reader.visibleFrom || reader.catalog.photos.size === 0) return [];
  const range = { from: FIRST_DAY, to: shiftDay(reader.visibleFrom, -1) };
  const postings = await listPostings(wholeHistory(reader), { range, withPhoto: true, transfersOnce: true });
  return postings.map(({ transaction: { receiptPhotoId, date } }) => ({
    id: receiptPhotoId as string,
    date,
  }));
}
