import type { ReactNode } from 'react';

import { CardList } from '@/components/cards/card-list';
import { EmptyState, ListSkeleton, Loaded } from '@/components/feedback/states';
import type { PostingFilter } from '@/database/posting-filter';
import type { Posting } from '@/database/posting-rows';
import { OlderWithheld } from '@/features/premium/components/older-withheld';
import { useToday } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';
import { nearDayText } from '@/ledger/day-text';

import { usePostings } from '../use-postings';
import { PostingRow } from './posting-row';

function byDay(postings: Posting[], today: Day) {
  const days: { day: Day; title: string; rows: Posting[] }[] = [];
  for (const posting of postings) {
    const { date } = posting.transaction;
    if (days.at(-1)?.day !== date) days.push({ day: date, title: nearDayText(date, today), rows: [] });
    days.at(-1)?.rows.push(posting);
  }
  return days;
}

/** Transactions under day headings, newest first, a page at a time. Use it in `<Screen scroll={false}>`. */
export function PostingList({ filter, header }: { filter: PostingFilter; header?: ReactNode }) {
  const today = useToday();
  const query = usePostings(filter);
  const pages = query.data?.pages ?? [];
  const postings = pages.flatMap((page) => page.postings);
  const amongWallets =
    filter.walletIds?.length !== 1 || filter.walletIds[0] === null || Boolean(filter.range);

  const ending = pages.at(-1)?.withheld ? (
    <OlderWithheld what="Transactions" />
  ) : (
    postings.length === 0 && (
      <EmptyState icon="receipt" title="No transactions" message="Those you add will be listed here." />
    )
  );

  // The header waits for the rows, so that the list is laid out once.
  if (query.isPending) return <ListSkeleton />;

  return (
    <CardList
      groups={byDay(postings, today)}
      quietTitles
      keyOf={({ transaction, flow }) => transaction.id + flow}
      renderRow={(posting) => <PostingRow posting={posting} amongWallets={amongWallets} />}
      header={header}
      footer={<Loaded query={query}>{() => ending}</Loaded>}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
