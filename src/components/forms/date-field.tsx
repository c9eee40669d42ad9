import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radius, size, space, typeface } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { useToday } from '@/hooks/use-vault';
import { FIRST_DAY, shiftDay, type Day } from '@/ledger/calendar';
import { dayText, nearDayText } from '@/ledger/day-text';
import { daySchema } from '@/ledger/records';
import { DatePicker } from '@/platform/ui/date-picker';

import { Button, IconButton } from '../controls/button';
import { Chip } from '../controls/chip';
import { useScrollOnFocus } from '../layout/scroll-area';
import { Sheet } from '../overlays/sheet';
import { Field, SelectBox } from './field';
import type { Bound } from './text-field';

type DateFieldProps<Values extends FieldValues> = Bound<Values> & {
  optional?: boolean;
  min?: Day;
  /** Today, unless given. */
  max?: Day;
  /** Offers Today and Yesterday in place of the label. */
  quick?: boolean;
};

/** A day in a form, or null for none: the system's picker on a phone, a date input in a browser. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  min = FIRST_DAY,
  max,
  quick,
}: DateFieldProps<Values>) {
  const palette = usePalette();
  const today = useToday();
  const colorScheme = useScheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: (day) =>
        (optional && !day) || (daySchema.safeParse(day ?? '').error?.issues[0]?.message ?? true),
    },
  });
  const row = useScrollOnFocus(ref);
  return (
    <Field inline={quick} label={label} hint={hint} error={error?.message}>
      <View ref={row} style={styles.row}>
        {quick &&
          [today, shiftDay(today, -1)].map((day) => (
            <Chip
              key={day}
              label={nearDayText(day, today)}
              selected={day === value}
              onPress={() => onChange(day)}
            />
          ))}
        <View style={styles.picker}>
          <DatePicker
            label={label}
            value={value || null}
            min={min}
            max={max ?? today}
            onChange={(day) => onChange(day || null)}
            look={{
              color: value ? palette.strong : palette.faint,
              backgroundColor: palette.card,
              borderColor: error ? palette.danger : palette.line,
              borderRadius: radius.card,
              height: size.field,
              fontFamily: typeface.regular,
              colorScheme,
            }}
            renderField={(open) => (
              <SelectBox
                label={label}
                icon={quick ? undefined : 'calendar'}
                text={value ? dayText(value) : undefined}
                placeholder="No date"
                error={error?.message}
                onPress={open}
              />
            )}
            renderSheet={(calendar, close) => (
              <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
                <View style={styles.calendar}>{calendar}</View>
              </Sheet>
            )}
          />
        </View>
        {optional && value ? (
          <IconButton icon="close" tone="soft" label="Remove the date" onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  calendar: { alignItems: 'center' },
});
