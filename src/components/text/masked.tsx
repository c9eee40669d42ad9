import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space, type Tone } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { usePaint } from '@/hooks/use-palette';
import type { Money } from '@/ledger/money';

import { Icon } from '../icons/icon';
import { Text } from './text';

type ShareBarProps = { part: Money; whole: Money; tone?: Tone };

/** An 8-high progress or share bar, which is an empty track while hidden. Put its figure beside it. */
export function ShareBar({ part, whole, tone = 'accent' }: ShareBarProps) {
  const { fill } = usePaint();
  const filled = useFigures().fill(part, whole);
  return (
    <View aria-hidden style={[styles.bar, fill.line]}>
      {filled ? (
        <View style={[styles.bar, styles.filled, fill[tone], { width: `${filled * 100}%` }]} />
      ) : null}
    </View>
  );
}

type VeilProps = {
  /** What it covers, such as "Chart" or "Photo". */
  what: string;
  /** The box's size, which the content and its cover share so that nothing moves. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Shows a chart or photo, or while hidden a neutral panel. The content is then not mounted at all. */
export function Veil({ what, style, children }: VeilProps) {
  const { fill } = usePaint();
  if (!useFigures().hidden) return <View style={style}>{children}</View>;
  return (
    <View accessible role="img" aria-label={`${what} hidden`} style={[style, styles.cover, fill.raised]}>
      <Icon name="eyeOff" tone="faint" size={24} />
      <Text variant="label" tone="faint" centered>
        {what} hidden
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.bar, borderRadius: radius.round },
  filled: { minWidth: size.bar },
  cover: {
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
});
