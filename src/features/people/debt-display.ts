import type { DebtBalance } from '@/database/debts';
import type { Day } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';

/** The words and colour of each side. The colour is that of the money when it is repaid. */
export const SIDES = {
  lent: {
    owing: 'Owes me',
    opening: 'Lent',
    repaidVia: 'Into wallet',
    moved: 'Amount received',
    tone: 'in',
  },
  borrowed: {
    owing: 'I owe',
    opening: 'Borrowed',
    repaidVia: 'From wallet',
    moved: 'Amount paid',
    tone: 'out',
  },
} as const;

const STATUS_DISPLAY = {
  open: { label: 'Open', tone: 'soft' },
  overdue: { label: 'Overdue', tone: 'warning' },
  settled: { label: 'Settled', tone: 'in' },
  forgiven: { label: 'Forgiven', tone: 'transfer' },
  overpaid: { label: 'Overpaid', tone: 'transfer' },
} as const;

export const statusDisplay = ({ debt, status, remaining }: DebtBalance) =>
  STATUS_DISPLAY[debt.forgivenOn ? 'forgiven' : remaining < 0n ? 'overpaid' : status];

/** Tells a debt from the person's others: "Lent 3 Mar". */
export const debtTitle = ({ debt, firstDay }: DebtBalance, today: Day): string =>
  [SIDES[debt.direction].opening, firstDay && dayText(firstDay, today)].filter(Boolean).join(' ');

/** When it is due, or when it was settled. */
export function timingOf({ debt, status, lastDay }: DebtBalance, today: Day): string | null {
  if (status === 'settled')
    return lastDay && `${debt.forgivenOn ? 'Forgiven' : 'Repaid'} ${dayText(lastDay, today)}`;
  return debt.dueDate && `Due ${debt.dueDate === today ? 'today' : dayText(debt.dueDate, today)}`;
}
