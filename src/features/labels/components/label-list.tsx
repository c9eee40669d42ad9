import { useState } from 'react';

import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { distinctOptions, SEARCH_FROM, searchOptions } from '@/components/forms/picker-options';
import { NothingFound, SearchInput } from '@/components/forms/picker-search';

import { labelOption } from '../label-options';
import type { Label } from '../labels.service';

const FIRST_LABELS = 30;

/** People or categories by name. A long list has a search. */
export function LabelList({ labels, onOpen }: { labels: readonly Label[]; onOpen: (label: Label) => void }) {
  const [search, setSearch] = useState('');
  const found = searchOptions(
    distinctOptions(labels.map((label) => ({ ...labelOption(label), label }))),
    search,
  );
  return (
    <>
      {(labels.length >= SEARCH_FROM || search !== '') && (
        <SearchInput value={search} onChangeText={setSearch} />
      )}
      {found.length === 0 ? (
        <NothingFound />
      ) : (
        <GrowingCard first={FIRST_LABELS}>
          {found.map(({ label, title, icon }) => (
            <ListRow key={label.id} title={title} icon={icon} chevron onPress={() => onOpen(label)} />
          ))}
        </GrowingCard>
      )}
    </>
  );
}
