import { StyleSheet, View } from 'react-native';

import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useFigures } from '@/hooks/use-figures';

import { combined, statedIn, type WalletStatement } from '../balances.repository';
import { balanceDetail, closingDetail } from '../details';
import { eveOf } from '../periods';
import { useOpenDetail } from '../use-details';
import type { Coverage } from '../views.repository';
import { FigureButton } from './figure-button';
import { type RankedRow, RankedRows } from './ranked-rows';

type WalletSharesProps = Coverage & { statements: readonly WalletStatement[] };

/** Each wallet's part of the total at the end of the period, and then the wallets that are not in that total. */
export function WalletShares({ statements, holdings, earlier, currency }: WalletSharesProps) {
  const figures = useFigures();
  const open = useOpenDetail();
  const { range } = holdings;
  const all = combined(statements, holdings.currency);
  const others = statements.filter(({ wallet, converted }) => !converted && wallet.currency !== currency);
  const ownBalances = new Map(
    statements.map(({ wallet, own }) => [wallet, { value: own.closing, currency: wallet.currency }]),
  );
  const rows = statedIn(statements, holdings.currency).map(({ wallet, statement }): RankedRow => ({
    id: wallet.id,
    name: wallet.name,
    icon: WALLET_DISPLAY[wallet.type].icon,
    note: wallet.archived ? 'Archived' : WALLET_DISPLAY[wallet.type].label,
    value: statement.closing,
    own: wallet.currency === currency ? undefined : ownBalances.get(wallet),
    opens: { kind: 'wallet', id: wallet.id, range },
  }));

  const totals = (
    <>
      <FigureButton
        label="Closing total"
        value={all.closing}
        currency={currency}
        change={earlier && { now: all.closing, before: all.opening }}
        opens={closingDetail('Closing total', holdings, all)}
      />
      <FigureButton
        label="Opening total"
        variant="bodyBold"
        tone="soft"
        value={all.opening}
        currency={currency}
        opens={balanceDetail('Opening total', holdings, eveOf(range))}
      />
    </>
  );

  return (
    <View style={styles.stack}>
      <RankedRows rows={rows} currency={currency} whole="total" title="Share of the total" beside={totals} />
      {others.length > 0 && (
        <GrowingCard>
          {others.map(({ wallet, own }) => (
            <ListRow
              key={wallet.id}
              icon={WALLET_DISPLAY[wallet.type].icon}
              tone="warning"
              title={wallet.name}
              subtitle="Not in total"
              label={figures.spoken(
                `${wallet.name}, ${figures.amount(own.closing, wallet.currency)}, not in total`,
              )}
              trailing={<Amount value={own.closing} currency={wallet.currency} />}
              onPress={() => open({ kind: 'wallet', id: wallet.id, range })}
            />
          ))}
        </GrowingCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
