import { ListRow } from '@/components/cards/list-row';
import { FigureText } from '@/components/text/amount';
import { useFigures } from '@/hooks/use-figures';
import { codeText } from '@/ledger/currency';
import { monthText } from '@/ledger/day-text';
import type { Rate } from '@/ledger/records';

type RateRowProps = { rate: Pick<Rate, 'base' | 'currency' | 'month' | 'rate'>; onPress?: () => void };

export function RateRow({ rate, onPress }: RateRowProps) {
  const figures = useFigures();
  const unit = `1 ${codeText(rate.currency)}`;
  const since = `From ${monthText(rate.month)}`;
  const worth = figures.rate(rate.rate, rate.base);
  return (
    <ListRow
      title={unit}
      subtitle={since}
      label={figures.spoken(`${since}, ${unit} = ${worth}`)}
      trailing={<FigureText variant="bodyBold">{worth}</FigureText>}
      onPress={onPress}
    />
  );
}
