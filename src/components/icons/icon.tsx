import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, size as sizes, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';

import { Glyph } from './glyph';

type IconProps = { name: IconName; tone?: Tone; size?: number };

/** Decorative, and of one size whatever the text size. */
export const Icon = ({ name, tone = 'soft', size = 22 }: IconProps) => (
  <Glyph name={name} tone={tone} size={size} />
);

/** An icon on a raised circle, or on a rounded square as in Settings. */
export function IconWell({ name, tone = 'accent', square, size }: IconProps & { square?: boolean }) {
  const { fill } = usePaint();
  return (
    <View
      style={[styles.well, square && styles.square, fill.raised, size ? { width: size, height: size } : null]}
    >
      <Glyph name={name} tone={tone} size={(size ?? sizes.well) / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: sizes.well,
    height: sizes.well,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: radius.card },
});
