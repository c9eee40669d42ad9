import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/card';
import { SellingPoint } from '@/components/feedback/selling-point';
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
      {BENEFITS.map((point) => (
        <SellingPoint key={point.title} {...point} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
