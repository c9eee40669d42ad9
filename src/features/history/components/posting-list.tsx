import type { ReactNode } from 'react';

import { CardList } from '@/components/cards/card-list';
import { EmptyState, ListSkeleton, Loaded } from '@/components/feedback/states';
import type { PostingFilter } from '@/database/posting-filter';
import type { Posting } from '@/database/posting-rows';
import { useToday } from '@/hooks/use-vault';
import { compareDays, type Day, FIRST_DAY } from '@/ledger/calendar';
import { nearDayText } from '@/ledger/day-text';

import { usePostings } from '../use-postings';
import { OlderWithheld } from './older-withheld';
import { PostingRow, type Ticks } from './posting-row';

/** A row that is no transaction. It stands last in its day. */
export type ExtraRow = { key: string; day: Day; node: ReactNode };
type Row = ExtraRow | { key: string; day: Day; posting: Posting };

function byDay(rows: Row[], today: Day) {
  const days: { day: Day; title: string; rows: Row[] }[] = [];
  for (const row of rows.sort((one, other) => compareDays(other.day, one.day))) {
    const { day } = row;
    if (days.at(-1)?.day !== day)
      days.push({ day, title: day === FIRST_DAY ? 'From the start' : nearDayText(day, today), rows: [] });
    days.at(-1)?.rows.push(row);
  }
  return days;
}

type PostingListProps = {
  filter: PostingFilter;
  header?: ReactNode;
  extraRows?: readonly ExtraRow[];
  empty?: ReactNode;
  ticks?: Ticks;
  /** True while the header or the extra rows are still being read. */
  waiting?: boolean;
};

const NOTHING_YET = (
  <EmptyState icon="receipt" title="No transactions" message="Those you add will be listed here." />
);

/** Transactions under day headings, newest first, a page at a time. Use it in `<Screen scroll={false}>`. */
export function PostingList({ filter, header, extraRows = [], empty, ticks, waiting }: PostingListProps) {
  const today = useToday();
  const query = usePostings(filter);
  const pages = query.data?.pages ?? [];
  const reached = pages.at(-1)?.next?.date ?? '';
  const rows: Row[] = [
    ...pages
      .flatMap((page) => page.postings)
      .map((posting) => ({
        key: posting.transaction.id + posting.flow,
        day: posting.transaction.date,
        posting,
      })),
    ...extraRows.filter(({ day }) => day > reached),
  ];
  const amongWallets =
    filter.walletIds?.length !== 1 || filter.walletIds[0] === null || Boolean(filter.range);
  const withheld = pages.at(-1)?.withheld;
  const ending = withheld ? (
    <OlderWithheld what="Transactions" />
  ) : (
    rows.length === 0 && (empty ?? NOTHING_YET)
  );
  // The header and the rows wait for each other, so that the list is laid out once.
  if (query.isPending || waiting) return <ListSkeleton />;
  return (
    <CardList
      groups={byDay(rows, today)}
      quietTitles
      keyOf={({ key }) => key}
      renderRow={(row) =>
        'node' in row ? (
          row.node
        ) : (
          <PostingRow posting={row.posting} amongWallets={amongWallets} ticks={ticks} />
        )
      }
      header={header}
      footer={<Loaded query={query}>{() => ending}</Loaded>}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
