import { useController } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { Segment } from '@/components/controls/segment';
import { Notice } from '@/components/feedback/notice';
import { AmountField } from '@/components/forms/amount-field';
import { FormSheet } from '@/components/forms/form';
import { PickerField } from '@/components/forms/picker-field';
import { NoteField } from '@/components/forms/text-field';
import { useAction } from '@/hooks/use-action';
import { useEntryForm } from '@/hooks/use-entry-form';
import type { Catalog } from '@/ledger/catalog';
import { dayText } from '@/ledger/day-text';

import { currencyOf, type Plan, type PlannedEntry } from '../../plan';
import { changeEntry, removeEntry, seriesOf, unchanged } from '../../plan-edits';

type Props = {
  plan: Plan;
  entry: PlannedEntry;
  categories: Catalog['categories'];
  onEdit: (plan: Plan) => void;
  onClose: () => void;
};

export function PlannedEntrySheet({ plan, entry, categories, onEdit, onClose }: Props) {
  const form = useEntryForm({
    defaults: unchanged(entry),
    save: (change) => onEdit(changeEntry(plan, entry, change)),
    onSaved: onClose,
  });
  const { control } = form;
  const { value: reach, onChange: setReach } = useController({ control, name: 'reach' }).field;
  const removal = useAction(() => {
    onEdit(removeEntry(plan, entry, reach));
    onClose();
  });

  const alike = seriesOf(plan, entry).length;
  const kind = entry.direction === 'in' && !entry.refund ? 'income' : 'expense';
  return (
    <FormSheet form={form} title={`Transaction of ${dayText(entry.date)}`} saveLabel="Done" onClose={onClose}>
      {alike > 1 && (
        <Segment
          label="Applies to"
          value={reach}
          onChange={setReach}
          options={[
            { value: 'one', label: 'This one' },
            { value: 'series', label: `All ${alike} like it` },
          ]}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        currency={currencyOf(plan, entry)}
        onSubmitEditing={form.submit}
      />
      {entry.direction !== 'transfer' && (
        <PickerField
          control={control}
          name="categoryId"
          label="Category"
          icon="category"
          none="Uncategorised"
          options={[...categories.values()]
            .filter((one) => one.kind === kind)
            .map(({ id, name }) => ({ value: id, title: name }))}
        />
      )}
      <NoteField control={control} name="note" label="Note" onSubmitEditing={form.submit} />
      {removal.failure ? <Notice kind="error" message={removal.failure} /> : null}
      <Button
        variant="danger"
        icon="delete"
        label={reach === 'series' ? `Remove all ${alike}` : 'Remove this transaction'}
        onPress={() => void removal.run()}
      />
    </FormSheet>
  );
}
