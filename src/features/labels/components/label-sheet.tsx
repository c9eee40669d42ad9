import { FormSheet } from '@/components/forms/form';
import { TextField } from '@/components/forms/text-field';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useVault } from '@/hooks/use-vault';

import { addLabel, deleteLabel, renameLabel, type Label, type LabelKind } from '../labels.service';

export function LabelSheet({
  kind,
  label,
  onClose,
}: {
  kind: LabelKind;
  label?: Label;
  onClose: () => void;
}) {
  const vault = useVault();
  const form = useEntryForm({
    defaults: { name: label?.name ?? '' },
    save: ({ name }) => (label ? renameLabel(vault, label.id, name) : addLabel(vault, kind, name)),
    onSaved: onClose,
  });
  const noun = kind === 'person' ? 'person' : 'category';

  return (
    <FormSheet form={form} title={`${label ? 'Edit' : 'New'} ${noun}`} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!label}
        onSubmitEditing={form.submit}
      />
      {label && (
        <DeleteButton
          label={`Delete ${noun}`}
          title={`Delete ${label.name}?`}
          message={`The transactions stay, without this ${noun}.`}
          onDelete={() => deleteLabel(vault, label).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
