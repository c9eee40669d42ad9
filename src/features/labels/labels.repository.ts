import { sql } from 'drizzle-orm';

import { matching } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';

/** Whether any money came in under this spending category, whatever the free window. */
export const hasRefunds = async (reader: Reader, categoryId: string): Promise<boolean> =>
  (await reader.books.db.$count(
    postings,
    sql`${matching(reader, { categoryIds: [categoryId] })} AND max(l0, l1, l2, l3) > 0`,
  )) > 0;
