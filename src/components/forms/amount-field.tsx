import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { size, space, typeface, type Tone } from '@/constants/theme';
import { useAmountEntry, type AmountEntry } from '@/hooks/use-amount-entry';
import { usePalette } from '@/hooks/use-palette';
import { useZoomed } from '@/hooks/use-room';
import { codeText } from '@/ledger/currency';

import { Card } from '../cards/card';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { FittedText } from '../text/fitted-text';
import { Text } from '../text/text';
import { Field, FieldMessage, Input, PRIVATE_TYPING } from './field';

type AmountFieldProps<Values extends FieldValues> = AmountEntry<Values> & {
  label: string;
  /** Never holds an amount. */
  hint?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
};

function useAmountInput<Values extends FieldValues>(props: AmountFieldProps<Values>) {
  const palette = usePalette();
  const { ref, masked, text, replaceOnTyping, error, echo, onBlur, onChangeText, flipSign } =
    useAmountEntry(props);
  const input = {
    ref,
    value: text,
    selectTextOnFocus: replaceOnTyping,
    onBlur,
    onChangeText,
    autoFocus: props.autoFocus,
    onSubmitEditing: props.onSubmitEditing,
    keyboardType: 'decimal-pad',
    'aria-label': masked ? `${props.label}, hidden` : props.label,
    'aria-invalid': Boolean(error),
    placeholder: '0',
    placeholderTextColor: palette.faint,
  } as const;
  return { input, error, echo, flipSign };
}

/**
 * An amount in a form, whose value is plain decimal text, or '' for none. It reads what people type, checks
 * it, and keeps a stored amount masked while hidden.
 */
export function AmountField<Values extends FieldValues>(props: AmountFieldProps<Values>) {
  const { input, error, echo, flipSign } = useAmountInput(props);
  const { label, hint, currency, balance, unused } = props;
  if (unused) return null;
  return (
    <Field label={label} hint={echo ?? hint ?? ' '} error={error}>
      <Input
        {...input}
        label={label}
        invalid={Boolean(error)}
        trailing={
          <>
            <Text variant="caption" tone="faint">
              {codeText(currency)}
            </Text>
            {balance && (
              <Touchable label="Change sign" onPress={flipSign} style={styles.sign}>
                <Text variant="bodyBold" tone="accent">
                  +/−
                </Text>
              </Touchable>
            )}
          </>
        }
      />
    </Field>
  );
}

const FIGURE_SIZE = 38;
const DIGIT_WIDTH = 0.66;
const CARD_MARGINS = 74;

/** The same field as the large card that opens a form, with an icon in the direction's colour. */
export function AmountCard<Values extends FieldValues>(
  props: AmountFieldProps<Values> & { tone?: Tone; icon?: IconName; corner?: ReactNode },
) {
  const { input, error, echo } = useAmountInput(props);
  const { label, hint, currency, tone = 'accent', icon, corner } = props;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const flanked = !useZoomed();
  const room =
    Math.min(useWindowDimensions().width, size.column) - CARD_MARGINS - (flanked ? 2 * size.target : 0);
  const fontSize = Math.min(FIGURE_SIZE, room / (DIGIT_WIDTH * input.value.length));
  return (
    <Card hero border={error ? 'danger' : focused ? 'accent' : 'line'} style={styles.card}>
      <Text variant="caption" tone="soft" centered>
        {label}
      </Text>
      <View style={styles.line}>
        {flanked && <View style={styles.side}>{icon && <Icon name={icon} tone={tone} size={28} />}</View>}
        <TextInput
          {...PRIVATE_TYPING}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            input.onBlur();
          }}
          allowFontScaling={false}
          selectionColor={palette[tone]}
          style={[styles.figure, { color: palette.strong, fontSize }]}
        />
        {flanked && (
          <View style={styles.side}>
            <FittedText variant="caption" tone="faint">
              {codeText(currency)}
            </FittedText>
          </View>
        )}
      </View>
      <FieldMessage hint={echo ?? hint ?? (flanked ? ' ' : codeText(currency))} error={error} centered />
      {corner ? <View style={[styles.corner, { right: flanked ? space.md : 0 }]}>{corner}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center', marginLeft: -space.sm, marginRight: -12 },
  card: { gap: 0, paddingVertical: 12 },
  corner: { position: 'absolute', top: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  side: { width: size.target, alignItems: 'center' },
  figure: {
    flex: 1,
    minWidth: 0,
    height: size.field,
    padding: 0,
    textAlign: 'center',
    fontFamily: typeface.bold,
    fontVariant: ['tabular-nums'],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
