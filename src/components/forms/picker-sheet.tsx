import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';

import { Divider, RowCard } from '../cards/card';
import { ListRow } from '../cards/list-row';
import { Notice } from '../feedback/notice';
import { Sheet } from '../overlays/sheet';
import { Text } from '../text/text';
import { Input } from './field';

export type PickerOption = { value: string; title: string; subtitle?: string; icon?: IconName };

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

const SEARCH_FROM = 9;

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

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

  const wanted = folded(search);
  const found = options.filter((option) =>
    folded(`${option.title} ${option.subtitle ?? ''}`).includes(wanted),
  );
  const exact = options.find((option) => folded(option.title) === wanted);
  const canAdd = onAdd && wanted !== '' && !exact;
  const row = ({ value: own, ...option }: PickerOption) => (
    <ListRow key={own} {...option} selected={own === value} onPress={() => choose(() => onPick(own))} />
  );
  const noneRow = none && !wanted && (
    <ListRow title={none.title} selected={!value} onPress={() => choose(none.onPick)} />
  );

  if (!onAdd && options.length > 0 && options.length < SEARCH_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowCard>
          {noneRow}
          {options.map(row)}
        </RowCard>
      </Sheet>
    );
  }

  const prompt = onAdd ? 'Search or add' : 'Search';
  return (
    <Sheet title={title} onClose={onClose} tall>
      <View style={styles.search}>
        <Input
          label={prompt}
          placeholder={prompt}
          icon="search"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => {
            const only = exact ?? (found.length === 1 && !onAdd ? found[0] : undefined);
            if (only) choose(() => onPick(only.value));
            else if (canAdd && found.length === 0) void adding.run();
          }}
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
          canAdd ? null : (
            <Text tone="soft" centered style={styles.nothing}>
              {onAdd
                ? 'Type a name to add it.'
                : wanted
                  ? 'Nothing matches. Try other letters.'
                  : 'There is nothing to choose from yet.'}
            </Text>
          )
        }
      />
    </Sheet>
  );
}

const InsetDivider = () => <Divider inset />;

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  nothing: { padding: space.lg },
});
