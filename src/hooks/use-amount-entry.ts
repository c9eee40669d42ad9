import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { placesProblem } from '@/ledger/currency';
import { readTypedAmount, type AmountRules } from '@/ledger/typed-amount';

import { deviceNumberStyle } from './region';
import { useFigures } from './use-figures';
import { useLiveTyping } from './use-live-typing';

export type AmountEntry<Values extends FieldValues> = AmountRules & {
  control: Control<Values>;
  name: Path<Values>;
  /** An empty field is then no error. */
  optional?: boolean;
};

type Typed = { text: string; amount: string; currency: string };

/** Null for text that cannot be read, so that the form knows of a change and asks before losing it. */
const formValue = ({ text, amount }: Typed) => amount || (text.trim() ? null : '');

/**
 * Keeps plain decimal text in the form ('' for none) and the typed text beside it. A value that came from
 * elsewhere is never read back from the screen, so it survives a save untouched, hidden or not.
 */
export function useAmountEntry<Values extends FieldValues>({
  control,
  name,
  optional,
  currency,
  balance,
  places,
}: AmountEntry<Values>) {
  const figures = useFigures();
  const typing = useLiveTyping();
  const [last, setLast] = useState<Typed | null>(null);
  const read = (text: string) => readTypedAmount(text, deviceNumberStyle(), { currency, balance, places });

  function problemWith(amount: string | null): string | null {
    if (amount) return placesProblem(amount, currency, places);
    const text = last?.amount === '' ? last.text : '';
    return optional && !text.trim() ? null : (read(text).error ?? null);
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (amount) => problemWith(amount) ?? true },
  });
  const amount: string = value ?? '';
  const typed = last?.amount === amount ? last : null;

  const typedAs = (text: string): Typed => ({ text, amount: read(text).amount ?? '', currency });
  function enter(text: string) {
    const next = typedAs(text);
    setLast(next);
    onChange(formValue(next));
  }

  // The same text may mean something else in another currency.
  if (typed && typed.currency !== currency) setLast(typedAs(typed.text));

  // Told again after the render, the form validates with the text that is now on screen.
  const report = useEffectEvent((entered: Typed) => onChange(formValue(entered)));
  useLayoutEffect(() => {
    if (last) report(last);
  }, [last]);

  const text = typed?.text ?? (amount && figures.editable(amount, currency));
  const masked = figures.hidden && !typing.live && text !== '';
  return {
    ref,
    masked,
    text: masked ? '' : text,
    error: error?.message,
    /** The typed text as the app understood it; nothing while hidden. */
    understood:
      typed?.amount && !figures.hidden ? figures.amount(amount, currency, { exact: true }) : undefined,
    onBlur: typing.stop,
    onChangeText(next: string) {
      typing.start();
      enter(next);
    },
    /** For keypads without a minus key. */
    flipSign() {
      const flip = (of: string) => (of.startsWith('-') ? of.slice(1) : `-${of}`);
      if (typed || !amount) enter(flip(text.trim()));
      else if (amount !== '0') onChange(flip(amount));
    },
  };
}
