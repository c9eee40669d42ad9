import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type TextVariant, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; centered?: boolean };

/** All text. Add `role="heading"` to a title. */
export function Text({ variant = 'body', tone = 'strong', centered, style, ...rest }: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[typeScale[variant], { color: palette[tone] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
