import type { Control } from 'react-hook-form';

import { TextField } from '@/components/forms/text-field';

export type AddressValues = { address: string };

type AddressFieldProps = { control: Control<AddressValues>; hint: string; onSubmit: () => void };

export function AddressField({ control, hint, onSubmit }: AddressFieldProps) {
  return (
    <TextField
      control={control}
      name="address"
      label="Server address"
      placeholder="https://sync.example.com"
      hint={hint}
      autoCapitalize="none"
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
