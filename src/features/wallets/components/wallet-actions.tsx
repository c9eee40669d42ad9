import { router } from 'expo-router';
import { useState } from 'react';

import { Tile, TileGrid } from '@/components/controls/tile';
import { Notice } from '@/components/feedback/notice';
import { AmountField } from '@/components/forms/amount-field';
import { FormSheet } from '@/components/forms/form';
import { Text } from '@/components/text/text';
import { useAction } from '@/hooks/use-action';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useVault } from '@/hooks/use-vault';
import type { Wallet } from '@/ledger/records';

import { setActualBalance, setArchived } from '../wallets.service';
import { DeleteWalletDialog } from './delete-wallet-dialog';

function ActualBalanceSheet({ wallet, onClose }: { wallet: Wallet; onClose: () => void }) {
  const vault = useVault();
  const form = useEntryForm({
    defaults: { actual: '' },
    save: ({ actual }) => setActualBalance(vault, wallet.id, actual),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Set balance" onClose={onClose}>
      <Text tone="soft">
        Enter what is really there. The difference is kept as an adjustment, not as income or spending.
      </Text>
      <AmountField
        control={form.control}
        name="actual"
        label="Actual balance"
        currency={wallet.currency}
        balance
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function WalletActions({ wallet }: { wallet: Wallet }) {
  const vault = useVault();
  const [open, setOpen] = useState<'balance' | 'delete' | null>(null);
  const close = () => setOpen(null);
  const archiving = useAction(() => setArchived(vault, wallet.id, !wallet.archived));
  return (
    <>
      <TileGrid columns={wallet.archived ? 3 : 4}>
        {!wallet.archived && <Tile label="Set balance" icon="adjust" onPress={() => setOpen('balance')} />}
        <Tile
          label="Edit"
          icon="edit"
          onPress={() => router.navigate({ pathname: '/wallet-form', params: { id: wallet.id } })}
        />
        <Tile
          label={wallet.archived ? 'Unarchive' : 'Archive'}
          icon={wallet.archived ? 'unarchive' : 'archive'}
          onPress={archiving.run}
        />
        <Tile label="Delete" icon="delete" onPress={() => setOpen('delete')} />
      </TileGrid>
      {archiving.failure ? <Notice kind="error" message={archiving.failure} /> : null}
      {open === 'balance' && <ActualBalanceSheet wallet={wallet} onClose={close} />}
      {open === 'delete' && <DeleteWalletDialog wallet={wallet} onClose={close} />}
    </>
  );
}
