import { router } from 'expo-router';

import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import { useFigures } from '@/hooks/use-figures';
import type { Wallet } from '@/ledger/records';

const TITLE = 'Opening balance';

export function OpeningRow({ wallet: { id, openingBalance, currency } }: { wallet: Wallet }) {
  const figures = useFigures();
  return (
    <ListRow
      icon="wallet"
      tone="soft"
      title={TITLE}
      label={figures.spoken(`${TITLE}, ${figures.amount(openingBalance, currency)}`)}
      trailing={<Amount value={openingBalance} currency={currency} />}
      onPress={() => router.navigate({ pathname: '/wallet-form', params: { id } })}
    />
  );
}
