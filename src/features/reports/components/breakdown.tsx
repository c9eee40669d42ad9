import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/chip';
import { EmptyState } from '@/components/feedback/states';
import type { IconName } from '@/constants/icons';
import { categoryIcon } from '@/features/labels/category-icon';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useCatalog } from '@/hooks/use-vault';
import type { Catalog } from '@/ledger/catalog';
import { sum, ZERO } from '@/ledger/money';

import { type Detail, SIDE_NAMES, sideDetail } from '../details';
import type { Axis, Side, Sides } from '../flows.repository';
import { periodText } from '../periods';
import type { Filters } from '../selection';
import type { Ranking } from '../views.repository';
import { AXIS_DISPLAY, countText, nameOf } from '../wording';
import { FigureButton } from './figure-button';
import { type RankedRow, RankedRows } from './ranked-rows';
import { SIDE_TONES } from './trend-chart';

const PERSON_SIDES = { expense: 'Spent with', income: 'Received from' };

function iconOf({ categories, wallets }: Catalog, axis: Axis, id: string | null): IconName {
  const [category, wallet] = [categories.get(id ?? ''), wallets.get(id ?? '')];
  if (category) return categoryIcon(category);
  return wallet ? WALLET_DISPLAY[wallet.type].icon : axis;
}

/** A person's page knows no filters, so under one the row opens its transactions instead. */
function rowDetail({ axis, selection }: Ranking, side: Side, id: string | null, name: string): Detail {
  if (axis === 'person' && id && !selection.walletIds && !selection.categoryIds)
    return { kind: 'person', id, range: selection.range };
  return sideDetail(side, { ...selection, [AXIS_DISPLAY[axis].filter]: [id] }, name);
}

function NoRows({ axis, side, filters }: { axis: Axis; side: Side; filters: Filters }) {
  const filtered = Object.values(filters).some(Boolean);
  const advice =
    axis === 'person'
      ? 'Name a person in a transaction, and it is counted here.'
      : 'Add a transaction, or try another period.';
  return (
    <EmptyState
      icon={axis}
      title={`No ${SIDE_NAMES[side].toLowerCase()} ${axis === 'person' ? 'with anyone' : 'in this period'}`}
      message={filtered ? 'Nothing matches the filters. Remove one, or try another period.' : advice}
      action={{ label: 'Add a transaction', onPress: () => router.navigate('/transaction-form') }}
    />
  );
}

export type SideChoice = { side: Side; onSide: (side: Side) => void };

/** Spending or income by category, person or wallet, against the stretch before. */
export function Breakdown({
  ranking,
  filters,
  side,
  onSide,
}: { ranking: Ranking; filters: Filters } & SideChoice) {
  const catalog = useCatalog();
  const { axis, now, before, selection, earlier, currency } = ranking;
  const names = axis === 'person' ? PERSON_SIDES : SIDE_NAMES;
  const lessIsBetter = side === 'expense';
  const totalOf = (groups: Map<string | null, Sides>) =>
    sum([...groups.values()].map((sides) => sides[side].value));
  const counted = [...now].filter(([, sides]) => sides[side].count > 0);

  const rows = counted.map(([id, sides]): RankedRow => {
    const tally = sides[side];
    const name = nameOf(catalog, axis, id);
    return {
      id,
      name,
      icon: iconOf(catalog, axis, id),
      note: countText(tally.count),
      value: tally.value,
      change: before && { now: tally.value, before: before.get(id)?.[side].value ?? ZERO, lessIsBetter },
      opens: rowDetail(ranking, side, id, name),
    };
  });

  const totals = (
    <>
      <FigureButton
        label={SIDE_NAMES[side]}
        value={totalOf(now)}
        currency={currency}
        tone={SIDE_TONES[side]}
        change={before && { now: totalOf(now), before: totalOf(before), lessIsBetter }}
        opens={sideDetail(side, selection)}
      />
      {before && earlier && (
        <FigureButton
          context={periodText(earlier.range)}
          label="Before"
          variant="bodyBold"
          tone="soft"
          value={totalOf(before)}
          currency={currency}
          opens={sideDetail(side, earlier)}
        />
      )}
    </>
  );

  return (
    <View style={styles.stack}>
      <RankedRows
        rows={rows}
        currency={currency}
        whole={axis === 'person' ? 'total' : SIDE_NAMES[side].toLowerCase()}
        title={`${SIDE_NAMES[side]} by ${axis}`}
        beside={totals}
      >
        <ChipRow label="Direction" scroll>
          {(['expense', 'income'] as const).map((each) => (
            <Chip
              key={each}
              label={names[each]}
              icon={SIDE_TONES[each]}
              selected={each === side}
              onPress={() => onSide(each)}
            />
          ))}
        </ChipRow>
      </RankedRows>
      {rows.length === 0 && <NoRows axis={axis} side={side} filters={filters} />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
