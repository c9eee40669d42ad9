import { useMemo, useState } from 'react';

import { Section } from '@/components/cards/card';
import { Segment } from '@/components/controls/segment';
import { Notice } from '@/components/feedback/notice';
import { countText } from '@/features/reports/wording';
import { useGate } from '@/hooks/use-gate';
import { useVault } from '@/hooks/use-vault';

import { planCopy } from '../../copy/copy-plan';
import { acceptCopy } from '../../copy/copy.service';
import { rowsOf, summaryOf } from '../../copy/preview';
import type { Candidate } from '../../copy/selection';
import { PreviewList } from '../preview-list';
import { type FlowProps, PreviewScreen } from '../preview-screen';
import { ChoiceRows } from './choice-rows';
import { CopyBalances } from './copy-balances';
import { CopyEntrySheet } from './copy-entry-sheet';
import { OwnWallets } from './own-wallets';
import type { Choosing } from './tick-sheets';

type Props = Omit<FlowProps, 'decoy'> &
  Omit<Choosing, 'plan'> & { title: string; edited: boolean; onChangeWallets: () => void };

const LISTS = [
  { value: 'changes', label: 'Changes' },
  { value: 'copied', label: 'Copied' },
  { value: 'leftOut', label: 'Left out' },
] as const;

/** All that a copy would put in the decoy, whatever the tier, and the choices that shape it. */
export function CopyPreview({ source, choices, onChange, onChangeWallets, ...frame }: Props) {
  const [gate, vault] = [useGate(), useVault()];
  const isUpdate = source.decoy.recipe.method === 'copied';
  const [list, setList] = useState<(typeof LISTS)[number]['value']>(isUpdate ? 'changes' : 'copied');
  const [replace, setReplace] = useState(false);
  const [open, setOpen] = useState<Candidate | null>(null);
  // These go over every entry, so they must not share the compiler's cache with the list that is shown.
  const plan = useMemo(() => planCopy(source, choices, { replace }), [source, choices, replace]);
  const lists = useMemo(() => rowsOf(plan, source), [plan, source]);
  const rows = lists[list];
  const hasChanges = plan.written.length + plan.removed.length > 0;
  const hint =
    list === 'leftOut' ? 'The decoy will hold no trace of these.' : 'Tap one to change it or leave it out.';
  const choosing = { source, plan, choices, onChange };

  return (
    <PreviewScreen
      {...frame}
      acceptLabel={hasChanges ? 'Accept' : 'Done'}
      accept={() => acceptCopy(gate, vault, source, choices, { replace })}
    >
      <PreviewList
        rows={rows}
        openerOf={({ candidate }) => candidate && (() => setOpen(candidate))}
        header={
          <>
            {isUpdate && <Notice icon="copy" message={summaryOf(plan, lists.changes)} />}
            <CopyBalances source={source} plan={plan} onChangeWallets={onChangeWallets} />
            <OwnWallets source={source} plan={plan} replace={replace} onReplace={setReplace} />
            <ChoiceRows {...choosing} />
            <Section title={countText(rows.length)} caption={rows.length > 0 ? hint : undefined}>
              <Segment
                label="Transactions"
                options={LISTS.slice(isUpdate ? 0 : 1)}
                value={list}
                onChange={setList}
              />
            </Section>
          </>
        }
      />
      {open && <CopyEntrySheet {...choosing} candidate={open} onClose={() => setOpen(null)} />}
    </PreviewScreen>
  );
}
