import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { Notice } from '@/components/feedback/notice';
import { ConfirmDialog } from '@/components/overlays/sheet';
import { useAction } from '@/hooks/use-action';
import { useVault } from '@/hooks/use-vault';
import type { OwnerAccess } from '@/vault/owner-access';

import { setWordsKept } from '../codes.service';
import { GuardChoice } from './guard-choice';

export function GuardSection({ access }: { access: OwnerAccess }) {
  const vault = useVault();
  const [kept, setKept] = useState(vault.header.entropy !== null);
  const [confirming, setConfirming] = useState(false);
  const change = useAction(async (keep: boolean) => {
    setConfirming(false);
    await setWordsKept(vault, access, keep);
    setKept(keep);
  });
  return (
    <Section title="This page asks for">
      <GuardChoice
        keepWords={kept}
        onChange={(keep) => (keep ? void change.run(true) : setConfirming(kept))}
      />
      {change.failure ? <Notice kind="error" message={change.failure} /> : null}
      {confirming && (
        <ConfirmDialog
          title="Erase the stored words?"
          message="First check that you have all 24 on paper. Without them you could never again change a code or open this page."
          actions={[{ label: 'Erase the words', variant: 'danger', onPress: () => void change.run(false) }]}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}
