import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { IconName } from '@/constants/icons';
import { useCramped } from '@/hooks/use-room';
import { CURRENCY_NAMES } from '@/ledger/currency-names';

import { useScrollOnFocus } from '../layout/scroll-area';
import { Field, SelectBox } from './field';
import { distinctOptions, type PickerOption } from './picker-options';
import { PickerSheet, type PickerSheetProps } from './picker-sheet';
import type { Bound } from './text-field';

export type PickerFieldProps<Values extends FieldValues> = Bound<Values> &
  Pick<PickerSheetProps, 'options' | 'onAdd'> & {
    icon?: IconName;
    placeholder?: string;
    /** The words for no choice, such as "No one". They make the field optional, with null for none. */
    none?: string;
    disabled?: boolean;
    /** Shows the label inside the box, where there is room. */
    inline?: boolean;
    /** The error when nothing is chosen. */
    missing?: string;
    /** The field's text for a value; by default its option's title. */
    describe?: (value: string) => string;
  };

/** A choice in a form, made in a sheet. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  onAdd,
  icon,
  placeholder,
  none,
  disabled,
  describe,
  inline: compact,
  missing = 'Choose one.',
}: PickerFieldProps<Values>) {
  const cramped = useCramped();
  const [open, setOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (chosen) => Boolean(chosen || none) || missing },
  });
  const box = useScrollOnFocus(ref);
  const inline = compact && !cramped;
  const chosen = distinctOptions(options).find((option) => option.value === value);
  return (
    <Field inline={inline} label={label} hint={hint} error={error?.message}>
      <SelectBox
        ref={box}
        inline={inline}
        label={label}
        error={error?.message}
        text={value && describe ? describe(value) : chosen?.title}
        placeholder={placeholder ?? none}
        icon={chosen?.icon ?? icon}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          onPick={onChange}
          onAdd={onAdd}
          none={none ? { title: none, onPick: () => onChange(null) } : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

/** The ISO currencies, after the suggested ones. */
export const currencyOptions = (suggested: readonly string[]): PickerOption[] =>
  [...new Set([...suggested, ...CURRENCY_NAMES.keys()])].map((code) => ({
    value: code,
    title: code,
    subtitle: CURRENCY_NAMES.get(code),
  }));

/** "EUR · Euro" */
export const currencyText = (code: string): string =>
  [code, CURRENCY_NAMES.get(code)].filter(Boolean).join(' · ');

type CurrencyFieldProps<Values extends FieldValues> = Bound<Values> & {
  /** Listed first. */
  suggested?: readonly string[];
  disabled?: boolean;
};

/** A currency in a form, from the ISO list. */
export function CurrencyField<Values extends FieldValues>({
  suggested = [],
  ...rest
}: CurrencyFieldProps<Values>) {
  return <PickerField {...rest} options={currencyOptions(suggested)} describe={currencyText} />;
}
