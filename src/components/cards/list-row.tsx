import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { useCramped, useNarrow } from '@/hooks/use-room';

import { Touchable } from '../controls/touchable';
import { Icon, IconWell } from '../icons/icon';
import { Text } from '../text/text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Usually an `<Amount>`. */
  trailing?: ReactNode;
  /** Under the row, at full width: a bar, for instance. */
  children?: ReactNode;
  onPress?: () => void;
  /** Replaces the spoken title and subtitle. Put amounts in it through `figures.spoken`. */
  label?: string;
  chevron?: boolean;
  /** Makes the row a radio, with a tick when chosen. */
  selected?: boolean;
  /** Makes the row a tick box. */
  ticked?: boolean;
};

/** A row for a `<RowCard>`. Its subtitle stays one line, so the eye never changes its height. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
  onPress,
  label,
  chevron,
  selected,
  ticked,
}: ListRowProps) {
  const stacked = useCramped();
  const narrow = useNarrow();
  const tickable = ticked !== undefined;
  const content = (
    <>
      <View style={styles.line}>
        {tickable ? (
          <Icon name={ticked ? 'ticked' : 'unticked'} tone={ticked ? 'accent' : 'faint'} />
        ) : (
          icon && !narrow && <IconWell name={icon} tone={tone} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyBold" numberOfLines={stacked ? 2 : 1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="soft" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          {stacked && trailing ? <View style={styles.under}>{trailing}</View> : null}
        </View>
        {!stacked && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {selected && <Icon name="check" tone="accent" />}
        {chevron && <Icon name="next" tone="faint" size={20} />}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      role={tickable ? 'checkbox' : selected === undefined ? 'button' : 'radio'}
      aria-checked={ticked ?? selected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

type SettingsRowProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  disabled?: boolean;
} & (
  | { onPress: () => void; value?: undefined; onValueChange?: undefined }
  | { value: boolean; onValueChange: (value: boolean) => void; onPress?: undefined }
);

/** A chevron with `onPress`, or a switch with `value` and `onValueChange`. The whole row is the control. */
export function SettingsRow({
  icon,
  title,
  subtitle,
  tone,
  disabled,
  onPress,
  value,
  onValueChange,
}: SettingsRowProps) {
  const { fill, edge } = usePaint();
  const narrow = useNarrow();
  return (
    <Touchable
      label={[title, subtitle].filter(Boolean).join(', ')}
      role={onPress ? 'button' : 'switch'}
      aria-checked={value}
      disabled={disabled}
      onPress={onPress ?? (() => onValueChange(!value))}
      style={[styles.row, styles.line]}
    >
      {!narrow && <IconWell name={icon} tone={tone} square />}
      <View style={styles.texts}>
        <Text variant="bodyBold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="soft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onPress ? (
        <Icon name="next" tone="faint" size={20} />
      ) : (
        <View
          style={[styles.track, value ? [fill.accent, edge.accent, styles.on] : [fill.raised, edge.faint]]}
        >
          <View style={[styles.thumb, value ? fill.onAccent : fill.faint]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  under: { alignItems: 'flex-start', gap: 2 },
  trailing: { maxWidth: '52%', alignItems: 'flex-end', gap: 2 },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
