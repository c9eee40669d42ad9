import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useCramped } from '@/hooks/use-room';

import { IconWell } from '../icons/icon';
import { Text } from '../text/text';

/** One thing that the app or Premium offers. */
export function SellingPoint({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  const cramped = useCramped();
  return (
    <View accessible style={styles.row}>
      {!cramped && <IconWell name={icon} square />}
      <View style={styles.texts}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" tone="soft">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
