import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import type { Figure } from '@/hooks/use-figures';
import { usePaint } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';

import { Icon } from '../icons/icon';
import { Amount } from '../text/amount';
import { FittedText } from '../text/fitted-text';
import { Card } from './card';

/** Two things side by side with a line between, or one over the other with large text. */
export function Pair({ left, right }: { left: ReactNode; right: ReactNode }) {
  const { fill } = usePaint();
  const stacked = useCramped();
  return (
    <View style={[styles.pair, !stacked && styles.across]}>
      <View style={!stacked && styles.half}>{left}</View>
      <View style={[styles.line, fill.line]} />
      <View style={!stacked && styles.half}>{right}</View>
    </View>
  );
}

type ColumnProps = {
  label: string;
  icon: IconName;
  tone: Tone;
  value: Figure;
  currency: string;
  signed?: boolean;
};

function Column({ label, icon, ...amount }: ColumnProps) {
  return (
    <>
      <View style={styles.caption}>
        <Icon name={icon} tone={amount.tone} size={16} />
        <FittedText variant="label" tone="soft">
          {label}
        </FittedText>
      </View>
      <Amount variant="amount" {...amount} />
    </>
  );
}

/** A card of two figures. */
export const FigureCard = ({ left, right }: { left: ColumnProps; right: ColumnProps }) => (
  <Card>
    <Pair left={<Column {...left} />} right={<Column {...right} />} />
  </Card>
);

const styles = StyleSheet.create({
  pair: { gap: space.md },
  across: { flexDirection: 'row' },
  half: { flex: 1 },
  line: { minWidth: 1, minHeight: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 6 },
});
