import { SymbolView } from 'expo-symbols';
import { StyleSheet, View } from 'react-native';

import { ICONS, type IconName } from '@/constants/icons';
import { radius, size as sizes, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** Decorative. The expo-symbols patch draws it in the first frame, at one size whatever the text size. */
export function Icon({ name, tone = 'soft', size = 22 }: { name: IconName; tone?: Tone; size?: number }) {
  const [ios, material] = ICONS[name];
  const palette = usePalette();
  return (
    <View aria-hidden>
      <SymbolView name={{ ios, android: material, web: material }} size={size} tintColor={palette[tone]} />
    </View>
  );
}

type WellProps = { name: IconName; tone?: Tone; square?: boolean; size?: number };

/** An icon on a raised circle, or on a rounded square as in Settings. */
export function IconWell({ name, tone = 'accent', square, size = sizes.well }: WellProps) {
  const { raised } = usePalette();
  const borderRadius = square ? radius.card : radius.round;
  return (
    <View style={[styles.well, { width: size, height: size, borderRadius, backgroundColor: raised }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ well: { alignItems: 'center', justifyContent: 'center' } });
