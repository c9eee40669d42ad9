import { StyleSheet, Text, type TextStyle } from 'react-native';

import { ICONS } from '@/constants/icons';
import { ICON_FAMILY } from '@/constants/web-fonts';
import { usePaint } from '@/hooks/use-palette';

import type { GlyphProps } from './glyph.types';

const squares = new Map<number, TextStyle>();

function square(size: number) {
  if (!squares.has(size)) {
    const style = { width: size, height: size, fontSize: size, lineHeight: size };
    squares.set(size, StyleSheet.create({ style }).style);
  }
  return squares.get(size);
}

/** Not `SymbolView`, which here is blank for its first frame and outgrows its box with large text. */
export function Glyph({ name, tone, size }: GlyphProps) {
  const { ink } = usePaint();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, square(size), ink[tone]]}>
      {String.fromCodePoint(ICONS[name][1])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FAMILY, flexShrink: 0, userSelect: 'none' } });
