import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Chip, ChipRow } from '@/components/controls/chip';
import { Field, Input } from '@/components/forms/field';
import { Step, type StepProps } from '@/components/layout/step';
import { size, space } from '@/constants/theme';
import { entropyOf, splitWords, WORD_COUNT } from '@/vault/keys/recovery-words';

import { firstError, place, slotsOf, suggestionsFor, typeInto, type WordSlots } from '../word-slots';
import { WordGrid } from './word-grid';

export type WordsProblem = { at?: number; message: string };

export const NOT_A_CODE: WordsProblem = {
  message:
    'These words do not form a Recovery Code. One is wrong or out of place: check them against your paper.',
};

type WordsStepProps = StepProps & {
  initial?: readonly string[];
  /** Gets 24 listed words, and their entropy if the checksum holds. Returns why they will not do, if so. */
  onWords: (words: string[], entropy: Uint8Array | null) => Promise<WordsProblem | null>;
};

/** Takes the Recovery Code a word at a time, or pasted whole. */
export function WordsStep({ initial, onWords, ...step }: WordsStepProps) {
  const input = useRef<TextInput>(null);
  const [slots, setSlots] = useState(() => slotsOf(initial));
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const label = `Word ${slots.at + 1} of ${WORD_COUNT}`;
  const current = slots.words[slots.at] ?? '';
  const suggestions = suggestionsFor(slots.typed || current).filter(
    (word) => slots.typed || word !== current,
  );
  const settled = () => (slots.typed ? (place(slots, splitWords(slots.typed)) ?? slots) : slots);

  function update(next: WordSlots | null) {
    setProblem(next ? undefined : `That is too many words. The code has ${WORD_COUNT}.`);
    if (next) setSlots(next);
  }

  async function submit() {
    const { words, at } = settled();
    update({ words, at, typed: '' });
    setBusy(true);
    const error: WordsProblem | null =
      firstError(words) ??
      (await onWords(words, entropyOf(words)).catch(() => ({
        message: 'That could not be checked. Try again.',
      })));
    setBusy(false);
    if (!error) return;
    setSlots({ words, at: error.at ?? at, typed: '' });
    setProblem(error.message);
    input.current?.focus();
  }

  return (
    <Step {...step} footer={<Button label="Continue" busy={busy} onPress={() => void submit()} />}>
      <View style={styles.entry}>
        <Field label={label} error={problem}>
          <Input
            ref={input}
            label={label}
            secret
            autoFocus
            autoCapitalize="none"
            returnKeyType="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            invalid={Boolean(problem)}
            placeholder={current || 'Type the word, then a space'}
            value={slots.typed}
            onChangeText={(typed) => update(typeInto(slots, typed))}
            onSubmitEditing={() => (settled().words.includes('') ? update(settled()) : void submit())}
          />
        </Field>
        <View style={styles.suggestions}>
          <ChipRow scroll>
            {suggestions.map((word) => (
              <Chip
                key={word}
                label={word}
                onPress={() => {
                  update(place(slots, [word]));
                  input.current?.focus();
                }}
              />
            ))}
          </ChipRow>
        </View>
        <WordGrid
          words={slots.words}
          current={slots.at}
          onPick={(at) => {
            update({ ...settled(), at });
            input.current?.focus();
          }}
        />
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({ entry: { gap: space.sm }, suggestions: { minHeight: size.target } });
