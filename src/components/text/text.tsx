import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type TextVariant, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; centered?: boolean };

/** All text. Add `role="heading"` to a title. */
export function Text({ variant = 'body', tone = 'strong', centered, style, ...rest }: TextProps) {
  const { ink } = usePaint();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.base, styles[variant], ink[tone], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Otherwise a name in Arabic or Hebrew moves to the right, and turns the sentence that it opens around.
  base: { textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
});
