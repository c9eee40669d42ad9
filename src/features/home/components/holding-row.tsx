import { router } from 'expo-router';

import { Amount } from '@/components/amount';
import { ListRow } from '@/components/list-row';
import { WALLET_LOOKS } from '@/features/wallets/wallet-looks';
import { useFigures } from '@/hooks/use-figures';
import { ZERO } from '@/ledger/money';

import type { Holding } from '../home.repository';

export function HoldingRow({
  holding: { wallet, balance, worth },
  baseCurrency,
}: {
  holding: Holding;
  baseCurrency: string;
}) {
  const figures = useFigures();
  const { label, icon } = WALLET_LOOKS[wallet.type];
  const foreign = wallet.currency !== baseCurrency;
  return (
    <ListRow
      icon={icon}
      tone={wallet.archived ? 'faint' : 'accent'}
      title={wallet.name}
      subtitle={foreign ? `${label} · ${wallet.currency}` : label}
      label={figures.spoken(`${wallet.name}, ${label}, ${figures.amount(balance, wallet.currency)}`)}
      trailing={
        <>
          <Amount value={balance} currency={wallet.currency} tone={balance < ZERO ? 'out' : 'strong'} />
          {foreign && worth !== null && (
            <Amount variant="caption" tone="faint" value={worth} currency={baseCurrency} />
          )}
        </>
      }
      onPress={() => router.navigate(`/wallets/${wallet.id}`)}
    />
  );
}
