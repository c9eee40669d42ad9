import { router } from 'expo-router';

import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import { WALLET_DISPLAY, walletCaption } from '@/features/wallets/wallet-display';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';
import { ZERO } from '@/ledger/money';

import type { Holding } from '../home.repository';

export function HoldingRow({
  holding: { wallet, balance, worth },
  baseCurrency,
}: {
  holding: Holding;
  baseCurrency: string;
}) {
  const catalog = useCatalog();
  const figures = useFigures();
  const { label, icon } = WALLET_DISPLAY[wallet.type];
  const foreign = wallet.currency !== baseCurrency;
  return (
    <ListRow
      icon={icon}
      tone={wallet.archived ? 'faint' : 'accent'}
      title={wallet.name}
      subtitle={walletCaption(catalog, wallet, foreign)}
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
