import { useState } from 'react';

import { RowCard, Section } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { DecoyUpkeepRow } from '@/features/decoy/components/decoy-upkeep-row';
import { RemoveDecoyDialog } from '@/features/decoy/components/remove-decoy-dialog';

type DecoySectionProps = {
  /** A decoy has no code after the keychain was lost, or its setup or removal was cut short. */
  decoy: 'none' | 'without-code' | 'ready';
  onAdd: () => void;
  onSetCode: () => void;
  onFill: () => void;
  onRemove: () => Promise<void>;
};

export function DecoySection({ decoy, onAdd, onSetCode, onFill, onRemove }: DecoySectionProps) {
  const [confirming, setConfirming] = useState(false);

  if (decoy === 'none') {
    return (
      <Section title="Decoy">
        <RowCard>
          <SettingsRow
            icon="decoy"
            title="Set a decoy code"
            subtitle="Opens a second vault that you can show"
            onPress={onAdd}
          />
        </RowCard>
      </Section>
    );
  }
  return (
    <Section title="Decoy">
      {decoy === 'without-code' && (
        <Notice
          kind="warning"
          message="No code opens the decoy on this device. Its data is kept: set its code again."
        />
      )}
      <RowCard>
        <SettingsRow
          icon="decoy"
          title={decoy === 'ready' ? 'Change the decoy code' : 'Set the decoy code again'}
          subtitle="The decoy keeps its data"
          onPress={onSetCode}
        />
        <DecoyUpkeepRow onPress={onFill} />
        <SettingsRow
          icon="delete"
          tone="danger"
          title="Remove the decoy"
          subtitle="Erases its code and its data"
          onPress={() => setConfirming(true)}
        />
      </RowCard>
      <Notice
        icon="bell"
        message="Reminders belong to the vault opened last. After the decoy is opened, this vault’s reminders pause until you open it again, so that none gives it away."
      />
      {confirming && (
        <RemoveDecoyDialog
          onRemove={() => onRemove().then(() => setConfirming(false))}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}
