import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { useCramped } from '@/hooks/use-room';

import { Card } from '../cards/card';
import { IconWell } from '../icons/icon';
import { Text } from '../text/text';

type ExplainerProps = { icon: IconName; tone?: Tone; title: string; message: string; children?: ReactNode };

/** The card that opens a screen with one job: what it is for, or where it stands. */
export function Explainer({ icon, tone, title, message, children }: ExplainerProps) {
  const cramped = useCramped();
  return (
    <Card hero style={styles.card}>
      <View style={styles.line}>
        {!cramped && <IconWell name={icon} tone={tone} square />}
        <Text role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="soft">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
