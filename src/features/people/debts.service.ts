import { debtBalances, debtsWith } from '@/database/debts';
import { findTransactions, listPostings } from '@/database/postings';
import { wholeHistory } from '@/database/reader';
import type { Day } from '@/ledger/calendar';
import { removal } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { requireNotAhead } from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

import { type DebtInput, needsNewId, planDebt } from './debt-plan';
import { requireDebt, requireNamed } from './debt-rules';
import { payableDebts, type PaymentTarget } from './payment-split';
import { planPayment, planRepayment, type RepaymentInput } from './repayment-plan';

/** Adds a debt, or changes the given fields of the one with `id`. Returns its id, which a change may replace. */
export async function saveDebt(vault: OpenVault, change: Partial<DebtInput>, id?: string): Promise<string> {
  const { catalog } = vault.state.getState();
  const stored = catalog.debts.get(id ?? '');
  // A deleted debt stays deleted, also when another took its place.
  const final = stored && needsNewId(catalog, stored, change);
  let savedId = '';
  await vault.write(
    async (reader) => {
      const plan = planDebt(vault, reader, change, id ? await requireDebt(reader, id) : undefined);
      savedId = plan.id;
      return plan.drafts;
    },
    { undo: final ? undefined : 'Debt saved' },
  );
  return savedId;
}

/** Its transactions go with it, so its wallets stand as if it had never been. */
export const deleteDebt = (vault: OpenVault, id: string) =>
  vault.write(async (reader) => [
    removal({ record: 'debt', id }),
    ...(await listPostings(wholeHistory(reader), { debtIds: [id] })).map(({ transaction }) =>
      removal(transaction),
    ),
  ]);

/** Settles what remains on that day, and moves no wallet. */
export const forgiveDebt = (vault: OpenVault, id: string, date: Day) =>
  vault.write(
    async (reader) => {
      const { debt, remaining, lastDay } = await requireDebt(reader, id);
      if (remaining <= 0n) throw new Refusal('Nothing remains to be forgiven.');
      requireNotAhead(date, reader.today, 'date');
      if (lastDay && date < lastDay)
        throw new Refusal('Choose a date on or after the loan and its repayments.', 'date');
      return [{ ...debt, forgivenOn: date }];
    },
    { undo: 'Debt forgiven' },
  );

export const unforgiveDebt = (vault: OpenVault, id: string) =>
  vault.write(
    async (reader) => {
      const { debt } = await requireDebt(reader, id);
      requireNamed(reader.catalog, debt);
      return [{ ...debt, forgivenOn: null }];
    },
    { undo: 'Debt reopened' },
  );

/** Records a repayment, or changes the given fields of the one with `id`. */
export const saveRepayment = (
  vault: OpenVault,
  debtId: string,
  change: Partial<RepaymentInput>,
  id?: string,
) =>
  vault.write(
    async (reader) => {
      const history = await requireDebt(reader, debtId);
      if (id && !history.repayments.some(({ transaction }) => transaction.id === id))
        throw new Refusal('This repayment has been deleted.');
      return [planRepayment(reader, history, change, id ?? vault.newId())];
    },
    { undo: 'Repayment saved' },
  );

/** Spreads one payment over a person's open debts of that direction and currency, earliest due first. */
export const savePayment = (vault: OpenVault, target: PaymentTarget, input: RepaymentInput) =>
  vault.write(
    async (reader) => {
      const balances = await debtBalances(reader, debtsWith(reader.catalog, target.personId));
      return planPayment(reader, payableDebts(balances, target, input.date), input, vault.newId);
    },
    { undo: 'Payment saved' },
  );

export const deleteRepayment = (vault: OpenVault, id: string) =>
  vault.write(
    async (reader) => {
      const debtId = (await findTransactions(reader, [id]))[0]?.debtId;
      requireNamed(reader.catalog, reader.catalog.debts.get(debtId ?? ''));
      return [removal({ record: 'transaction', id })];
    },
    { undo: 'Repayment deleted' },
  );
