import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { DeleteDialog } from '@/components/overlays/delete-dialog';
import { space } from '@/constants/theme';
import { labelOption } from '@/features/labels/label-options';
import { addLabel } from '@/features/labels/labels.service';
import { deleteTransactions, setCategoryOf, setPersonOf } from '@/features/transactions/bulk-edit.service';
import { useAction } from '@/hooks/use-action';
import { useCatalog, useVault } from '@/hooks/use-vault';

const ACTIONS = {
  Category: 'A category fits only income or spending of its own kind.',
  Person: 'Only income and spending take a person.',
  Delete: 'Loans and repayments are deleted through their debt.',
};
type Action = keyof typeof ACTIONS;

/** `onDone` gets the ids that the change did not fit, which stay ticked. */
export function BulkActions({ ids, onDone }: { ids: string[]; onDone: (left: string[]) => void }) {
  const vault = useVault();
  const { categories, people } = useCatalog();
  const [open, setOpen] = useState<Action | null>(null);
  const [partial, setPartial] = useState<Action | null>(null);
  const close = () => setOpen(null);
  const change = useAction(async (action: Action, job: Promise<string[]>) => {
    const left = await job;
    setPartial(left.length > 0 ? action : null);
    onDone(left);
  });
  return (
    <>
      {change.failure ? <Notice kind="error" message={change.failure} /> : null}
      {partial && (
        <Notice
          message={`Those still selected were left as they are. ${ACTIONS[partial]}`}
          onDismiss={() => setPartial(null)}
        />
      )}
      <View style={styles.actions}>
        {(Object.keys(ACTIONS) as Action[]).map((action) => (
          <Button
            key={action}
            variant={action === 'Delete' ? 'danger' : 'secondary'}
            label={action}
            disabled={ids.length === 0 || change.busy}
            onPress={() => setOpen(action)}
            style={styles.action}
          />
        ))}
      </View>
      {open === 'Category' && (
        <PickerSheet
          title="Category"
          options={[...categories.values()].map((category) => ({
            ...labelOption(category),
            subtitle: category.kind === 'income' ? 'Income' : 'Spending',
          }))}
          onPick={(id) => change.run(open, setCategoryOf(vault, ids, id))}
          onClose={close}
        />
      )}
      {open === 'Person' && (
        <PickerSheet
          title="Person"
          options={[...people.values()].map(({ id, name }) => ({ value: id, title: name }))}
          none={{ title: 'No one', onPick: () => change.run(open, setPersonOf(vault, ids, null)) }}
          onAdd={(name) => addLabel(vault, 'person', name)}
          onPick={(id) => change.run(open, setPersonOf(vault, ids, id))}
          onClose={close}
        />
      )}
      {open === 'Delete' && (
        <DeleteDialog
          title={ids.length === 1 ? 'Delete this transaction?' : `Delete ${ids.length} transactions?`}
          message="The balances change to match."
          onDelete={() => change.run(open, deleteTransactions(vault, ids)).then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
