import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { CurrencyField } from '@/components/forms/picker-field';
import { Step } from '@/components/layout/step';
import { PaperAdvice } from '@/features/codes/components/paper-advice';
import { WordGrid } from '@/features/codes/components/word-grid';
import { suggestedCurrency } from '@/hooks/region';
import { useGate } from '@/hooks/use-gate';
import { wordsOf } from '@/vault/keys/recovery-words';

import { finishNewSetup, placesToConfirm } from '../onboarding.service';
import { ChoicesFlow } from './choices-flow';
import { ConfirmWordsStep } from './confirm-words-step';

export function NewVaultFlow({ entropy, onBack }: { entropy: Uint8Array; onBack: () => void }) {
  const gate = useGate();
  const { crypto } = gate.device;
  const [step, setStep] = useState<'words' | { places: number[] } | 'choices'>('words');
  const { control, getValues } = useForm({ defaultValues: { baseCurrency: suggestedCurrency() } });
  const showWords = () => setStep('words');

  if (step === 'words') {
    return (
      <Step
        title="Your Recovery Code"
        intro="Write these 24 words on paper, in order. They are the only way in if you forget your code."
        onBack={onBack}
        footer={
          <Button
            label="I have written them down"
            onPress={() => setStep({ places: placesToConfirm(crypto) })}
          />
        }
      >
        <PaperAdvice />
        <WordGrid words={wordsOf(entropy)} />
      </Step>
    );
  }
  if (step !== 'choices') {
    return (
      <ConfirmWordsStep
        words={wordsOf(entropy)}
        places={step.places}
        onBack={showWords}
        onConfirmed={() => setStep('choices')}
      />
    );
  }
  return (
    <ChoicesFlow
      onBack={showWords}
      lastQuestion={
        <CurrencyField
          control={control}
          name="baseCurrency"
          label="Base currency"
          hint="Your total is shown in it."
          suggested={[suggestedCurrency()]}
        />
      }
      onChosen={(choices) => finishNewSetup(gate, entropy, getValues('baseCurrency'), choices)}
    />
  );
}
