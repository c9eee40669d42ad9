import { router } from 'expo-router';

import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import type { Posting } from '@/database/posting-rows';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';
import { monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { convert } from '@/ledger/money';
import { walletName } from '@/ledger/wallet-rules';

import { displayOf } from '../posting-display';

/** `amongWallets` adds the wallet's name and, for another currency, the worth at that month's rate. */
export function PostingRow({ posting, amongWallets }: { posting: Posting; amongWallets: boolean }) {
  const catalog = useCatalog();
  const figures = useFigures();
  const { walletId, amount, transaction } = posting;
  const { id, debtId, personId, note, date } = transaction;
  const { title, icon, tone } = displayOf(catalog, posting);
  const currency = catalog.wallets.get(walletId)?.currency ?? '';
  const shape = { signed: true, bare: !currency };
  const rate =
    amongWallets && currency !== catalog.baseCurrency ? rateIn(catalog, currency, monthOf(date)) : null;
  const details = [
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
      onPress={() =>
        router.navigate(
          catalog.debts.has(debtId ?? '')
            ? `/debts/${debtId}`
            : { pathname: '/transaction-form', params: { id } },
        )
      }
    />
  );
}
