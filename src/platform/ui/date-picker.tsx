import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import type { DatePickerProps } from './date-picker.types';

// Noon exists on every day, whatever daylight saving does to midnight.
const noonOf = (day: string) => dayjs(`${day}T12:00`).toDate();

export function DatePicker({ value, min, max, onChange, renderField, renderSheet }: DatePickerProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const calendar = (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={noonOf(value ?? dayjs().format('YYYY-MM-DD'))}
      minimumDate={noonOf(min)}
      maximumDate={noonOf(max)}
      onDismiss={close}
      onValueChange={(_, date) => {
        // Android's dialog has closed itself; on iOS, turning to another month is a change too.
        if (Platform.OS === 'android') close();
        onChange(dayjs(date).format('YYYY-MM-DD'));
      }}
    />
  );
  const accept = () => {
    if (!value) onChange(dayjs().format('YYYY-MM-DD'));
    close();
  };
  return (
    <>
      {renderField(() => {
        Keyboard.dismiss();
        setOpen(true);
      })}
      {open && (Platform.OS === 'ios' ? renderSheet(calendar, accept) : calendar)}
    </>
  );
}
