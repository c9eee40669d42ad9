import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/cards/card';
import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { ShareTextButton } from '@/components/overlays/share-text-sheet';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { WalletGone } from '@/features/wallets/components/wallet-gone';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog, useLedgerQuery, useToday } from '@/hooks/use-vault';
import type { DayRange } from '@/ledger/calendar';
import { codeText } from '@/ledger/currency';
import type { Wallet } from '@/ledger/records';

import { walletStatements } from '../balances.repository';
import { periodOf, untilToday } from '../periods';
import { usePeriod } from '../use-period';
import { readLine } from '../views.repository';
import { walletStatementText } from '../wallet-statement-text';
import { BalanceChart } from './balance-chart';
import { BalanceStatement } from './balance-statement';
import { PeriodPicker } from './period-picker';

function Statements({ wallet, range }: { wallet: Wallet; range: DayRange }) {
  const { baseCurrency } = useCatalog();
  const inBase = { range, walletIds: [wallet.id] };
  const query = useLedgerQuery(
    ['report', 'one-wallet', inBase, wallet.currency],
    async (reader) => {
      const holdings = { ...inBase, currency: wallet.currency };
      const [line, [statement]] = await Promise.all([
        readLine(reader, holdings),
        walletStatements(reader, holdings),
      ]);
      return { holdings, line, statement };
    },
    { keepPrevious: true },
  );
  return (
    <Loaded query={query}>
      {({ holdings, line, statement }) =>
        statement && (
          <>
            <View style={styles.stack}>
              <BalanceStatement statement={statement.own} holdings={holdings} />
              <ShareTextButton
                title="Share statement"
                compose={(reader, figures) =>
                  walletStatementText(reader, figures, { walletId: wallet.id, range })
                }
              />
            </View>
            <Section title="Balance">
              <BalanceChart points={line} holdings={holdings} ahead={statement.own.ahead} />
            </Section>
            {!statement.converted && <NotInTotal wallets={[wallet]} />}
            {statement.converted && wallet.currency !== baseCurrency && (
              <Section title={`In ${codeText(baseCurrency)}`} caption="Each transaction at its month’s rate">
                <BalanceStatement
                  statement={statement.converted}
                  holdings={{ ...holdings, currency: undefined }}
                />
              </Section>
            )}
          </>
        )
      }
    </Loaded>
  );
}

/** One wallet's statement and balance line, in its own currency and then in the base currency. */
export function WalletPage({ walletId, range: first }: { walletId: string; range?: DayRange }) {
  const wallet = useCatalog().wallets.get(walletId);
  const premium = usePremium();
  const today = useToday();
  const { period, choose, query, timeline, range } = usePeriod(first ? periodOf(first, today) : 'thisMonth');
  if (!wallet) return <WalletGone />;
  return (
    <Screen title={wallet.name} leading="back">
      {timeline && range ? (
        <>
          <View style={styles.controls}>
            <PeriodPicker period={period} timeline={timeline} onChoose={choose} />
          </View>
          <Statements key={String(premium)} wallet={wallet} range={untilToday(range, today)} />
        </>
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 }, controls: { marginBottom: -12 } });
