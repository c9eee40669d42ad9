import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/text/text';
import { radius, space } from '@/constants/theme';
import type { Wallet } from '@/ledger/records';

/** Names the wallets that a total leaves out for want of a rate, and leads to the rates. */
export function NotInTotal({ wallets }: { wallets: readonly Pick<Wallet, 'name'>[] }) {
  if (wallets.length === 0) return null;
  const sentence = `Not in total: ${wallets.map(({ name }) => name).join(', ')}.`;
  return (
    <Touchable label={`${sentence} Add a rate`} onPress={() => router.navigate('/rates')} style={styles.line}>
      <Text variant="caption" tone="soft" centered>
        {sentence}{' '}
        <Text variant="captionBold" tone="accent">
          Add&nbsp;a&nbsp;rate
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
