import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space, type Tone } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';
import type { Money } from '@/ledger/money';

import { Icon } from './icon';
import { Text } from './text';

type ShareBarProps = { part: Money; whole: Money; tone?: Tone; /** Overrides the tone. */ color?: string };

/** An 8-high progress or share bar, which is an empty track while hidden. Put its figure beside it. */
export function ShareBar({ part, whole, tone = 'accent', color }: ShareBarProps) {
  const palette = usePalette();
  const fill = useFigures().fill(part, whole);
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.line }]}>
      {fill ? (
        <View
          style={[
            styles.bar,
            styles.fill,
            { width: `${fill * 100}%`, backgroundColor: color ?? palette[tone] },
          ]}
        />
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
  const { raised } = usePalette();
  if (!useFigures().hidden) return <View style={style}>{children}</View>;
  return (
    <View
      accessible
      role="img"
      aria-label={`${what} hidden`}
      style={[style, styles.cover, { backgroundColor: raised }]}
    >
      <Icon name="eyeOff" tone="faint" size={24} />
      <Text variant="label" tone="faint" centered>
        {what} hidden
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.bar, borderRadius: radius.round },
  fill: { minWidth: size.bar },
  cover: {
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
});
