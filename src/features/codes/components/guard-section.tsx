import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { Notice } from '@/components/feedback/notice';
import { ConfirmDialog } from '@/components/overlays/sheet';
import { useAction } from '@/hooks/use-action';
import { useVault } from '@/hooks/use-vault';
import type { OwnerAccess } from '@/vault/owner-access';

import { setWordsKept } from '../codes.service';
import { GuardChoice, WHY_THE_WORDS } from './guard-choice';

/** Whether the vault keeps its words, and so what the Codes page asks for. */
export function useGuard(access: OwnerAccess) {
  const vault = useVault();
  const [kept, setKept] = useState(vault.header.entropy !== null);
  const [confirming, setConfirming] = useState(false);
  const change = useAction(async (keep: boolean) => {
    await setWordsKept(vault, access, keep);
    setKept(keep);
    setConfirming(false);
  });
  return { kept, confirming, setConfirming, change };
}

type Guard = ReturnType<typeof useGuard>;

/** For the top of the page, once a decoy is set. */
export function GuardAdvice({ guard }: { guard: Guard }) {
  if (!guard.kept) return null;
  return (
    <Notice
      icon="key"
      title="Recommended: ask for the 24 words"
      message={WHY_THE_WORDS}
      action={{ label: 'Ask for them', onPress: () => guard.setConfirming(true) }}
    />
  );
}

export function GuardSection({ guard, hasDecoy }: { guard: Guard; hasDecoy: boolean }) {
  const { kept, confirming, setConfirming, change } = guard;
  return (
    <Section title="This page asks for">
      <GuardChoice
        hasDecoy={hasDecoy}
        keepWords={kept}
        onChange={(keep) => (keep ? void change.run(true) : setConfirming(kept))}
      />
      {change.failure ? <Notice kind="error" message={change.failure} /> : null}
      {confirming && (
        <ConfirmDialog
          title="Erase the stored words?"
          message="First check that you have all 24 on paper. Without them you could never again change a code or open this page."
          actions={[{ label: 'Erase the words', variant: 'danger', onPress: () => void change.run(false) }]}
          failure={change.failure}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}
