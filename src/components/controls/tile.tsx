import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';

import { Icon, IconWell } from '../icons/icon';
import { Text } from '../text/text';
import { Touchable } from './touchable';

type TileProps = { label: string; icon: IconName; onPress: () => void; selected?: boolean; tone?: Tone };

/** An icon over a word: a radio when `selected` is given, else a button. */
export function Tile({ label, icon, onPress, selected, tone = 'accent' }: TileProps) {
  const { fill, edge } = usePaint();
  const ink = selected ? tone : 'soft';
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected ? [fill.raised, edge[tone]] : [fill.card, edge.line]]}
    >
      <Icon name={icon} tone={ink} size={24} />
      <Text variant="label" tone={ink} centered numberOfLines={2} style={styles.word}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tiles in equal columns. With a label they are a radio group. */
export function TileGrid({
  label,
  columns = 4,
  children,
}: {
  label?: string;
  columns?: number;
  children: ReactNode;
}) {
  const across = useCramped() ? 2 : columns;
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width: `${100 / across}%` }]}>{tile}</View>,
      )}
    </View>
  );
}

/** The dashed tile that ends a list. */
export function AddTile({ label, onPress }: { label: string; onPress: () => void }) {
  const { edge } = usePaint();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.add, edge.faint]}>
      <IconWell name="add" size={36} />
      <Text variant="bodyBold" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  word: { alignSelf: 'stretch' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
