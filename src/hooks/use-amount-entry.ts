import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { codeText, placesProblem } from '@/ledger/currency';
import { editableAmount, readTypedAmount, type AmountRules } from '@/ledger/typed-amount';

import { deviceNumberStyle } from './region';
import { useFigures } from './use-figures';
import { useMaskedText } from './use-masked-text';

export type AmountEntry<Values extends FieldValues> = AmountRules & {
  control: Control<Values>;
  name: Path<Values>;
  /** An empty field is then no error. */
  optional?: boolean;
  /** Empties the field when the currency changes, as always happens to a stored amount. */
  tiedToCurrency?: boolean;
  /** The field is then neither shown nor checked. */
  unused?: boolean;
};

type Typed = { text: string; amount: string; askedAgain?: boolean };

const WHOLE_AMOUNT = /^.*\p{N}.*$/u;

const withoutDoubleMinus = (text: string) => text.replace(/^--/, '');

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
  tiedToCurrency,
  unused,
  currency,
  balance,
  places,
}: AmountEntry<Values>) {
  const figures = useFigures();
  const [last, setLast] = useState<Typed | null>(null);
  const [lastCurrency, setLastCurrency] = useState(currency);
  const [flipped, setFlipped] = useState(false);
  const read = (text: string) => readTypedAmount(text, deviceNumberStyle(), { currency, balance, places });
  const request = last?.askedAgain ? `Enter the amount in ${codeText(currency)}.` : undefined;

  function problemWith(amount: string | null): string | null {
    if (unused) return null;
    if (amount) return placesProblem(amount, currency, places);
    const text = last?.amount === '' ? last.text : '';
    return request ?? (optional && !text.trim() ? null : (read(text).error ?? null));
  }
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: (amount) => problemWith(amount) ?? true } });
  const amount: string = value ?? '';
  const [stored] = useState(/[1-9]/.test(amount));
  const typed = last?.amount === amount ? last : null;
  const text = typed?.text ?? (amount && editableAmount(amount, currency, deviceNumberStyle()));
  const field = useMaskedText(text, WHOLE_AMOUNT, withoutDoubleMinus);

  const typedAs = (entered: string): Typed => ({ text: entered, amount: read(entered).amount ?? '' });
  function onChangeText(shown: string) {
    const next = typedAs(field.edit(shown));
    setLast(next);
    onChange(formValue(next));
  }

  if (currency !== lastCurrency) {
    setLastCurrency(currency);
    // A new entry's amount is often typed before its wallet is chosen, and the text may mean something else there.
    if (text && (stored || tiedToCurrency)) setLast({ text: '', amount: '', askedAgain: true });
    else if (typed?.text) setLast(typedAs(typed.text));
  }
  // Told again after the render, the form validates with the text that is now on screen.
  const report = useEffectEvent((entered: Typed) => onChange(formValue(entered)));
  useLayoutEffect(() => {
    if (last) report(last);
  }, [last]);

  const understood = amount ? figures.amount(amount, currency, { exact: true }) : undefined;
  return {
    ref,
    masked: field.masked,
    text: field.shown,
    /** Typing replaces an amount that came from elsewhere, and adds to one typed here. */
    replaceOnTyping: !typed && amount !== '',
    error: error?.message ?? (amount ? undefined : request),
    /** The typed text as the app understood it. While hidden, only that its sign was changed. */
    echo: figures.hidden ? (flipped ? 'Sign changed' : undefined) : understood,
    onBlur: field.stop,
    onChangeText,
    /** For keypads without a minus key. */
    flipSign() {
      const shown = field.shown.trim();
      setFlipped(!flipped);
      onChangeText(shown.startsWith('-') ? shown.slice(1) : `-${shown}`);
    },
  };
}
