import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ConfirmDialog } from '@/components/sheet';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';

import type { Survey } from '../decoy.service';
import type { Plan } from '../plan';
import { useAcceptance } from '../use-decoy';
import { PlannedEntries } from './planned-entries';
import { PlannedWallets } from './planned-wallets';

type Props = {
  title: string;
  leading: 'back' | 'close';
  survey: Survey;
  drawn: Plan;
  onRedraw: () => void;
  onLeave: () => void;
  onAccepted: () => void;
};

/** A drawn plan, to read, edit, redraw or accept. */
export function PlanPreview({ title, leading, survey, drawn, onRedraw, onLeave, onAccepted }: Props) {
  const [edits, setEdits] = useState<{ of: Plan; plan: Plan } | null>(null);
  const [held, setHeld] = useState<{ resume: () => void } | null>(null);
  const acceptance = useAcceptance(survey, onAccepted);
  const redrawing = useAction(onRedraw);

  const plan = edits?.of === drawn ? edits.plan : drawn;
  const edit = (changed: Plan) => setEdits({ of: drawn, plan: changed });
  const askFirst = (resume: () => void) => () => (plan === drawn ? resume() : setHeld({ resume }));
  const failure = acceptance.failure ?? redrawing.failure;

  return (
    <Screen
      title={title}
      leading={leading}
      onLeave={askFirst(onLeave)}
      eye
      lock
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
              style={styles.button}
            />
            <Button
              pill
              icon="check"
              label="Accept"
              busy={acceptance.busy}
              disabled={plan.entries.length === 0}
              onPress={() => void acceptance.run(plan)}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      <PlannedWallets plan={plan} onEdit={edit} />
      <PlannedEntries plan={plan} categories={survey.catalog.categories} onEdit={edit} />
      {held && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you edited in this preview has not been saved."
          actions={[
            {
              label: 'Discard',
              variant: 'danger',
              onPress: () => {
                setHeld(null);
                held.resume();
              },
            },
          ]}
          cancelLabel="Keep editing"
          onCancel={() => setHeld(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
