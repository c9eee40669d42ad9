import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Posting } from '@/database/posting-rows';
import { categoryIcon } from '@/features/labels/category-icon';
import type { Catalog } from '@/ledger/catalog';
import { walletName } from '@/ledger/wallet-rules';

type Display = { title: string; icon: IconName; tone: Tone };

function loanTitle(catalog: Catalog, { flow, transaction }: Posting): string {
  const debt = catalog.debts.get(transaction.debtId ?? '');
  if (!debt) return 'Loan';
  const person = catalog.people.get(debt.personId)?.name ?? 'a deleted person';
  const verbs =
    debt.direction === 'lent'
      ? { debtOut: 'Lent to', debtIn: 'Repaid by' }
      : { debtIn: 'Borrowed from', debtOut: 'Repaid to' };
  return `${flow === 'debtIn' ? verbs.debtIn : verbs.debtOut} ${person}`;
}

/** Nothing here depends on an amount: a set balance looks the same whichever way it went. */
export function displayOf(catalog: Catalog, posting: Posting): Display {
  const { flow, transaction } = posting;
  switch (flow) {
    case 'income':
    case 'expense': {
      const category = catalog.categories.get(transaction.categoryId ?? '');
      const tone = transaction.direction === 'in' ? 'in' : 'out';
      const name = category?.name ?? 'Uncategorised';
      const refund = flow === 'expense' && tone === 'in';
      return {
        title: refund ? `Refund: ${name}` : name,
        icon: category ? categoryIcon(category) : tone,
        tone,
      };
    }
    case 'transfersIn':
      return {
        title: `From ${walletName(catalog, transaction.walletId)}`,
        icon: 'transfer',
        tone: 'transfer',
      };
    case 'transfersOut':
      return {
        title: `To ${walletName(catalog, transaction.toWalletId)}`,
        icon: 'transfer',
        tone: 'transfer',
      };
    case 'debtIn':
    case 'debtOut':
      return { title: loanTitle(catalog, posting), icon: 'loan', tone: 'transfer' };
    case 'adjustedIn':
    case 'adjustedOut':
      return {
        title:
          transaction.origin === 'deletedWallet'
            ? `${flow === 'adjustedIn' ? 'From' : 'To'} a deleted wallet`
            : 'Adjustment',
        icon: 'adjust',
        tone: 'soft',
      };
  }
}
