import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useFigures, type Figure } from '@/hooks/use-figures';
import { MASK } from '@/ledger/masked-text';

import { FittedText } from './fitted-text';
import { Text, type TextProps } from './text';

/** Text made by `useFigures()`, such as a share or a rate: tabular, fitted, and spoken as "hidden". */
export function FigureText({ children, tone, style, ...rest }: TextProps & { children: string }) {
  const figures = useFigures();
  return (
    <FittedText
      {...rest}
      aria-label={children.includes(MASK) ? figures.spoken(children) : undefined}
      tone={figures.hidden ? 'soft' : tone}
      style={[styles.tabular, style]}
    >
      {children}
    </FittedText>
  );
}

export type AmountProps = Omit<TextProps, 'children' | 'tone'> & {
  value: Figure;
  currency: string;
  /** Marks a positive value with a plus. */
  signed?: boolean;
  /** Leaves out the currency's sign. */
  bare?: boolean;
  /** Keeps every place of a ticker. Not for a converted amount. */
  exact?: boolean;
  /** `bySign` is the in or the out colour. Every tone gives way to one neutral while hidden. */
  tone?: Tone | 'bySign';
};

function toneOf(value: Figure): Tone {
  const text = String(value);
  return text.startsWith('-') ? 'out' : /[1-9]/.test(text) ? 'in' : 'strong';
}

/** Every amount on screen. */
export function Amount({
  value,
  currency,
  signed,
  bare,
  exact,
  tone,
  variant = 'bodyBold',
  ...rest
}: AmountProps) {
  const figures = useFigures();
  return (
    <FigureText {...rest} variant={variant} tone={tone === 'bySign' ? toneOf(value) : tone}>
      {figures.amount(value, currency, { signed, bare, exact })}
    </FigureText>
  );
}

/** The owner's own text, with its numbers masked while hidden. */
export function NoteText({ children, ...rest }: TextProps & { children: string }) {
  return <Text {...rest}>{useFigures().note(children)}</Text>;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
