import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useFigures } from '@/hooks/use-figures';
import { useLiveTyping } from '@/hooks/use-live-typing';
import { usePalette } from '@/hooks/use-palette';

import { Field, Input, type InputProps } from './field';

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
  ...rest
}: Bound<Values> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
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

/** A note in a form. While hidden, a note that holds a number stays masked, and typing replaces it. */
export function NoteField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & InputProps) {
  const { value, onChange } = useController({ control, name }).field;
  const { soft } = usePalette();
  const typing = useLiveTyping();
  const text: string = value ?? '';
  const shown = useFigures().note(text);
  const masked = shown !== text && !typing.live;
  return (
    <TextField
      control={control}
      name={name}
      placeholder="Optional"
      {...rest}
      {...(masked && { value: '', placeholder: shown, placeholderTextColor: soft })}
      onBlur={typing.stop}
      onChangeText={(typed) => {
        typing.start();
        onChange(typed);
      }}
    />
  );
}
