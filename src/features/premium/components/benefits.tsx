import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { IconWell } from '@/components/icon';
import { Text } from '@/components/text';
import { space } from '@/constants/theme';

const BENEFITS = [
  { icon: 'wallet', title: 'Unlimited wallets', detail: 'Free stops at 8' },
  { icon: 'history', title: 'Full history', detail: 'Free shows the last 30 days' },
  { icon: 'receipt', title: 'Receipt photos', detail: 'Encrypted, not in your gallery' },
  { icon: 'devices', title: 'Multi-device sync', detail: 'Only your devices can read it' },
] as const;

export function Benefits() {
  return (
    <Card hero style={styles.card}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconWell name={icon} square />
          <View style={styles.texts}>
            <Text variant="bodyBold">{title}</Text>
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
