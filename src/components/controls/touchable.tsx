import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { noteActivity } from '@/hooks/user-activity';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of every control: labelled, 48 points or more, and visibly pressed, focused or disabled. */
export function Touchable({ label, role = 'button', onPress, disabled, style, ...rest }: TouchableProps) {
  const { ring } = usePaint();
  const [focused, setFocused] = useState(false);
  function press() {
    // A screen reader presses without touching.
    noteActivity();
    onPress();
  }
  // A browser draws its own ring, and only for the keyboard. It presses only buttons with the space bar.
  const platformProps = Platform.select<object>({
    web: {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || role === 'button' || disabled) return;
        event.preventDefault();
        press();
      },
    },
    default: { onFocus: () => setFocused(true), onBlur: () => setFocused(false) },
  });
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      {...platformProps}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        ring.accent,
        disabled && styles.disabled,
        style,
        focused && styles.focused,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  focused: { outlineWidth: 2, outlineStyle: 'solid' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
