import { useState } from 'react';

import { RowCard } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/states';
import { Step } from '@/components/layout/step';
import { Amount } from '@/components/text/amount';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useFigures } from '@/hooks/use-figures';
import { ZERO } from '@/ledger/money';

import { toggled } from '../../copy/choices';
import type { CopySource } from '../../copy/copy-plan';

const TITLE = 'Everyday wallets';

type Props = {
  source: CopySource;
  ticked: string[];
  /** So that an earlier copy can be taken back. */
  allowNone: boolean;
  onDone: (ticked: string[]) => void;
  onBack: () => void;
};

export function WalletTicks({
  source: { catalog, balances },
  ticked: before,
  allowNone,
  onDone,
  onBack,
}: Props) {
  const figures = useFigures();
  const [ticked, setTicked] = useState(before);
  if (catalog.wallets.size === 0) {
    return (
      <Step title={TITLE} onBack={onBack}>
        <EmptyState
          icon="wallet"
          title="Nothing to copy yet"
          message="Record your everyday spending here for a few weeks. Until then, invent a history."
          action={{ label: 'Go back', onPress: onBack }}
        />
      </Step>
    );
  }
  return (
    <Step
      title={TITLE}
      intro="Tick the wallets that anyone may see. Next you can leave out any of their transactions."
      onBack={onBack}
      footer={
        <Button
          pill
          label="Preview"
          disabled={ticked.length === 0 && !allowNone}
          onPress={() => onDone(ticked)}
        />
      }
    >
      <RowCard>
        {[...catalog.wallets.values()].map(({ id, name, type, currency, archived }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={WALLET_DISPLAY[type].label + (archived ? ' · Archived' : '')}
            label={figures.spoken(`${name}, ${figures.amount(balances.get(id) ?? ZERO, currency)}`)}
            trailing={<Amount value={balances.get(id) ?? ZERO} currency={currency} />}
            ticked={ticked.includes(id)}
            onPress={() => setTicked(toggled(ticked, id, !ticked.includes(id)))}
          />
        ))}
      </RowCard>
    </Step>
  );
}
