import { router } from 'expo-router';

import { RowCard } from '@/components/cards/card';
import { CardList } from '@/components/cards/card-list';
import { SettingsRow } from '@/components/cards/list-row';
import { Button, IconButton } from '@/components/controls/button';
import { AddTile } from '@/components/controls/tile';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { TopUpNudge } from '@/features/decoy/components/top-up-nudge';
import { DueNotice } from '@/features/reminders/components/due-notice';
import { SyncBadge } from '@/features/sync/components/sync-badge';
import { usePremiumFirst } from '@/hooks/use-premium-first';
import { useVault } from '@/hooks/use-vault';
import { DELETED_WALLET, hasRoomForWallet } from '@/ledger/wallet-rules';

import type { HomeFigures } from '../home.repository';
import { useHome } from '../use-home';
import { EvictionNotice } from './eviction-notice';
import { HoldingRow } from './holding-row';
import { HomeTotal, RecentFlows } from './home-total';
import { LatestEntries } from './latest-entries';

export function HomeScreen() {
  const query = useHome();
  return (
    <Screen
      title="Home"
      actions={<IconButton icon="search" label="Search" onPress={() => router.navigate('/search')} />}
      scroll={query.isError || !query.data}
    >
      <Loaded query={query}>{(home) => <Holdings home={home} />}</Loaded>
    </Screen>
  );
}

const OrphansRow = () => (
  <RowCard>
    <SettingsRow
      icon="wallet"
      tone="warning"
      title={DELETED_WALLET}
      subtitle="Its transactions are not in total"
      onPress={() => router.navigate('/wallets/deleted')}
    />
  </RowCard>
);

function Holdings({ home }: { home: HomeFigures }) {
  const vault = useVault();
  const { holdings, baseCurrency } = home;
  const inUse = holdings.filter(({ wallet }) => !wallet.archived);
  const withPremium = usePremiumFirst();
  const openForm = () => router.navigate('/wallet-form');
  const addWallet = () =>
    hasRoomForWallet(vault.state.getState().catalog, false) ? openForm() : withPremium(openForm);
  return (
    <CardList
      groups={[
        { title: 'Wallets', rows: inUse.filter(({ worth }) => worth !== null) },
        { title: 'Not in total', rows: inUse.filter(({ worth }) => worth === null) },
        { title: 'Archived', rows: holdings.filter(({ wallet }) => wallet.archived) },
      ]}
      keyOf={({ wallet }) => wallet.id}
      renderRow={(holding) => <HoldingRow holding={holding} baseCurrency={baseCurrency} />}
      header={
        <>
          <HomeTotal home={home} />
          <SyncBadge />
          {holdings.length > 0 && <RecentFlows home={home} />}
          <DueNotice />
          {holdings.length > 0 && <EvictionNotice />}
          {home.orphans && <OrphansRow />}
          <TopUpNudge />
        </>
      }
      footer={
        holdings.length > 0 ? (
          <>
            <AddTile label="Add wallet" onPress={addWallet} />
            <LatestEntries postings={home.latest} />
          </>
        ) : (
          <>
            <EmptyState
              icon="wallet"
              title="Add your first wallet"
              message="Cash at home, a gift card, a coin: anything you want to keep count of."
              action={{ label: 'Add wallet', onPress: addWallet }}
            />
            <Button
              variant="quiet"
              icon="import"
              label="Import from another app or a sheet"
              onPress={() => router.navigate('/import')}
            />
          </>
        )
      }
    />
  );
}
