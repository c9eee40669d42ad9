import type { FieldValues } from 'react-hook-form';

import { PickerField } from '@/components/forms/picker-field';
import type { Bound } from '@/components/forms/text-field';
import { useCatalog, useVault } from '@/hooks/use-vault';

import { addLabel } from '../labels.service';

/** A person's id in a form. Typing a new name in its sheet adds the person. */
export function PersonField<Values extends FieldValues>({
  optional,
  ...rest
}: Bound<Values> & { optional?: boolean }) {
  const vault = useVault();
  const { people } = useCatalog();
  return (
    <PickerField
      {...rest}
      icon="person"
      missing="Choose a person."
      none={optional ? 'No one' : undefined}
      options={[...people.values()].map(({ id, name }) => ({ value: id, title: name }))}
      onAdd={(name) => addLabel(vault, 'person', name)}
    />
  );
}
