import { useForm } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { TextField } from '@/components/forms/text-field';
import { Step } from '@/components/layout/step';
import { listedWord, splitWords } from '@/vault/keys/recovery-words';

type ConfirmWordsStepProps = {
  words: string[];
  places: number[];
  onBack: () => void;
  onConfirmed: () => void;
};

export function ConfirmWordsStep({ words, places, onBack, onConfirmed }: ConfirmWordsStepProps) {
  const { control, handleSubmit, setError, setFocus } = useForm<{ typed: string[] }>();

  const submit = handleSubmit(({ typed }) => {
    const wrong = places.filter((at) => listedWord(splitWords(typed[at] ?? '').join(' ')) !== words[at]);
    for (const at of wrong)
      setError(`typed.${at}`, { message: `That is not word ${at + 1}. Check your paper.` });
    if (wrong.length === 0) onConfirmed();
  });

  return (
    <Step
      title="Check your paper"
      intro="Type three of the words, to be sure that you have them right."
      onBack={onBack}
      footer={<Button label="Continue" onPress={() => void submit()} />}
    >
      {places.map((at, order) => {
        const next = places[order + 1];
        return (
          <TextField
            key={at}
            control={control}
            name={`typed.${at}`}
            label={`Word ${at + 1}`}
            secret
            autoCapitalize="none"
            returnKeyType={next === undefined ? 'done' : 'next'}
            onSubmitEditing={() => (next === undefined ? void submit() : setFocus(`typed.${next}`))}
          />
        );
      })}
      <Notice
        kind="warning"
        title="Nobody can reset this"
        message="If you lose the words and forget your code, your data cannot be restored. The words hold no data themselves: after losing the phone you also need a backup or sync."
      />
    </Step>
  );
}
