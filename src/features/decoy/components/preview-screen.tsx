import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { DiscardDialog, LeaveGuard } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { space } from '@/constants/theme';

import type { Decoy } from '../decoy.service';
import { useAcceptance } from '../use-decoy';

export type FlowProps = { decoy: Decoy; onBack: () => void; onAccepted: () => void };

type Props = Omit<FlowProps, 'decoy'> & {
  title: string;
  /** Whether leaving or redrawing would lose something that the owner did. */
  edited: boolean;
  acceptLabel?: string;
  disabled?: boolean;
  accept: () => Promise<void>;
  onRedraw?: () => void;
  children: ReactNode;
};

/** The frame of a preview: its list, over a pinned Accept. */
export function PreviewScreen({
  title,
  edited,
  acceptLabel = 'Accept',
  disabled,
  accept,
  onRedraw,
  onBack,
  onAccepted,
  children,
}: Props) {
  const [held, setHeld] = useState<{ resume: () => void } | null>(null);
  const saved = useRef(false);
  const { run, busy, failure } = useAcceptance(accept, () => {
    saved.current = true;
    onAccepted();
  });
  const askFirst = (resume: () => void) => () => {
    if (busy) return;
    if (edited) setHeld({ resume });
    else resume();
  };
  function discard() {
    setHeld(null);
    held?.resume();
  }

  return (
    <Screen
      title={title}
      leading="back"
      onLeave={askFirst(onBack)}
      scroll={false}
      footer={
        <>
          {failure ? <Notice kind="error" message={failure} /> : null}
          <View style={styles.buttons}>
            {onRedraw && (
              <Button
                pill
                variant="secondary"
                icon="retry"
                label="Redraw"
                onPress={askFirst(onRedraw)}
                style={styles.fill}
              />
            )}
            <Button
              pill
              icon="check"
              label={acceptLabel}
              busy={busy}
              disabled={disabled}
              onPress={run}
              style={styles.fill}
            />
          </View>
        </>
      }
    >
      {children}
      <LeaveGuard when={edited} unless={() => saved.current} />
      {held && <DiscardDialog onDiscard={discard} onKeep={() => setHeld(null)} />}
    </Screen>
  );
}

export const ReplaceSwitch = (props: { value: boolean; onValueChange: (value: boolean) => void }) => (
  <RowCard>
    <SettingsRow
      icon="delete"
      tone={props.value ? 'danger' : undefined}
      title="Replace what is there"
      subtitle="Deletes the decoy’s other wallets, transactions and people"
      {...props}
    />
  </RowCard>
);

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.sm }, fill: { flex: 1 } });
