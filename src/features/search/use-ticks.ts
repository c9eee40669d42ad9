import { useState } from 'react';

import type { PostingFilter } from '@/database/posting-filter';
import type { Ticks } from '@/features/history/components/posting-row';
import { useAction } from '@/hooks/use-action';
import { useVault } from '@/hooks/use-vault';

import { matchingIds } from './search.repository';

/** The entries ticked in a list. Another filter ends the choice, so that nothing out of the list is changed. */
export function useTicks(filter: PostingFilter) {
  const vault = useVault();
  const list = JSON.stringify(filter);
  const [choice, setChoice] = useState<{ list: string; ids: string[] } | null>(null);
  if (choice && choice.list !== list) setChoice(null);
  const setTicked = (ids: string[] | null) => setChoice(ids && { list, ids });
  const all = useAction(async () => setTicked(await vault.read((reader) => matchingIds(reader, filter))));
  const ids = choice?.ids;
  const ticks: Ticks | undefined = ids && {
    ids: new Set(ids),
    toggle: (id) => setTicked(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
  };
  return { ticks, setTicked, tickAll: all.run };
}
