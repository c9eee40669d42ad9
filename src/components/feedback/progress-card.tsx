import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { Progress } from '@/ledger/progress';

import { Card } from '../cards/card';
import { Text } from '../text/text';

/** What long work is doing, with a bar when its end is known. */
export function ProgressCard({ label, fraction }: Progress) {
  const { accent, raised } = usePalette();
  const percent = fraction === undefined ? undefined : Math.floor(fraction * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.line}>
        <Text variant="captionBold" style={styles.label}>
          {label}
        </Text>
        {percent === undefined ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          <Text variant="caption" tone="soft">{`${percent}%`}</Text>
        )}
      </View>
      {percent === undefined ? null : (
        <View style={[styles.bar, { backgroundColor: raised }]}>
          <View style={[styles.bar, { backgroundColor: accent, width: `${percent}%` }]} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  bar: { height: size.bar, borderRadius: radius.round },
});
