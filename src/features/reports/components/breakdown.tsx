import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/chip';
import { EmptyState } from '@/components/feedback/states';
import type { IconName } from '@/constants/icons';
import { iconForCategory } from '@/features/labels/category-icon';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useCatalog } from '@/hooks/use-vault';
import type { Catalog } from '@/ledger/catalog';
import { sum, ZERO } from '@/ledger/money';

import { SIDE_NAMES, sideDetail } from '../details';
import type { Axis, Side, Sides } from '../flows.repository';
import { periodText } from '../periods';
import type { Ranking } from '../views.repository';
import { AXIS_DISPLAY, countText, nameOf } from '../wording';
import { FigureButton } from './figure-button';
import { type RankedRow, RankedRows } from './ranked-rows';
import { SIDE_TONES } from './trend-chart';

const PERSON_SIDES = { expense: 'Spent with', income: 'Received from' };

function iconOf(catalog: Catalog, axis: Axis, id: string | null): IconName {
  if (axis === 'category') return iconForCategory(nameOf(catalog, axis, id));
  return axis === 'person' ? 'person' : WALLET_DISPLAY[catalog.wallets.get(id ?? '')?.type ?? 'other'].icon;
}

export type SideChoice = { side: Side; onSide: (side: Side) => void };

/** Spending or income by category, person or wallet, against the previous period. */
export function Breakdown({ ranking, side, onSide }: { ranking: Ranking } & SideChoice) {
  const catalog = useCatalog();
  const { axis, now, before, scope } = ranking;
  const { filter } = AXIS_DISPLAY[axis];
  const names = axis === 'person' ? PERSON_SIDES : SIDE_NAMES;
  const lessIsBetter = side === 'expense';
  // Most transactions name no person, and that row would dwarf the people.
  const counted = (groups: Map<string | null, Sides>) =>
    [...groups].filter(([id, sides]) => sides[side].count > 0 && (id !== null || axis !== 'person'));
  const totalOf = (groups: Map<string | null, Sides>) =>
    sum(counted(groups).map(([, sides]) => sides[side].value));
  const filters =
    axis === 'person'
      ? {
          ...scope.filters,
          personIds: (scope.filters.personIds ?? [...catalog.people.keys()]).filter(Boolean),
        }
      : scope.filters;

  const rows = counted(now).map(([id, sides]): RankedRow => {
    const tally = sides[side];
    const name = nameOf(catalog, axis, id);
    return {
      id,
      name,
      icon: iconOf(catalog, axis, id),
      note: countText(tally.count),
      value: tally.value,
      change: before && { now: tally.value, before: before.get(id)?.[side].value ?? ZERO, lessIsBetter },
      opens: sideDetail(side, { ...scope.filters, range: scope.range, [filter]: [id] }, name),
    };
  });

  const totals = (
    <>
      <FigureButton
        label={SIDE_NAMES[side]}
        value={totalOf(now)}
        currency={catalog.baseCurrency}
        tone={SIDE_TONES[side]}
        change={before && { now: totalOf(now), before: totalOf(before), lessIsBetter }}
        opens={sideDetail(side, { ...filters, range: scope.range })}
      />
      {before && scope.previous && (
        <FigureButton
          context={periodText(scope.previous)}
          label="Period before"
          variant="bodyBold"
          tone="soft"
          value={totalOf(before)}
          currency={catalog.baseCurrency}
          opens={sideDetail(side, { ...filters, range: scope.previous })}
        />
      )}
    </>
  );

  return (
    <View style={styles.stack}>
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
      {rows.length > 0 ? (
        <RankedRows
          key={side}
          rows={rows}
          donut={{ title: `${SIDE_NAMES[side]} by ${axis}`, beside: totals }}
        />
      ) : (
        <EmptyState
          icon={axis}
          title={`No ${SIDE_NAMES[side].toLowerCase()} ${axis === 'person' ? 'with anyone' : 'in this period'}`}
          message={
            Object.values(scope.filters).some(Boolean)
              ? 'Nothing matches the filters. Remove one, or try another period.'
              : axis === 'person'
                ? 'Name a person in a transaction, and it is counted here.'
                : 'Add a transaction, or try another period.'
          }
          action={{ label: 'Add a transaction', onPress: () => router.navigate('/transaction-form') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
