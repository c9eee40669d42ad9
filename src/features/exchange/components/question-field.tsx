import { useState } from 'react';

import { Chip, ChipRow } from '@/components/controls/chip';
import { Field, SelectBox } from '@/components/forms/field';
import { PickerSheet } from '@/components/forms/picker-sheet';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';

import type { Question } from '../mapping/interview';

const MOST_CHIPS = 5;

export function QuestionField({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (answer: string) => void;
}) {
  const { baseCurrency } = useCatalog();
  const label = useFigures().note(question.text);
  const [open, setOpen] = useState(false);
  const { answer } = question;
  const options = Object.entries(question.options)
    .map(([value, title]) => ({ value, title }))
    .sort((a, b) => Number(b.value === baseCurrency) - Number(a.value === baseCurrency));

  return (
    <Field label={label}>
      {options.length <= MOST_CHIPS ? (
        <ChipRow label={label}>
          {options.map(({ value, title }) => (
            <Chip key={value} label={title} selected={value === answer} onPress={() => onAnswer(value)} />
          ))}
        </ChipRow>
      ) : (
        <SelectBox label={label} text={question.options[answer ?? '']} onPress={() => setOpen(true)} />
      )}
      {open && (
        <PickerSheet
          title={label}
          options={options}
          value={answer}
          onPick={onAnswer}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
