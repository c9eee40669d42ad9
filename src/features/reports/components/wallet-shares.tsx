import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { Amount } from '@/components/text/amount';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';

import { combined, type WalletStatement } from '../balances.repository';
import { balanceDetail } from '../details';
import { eveOf } from '../periods';
import { useOpenDetail } from '../use-details';
import type { Scope } from '../views.repository';
import { FigureButton } from './figure-button';
import { type RankedRow, RankedRows } from './ranked-rows';

/** Each wallet's part of the total at the end of the period, and then the wallets that have no rate. */
export function WalletShares({
  statements,
  scope,
}: {
  statements: readonly WalletStatement[];
  scope: Scope;
}) {
  const figures = useFigures();
  const { baseCurrency } = useCatalog();
  const open = useOpenDetail();
  const { range } = scope;
  const holdings = { range, walletIds: scope.filters.walletIds };
  const { opening, closing } = combined(statements);
  const unrated = statements.filter(({ converted }) => !converted);
  const rows = statements.flatMap(
    ({ wallet: { id, name, type, currency, archived }, own, converted }): RankedRow[] =>
      converted
        ? [
            {
              id,
              name,
              icon: WALLET_DISPLAY[type].icon,
              note: archived ? 'Archived' : WALLET_DISPLAY[type].label,
              value: converted.closing,
              own: currency === baseCurrency ? undefined : { value: own.closing, currency },
              opens: { kind: 'wallet', walletId: id, range },
            },
          ]
        : [],
  );

  const totals = (
    <>
      <FigureButton
        label="Closing total"
        value={closing}
        currency={baseCurrency}
        change={{ now: closing, before: opening }}
        opens={balanceDetail('Closing total', holdings, range.to)}
      />
      <FigureButton
        label="Opening total"
        variant="bodyBold"
        tone="soft"
        value={opening}
        currency={baseCurrency}
        opens={balanceDetail('Opening total', holdings, eveOf(range))}
      />
    </>
  );

  return (
    <View style={styles.stack}>
      {rows.length > 0 && <RankedRows rows={rows} donut={{ title: 'Share of the total', beside: totals }} />}
      {unrated.length > 0 && (
        <RowCard>
          {unrated.map(({ wallet: { id, name, type, currency }, own }) => (
            <ListRow
              key={id}
              icon={WALLET_DISPLAY[type].icon}
              tone="warning"
              title={name}
              subtitle="Not in total"
              label={figures.spoken(`${name}, ${figures.amount(own.closing, currency)}, not in total`)}
              trailing={<Amount value={own.closing} currency={currency} />}
              onPress={() => open({ kind: 'wallet', walletId: id, range })}
            />
          ))}
        </RowCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
