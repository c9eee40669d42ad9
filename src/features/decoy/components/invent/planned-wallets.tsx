import { useState } from 'react';

import { Card, RowCard, Section } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { FormSheet } from '@/components/forms/form';
import { TextField } from '@/components/forms/text-field';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useFigures } from '@/hooks/use-figures';
import { rangeText } from '@/ledger/day-text';
import { sum, ZERO } from '@/ledger/money';

import { closingBalances, type Plan, type PlannedWallet } from '../../plan';
import { dropWallet, heirOf, renameWallet } from '../../plan-edits';

type Props = { plan: Plan; onEdit: (plan: Plan) => void };

function WalletSheet({
  plan,
  wallet,
  onEdit,
  onClose,
}: Props & { wallet: PlannedWallet; onClose: () => void }) {
  const form = useEntryForm({
    defaults: { name: wallet.name },
    save: (typed) => onEdit(renameWallet(plan, wallet.id, typed)),
    onSaved: onClose,
  });
  const heir = heirOf(plan, wallet.id);
  function drop() {
    onEdit(dropWallet(plan, wallet.id));
    onClose();
  }
  return (
    <FormSheet form={form} title="Wallet" saveLabel="Done" onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="What you would call it yourself"
        onSubmitEditing={form.submit}
      />
      {heir && (
        <>
          <Button variant="danger" icon="delete" label="Drop this wallet" onPress={drop} />
          <Text variant="caption" tone="soft" centered>
            Its money and transactions go to “{heir.name}”.
          </Text>
        </>
      )}
    </FormSheet>
  );
}

/** The total and the wallets as they would stand. */
export function PlannedWallets({ plan, onEdit }: Props) {
  const figures = useFigures();
  const [editing, setEditing] = useState<PlannedWallet | null>(null);
  const closing = closingBalances(plan);
  const balanceOf = ({ id }: PlannedWallet) => closing.get(id) ?? ZERO;
  const counted = plan.wallets.filter(({ currency }) => currency === plan.currency);
  const [first, last] = [plan.entries[0], plan.entries.at(-1)];
  const canEdit = plan.wallets.some(({ isNew }) => isNew);
  return (
    <>
      <Card hero raised>
        <Text variant="caption" tone="soft">
          The decoy would hold{counted.length < plan.wallets.length && `, in ${plan.currency}`}
        </Text>
        <Amount variant="hero" value={sum(counted.map(balanceOf))} currency={plan.currency} />
        <Text variant="caption" tone="soft">
          {first && last ? `${rangeText({ from: first.date, to: last.date })}. ` : ''}Nothing is saved until
          you accept.
        </Text>
      </Card>
      <Section title="Wallets" caption={canEdit ? 'Tap one to rename or drop it.' : undefined}>
        <RowCard>
          {plan.wallets.map((wallet) => (
            <ListRow
              key={wallet.id}
              icon={WALLET_DISPLAY[wallet.type].icon}
              subtitle={WALLET_DISPLAY[wallet.type].label}
              title={wallet.name}
              label={figures.spoken(
                `Wallet ${wallet.name}, ${figures.amount(balanceOf(wallet), wallet.currency)}`,
              )}
              trailing={<Amount value={balanceOf(wallet)} currency={wallet.currency} />}
              onPress={wallet.isNew ? () => setEditing(wallet) : undefined}
            />
          ))}
        </RowCard>
      </Section>
      {editing && (
        <WalletSheet plan={plan} wallet={editing} onEdit={onEdit} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
