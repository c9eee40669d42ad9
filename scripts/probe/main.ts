import { amounts } from './amounts';
import { backup } from './backup';
import { decoy } from './decoy';
import { importFile } from './import';
import { receipts } from './receipts';
import { report } from './report';

/** Each verb is a thin script over the app's own services, for checking them from outside. */
const VERBS: Record<string, { usage: string; run: (...input: string[]) => unknown }> = {
  amounts: { usage: 'FILE', run: amounts },
  backup: { usage: 'LEDGER OUT', run: backup },
  decoy: { usage: 'CURRENCY TOTAL SEED', run: decoy },
  import: { usage: 'FILE ANSWERS', run: importFile },
  receipts: { usage: 'FILE', run: receipts },
  report: { usage: 'LEDGER FROM TO', run: report },
};

async function main([name = '', ...input]: string[]) {
  const verb = VERBS[name];
  if (verb && input.length === verb.usage.split(' ').length) return verb.run(...input);
  for (const [known, { usage }] of Object.entries(VERBS))
    console.error(`npm run -s probe -- ${known} ${usage}`);
  process.exitCode = 2;
}

void main(process.argv.slice(2));
