import type { DebtHistory } from '@/database/debts';
import type { Reader } from '@/database/reader';
import { type Day, dayAt } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { codeText } from '@/ledger/currency';
import { toMoney } from '@/ledger/money';
import { type Debt, type Draft, removal } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import { currencyOf, requireNotAhead } from '@/ledger/wallet-rules';
import type { OpenVault } from '@/vault/open-vault';

import { askAgain, checkedAmount, currenciesDiffer, currencyOfChoice, DEBT_TRANSACTION } from './debt-rules';

export type DebtInput = Pick<Debt, 'personId' | 'direction' | 'walletId' | 'dueDate' | 'note'> & {
  amount: string;
  date: Day;
  /** Already counted in the balances: it moves no wallet, and takes only its currency from one. */
  earlier: boolean;
};

export const blankDebt = (today: Day): DebtInput => ({
  personId: '',
  direction: 'lent',
  walletId: '',
  dueDate: null,
  note: '',
  amount: '',
  date: today,
  earlier: false,
});

export const debtAsInput = ({ debt, opening }: DebtHistory): DebtInput => ({
  personId: debt.personId,
  direction: debt.direction,
  walletId: debt.walletId,
  dueDate: debt.dueDate,
  note: debt.note ?? '',
  amount: opening?.transaction.amount ?? debt.principal,
  date: debt.owedSince ?? opening?.transaction.date ?? dayAt(debt.createdAt),
  earlier: debt.owedSince !== null,
});

/** Such a change makes another debt, so that what other devices add to this one meanwhile keeps its meaning. */
export const needsNewId = (catalog: Catalog, debt: Debt, change: Partial<DebtInput>): boolean =>
  (change.direction ?? debt.direction) !== debt.direction ||
  change.earlier === (debt.owedSince === null) ||
  currenciesDiffer(currencyOf(catalog, change.walletId ?? null), currencyOf(catalog, debt.walletId));

function requireFitsHistory(before: DebtHistory, input: DebtInput, currency: string | undefined) {
  const { debt, repaid, repayments } = before;
  const redated = input.date !== debtAsInput(before).date;
  if (redated && debt.forgivenOn && input.date > debt.forgivenOn)
    throw new Refusal('Choose a date on or before the day it was forgiven.', 'date');
  const first = repayments.at(-1)?.transaction;
  if (!first) return;
  if (input.direction !== debt.direction)
    throw new Refusal('A debt with repayments cannot change direction.');
  if (currenciesDiffer(currency, before.currency))
    throw new Refusal(
      `It is being repaid in ${codeText(before.currency ?? '')}. Choose a wallet in that currency.`,
      'walletId',
    );
  // An overpaid debt can still be edited, as long as that does not make it worse.
  const principal = toMoney(input.amount);
  if (principal < repaid && principal < before.principal)
    throw new Refusal('That is less than has been repaid.', 'amount');
  if (redated && input.date > first.date)
    throw new Refusal('Choose a date on or before the first repayment.', 'date');
}

function checkedInput({ catalog, today }: Reader, change: Partial<DebtInput>, before?: DebtHistory) {
  const stored = before && debtAsInput(before);
  const input = { ...(stored ?? blankDebt(today)), ...change };
  if (!catalog.people.has(input.personId)) throw new Refusal('Choose a person.', 'personId');
  const currency = currencyOfChoice(catalog, input.walletId, stored?.walletId);
  if (currenciesDiffer(currency, before?.currency) && !change.amount) throw askAgain('amount', currency);
  checkedAmount(input.amount, currency, 'amount');
  requireNotAhead(input.date, today, 'date', stored?.date);
  if (before) requireFitsHistory(before, input, currency);
  if (input.dueDate && input.dueDate < input.date)
    throw new Refusal('The due date is before the date of the loan.', 'dueDate');
  return input;
}

/** A debt and the transaction that starts it. They are always written together, so that sync keeps them in step. */
export function planDebt(vault: OpenVault, reader: Reader, change: Partial<DebtInput>, before?: DebtHistory) {
  const { personId, direction, walletId, dueDate, amount, date, earlier, note } = checkedInput(
    reader,
    change,
    before,
  );
  const kept = before && !needsNewId(reader.catalog, before.debt, change) ? before : undefined;
  const currency = currencyOf(reader.catalog, walletId) ?? '';
  // Derived, so that the same change on two devices gives one debt.
  const newId = before
    ? vault.derivedId('debt', before.debt.id, direction, currency, String(earlier))
    : vault.newId();
  const debtId = kept?.debt.id ?? newId;
  const common = { personId, walletId, note: note?.trim() || null };
  const drafts: Draft[] = [
    {
      record: 'debt',
      createdAt: vault.device.clock.now(),
      ...before?.debt,
      ...common,
      id: debtId,
      direction,
      principal: amount,
      dueDate,
      owedSince: earlier ? date : null,
    },
  ];
  if (!earlier) {
    const id = kept?.opening?.transaction.id ?? (before ? vault.derivedId('opening', debtId) : vault.newId());
    const moves = direction === 'lent' ? 'out' : 'in';
    drafts.push({ ...DEBT_TRANSACTION, ...common, id, direction: moves, amount, date, debtId });
  }
  if (before && !kept) drafts.push(removal(before.debt));
  if (before?.opening && !kept) drafts.push(removal(before.opening.transaction));
  for (const { transaction } of before?.repayments ?? []) {
    if (!kept || transaction.personId !== personId) drafts.push({ ...transaction, personId, debtId });
  }
  return { id: debtId, drafts };
}
