import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { useFigures, type Figure } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';

import { Amount } from './amount';
import { Card, Divider } from './card';
import { FittedText } from './fitted-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

export type FigureColumn = {
  label: string;
  icon: IconName;
  tone: Tone;
  value: Figure;
  currency: string;
  signed?: boolean;
  /** Under the amount. */
  detail?: ReactNode;
  onPress?: () => void;
};

function Column({ label, icon, tone, value, currency, signed, detail, onPress }: FigureColumn) {
  const figures = useFigures();
  const content = (
    <>
      <View style={styles.caption}>
        <Icon name={icon} tone={tone} size={16} />
        <FittedText variant="label" tone="soft">
          {label}
        </FittedText>
      </View>
      <Amount variant="amount" value={value} currency={currency} signed={signed} tone={tone} />
      {detail}
    </>
  );
  if (!onPress) return <View style={styles.column}>{content}</View>;
  const spoken = figures.spoken(`${label}, ${figures.amount(value, currency)}`);
  return (
    <Touchable label={spoken} onPress={onPress} style={styles.column}>
      {content}
    </Touchable>
  );
}

/** Two figures side by side, with anything else under a line. */
export function FigureCard({
  left,
  right,
  children,
}: {
  left: FigureColumn;
  right: FigureColumn;
  children?: ReactNode;
}) {
  const { line } = usePalette();
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <Column {...left} />
        <View style={{ width: 1, backgroundColor: line }} />
        <Column {...right} />
      </View>
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
