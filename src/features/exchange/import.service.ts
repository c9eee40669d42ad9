import type { OnProgress } from '@/ledger/progress';
import { Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';
import { roomLeft } from '@/vault/records/incoming';

import { type Reading, readHistory } from './history/read-history';
import { fitted } from './history/readers';
import { importsIn } from './imports.repository';
import type { Answers } from './mapping/interview';
import { findTables, type Table } from './mapping/tables';
import { draftsOf } from './plan/drafts';
import { type Identified, identify, LOOKING } from './plan/identities';
import { basisOf, changesNothing, countAdded, type ImportPlan, planImport } from './plan/plan-import';
import type { WalletChoices } from './plan/wallet-plans';
import { type NamedFile, readSheets } from './sheets/read-sheets';

/** An import's record lists what it added besides entries, and must stay small enough to sync. */
const MOST_ADDED = 8000;
const TOO_MANY =
  'This would add thousands of wallets, categories or people. Check what each column is read as.';

const unwatched: OnProgress = () => {};

export async function openFile(vault: OpenVault, file: NamedFile, report = unwatched) {
  const room = await vault.read(({ books }) => roomLeft(books));
  return findTables(await readSheets(file, { room, report }));
}

/** All that the owner can say about an import. */
export type Settings = { table: Table; answers: Answers; choices: WalletChoices };

/** It has no `file` or `plan` until all that it needs is answered. */
export type Preview = Settings & Omit<Reading, 'history'> & { file?: Identified; plan?: ImportPlan };

async function readTable(vault: OpenVault, { table, answers }: Settings, report: OnProgress) {
  const { history, ...reading } = await readHistory(table, answers, vault.today(), report);
  if (!history) return { ...reading, file: undefined };
  const source = reading.layout?.name ?? 'A spreadsheet';
  const walletName = fitted(table.name.replace(/^sheet ?\d*$/i, ''), 'wallet').text || 'Imported';
  await identify(history, vault.derivedId, report);
  return { ...reading, file: { ...history, source, walletName, deriveId: vault.derivedId } };
}

/** Writes nothing. The table is read again only if the settings differ from `last` in more than their wallets. */
export async function previewImport(
  vault: OpenVault,
  settings: Settings,
  report = unwatched,
  last?: Preview,
): Promise<Preview> {
  const { table, answers, choices } = settings;
  const read =
    last?.table === table && last.answers === answers ? last : await readTable(vault, settings, report);
  const { file } = read;
  const plan = file && (await vault.read((reader) => planImport(reader, file, choices, report)));
  await report({ label: LOOKING });
  const outcome = plan && countAdded(plan) > MOST_ADDED ? { plan: undefined, problem: TOO_MANY } : { plan };
  return { ...read, table, answers, choices, ...outcome };
}

/** Writes all of a preview or nothing. It is planned again if sync has changed the books behind it. */
export async function applyImport(
  vault: OpenVault,
  { file, plan: shown, choices }: Preview,
  report = unwatched,
) {
  if (!file || !shown) throw new Refusal('Answer the questions first.');
  let plan = shown;
  const onProgress = (fraction: number) => report({ label: 'Saving', fraction });
  await vault.write(
    async (reader) => {
      if (plan.basis !== basisOf(reader)) plan = await planImport(reader, file, choices, report);
      if (changesNothing(plan)) return [];
      await onProgress(0);
      const importedAt = Math.max(
        vault.device.clock.now(),
        ...importsIn(reader).map(({ createdAt }) => createdAt + 1),
      );
      return draftsOf(reader, file, plan, { importedAt, newId: vault.newId });
    },
    { onProgress },
  );
  return plan;
}
