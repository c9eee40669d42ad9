import { useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/forms/form';
import { TextField } from '@/components/forms/text-field';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { debtsWith } from '@/database/debts';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useVault } from '@/hooks/use-vault';

import { categoryIcon } from '../category-icon';
import { addLabel, deleteLabel, editLabel, type Label, type LabelKind } from '../labels.service';
import { IconField } from './icon-field';
import { MergeButton } from './merge-button';

const DEBTS_GO =
  ' Settled debts are deleted for good. What they moved stays as adjustments, so no balance changes.';

type LabelSheetProps = {
  kind: LabelKind;
  label?: Label;
  onClose: () => void;
  /** What follows a deletion or a merge, if not just closing. */
  onGone?: () => void;
};

/** Edits the label given, or adds one. */
export function LabelSheet({ kind, label, onClose, onGone }: LabelSheetProps) {
  const vault = useVault();
  const form = useEntryForm({
    defaults: { name: label?.name ?? '', icon: label?.record === 'category' ? label.icon : null },
    save: ({ name, icon }, changed) =>
      label ? editLabel(vault, label.id, changed) : addLabel(vault, kind, name, { icon, undo: 'Added' }),
    onSaved: onClose,
  });
  const [name, icon] = useWatch({ control: form.control, name: ['name', 'icon'] });
  const hasDebts = debtsWith(useCatalog(), label?.id ?? '').length > 0;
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
      {kind !== 'person' && (
        <IconField
          value={categoryIcon({ name, icon })}
          onChange={(next) => form.setValue('icon', next, { shouldDirty: true })}
        />
      )}
      {label && (
        <>
          <MergeButton label={label} onMerged={onGone ?? onClose} />
          <DeleteButton
            label={`Delete ${noun}`}
            title={`Delete ${label.name}?`}
            message={`The transactions stay, without this ${noun}.${hasDebts ? DEBTS_GO : ''}`}
            onDelete={() => deleteLabel(vault, label).then(onGone ?? onClose)}
          />
        </>
      )}
    </FormSheet>
  );
}
