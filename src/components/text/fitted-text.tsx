import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './text';

/** One line that shrinks to fit rather than wrap or truncate. */
export function FittedText({ style, ...rest }: TextProps) {
  return (
    <Text
      {...rest}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.25}
      style={[styles.fitted, style]}
    />
  );
}

const styles = StyleSheet.create({ fitted: { flexShrink: 1, maxWidth: '100%' } });
