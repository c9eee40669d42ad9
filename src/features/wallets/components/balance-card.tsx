import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/card';
import { Button } from '@/components/controls/button';
import { StatusPill } from '@/components/feedback/notice';
import { Loaded } from '@/components/feedback/states';
import { IconWell } from '@/components/icons/icon';
import { Amount, NoteText } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { useCramped } from '@/hooks/use-room';
import { useCatalog, useToday } from '@/hooks/use-vault';
import { monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { convert, type Money, ZERO } from '@/ledger/money';
import type { Wallet } from '@/ledger/records';

import { WALLET_DISPLAY, walletCaption } from '../wallet-display';

type BalanceCardProps = { wallet: Wallet; query: UseQueryResult<Map<string, Money>> };

export function BalanceCard({ wallet, query }: BalanceCardProps) {
  const catalog = useCatalog();
  const rate = rateIn(catalog, wallet.currency, monthOf(useToday()));
  const balance = query.data?.get(wallet.id) ?? ZERO;
  const stacked = useCramped();
  const line = stacked ? styles.stack : styles.line;
  const { icon } = WALLET_DISPLAY[wallet.type];

  return (
    <Card hero role="group" aria-label="Balance">
      <View style={line}>
        {!stacked && <IconWell name={icon} size={36} />}
        <Text variant="captionBold" tone="soft" style={!stacked && styles.grow}>
          {walletCaption(catalog, wallet)}
        </Text>
        {wallet.archived && <StatusPill label="Archived" />}
        <Button
          variant="quiet"
          label="Statement"
          onPress={() => router.navigate(`/report/wallet/${wallet.id}`)}
          style={styles.link}
        />
      </View>
      <Loaded query={query} skeleton={<Text variant="hero"> </Text>}>
        {() => (
          <Amount
            variant="hero"
            value={balance}
            exact
            currency={wallet.currency}
            tone={balance < ZERO ? 'out' : 'strong'}
          />
        )}
      </Loaded>
      {wallet.currency !== catalog.baseCurrency && (
        <View style={line}>
          <View style={!stacked && styles.grow}>
            {rate === null ? (
              <Text tone="warning">Not in total</Text>
            ) : (
              query.data && (
                <Amount
                  variant="body"
                  tone="soft"
                  value={convert(balance, rate)}
                  currency={catalog.baseCurrency}
                />
              )
            )}
          </View>
          <Button
            variant="quiet"
            label={rate === null ? 'Add a rate' : 'Rates'}
            onPress={() => router.navigate('/rates')}
            style={styles.link}
          />
        </View>
      )}
      {wallet.unitNote ? (
        <NoteText variant="caption" tone="soft">
          {wallet.unitNote}
        </NoteText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { alignItems: 'flex-start', gap: 12 },
  grow: { flex: 1 },
  link: { marginVertical: -12, marginHorizontal: -space.sm },
});
