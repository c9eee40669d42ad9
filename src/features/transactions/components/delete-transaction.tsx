import { useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/sheet';
import { useAction } from '@/hooks/use-action';
import { useVault } from '@/hooks/use-vault';

import { deleteTransaction } from '../transactions.service';

export function DeleteTransaction({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const vault = useVault();
  const [asking, setAsking] = useState(false);
  const deletion = useAction(() => deleteTransaction(vault, id).then(onDeleted));
  return (
    <>
      <Button variant="danger" icon="delete" label="Delete transaction" onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        title="Delete this transaction?"
        message="The balance changes to match. This cannot be undone."
        actions={[{ label: 'Delete', variant: 'danger', busy: deletion.busy, onPress: deletion.run }]}
        failure={deletion.failure}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
