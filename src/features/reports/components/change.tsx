import { FigureText } from '@/components/text/amount';
import { useFigures } from '@/hooks/use-figures';
import { type Money, ZERO } from '@/ledger/money';

export type ChangeProps = { now: Money; before: Money; lessIsBetter?: boolean };

/** The change from the previous period, coloured by whether it is welcome. */
export function Change({ now, before, lessIsBetter = false }: ChangeProps) {
  const figures = useFigures();
  const welcome = now < before === lessIsBetter;
  return (
    <FigureText variant="label" tone={before === ZERO || now === before ? 'faint' : welcome ? 'in' : 'out'}>
      {figures.change(now, before)}
    </FigureText>
  );
}
