import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Chip, ChipRow } from '@/components/controls/chip';
import { Segment } from '@/components/controls/segment';
import { Sheet } from '@/components/overlays/sheet';
import { space } from '@/constants/theme';
import { useCatalog } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';

import { SIDE_NAMES } from '../details';
import type { Axis } from '../flows.repository';
import type { Filters } from '../selection';
import { AXES, AXIS_DISPLAY, filterText, nameOf } from '../wording';

type FilterProps = { filters: Filters; onChange: (filters: Filters) => void };

/** The filters in force. A tap removes one. */
export function FilterChips({ filters, onChange }: FilterProps) {
  const catalog = useCatalog();
  const chips = AXES.flatMap((axis) => {
    const label = filterText(catalog, filters, axis);
    const remove = () => onChange({ ...filters, [AXIS_DISPLAY[axis].filter]: undefined });
    return label ? (
      <Chip
        key={axis}
        role="checkbox"
        selected
        label={label}
        icon={axis}
        trailingIcon="close"
        onPress={remove}
      />
    ) : (
      []
    );
  });
  return chips.length > 0 ? <ChipRow scroll>{chips}</ChipRow> : null;
}

type FilterSheetProps = FilterProps & {
  onClose: () => void;
  /** One more control, above the lists. "Clear all" calls `onClear` for it. */
  children?: ReactNode;
  onClear?: () => void;
};

/** Any of the ticked wallets, and any of the ticked categories, and any of the ticked people. */
export function FilterSheet({ filters, onChange, onClose, onClear, children }: FilterSheetProps) {
  const catalog = useCatalog();
  const [axis, setAxis] = useState<Axis>('wallet');
  const { filter, records } = AXIS_DISPLAY[axis];
  const ticked = filters[filter] ?? [];

  function toggle(id: string | null) {
    const ids = ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id];
    onChange({ ...filters, [filter]: ids.length > 0 ? ids : undefined });
  }

  function noteOf(id: string | null) {
    const kind = catalog.categories.get(id ?? '')?.kind;
    return kind ? SIDE_NAMES[kind] : codeText(catalog.wallets.get(id ?? '')?.currency ?? '');
  }

  function clear() {
    onChange({});
    onClear?.();
  }

  const tabs = AXES.map((value) => {
    const { plural, filter: own } = AXIS_DISPLAY[value];
    return { value, label: filters[own] ? `${plural} (${filters[own].length})` : plural };
  });
  const footer = (
    <View style={styles.buttons}>
      <Button variant="secondary" label="Clear all" onPress={clear} style={styles.grow} />
      <Button label="Done" onPress={onClose} style={styles.grow} />
    </View>
  );

  return (
    <Sheet title="Filters" onClose={onClose} tall footer={footer}>
      <FlatList
        ListHeaderComponent={
          <View style={styles.tabs}>
            {children}
            <Segment label="Filter by" options={tabs} value={axis} onChange={setAxis} />
          </View>
        }
        data={[...catalog[records].keys(), ...(axis === 'wallet' ? [] : [null])].map((id) => ({ id }))}
        keyExtractor={({ id }) => id ?? 'none'}
        initialNumToRender={20}
        renderItem={({ item: { id } }) => (
          <ListRow
            title={nameOf(catalog, axis, id)}
            subtitle={noteOf(id)}
            ticked={ticked.includes(id)}
            onPress={() => toggle(id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  grow: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.sm },
});
