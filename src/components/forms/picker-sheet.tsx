import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { nameKey } from '@/ledger/text-match';

import { Divider, RowCard } from '../cards/card';
import { ListRow } from '../cards/list-row';
import { Notice } from '../feedback/notice';
import { Sheet } from '../overlays/sheet';
import { distinctOptions, type PickerOption, SEARCH_FROM, searchOptions } from './picker-options';
import { NothingFound, SearchInput } from './picker-search';

export type { PickerOption };

export type PickerSheetProps = {
  title: string;
  options: readonly PickerOption[];
  value?: string | null;
  onPick: (value: string) => void;
  onClose: () => void;
  /** Offers to add what was typed. Returns the new option's value, or throws a `Refusal`. */
  onAdd?: (name: string) => Promise<string> | string;
  /** A first row that empties the choice, such as "No one". */
  none?: { title: string; onPick: () => void };
};

/** One choice from a list; mount it while it is wanted. A long list, or one that can grow, has a search. */
export function PickerSheet({ title, options, value, onPick, onClose, onAdd, none }: PickerSheetProps) {
  const [search, setSearch] = useState('');
  const choose = (pick: () => void) => {
    onClose();
    pick();
  };
  const adding = useAction(async () => {
    const added = await onAdd?.(search);
    if (added) choose(() => onPick(added));
  });

  const wanted = nameKey(search);
  const found = searchOptions(distinctOptions(options), search);
  const exact = found.filter((option) => nameKey(option.title) === wanted);
  const canAdd = onAdd && wanted !== '' && exact.length === 0;
  const row = ({ value: own, ...option }: PickerOption) => (
    <ListRow key={own} {...option} selected={own === value} onPress={() => choose(() => onPick(own))} />
  );
  const noneRow = none && !wanted && (
    <ListRow
      title={none.title}
      selected={value !== undefined && !value}
      onPress={() => choose(none.onPick)}
    />
  );

  if (!onAdd && options.length > 0 && options.length < SEARCH_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowCard>
          {noneRow}
          {found.map(row)}
        </RowCard>
      </Sheet>
    );
  }

  /** Enter acts only where one thing can be meant. */
  function submit() {
    const [only, other] = exact.length > 0 || onAdd ? exact : found;
    if (only && !other) choose(() => onPick(only.value));
    else if (canAdd && found.length === 0) void adding.run();
  }

  return (
    <Sheet title={title} onClose={onClose} tall>
      <View style={styles.search}>
        <SearchInput
          label={onAdd ? 'Search or add' : 'Search'}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={submit}
        />
        {adding.failure ? <Notice kind="error" message={adding.failure} /> : null}
      </View>
      <FlatList
        data={found}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => row(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={InsetDivider}
        ListHeaderComponent={
          <>
            {canAdd && (
              <ListRow icon="add" title={`Add “${search.trim()}”`} onPress={() => void adding.run()} />
            )}
            {noneRow}
            {(canAdd || noneRow) && found.length > 0 && <InsetDivider />}
          </>
        }
        ListEmptyComponent={
          canAdd ? null : wanted ? (
            <NothingFound />
          ) : (
            <NothingFound>
              {onAdd ? 'Type a name to add it.' : 'There is nothing to choose from yet.'}
            </NothingFound>
          )
        }
      />
    </Sheet>
  );
}

const InsetDivider = () => <Divider inset />;

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
});
