import { useGate } from '@/hooks/use-gate';
import type { OwnerAccess } from '@/vault/owner-access';

import { findSlip } from '../codes.service';
import { NOT_A_CODE, type WordsProblem, WordsStep } from './words-step';

type AccessByWordsProps = {
  title: string;
  onBack: () => void;
  onAccess: (access: OwnerAccess) => unknown;
  /** Takes the words unchecked when the files are too damaged to try them against. */
  onUncheckable?: (entropy: Uint8Array) => void;
};

/** Asks for the 24 words and tries them on this device's files. Wrong words change nothing. */
export function AccessByWords({ onAccess, onUncheckable, ...step }: AccessByWordsProps) {
  const gate = useGate();

  async function tryWords(words: string[], entropy: Uint8Array | null): Promise<WordsProblem | null> {
    if (onUncheckable && !(await gate.canCheckWords())) {
      if (entropy) onUncheckable(entropy);
      return entropy ? null : NOT_A_CODE;
    }
    const access = entropy && (await gate.access(entropy));
    if (access) {
      await onAccess(access);
      return null;
    }
    const found = await findSlip(gate, words);
    if (!found) return entropy ? { message: 'This is not the Recovery Code for this device.' } : NOT_A_CODE;
    const numbers = found.places.map((at) => at + 1).join(' and ');
    const message =
      found.slip === 'swapped' ? `Words ${numbers} are swapped.` : `Word ${numbers} is out of place.`;
    return { at: found.places[0], message };
  }

  return (
    <WordsStep {...step} intro="Enter the 24 words of your Recovery Code, in order." onWords={tryWords} />
  );
}
