import { router } from 'expo-router';

import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import type { Posting } from '@/database/posting-rows';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useToday } from '@/hooks/use-vault';
import { monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { dayText } from '@/ledger/day-text';
import { convert } from '@/ledger/money';
import { currencyOf, walletName } from '@/ledger/wallet-rules';

import { displayOf } from '../posting-display';

/** Turns rows into tick boxes, by their transactions' ids. */
export type Ticks = { ids: ReadonlySet<string>; toggle: (id: string) => void };

type PostingRowProps = {
  posting: Posting;
  /** Adds the wallet's name and, for another currency, the worth at that month's rate. */
  amongWallets: boolean;
  /** For a row under no heading of its day. */
  dated?: boolean;
  ticks?: Ticks;
};

export function PostingRow({ posting, amongWallets, dated, ticks }: PostingRowProps) {
  const today = useToday();
  const catalog = useCatalog();
  const figures = useFigures();
  const { walletId, amount, transaction } = posting;
  const { id, debtId, debtAmount, personId, note, date } = transaction;
  const { title, icon, tone } = displayOf(catalog, posting);
  const currency = currencyOf(catalog, walletId) ?? '';
  const debtCurrency = currencyOf(catalog, catalog.debts.get(debtId ?? '')?.walletId ?? null);
  const shape = { signed: true, bare: !currency };
  const rate =
    amongWallets && currency !== catalog.baseCurrency ? rateIn(catalog, currency, monthOf(date)) : null;
  const details = [
    date > today && 'Dated ahead',
    dated && dayText(date, today),
    debtAmount && debtCurrency && `Counts as ${figures.amount(debtAmount, debtCurrency)}`,
    note && figures.note(note),
    !debtId && catalog.people.get(personId ?? '')?.name,
    amongWallets && walletName(catalog, walletId),
  ].filter(Boolean);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={details.join(' · ')}
      label={figures.spoken([title, figures.amount(amount, currency, shape), ...details].join(', '))}
      trailing={
        <>
          <Amount value={amount} currency={currency} tone={tone} {...shape} />
          {rate !== null && (
            <Amount
              variant="caption"
              tone="faint"
              value={convert(amount, rate)}
              currency={catalog.baseCurrency}
              signed
            />
          )}
        </>
      }
      ticked={ticks?.ids.has(id)}
      onPress={() =>
        ticks
          ? ticks.toggle(id)
          : router.navigate(
              catalog.debts.has(debtId ?? '')
                ? `/debts/${debtId}`
                : { pathname: '/transaction-form', params: { id } },
            )
      }
    />
  );
}
