import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useMaskedText } from '@/hooks/use-masked-text';

import { Field, Input, type FieldProps, type InputProps } from './field';

/** Ties a field to one value of a form. */
export type Bound<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
};

/** A labelled line of text in a form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  inline,
  ...rest
}: Bound<Values> & InputProps & Pick<FieldProps, 'inline'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field inline={inline} label={label} hint={hint} error={error?.message}>
      <Input
        label={label}
        invalid={Boolean(error)}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        {...rest}
      />
    </Field>
  );
}

/** A note in a form, on as many lines as it needs. While hidden, its numbers are masked and kept. */
export function NoteField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & InputProps & Pick<FieldProps, 'inline'>) {
  const { value, onChange } = useController({ control, name }).field;
  const { shown, edit, stop } = useMaskedText(value ?? '');
  return (
    <TextField
      control={control}
      name={name}
      placeholder="Optional"
      multiline
      submitBehavior="blurAndSubmit"
      // The same for a browser, which does not know the line above.
      blurOnSubmit
      returnKeyType="done"
      {...rest}
      value={shown}
      onBlur={stop}
      onChangeText={(typed) => onChange(edit(typed))}
    />
  );
}
