import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { PostingFilter } from '@/database/posting-filter';
import type { PostingCursor } from '@/database/postings';
import { LEDGER_KEY, useVault } from '@/hooks/use-vault';

import { readPostingPage } from './history.repository';

export function usePostings(filter: PostingFilter) {
  const vault = useVault();
  return useInfiniteQuery({
    queryKey: [LEDGER_KEY, 'postings', filter],
    queryFn: ({ pageParam }) => vault.read((reader) => readPostingPage(reader, filter, pageParam)),
    placeholderData: keepPreviousData,
    initialPageParam: null as PostingCursor | null,
    getNextPageParam: ({ next }) => next,
  });
}
