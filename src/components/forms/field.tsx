import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, size, space, typeface } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';
import { noteActivity } from '@/hooks/user-activity';

import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { Text } from '../text/text';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** The control shows the label itself, to save height. */
  inline?: boolean;
};

/** The line under a control: its error, or else its hint. */
export function FieldMessage({
  hint,
  error,
  centered,
}: Pick<FieldProps, 'hint' | 'error'> & { centered?: boolean }) {
  if (!error && !hint) return null;
  return (
    <Text
      key={error ? 'error' : 'hint'}
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'danger' : 'faint'}
      centered={centered}
    >
      {error || hint}
    </Text>
  );
}

const Label = ({ children }: { children: string }) => (
  <Text variant="captionBold" tone="soft">
    {children}
  </Text>
);

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, inline, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!inline && <Label>{label}</Label>}
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

/**
 * Keeps typed text from the keyboard's dictionary, spell checkers and autofill. Every input spreads it. On
 * Android, modules/private-keyboard also asks the keyboard not to learn.
 */
export const PRIVATE_TYPING = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
  textContentType: 'none',
  maxFontSizeMultiplier: 2,
  // The keyboard's taps never reach the app, and Auto-lock would take typing for idleness.
  onChange: noteActivity,
} as const satisfies TextInputProps;

// An Android keyboard may ignore that request, but hardly in a password field, where it cannot compose either.
const SECRET_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export type InputProps = TextInputProps & {
  label: string;
  invalid?: boolean;
  /** For the Recovery Code: a keyboard of Latin letters only, which keeps nothing. */
  secret?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The bare text box, for text outside a form. Put it in a `<Field>` to show its label. */
export function Input({
  label,
  invalid,
  secret,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const palette = usePalette();
  const cramped = useCramped();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? palette.danger : focused ? palette.accent : palette.line;
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        { backgroundColor: palette.card, borderColor, outlineColor: borderColor },
      ]}
    >
      {icon && !cramped && <Icon name={icon} tone="faint" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.faint}
        selectionColor={palette.accent}
        keyboardType={secret ? SECRET_KEYBOARD : undefined}
        {...PRIVATE_TYPING}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, { color: palette.strong }, style]}
      />
      {trailing}
    </View>
  );
}

type SelectBoxProps = FieldProps & {
  text?: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
};

/** Looks like an input and opens a picker. */
export function SelectBox({
  label,
  error,
  text,
  placeholder = 'Choose',
  icon,
  disabled,
  inline,
  onPress,
  ref,
}: SelectBoxProps) {
  const palette = usePalette();
  const cramped = useCramped();
  return (
    <Touchable
      label={`${label}, ${text ?? placeholder}`}
      ref={ref}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.box,
        { backgroundColor: palette.card, borderColor: error ? palette.danger : palette.line },
        // A fixed value must stay readable.
        disabled && { backgroundColor: palette.raised, opacity: 1 },
      ]}
    >
      {inline && (
        <View style={styles.inlineLabel}>
          <Label>{label}</Label>
        </View>
      )}
      {icon && !cramped && <Icon name={icon} />}
      <Text tone={text ? 'strong' : 'faint'} numberOfLines={1} style={styles.value}>
        {text ?? placeholder}
      </Text>
      {!disabled && <Icon name="expand" tone="faint" size={20} />}
    </Touchable>
  );
}

const LINE_HEIGHT = 22;
const MOST_LINES = 8;

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typeface.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    maxHeight: MOST_LINES * LINE_HEIGHT + 2 * space.md,
    paddingVertical: space.md,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  value: { flex: 1 },
  inlineLabel: { minWidth: 44 },
});
