import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { Segment } from '@/components/controls/segment';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { space } from '@/constants/theme';
import { OlderWithheld } from '@/features/premium/components/older-withheld';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';

import type { Side } from '../flows.repository';
import { type Period, rangeOf, stepped, type Timeline } from '../periods';
import { chosenWallets, type Filters, hasRate } from '../selection';
import { readTimeline, type Scope } from '../views.repository';
import { liveFilters } from '../wording';
import { FilterChips, FilterSheet } from './filter-sheet';
import { OverviewView } from './overview-view';
import { PeriodPicker } from './period-picker';
import { CategoryView, PersonView, WalletView } from './ranking-views';

const VIEWS = { Overview: OverviewView, Category: CategoryView, Person: PersonView, Wallet: WalletView };
type ViewName = keyof typeof VIEWS;

const VIEW_OPTIONS = (Object.keys(VIEWS) as ViewName[]).map((value) => ({ value, label: value }));
const FREE_PERIOD: Period = { kind: 'last30', steps: 0 };

function scopeOf(period: Period, timeline: Timeline, filters: Filters, compared: boolean): Scope {
  const earlier = compared ? stepped(period, -1, timeline) : null;
  return { range: rangeOf(period, timeline), previous: earlier && rangeOf(earlier, timeline), filters };
}

export function ReportsScreen() {
  const catalog = useCatalog();
  const premium = usePremium();
  const query = useLedgerQuery(['report', 'timeline'], readTimeline);
  const [view, setView] = useState<ViewName>('Overview');
  const [chosen, setChosen] = useState<Period>({ kind: 'sixMonths', steps: 0 });
  const [side, setSide] = useState<Side>('expense');
  const [ticked, setFilters] = useState<Filters>({});
  const [filtering, setFiltering] = useState(false);
  const filters = liveFilters(catalog, ticked);
  const period = premium ? chosen : FREE_PERIOD;
  const Figures = VIEWS[view];
  const timeline = query.data;
  const scope = timeline && scopeOf(period, timeline, filters, premium);
  const unrated = chosenWallets(catalog, filters).filter((wallet) => !hasRate(catalog, wallet));

  // Made here rather than in `Loaded`'s callback, so that a tap redraws only what it changes.
  const report = timeline && scope && (
    <>
      <View style={styles.controls}>
        <Segment label="Report" options={VIEW_OPTIONS} value={view} onChange={setView} />
        <PeriodPicker period={period} scope={scope} timeline={timeline} onChoose={setChosen} />
        <FilterChips filters={filters} onChange={setFilters} />
        <NotInTotal wallets={unrated} />
      </View>
      {/* The key drops the figures that were kept on screen, when Premium lapses. */}
      <Figures key={String(premium)} scope={scope} side={side} onSide={setSide} />
      {!premium && <OlderWithheld what="Figures" />}
    </>
  );

  if (catalog.wallets.size === 0) {
    return (
      <Screen title="Reports" eye lock>
        <EmptyState
          icon="reports"
          title="Nothing to report yet"
          message="Add a wallet and a few transactions to see where your money goes, with whom and from where."
          action={{ label: 'Add a wallet', onPress: () => router.navigate('/wallet-form') }}
        />
      </Screen>
    );
  }

  const tone = Object.values(filters).some(Boolean) ? 'accent' : 'strong';
  const filterButton = (
    <IconButton icon="filter" label="Filters" tone={tone} onPress={() => setFiltering(true)} />
  );
  return (
    <Screen title="Reports" eye lock actions={filterButton}>
      <Loaded query={query}>{() => report}</Loaded>
      {filtering && (
        <FilterSheet filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: 12, marginBottom: -space.sm - space.xs } });
