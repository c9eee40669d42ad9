import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/cards/card';
import { Notice } from '@/components/feedback/notice';
import { Veil } from '@/components/text/masked';
import { space } from '@/constants/theme';
import { countText } from '@/features/reports/wording';
import { useGate } from '@/hooks/use-gate';
import { usePreference, useVault } from '@/hooks/use-vault';

import { acceptInvention, type Invention, previewOf } from '../../invent.service';
import type { Plan } from '../../plan';
import { PreviewList } from '../preview-list';
import { type FlowProps, PreviewScreen } from '../preview-screen';
import { PlannedEntrySheet } from './planned-entry-sheet';
import { PlannedWallets } from './planned-wallets';

type Props = FlowProps & { title: string; drawn: Invention; onRedraw: () => void };

/** An invented history, to read, edit, redraw or accept. */
export function PlanPreview({ decoy, drawn, ...frame }: Props) {
  const [gate, vault] = [useGate(), useVault()];
  const hidden = usePreference('hideNumbers');
  const [edits, setEdits] = useState<{ of: Invention; plan: Plan } | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const plan = edits?.of === drawn ? edits.plan : drawn.plan;
  const edit = (changed: Plan) => setEdits({ of: drawn, plan: changed });
  const { catalog, transactions } = previewOf(plan, drawn.holdings);
  const open = plan.entries.find(({ id }) => id === openId);
  const isEmpty = transactions.length === 0;

  return (
    <PreviewScreen
      {...frame}
      edited={plan !== drawn.plan}
      acceptLabel={isEmpty && !hidden ? 'Done' : 'Accept'}
      disabled={hidden}
      accept={() => acceptInvention(gate, vault, decoy, { ...drawn, plan })}
    >
      {/* Which entries are drawn depends on the amounts, so masking their figures would not be enough. */}
      <Veil what="Preview" style={[styles.fill, hidden && styles.inset]}>
        <PreviewList
          rows={transactions.map((transaction) => ({ transaction, catalog }))}
          openerOf={({ transaction }) =>
            () =>
              setOpenId(transaction.id)
            }
          header={
            <>
              <PlannedWallets plan={plan} onEdit={edit} />
              {plan.lacksPay && (
                <Notice
                  kind="warning"
                  message="That total cannot hold your pay, so some pay days are left out. A larger total brings them back."
                />
              )}
              <Section
                title={countText(transactions.length)}
                caption={
                  isEmpty
                    ? 'No day is missing, or its wallets have no money left to spend.'
                    : 'Tap any that does not fit your life, to change it or remove all like it.'
                }
              >
                {null}
              </Section>
            </>
          }
        />
      </Veil>
      {open && (
        <PlannedEntrySheet
          plan={plan}
          entry={open}
          categories={catalog.categories}
          onEdit={edit}
          onClose={() => setOpenId(null)}
        />
      )}
    </PreviewScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inset: { margin: space.md } });
