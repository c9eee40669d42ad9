import { Redirect, router } from 'expo-router';

import { Section } from '@/components/cards/card';
import { Button } from '@/components/controls/button';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { WalletGone } from '@/features/wallets/components/wallet-gone';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';

import { combined, walletStatements } from '../balances.repository';
import type { Detail } from '../details';
import { loansIn } from '../loans.repository';
import { periodText } from '../periods';
import { useDetail } from '../use-details';
import { readLine } from '../views.repository';
import { BalanceChart } from './balance-chart';
import { BalanceStatement } from './balance-statement';
import { FigurePage } from './figure-page';
import { LoanStatements } from './loan-statements';
import { StatementCard } from './statement-card';

type PageProps<Kind> = Extract<Detail, { kind: Kind }>;

function WalletPage({ walletId, range }: PageProps<'wallet'>) {
  const { wallets, baseCurrency } = useCatalog();
  const wallet = wallets.get(walletId);
  const inBase = { range, walletIds: [walletId] };
  const inOwn = { ...inBase, currency: wallet?.currency };
  const query = useLedgerQuery(['report', 'one-wallet', inOwn], async (reader) => ({
    line: await readLine(reader, inOwn),
    statement: (await walletStatements(reader, inBase))[0],
  }));
  if (!wallet) return <WalletGone />;
  return (
    <Screen title={wallet.name} leading="back" eye lock>
      <Loaded query={query}>
        {({ line, statement }) =>
          statement && (
            <>
              <BalanceChart points={line} holdings={inOwn} />
              <Section title="Statement" caption={periodText(range)}>
                <BalanceStatement statement={statement.own} holdings={inOwn} />
              </Section>
              {!statement.converted && <NotInTotal wallets={[wallet]} />}
              {statement.converted && wallet.currency !== baseCurrency && (
                <Section title={`In ${baseCurrency}`} caption="Each transaction at its month’s rate">
                  <BalanceStatement statement={statement.converted} holdings={inBase} />
                </Section>
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function RatesPage({ holdings }: PageProps<'rates'>) {
  const { baseCurrency } = useCatalog();
  const { range } = holdings;
  const query = useLedgerQuery(['report', 'rates', holdings], (reader) => walletStatements(reader, holdings));
  return (
    <Screen title="Rate changes" leading="back" eye lock>
      <Section
        title={periodText(range)}
        caption="What your rates alone added or took away. No transaction is behind it, and it is neither income nor spending."
      >
        <Loaded query={query}>
          {(statements) => (
            <StatementCard
              title="Rate changes by wallet"
              currency={baseCurrency}
              lines={[
                ...statements.flatMap(({ wallet: { id, name, currency }, converted }) =>
                  converted && currency !== baseCurrency
                    ? {
                        label: name,
                        value: converted.rates,
                        opens: { kind: 'wallet', walletId: id, range } as const,
                      }
                    : [],
                ),
                { label: 'All wallets', value: combined(statements).rates, result: true, tone: 'bySign' },
              ]}
            />
          )}
        </Loaded>
      </Section>
      <Button variant="secondary" icon="rate" label="Edit rates" onPress={() => router.navigate('/rates')} />
    </Screen>
  );
}

function LoansPage({ title, selection }: PageProps<'loans'>) {
  const query = useLedgerQuery(['report', 'loans', selection], async (reader) =>
    (await loansIn(reader, selection)).filter(({ currency }) => currency === selection.currency),
  );
  return (
    <Screen title={title} leading="back" eye lock>
      <Section title={`Loans in ${selection.currency}`} caption={periodText(selection.range)}>
        <Loaded query={query}>
          {(loans) =>
            loans.length > 0 ? (
              <LoanStatements loans={loans} selection={selection} />
            ) : (
              <EmptyState icon="loan" title="No loans in this period" />
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}

/** Whatever a figure of a report opens. */
export function DetailScreen({ id }: { id: string }) {
  const detail = useDetail(id);
  if (!detail) return <Redirect href="/reports" />;
  switch (detail.kind) {
    case 'wallet':
      return <WalletPage {...detail} />;
    case 'rates':
      return <RatesPage {...detail} />;
    case 'loans':
      return <LoansPage {...detail} />;
    default:
      return <FigurePage detail={detail} />;
  }
}
