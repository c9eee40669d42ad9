import { debtBalances } from '@/database/debts';
import type { Reader } from '@/database/reader';
import { readHome } from '@/features/home/home.repository';
import { balanceLine } from '@/features/reports/balance-line.repository';
import { walletStatements } from '@/features/reports/balances.repository';
import { breakdown, incomeAndSpending, type Sides } from '@/features/reports/flows.repository';
import { loansIn } from '@/features/reports/loans.repository';
import { customPeriod } from '@/features/reports/periods';
import { valuationOf } from '@/features/reports/selection';
import type { DayRange } from '@/ledger/calendar';
import { FLOWS } from '@/ledger/flows';
import { magnitude, type Money, toDecimal } from '@/ledger/money';
import { daySchema } from '@/ledger/records';

import { withLedgerVault } from '../support/install-ledger';
import { readLedgerFile } from '../support/ledger-file';

type Row = Record<string, Money>;

const rowOf = ({ income, expense }: Sides): Row => ({ income: income.value, expense: expense.value });

const tableOf = (groups: Map<string | null, Sides>): Record<string, Row> =>
  Object.fromEntries([...groups].map(([key, sides]) => [key ?? 'none', rowOf(sides)]));

async function figuresOf(reader: Reader, range: DayRange) {
  const { worth } = valuationOf(reader.catalog, { range });
  const { holdings, total } = await readHome(reader);
  const statements = await walletStatements(reader, { range });
  const byPerson = tableOf(await breakdown(reader, { range }, 'person'));
  for (const loan of await loansIn(reader, { range })) {
    const row = (byPerson[loan.debt.personId] ??= {});
    const side = loan.debt.direction === 'lent' ? 'owedToMe' : 'iOwe';
    row[side] = (row[side] ?? 0n) + worth(loan.closing, loan.debt.walletId, range.to);
  }
  return {
    balances: Object.fromEntries(holdings.map(({ wallet, balance }) => [wallet.id, balance])),
    total,
    notInTotal: statements.filter(({ converted }) => !converted).map(({ wallet }) => wallet.id),
    debts: Object.fromEntries(
      (await debtBalances(reader)).map(({ debt, remaining, status }) => [debt.id, { remaining, status }]),
    ),
    summary: rowOf(await incomeAndSpending(reader, { range })),
    byCategory: tableOf(await breakdown(reader, { range }, 'category')),
    byPerson,
    byWallet: Object.fromEntries(
      statements.map(({ wallet, own: { opening, opened, flows, ahead, closing } }) => [
        wallet.id,
        {
          opening,
          opened: opened.value,
          closing: closing - ahead.value,
          ...Object.fromEntries(FLOWS.map((flow) => [flow, magnitude(flows[flow].value)])),
          expense: -flows.expense.value,
        },
      ]),
    ),
    monthly: Object.fromEntries(
      (await balanceLine(reader, { range }, 'month')).map(({ bucket, value }) => [bucket, value]),
    ),
  };
}

/** Prints a period's figures, unrounded, as the report screens read them. */
export async function report(file: string, from: string, to: string): Promise<void> {
  const { range } = customPeriod({ from: daySchema.parse(from), to: daySchema.parse(to) });
  const figures = await withLedgerVault(readLedgerFile(file), ({ vault }) =>
    vault.read((reader) => figuresOf(reader, range)),
  );
  console.log(JSON.stringify(figures, (_, value) => (typeof value === 'bigint' ? toDecimal(value) : value)));
}
