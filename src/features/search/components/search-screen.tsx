import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/controls/button';
import { Chip, ChipRow } from '@/components/controls/chip';
import { EmptyState } from '@/components/feedback/states';
import { Input } from '@/components/forms/field';
import { Screen } from '@/components/layout/screen';
import { space } from '@/constants/theme';
import { PostingList } from '@/features/history/components/posting-list';
import { FilterChips, FilterSheet } from '@/features/reports/components/filter-sheet';
import { PeriodPicker } from '@/features/reports/components/period-picker';
import type { Filters } from '@/features/reports/selection';
import { usePeriod } from '@/features/reports/use-period';
import { liveFilters } from '@/features/reports/wording';
import { deviceNumberStyle } from '@/hooks/region';
import { useMaskedText } from '@/hooks/use-masked-text';
import { useNumbersHidden } from '@/hooks/use-numbers-hidden';
import { useCatalog } from '@/hooks/use-vault';

import { hasDigit, searchTerms } from '../search-terms';
import { eachOnce, MOST_SELECTED } from '../search.repository';
import { useTicks } from '../use-ticks';
import { BulkActions } from './bulk-actions';
import { MatchSummary } from './match-summary';

/** Every entry in one list, to search, filter and change several at once. */
export function SearchScreen() {
  const catalog = useCatalog();
  const hidden = useNumbersHidden();
  const [typed, setTyped] = useState('');
  const box = useMaskedText(typed);
  const text = useDeferredValue(typed);
  const { period, choose, timeline, range } = usePeriod('allTime');
  // Until a period is chosen the list is open-ended, and so says where the free window cuts it.
  const [bounded, setBounded] = useState(false);
  const [chosenFilters, setFilters] = useState<Filters>({});
  const [withPhoto, setWithPhoto] = useState(false);
  const [filtering, setFiltering] = useState(false);
  const filters = liveFilters(catalog, chosenFilters);
  const filter = eachOnce({
    ...filters,
    withPhoto,
    range: bounded ? range : undefined,
    terms: searchTerms(text, catalog, deviceNumberStyle(), hidden),
  });
  const narrowed = text.trim() !== '' || bounded || withPhoto || Object.values(filters).some(Boolean);
  const { ticks, setTicked, tickAll } = useTicks(filter);

  const photoChip = (
    <ChipRow>
      <Chip
        role="checkbox"
        icon="photo"
        label="Has a photo"
        selected={withPhoto}
        onPress={() => setWithPhoto(!withPhoto)}
      />
    </ChipRow>
  );
  const selecting = (count: number) =>
    ticks ? (
      <>
        {count <= MOST_SELECTED && <Button variant="quiet" label="Select all" onPress={tickAll} />}
        <Button variant="quiet" label="Cancel" onPress={() => setTicked(null)} />
      </>
    ) : (
      <Button variant="quiet" icon="select" label="Select" onPress={() => setTicked([])} />
    );

  return (
    <Screen
      title="Transactions"
      leading="back"
      scroll={false}
      footer={
        ticks && (
          <BulkActions ids={[...ticks.ids]} onDone={(left) => setTicked(left.length > 0 ? left : null)} />
        )
      }
    >
      <View style={styles.box}>
        <Input
          label="Search"
          icon="search"
          placeholder="Note, name or amount"
          returnKeyType="search"
          value={box.shown}
          onChangeText={(shown) => setTyped(box.edit(shown))}
          onBlur={box.stop}
          trailing={
            <IconButton
              icon="filter"
              label="Filters"
              onPress={() => setFiltering(true)}
              style={styles.filters}
            />
          }
        />
      </View>
      <PostingList
        filter={filter}
        ticks={ticks}
        header={
          <>
            {timeline && (
              <PeriodPicker
                period={period}
                timeline={timeline}
                onChoose={(next) => {
                  choose(next);
                  setBounded(next.kind !== 'allTime');
                }}
              />
            )}
            <FilterChips filters={filters} onChange={setFilters} />
            {withPhoto && photoChip}
            <MatchSummary filter={filter} ticked={ticks?.ids.size} action={selecting} />
          </>
        }
        empty={
          narrowed ? (
            <EmptyState
              icon="search"
              title="Nothing found"
              message={
                hidden && hasDigit(text)
                  ? 'Digits find nothing while numbers are hidden.'
                  : 'Try other words, or fewer filters.'
              }
            />
          ) : undefined
        }
      />
      {filtering && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClear={() => setWithPhoto(false)}
          onClose={() => setFiltering(false)}
        >
          {photoChip}
        </FilterSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md, paddingVertical: space.xs },
  filters: { marginRight: -12 },
});
