import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';

import { Icon } from '../icons/icon';
import { Text } from '../text/text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A radio when `selected` is given, else a button. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
};

export function Chip({ label, onPress, selected, role: wanted, icon, trailingIcon }: ChipProps) {
  const { fill, edge } = usePaint();
  const role = wanted ?? (selected === undefined ? 'button' : 'radio');
  const ink = selected ? 'onSelection' : 'soft';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={onPress}
      style={[styles.chip, selected ? [fill.selection, edge.accent] : [fill.card, edge.line]]}
    >
      {icon && <Icon name={icon} tone={ink} size={18} />}
      <Text variant="captionBold" tone={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} tone={ink} size={18} />}
    </Touchable>
  );
}

type ChipRowProps = { label?: string; scroll?: boolean; children: ReactNode };

/** Chips that wrap, or scroll from edge to edge. With a label they are a radio group. */
export function ChipRow({ label, scroll, children }: ChipRowProps) {
  const row = (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      style={[styles.row, !scroll && styles.wrap]}
    >
      {children}
    </View>
  );
  if (!scroll) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.gutter}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 280,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.md, flexGrow: 0, flexShrink: 0 },
  gutter: { paddingHorizontal: space.md },
});
