import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/cards/card';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { radius, size, space } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { useCramped } from '@/hooks/use-room';

import type { StatementLine } from '../statement-lines';
import { useOpenDetail } from '../use-details';

function Line({ label, value, level, result, tone, opens, currency }: StatementLine & { currency: string }) {
  const figures = useFigures();
  const open = useOpenDetail();
  const stacked = useCramped();
  const line = [styles.line, stacked && styles.tall];
  const shape = { value, currency, signed: !level };
  const content = (
    <>
      <Text
        variant={result ? 'bodyBold' : 'body'}
        tone={result ? 'strong' : 'soft'}
        style={stacked ? styles.above : styles.label}
      >
        {label}
      </Text>
      <View style={[styles.amount, stacked ? styles.label : styles.beside]}>
        <Amount {...shape} tone={tone} />
      </View>
    </>
  );
  if (!opens) return <View style={line}>{content}</View>;
  const spoken = figures.spoken(`${label}, ${figures.amount(value, currency, shape)}`);
  return (
    <Touchable label={spoken} onPress={() => open(opens)} style={[line, styles.opening]}>
      {content}
      <Icon name="next" tone="faint" size={18} />
    </Touchable>
  );
}

/** Lines that add up to the one under the rule. */
export function StatementCard({
  title,
  lines,
  currency,
}: {
  title: string;
  lines: readonly StatementLine[];
  currency: string;
}) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      {lines.map((line, at) => (
        <Fragment key={at}>
          {line.result && <Divider inset />}
          <Line {...line} currency={currency} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: space.xs, gap: 0 },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  tall: { paddingVertical: space.sm },
  opening: { paddingRight: space.sm },
  label: { flex: 1, marginRight: space.xs },
  above: { width: '100%' },
  amount: { alignItems: 'flex-end' },
  beside: { maxWidth: '55%' },
});
