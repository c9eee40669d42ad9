import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Amount, type AmountProps } from '@/components/text/amount';
import { FittedText } from '@/components/text/fitted-text';
import { radius, space, type Tone } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';
import type { Money } from '@/ledger/money';

import type { Detail } from '../details';
import { useOpenDetail } from '../use-details';
import { Change, type ChangeProps } from './change';

type FigureButtonProps = Pick<AmountProps, 'currency' | 'signed' | 'tone' | 'variant'> & {
  label: string;
  /** Said before the label, where the screen shows it above. */
  context?: string;
  value: Money;
  opens: Detail;
  /** The colour that a chart gives this figure. */
  swatch?: Tone;
  change?: ChangeProps | null;
  style?: StyleProp<ViewStyle>;
};

/** A label over an amount, which opens what is behind it. */
export function FigureButton({ label, context, opens, swatch, change, style, ...amount }: FigureButtonProps) {
  const figures = useFigures();
  const palette = usePalette();
  const open = useOpenDetail();
  const spoken = [
    context,
    label,
    figures.amount(amount.value, amount.currency, amount),
    change && figures.change(change.now, change.before),
  ];
  return (
    <Touchable
      label={figures.spoken(spoken.filter(Boolean).join(', '))}
      onPress={() => open(opens)}
      style={[styles.button, style]}
    >
      <View style={styles.caption}>
        {swatch && <View style={[styles.swatch, { backgroundColor: palette[swatch] }]} />}
        <FittedText variant="captionBold" tone="soft" style={styles.label}>
          {label}
        </FittedText>
        <Icon name="next" tone="faint" size={16} />
      </View>
      <Amount variant="amount" {...amount} />
      {change && <Change {...change} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: 2, borderRadius: radius.card },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.round, marginRight: space.xs },
});
