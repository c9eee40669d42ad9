import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import { listPostings } from '@/database/postings';
import { walletBalances } from '@/database/sums';
import { applyImport, openFile, previewImport } from '@/features/exchange/import.service';
import type { Answers } from '@/features/exchange/mapping/interview';
import { dayAt } from '@/ledger/calendar';
import { toDecimal } from '@/ledger/money';
import { Refusal } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';

import { withLedgerVault } from '../support/install-ledger';

/** Imports the file's longest table as the app proposes. */
export async function importPath(vault: OpenVault, path: string, answers: Answers) {
  const read = async () => readFileSync(path);
  const [table, ...others] = await openFile(vault, { name: basename(path), size: statSync(path).size, read });
  const preview = await previewImport(vault, { table, answers, choices: {} });
  const { file, problem, questions } = preview;
  const open = questions.filter(({ answer }) => !answer).map(({ id, text }) => `${text} (${id})`);
  if (!file) throw new Refusal(problem ?? open.join(' '));
  const { leftOut } = await applyImport(vault, preview);
  const otherTables = others.length > 0 ? others.map(({ name }) => name) : undefined;
  return { ...file.range, leftOut, otherTables };
}

async function outcomeOf(vault: OpenVault, path: string, answers: Answers) {
  const imported = await importPath(vault, path, answers);
  return vault.read(async (reader) => {
    const balances = await walletBalances(reader);
    const wallets = [...reader.catalog.wallets.values()].map(({ id, name, currency }) => ({
      name,
      currency,
      balance: toDecimal(balances.get(id) ?? 0n),
    }));
    return {
      wallets,
      transfers: (await listPostings(reader, { flows: ['transfersOut'] })).length,
      ...imported,
    };
  });
}

/** Prints what an empty Premium vault holds after the import, or why there was none. */
export async function importFile(path: string, answers: string): Promise<void> {
  const outcome = await withLedgerVault({ baseCurrency: 'USD', today: dayAt(Date.now()) }, ({ vault }) =>
    outcomeOf(vault, path, JSON.parse(answers) as Answers).catch((error: unknown) => {
      if (error instanceof Refusal) return { error: error.message };
      throw error;
    }),
  );
  console.log(JSON.stringify(outcome));
}
