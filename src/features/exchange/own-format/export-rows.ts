import { openingFlow } from '@/database/debts';
import type { Posting } from '@/database/posting-rows';
import { monthStart } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { toDecimal } from '@/ledger/money';

import { accountKey } from '../history/readers';
import type { ExportRow, RowType } from './columns';

/** Rows name their wallet, so a second one of the same name and currency is numbered. */
function distinctNames({ wallets }: Catalog): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    [...wallets.values()].map(({ id, name, currency }) => {
      let distinct = name;
      for (let count = 2; taken.has(accountKey(distinct, currency)); count++) distinct = `${name} (${count})`;
      taken.add(accountKey(distinct, currency));
      return [id, distinct];
    }),
  );
}

/** Turns a vault's records into the export's rows. */
export function exportRows(catalog: Catalog) {
  const { wallets, categories, people, debts } = catalog;
  const names = distinctNames(catalog);
  const inWallet = (id: string) => ({
    Wallet: names.get(id),
    Currency: (wallets.get(id) ?? catalog.formerWallets.get(id))?.currency,
  });

  const listed: ExportRow[] = [
    { Type: 'Base currency', Currency: catalog.baseCurrency },
    ...[...wallets.values()].map((wallet): ExportRow => ({
      Type: wallet.archived ? 'Archived wallet' : 'Wallet',
      ...inWallet(wallet.id),
      Date: wallet.heldSince,
      Amount: wallet.openingBalance,
      Note: wallet.unitNote,
      Details: wallet.type,
      ID: wallet.id,
    })),
    ...[...categories.values()].map(({ kind, name, icon }): ExportRow => ({
      Type: kind === 'expense' ? 'Spending category' : 'Income category',
      Category: name,
      Details: icon,
    })),
    ...[...people.values()].map(({ name }): ExportRow => ({ Type: 'Person', Person: name })),
    ...[...debts.values()].map((debt): ExportRow => ({
      Type: debt.direction === 'lent' ? 'Owed to me' : 'I owe',
      ...inWallet(debt.walletId),
      Date: debt.owedSince,
      Person: people.get(debt.personId)?.name ?? 'Deleted person',
      Note: debt.note,
      'Debt amount': debt.principal,
      Due: debt.dueDate,
      Forgiven: debt.forgivenOn,
      ID: debt.id,
    })),
    ...catalog.rates.map(({ base, currency, month, rate }): ExportRow => ({
      Type: 'Rate',
      Date: monthStart(month),
      Currency: currency,
      'To amount': rate,
      'To currency': base,
    })),
  ];

  function typeOf({ walletId, flow, transaction }: Posting): RowType {
    const { direction, toWalletId, debtId, categoryId, adjustment } = transaction;
    const debt = debts.get(debtId ?? '');
    if (!wallets.has(walletId)) return 'Without a wallet';
    if (toWalletId && wallets.has(toWalletId) && wallets.has(transaction.walletId)) return 'Transfer';
    if (debt) return flow === openingFlow(debt) ? 'Loan' : 'Repayment';
    // Sync can leave a transfer without its other wallet, or a payment without its debt.
    if (adjustment || toWalletId || debtId) return 'Adjustment';
    if (direction === 'out') return 'Expense';
    return categories.get(categoryId ?? '')?.kind === 'expense' ? 'Refund' : 'Income';
  }

  /** None for the receiving side of a transfer. */
  function rowsOf(posting: Posting): ExportRow[] {
    const { transaction } = posting;
    const type = typeOf(posting);
    if (type === 'Transfer' && posting.flow === 'transfersIn') return [];
    const to = type === 'Transfer' ? inWallet(transaction.toWalletId ?? '') : undefined;
    return [
      {
        Type: type,
        ...inWallet(posting.walletId),
        Date: transaction.date,
        Amount: toDecimal(posting.amount),
        Category: categories.get(transaction.categoryId ?? '')?.name,
        Person: people.get(transaction.personId ?? '')?.name,
        Note: transaction.note,
        'To wallet': to?.Wallet,
        'To amount': to && (transaction.toAmount ?? transaction.amount),
        'To currency': to?.Currency,
        'Debt amount': transaction.debtAmount,
        Details: transaction.origin,
        'Debt ID': debts.get(transaction.debtId ?? '')?.id,
        ID: transaction.id,
      },
    ];
  }

  return { listed, rowsOf };
}
