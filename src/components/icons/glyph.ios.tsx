import { SymbolView } from 'expo-symbols';
import { View } from 'react-native';

import { ICONS } from '@/constants/icons';
import { usePalette } from '@/hooks/use-palette';

import type { GlyphProps } from './glyph.types';

export function Glyph({ name, tone, size }: GlyphProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <SymbolView name={ICONS[name][0]} size={size} tintColor={palette[tone]} />
    </View>
  );
}
