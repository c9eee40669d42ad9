import { debtBalances } from '@/database/debts';
import { listPostings } from '@/database/postings';
import { wholeHistory } from '@/database/reader';
import { readHome } from '@/features/home/home.repository';
import { combined } from '@/features/reports/balances.repository';
import { rangeOf } from '@/features/reports/periods';
import { balanceLines } from '@/features/reports/statement-lines';
import { readOverview, readPeople, readTimeline, readWallets } from '@/features/reports/views.repository';
import { LAST_DAY } from '@/ledger/calendar';
import { FLOWS } from '@/ledger/flows';
import { sum, toDecimal } from '@/ledger/money';

const total = (items, field) => toDecimal(sum(items.map((item) => item[field])));

function expectLinesToAddUp(catalog, statement, holdings) {
  const lines = balanceLines(catalog, statement, holdings);
  expect(total(lines.slice(0, -1), 'value')).toBe(toDecimal(lines.at(-1).value));
}

async function expectPeriodToAddUp(reader, kind) {
  const { catalog, today } = reader;
  const scope = {
    range: rangeOf({ kind, steps: 0 }, await readTimeline(reader)),
    previous: null,
    filters: {},
  };
  const home = await readHome(reader);
  const { statement, holdings, now } = await readOverview(reader, scope);
  const { statements } = await readWallets(reader, scope);
  expect([statement.closing, combined(statements).closing].map(toDecimal)).toEqual(
    [home.total, home.total].map(toDecimal),
  );
  expect([now.income.value, -now.expense.value].map(toDecimal)).toEqual(
    [statement.flows.income.value, statement.flows.expense.value].map(toDecimal),
  );
  expectLinesToAddUp(catalog, statement, holdings);

  for (const { wallet, own } of statements) {
    const walletIds = [wallet.id];
    const rows = await listPostings(reader, { walletIds, range: { ...holdings.range, to: LAST_DAY } });
    const lineOf = ({ flow, transaction }) => (transaction.date > today ? 'ahead' : flow);
    const listed = (line) =>
      total(
        rows.filter((row) => lineOf(row) === line),
        'amount',
      );
    const lines = [...FLOWS, 'ahead'];
    expect(lines.map((line) => toDecimal((own.flows[line] ?? own.ahead).value))).toEqual(lines.map(listed));
    expect(toDecimal(own.closing)).toBe(
      toDecimal(home.holdings.find((held) => held.wallet === wallet).balance),
    );
    expectLinesToAddUp(catalog, own, { ...holdings, walletIds, currency: wallet.currency });
  }

  const { loans } = await readPeople(reader, scope);
  for (const { debt, remaining } of await debtBalances(reader)) {
    if (!catalog.wallets.has(debt.walletId)) continue;
    expect(
      total(
        loans.filter((loan) => loan.debt === debt),
        'closing',
      ),
    ).toBe(toDecimal(remaining));
  }
}

/**
 * Home's total is the closing balance in Reports, every statement's lines add up and equal their transactions,
 * and each loan closes on what People says remains.
 */
export const expectBooksToAddUp = (vault) =>
  vault.read(async (reader) => {
    await expectPeriodToAddUp(reader, 'last30');
    await expectPeriodToAddUp(wholeHistory(reader), 'allTime');
  });
