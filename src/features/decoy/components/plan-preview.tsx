import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { DiscardDialog } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { Veil } from '@/components/text/masked';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { usePreference } from '@/hooks/use-vault';

import type { Snapshot } from '../decoy.service';
import type { Plan } from '../plan';
import { useAcceptance } from '../use-decoy';
import { PlannedEntries } from './planned-entries';
import { PlannedWallets } from './planned-wallets';

type Props = {
  title: string;
  leading: 'back' | 'close';
  snapshot: Snapshot;
  drawn: Plan;
  onRedraw: () => void;
  onLeave: () => void;
  onAccepted: () => void;
};

/** A drawn plan, to read, edit, redraw or accept. */
export function PlanPreview({ title, leading, snapshot, drawn, onRedraw, onLeave, onAccepted }: Props) {
  const [edits, setEdits] = useState<{ of: Plan; plan: Plan } | null>(null);
  const [held, setHeld] = useState<{ resume: () => void } | null>(null);
  const navigation = useNavigation();
  const hidden = usePreference('hideNumbers');
  // The plan whose edits have been saved or given up, so that leaving it asks nothing more.
  const settled = useRef<Plan | null>(null);
  const acceptance = useAcceptance(snapshot, (accepted) => {
    settled.current = accepted;
    onAccepted();
  });
  const redrawing = useAction(onRedraw);

  const plan = edits?.of === drawn ? edits.plan : drawn;
  const edit = (changed: Plan) => setEdits({ of: drawn, plan: changed });
  const askFirst = (resume: () => void) => () =>
    plan === drawn || plan === settled.current ? resume() : setHeld({ resume });
  usePreventRemove(plan !== drawn, ({ data }) => askFirst(() => navigation.dispatch(data.action))());
  function discard(resume: () => void) {
    settled.current = plan;
    setHeld(null);
    resume();
  }
  const failure = acceptance.failure ?? redrawing.failure;

  return (
    <Screen
      title={title}
      leading={leading}
      onLeave={askFirst(onLeave)}
      eye
      lock
      scroll={false}
      footer={
        <>
          {failure ? <Notice kind="error" message={failure} /> : null}
          <View style={styles.buttons}>
            <Button
              pill
              variant="secondary"
              icon="retry"
              label="Redraw"
              disabled={acceptance.busy}
              onPress={askFirst(() => void redrawing.run())}
              style={styles.fill}
            />
            <Button
              pill
              icon="check"
              label="Accept"
              busy={acceptance.busy}
              disabled={hidden || plan.entries.length === 0}
              onPress={() => void acceptance.run(plan)}
              style={styles.fill}
            />
          </View>
        </>
      }
    >
      {/* Which entries are drawn depends on the amounts, so masking their figures would not be enough. */}
      <Veil what="Preview" style={[styles.fill, hidden && styles.inset]}>
        <PlannedEntries
          plan={plan}
          categories={snapshot.catalog.categories}
          onEdit={edit}
          header={<PlannedWallets plan={plan} onEdit={edit} />}
        />
      </Veil>
      {held && <DiscardDialog onDiscard={() => discard(held.resume)} onKeep={() => setHeld(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  inset: { margin: space.md },
});
