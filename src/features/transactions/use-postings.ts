import { useInfiniteQuery } from '@tanstack/react-query';

import type { PostingFilter } from '@/database/posting-filter';
import type { PostingCursor } from '@/database/postings';
import { useVault } from '@/hooks/use-vault';
import { LEDGER_KEY } from '@/vault/open-vault';

import { readPostingPage } from './transactions.repository';

export function usePostings(filter: PostingFilter) {
  const vault = useVault();
  return useInfiniteQuery({
    queryKey: [LEDGER_KEY, 'postings', filter],
    queryFn: ({ pageParam }) => vault.read((reader) => readPostingPage(reader, filter, pageParam)),
    initialPageParam: null as PostingCursor | null,
    getNextPageParam: ({ next }) => next,
  });
}
