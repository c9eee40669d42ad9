import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { Segment } from '@/components/controls/segment';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { space } from '@/constants/theme';
import { OlderWithheld } from '@/features/history/components/older-withheld';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog } from '@/hooks/use-vault';

import type { Side } from '../flows.repository';
import { stretchBefore } from '../periods';
import { type Filters, reportCurrencies } from '../selection';
import { usePeriod } from '../use-period';
import { liveFilters } from '../wording';
import { FilterChips, FilterSheet } from './filter-sheet';
import { OverviewView } from './overview-view';
import { PeriodPicker } from './period-picker';
import { CategoryView, PersonView, WalletView } from './ranking-views';
import { UnratedSection } from './unrated-section';

const VIEWS = { Overview: OverviewView, Category: CategoryView, Person: PersonView, Wallet: WalletView };
type ViewName = keyof typeof VIEWS;

const VIEW_OPTIONS = (Object.keys(VIEWS) as ViewName[]).map((value) => ({ value, label: value }));

export function ReportsScreen() {
  const catalog = useCatalog();
  const premium = usePremium();
  const { period, choose, query, timeline, range } = usePeriod('sixMonths');
  const [view, setView] = useState<ViewName>('Overview');
  const [side, setSide] = useState<Side>('expense');
  const [ticked, setFilters] = useState<Filters>({});
  const [filtering, setFiltering] = useState(false);
  const filters = liveFilters(catalog, ticked);
  const Figures = VIEWS[view];
  const scope = timeline && range && { range, previous: stretchBefore(period, timeline), filters };

  const report = timeline && scope && (
    <>
      <View role="group" aria-label="Report controls" style={styles.controls}>
        <Segment label="Report" options={VIEW_OPTIONS} value={view} onChange={setView} />
        <PeriodPicker period={period} timeline={timeline} before={scope.previous} onChoose={choose} />
        <FilterChips filters={filters} onChange={setFilters} />
      </View>
      {/* The key drops the figures that were kept on screen, when Premium lapses. */}
      <Figures
        key={String(premium)}
        scope={scope}
        side={side}
        onSide={setSide}
        unrated={<UnratedSection scope={scope} onFilter={setFilters} />}
      />
      {!premium && <OlderWithheld what="Figures" />}
    </>
  );

  if (catalog.wallets.size === 0) {
    return (
      <Screen title="Reports">
        <EmptyState
          icon="reports"
          title="Nothing to report yet"
          message="Add a wallet and a few transactions to see where your money goes, with whom and from where."
          action={{ label: 'Add wallet', onPress: () => router.navigate('/wallet-form') }}
        />
      </Screen>
    );
  }

  const tone = Object.values(filters).some(Boolean) ? 'accent' : 'strong';
  const filterButton = (
    <IconButton icon="filter" label="Filters" tone={tone} onPress={() => setFiltering(true)} />
  );
  return (
    <>
      {/* A report in another currency starts from its top. */}
      <Screen key={reportCurrencies(catalog, filters)[0]} title="Reports" actions={filterButton}>
        {report ?? <Loaded query={query}>{() => null}</Loaded>}
      </Screen>
      {filtering && (
        <FilterSheet filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, marginTop: -space.xs, marginBottom: -space.sm - space.xs },
});
