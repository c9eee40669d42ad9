import { router } from 'expo-router';

import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { walletBalances } from '@/database/sums';
import { PostingList } from '@/features/history/components/posting-list';
import { PhotoView } from '@/features/photos/components/photo-view';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';

import { openingDay } from '../wallets.repository';
import { BalanceCard } from './balance-card';
import { OpeningRow } from './opening-row';
import { WalletActions } from './wallet-actions';
import { WalletGone } from './wallet-gone';

export function WalletScreen({ id }: { id: string }) {
  const wallet = useCatalog().wallets.get(id);
  const balances = useLedgerQuery(['wallet-balances'], (reader) => walletBalances(reader));
  const opened = useLedgerQuery(['opening-day', id], (reader) => openingDay(reader, id));
  if (!wallet) return <WalletGone />;
  const add = () => router.navigate({ pathname: '/transaction-form', params: { walletId: id } });
  return (
    <Screen
      title={wallet.name}
      leading="back"
      scroll={false}
      footer={!wallet.archived && <Button pill icon="add" label="Add transaction" onPress={add} />}
    >
      <PostingList
        filter={{ walletIds: [id] }}
        extraRows={opened.data ? [{ key: id, day: opened.data, node: <OpeningRow wallet={wallet} /> }] : []}
        waiting={balances.isPending || opened.isPending}
        header={
          <>
            <BalanceCard wallet={wallet} query={balances} />
            <WalletActions wallet={wallet} />
            {wallet.locationPhotoId && (
              <PhotoView source={{ id: wallet.locationPhotoId }} label="Location photo" />
            )}
          </>
        }
      />
    </Screen>
  );
}
