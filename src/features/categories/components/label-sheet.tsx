import { useState } from 'react';

import { Button } from '@/components/button';
import { FormSheet } from '@/components/form';
import { ConfirmDialog } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useAction } from '@/hooks/use-action';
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
  const [deleting, setDeleting] = useState(false);
  const form = useEntryForm({
    defaults: { name: label?.name ?? '' },
    save: ({ name }) => (label ? renameLabel(vault, label.id, name) : addLabel(vault, kind, name)),
    onSaved: onClose,
  });
  const deletion = useAction((unwanted: Label) => deleteLabel(vault, unwanted).then(onClose));
  const noun = kind === 'person' ? 'person' : 'category';

  return (
    <>
      <FormSheet form={form} title={`${label ? 'Edit' : 'New'} ${noun}`} onClose={onClose}>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus={!label}
          onSubmitEditing={form.submit}
        />
        {label && (
          <Button variant="quiet" tone="danger" label={`Delete ${noun}`} onPress={() => setDeleting(true)} />
        )}
      </FormSheet>
      {label && deleting && (
        <ConfirmDialog
          title={`Delete ${label.name}?`}
          message={`The transactions stay, without this ${noun}.`}
          actions={[
            {
              label: 'Delete',
              variant: 'danger',
              busy: deletion.busy,
              onPress: () => void deletion.run(label),
            },
          ]}
          failure={deletion.failure}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
