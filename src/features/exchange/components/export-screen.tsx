import { bytesToHex } from '@noble/hashes/utils.js';
import { useEffect, useState } from 'react';

import { Explainer } from '@/components/feedback/explainer';
import { Notice } from '@/components/feedback/notice';
import { Screen } from '@/components/layout/screen';
import { Step } from '@/components/layout/step';
import { GuardedPad } from '@/features/lock/components/guarded-pad';
import { useGate } from '@/hooks/use-gate';
import { useLongJob } from '@/hooks/use-long-job';
import { useVault } from '@/hooks/use-vault';
import type { OutgoingFile } from '@/platform/files/file.types';
import { outgoingFile } from '@/platform/files/sharing';

import { writeExport } from '../export.service';
import { JobFooter } from './job-footer';

export function ExportScreen() {
  const gate = useGate();
  const vault = useVault();
  const [asking, setAsking] = useState(false);
  const [made, setMade] = useState<string | null>(null);
  // The app that was chosen may still read a file after the share sheet closes, so it goes with this screen.
  const [files] = useState(() => new Set<OutgoingFile>());
  useEffect(
    () => () => {
      // A lock has its own sweep, which spares a file that is still being shared.
      if (!vault.signal.aborted) files.forEach((file) => file.discard());
    },
    [files, vault],
  );

  const job = useLongJob(async (report) => {
    setMade(null);
    const name = `table-${bytesToHex(vault.device.crypto.random(3))}.csv`;
    const file = outgoingFile(name);
    files.add(file);
    await writeExport(vault, file, report);
    await file.share();
    setMade(name);
  });

  async function check(code: string) {
    if (!(await gate.confirmCode(vault, code))) return false;
    setAsking(false);
    void job.run();
    return true;
  }

  if (asking)
    return (
      <Step title="Export" intro="Enter your code again." onBack={() => setAsking(false)}>
        <GuardedPad check={check} />
      </Step>
    );

  return (
    <Screen
      title="Export"
      leading="back"
      footer={
        <JobFooter
          job={job}
          failureTitle="Nothing was exported"
          icon="export"
          label="Export as CSV"
          onPress={() => setAsking(true)}
        />
      }
    >
      <Explainer
        icon="table"
        title="Take everything with you"
        message="One CSV file holds your wallets, debts, rates and every transaction, however old. A spreadsheet opens it, and Import reads it back. Photos are left out."
      />
      {made && (
        <Notice
          kind="success"
          title="File made"
          message={`Check that ${made} is where you want it. This app keeps no copy.`}
        />
      )}
      <Notice
        kind="warning"
        title="This file is not encrypted"
        message="Anyone who finds it can read all of it. Delete it when you are done. To keep your records safe, make a backup instead."
      />
    </Screen>
  );
}
