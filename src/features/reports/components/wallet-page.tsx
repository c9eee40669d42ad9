import { Section } from '@/components/cards/card';
import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { ShareTextButton } from '@/components/overlays/share-text-sheet';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { WalletGone } from '@/features/wallets/components/wallet-gone';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';

import { walletStatements } from '../balances.repository';
import type { WalletDetail } from '../details';
import { periodText } from '../periods';
import { readLine } from '../views.repository';
import { walletStatementText } from '../wallet-statement-text';
import { BalanceChart } from './balance-chart';
import { BalanceStatement } from './balance-statement';

/** One wallet's balance line and statement, in its own currency and then in the base currency. */
export function WalletPage({ walletId, range }: WalletDetail) {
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
    <Screen title={wallet.name} leading="back">
      <Loaded query={query}>
        {({ line, statement }) =>
          statement && (
            <>
              <BalanceChart points={line} holdings={inOwn} ahead={statement.own.ahead} />
              <Section title="Statement" caption={periodText(range)}>
                <BalanceStatement statement={statement.own} holdings={inOwn} />
                <ShareTextButton
                  title="Share statement"
                  compose={(reader, figures) => walletStatementText(reader, figures, { walletId, range })}
                />
              </Section>
              {!statement.converted && <NotInTotal wallets={[wallet]} />}
              {statement.converted && wallet.currency !== baseCurrency && (
                <Section
                  title={`In ${codeText(baseCurrency)}`}
                  caption="Each transaction at its month’s rate"
                >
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
