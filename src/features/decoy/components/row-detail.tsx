import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/constants/theme';
import { useNarrow } from '@/hooks/use-room';

/** For a `<ListRow>` with an icon: lines that go on under its text, and may wrap. */
export function RowDetail({ children }: { children: ReactNode }) {
  return <View style={[styles.detail, !useNarrow() && styles.pastIcon]}>{children}</View>;
}

const styles = StyleSheet.create({
  detail: { marginTop: -6, gap: 2 },
  pastIcon: { marginLeft: size.well + 12 },
});
