import type { PostingFilter } from '@/database/posting-filter';
import { cursorAfter, hasOlderPostings, listPostings, type PostingCursor } from '@/database/postings';
import type { Reader } from '@/database/reader';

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
