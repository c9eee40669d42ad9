import type { ButtonProps } from '@/components/controls/button';
import { ProgressCard } from '@/components/feedback/progress-card';
import { ConfirmDialog } from '@/components/overlays/sheet';
import { goBack } from '@/hooks/go-back';
import { useAction } from '@/hooks/use-action';
import { useLongJob } from '@/hooks/use-long-job';
import { useCatalog, useLedgerQuery, useVault } from '@/hooks/use-vault';
import type { Debt, Wallet } from '@/ledger/records';

import { debtsAffected, deleteWallet } from '../wallet-deletion.service';
import { setArchived } from '../wallets.service';

const DEBTS_NAMED = 5;

export function DeleteWalletDialog({ wallet, onClose }: { wallet: Wallet; onClose: () => void }) {
  const vault = useVault();
  const { people } = useCatalog();
  const { data: debts, isError } = useLedgerQuery(['wallet-debts', wallet.id], (reader) =>
    debtsAffected(reader, wallet.id),
  );
  const archiving = useAction(() => setArchived(vault, wallet.id, true).then(onClose));
  // Leaving for a screen that was locked meanwhile would navigate the code screen.
  const deletion = useLongJob((report) =>
    deleteWallet(vault, wallet.id, report).then(() => (vault.signal.aborted ? undefined : goBack())),
  );
  if (!debts && !isError) return null;

  const describe = ({ direction, personId }: Debt) =>
    `${direction === 'lent' ? 'lent to' : 'borrowed from'} ${people.get(personId)?.name ?? 'a deleted person'}`;
  function naming(lead: string, affected: Debt[] = []) {
    const names = [...new Set(affected.map(describe))];
    const more = names.length > DEBTS_NAMED ? `, and ${names.length - DEBTS_NAMED} more` : '';
    return names.length > 0 && `${lead}: ${names.slice(0, DEBTS_NAMED).join(', ')}${more}.`;
  }
  const message = [
    'Its transactions and photos are deleted for good. Other wallets keep their balances.',
    naming('These debts are deleted too', debts?.deleted),
    naming('These debts stay, and what was repaid here still counts', debts?.repaidHere),
    !wallet.archived && 'Archiving keeps its history, and can be undone.',
  ];
  const archive: ButtonProps = {
    label: 'Archive instead',
    busy: archiving.busy,
    disabled: deletion.busy,
    onPress: archiving.run,
  };

  return (
    <ConfirmDialog
      title={`Delete ${wallet.name}?`}
      message={message.filter(Boolean).join('\n\n')}
      actions={[
        ...(wallet.archived ? [] : [archive]),
        {
          label: 'Delete wallet',
          variant: 'danger',
          busy: deletion.busy,
          disabled: isError,
          onPress: deletion.run,
        },
      ]}
      failure={isError ? 'Its debts could not be read. Try again.' : (deletion.failure ?? archiving.failure)}
      onCancel={onClose}
    >
      {deletion.progress && <ProgressCard {...deletion.progress} />}
    </ConfirmDialog>
  );
}
