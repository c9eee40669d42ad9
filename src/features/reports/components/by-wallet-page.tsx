import { router } from 'expo-router';

import { Section } from '@/components/cards/card';
import { Button } from '@/components/controls/button';
import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';
import { sum } from '@/ledger/money';

import { statedIn, type WalletStatement, walletStatements } from '../balances.repository';
import type { ByWalletDetail } from '../details';
import { periodText } from '../periods';
import type { StatementLine } from '../statement-lines';
import { StatementCard } from './statement-card';

const WORDING = {
  rates: {
    title: 'Rate changes',
    caption:
      'What your rates alone added or took away. No transaction is behind it, and it is neither income nor spending.',
  },
  opened: {
    title: 'Wallets opened',
    caption: 'The opening balance of each wallet that was first held in this period. It is not income.',
  },
};

function linesOf(
  statements: readonly WalletStatement[],
  { kind, holdings }: ByWalletDetail,
  currency: string,
): StatementLine[] {
  const lines = statedIn(statements, holdings.currency)
    .filter(({ wallet, statement }) =>
      kind === 'rates' ? wallet.currency !== currency : statement.opened.count > 0,
    )
    .map(({ wallet, statement }): StatementLine => ({
      label: wallet.name,
      value: kind === 'rates' ? statement.rates : statement.opened.value,
      opens: { kind: 'wallet', id: wallet.id, range: holdings.range },
    }));
  return [
    ...lines,
    { label: 'All wallets', value: sum(lines.map(({ value }) => value)), result: true, tone: 'bySign' },
  ];
}

/** A statement's line that has wallets behind it, rather than transactions. */
export function ByWalletPage(detail: ByWalletDetail) {
  const { kind, holdings } = detail;
  const { baseCurrency } = useCatalog();
  const currency = holdings.currency ?? baseCurrency;
  const { title, caption } = WORDING[kind];
  const query = useLedgerQuery(['report', 'statements', holdings], (reader) =>
    walletStatements(reader, holdings),
  );
  return (
    <Screen title={title} leading="back">
      <Section title={periodText(holdings.range)} caption={caption}>
        <Loaded query={query}>
          {(statements) => (
            <StatementCard
              title={`${title}, by wallet`}
              currency={currency}
              lines={linesOf(statements, detail, currency)}
            />
          )}
        </Loaded>
      </Section>
      {kind === 'rates' && (
        <Button
          variant="secondary"
          icon="rate"
          label="Edit rates"
          onPress={() => router.navigate('/rates')}
        />
      )}
    </Screen>
  );
}
