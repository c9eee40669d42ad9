import { router } from 'expo-router';
import { useState } from 'react';

import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { DiscardDialog, LeaveGuard } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { Step } from '@/components/layout/step';
import { countText } from '@/features/reports/wording';
import { useLongJob } from '@/hooks/use-long-job';
import { useVault } from '@/hooks/use-vault';
import type { OnProgress } from '@/ledger/progress';
import { pickFile } from '@/platform/files/file-picker';

import { applyImport, openFile, type Preview, previewImport, type Settings } from '../import.service';
import { FILE_LIMIT_MB } from '../limits';
import type { Table } from '../mapping/tables';
import { changesNothing } from '../plan/plan-import';
import { ImportPreview } from './import-preview';
import { JobFooter } from './job-footer';
import { PastImports } from './past-imports';

const FAILED = 'Nothing was imported';
/** A shorter table is read again so soon that its progress would only flicker. */
const SLOW_ROWS = 1000;

export function ImportScreen() {
  const vault = useVault();
  const [tables, setTables] = useState<Table[]>([]);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [imported, setImported] = useState<number | null>(null);
  const [leaving, setLeaving] = useState(false);
  const job = useLongJob((report, _, step: (report: OnProgress) => Promise<void>) => step(report));

  function close() {
    job.cancel();
    setLeaving(false);
    setPreview(null);
    setTables([]);
  }

  async function choose(report: OnProgress) {
    const file = await pickFile();
    if (!file) return;
    setImported(null);
    const found = await openFile(vault, file, report).finally(file.release);
    setPreview(await previewImport(vault, { table: found[0], answers: {}, choices: {} }, report));
    setTables(found);
  }

  if (!preview)
    return (
      <Screen
        title="Import"
        leading="back"
        footer={
          <JobFooter
            job={job}
            failureTitle={FAILED}
            icon="file"
            label="Choose a file"
            onPress={() => job.run(choose)}
          />
        }
      >
        <Explainer
          icon="import"
          title="Bring your history in"
          message={`Choose a CSV or Excel (.xlsx) file of up to ${FILE_LIMIT_MB}\u00a0MB, from another money app or your own spreadsheet. It is read on this device, and nothing is saved until you have seen the result.`}
        />
        {imported !== null && (
          <Notice
            kind="success"
            title={`${countText(imported)} imported`}
            message="The file you chose is not encrypted. Delete it if no one else should read it."
            action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
          />
        )}
        <PastImports onUndone={() => setImported(null)} />
      </Screen>
    );

  const { plan, answers, choices } = preview;
  const answered = Object.keys({ ...answers, ...choices }).length > 0;
  const slow = tables.some(({ rows }) => rows.length > SLOW_ROWS);
  const revise = (change: Partial<Settings>) =>
    void job.run(async (report) =>
      setPreview(await previewImport(vault, { ...preview, ...change }, slow ? report : undefined, preview)),
    );
  const accept = async (report: OnProgress) => {
    setImported((await applyImport(vault, preview, report)).entries.length);
    close();
  };

  return (
    <Step
      title="Preview"
      onBack={answered ? () => setLeaving(true) : close}
      footer={
        <JobFooter
          job={job}
          failureTitle={FAILED}
          icon="check"
          label={plan?.entries.length ? `Import ${countText(plan.entries.length)}` : 'Import'}
          disabled={!plan || changesNothing(plan)}
          onPress={() => job.run(accept)}
        />
      }
    >
      <ImportPreview preview={preview} tables={tables} onChange={revise} />
      <LeaveGuard when={answered} />
      {leaving && <DiscardDialog onDiscard={close} onKeep={() => setLeaving(false)} />}
    </Step>
  );
}
