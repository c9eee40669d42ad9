import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { SellingPoint } from '@/components/feedback/selling-point';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import type { Source } from '@/features/codes/components/source-step';

const POINTS = [
  {
    icon: 'wallet',
    title: 'Everything in one total',
    detail: 'Cash, gift cards, crypto, gold and loans between friends, entered by hand.',
  },
  {
    icon: 'shield',
    title: 'Sealed on this device',
    detail: 'Encrypted behind a code. No account, bank link, ads or tracking.',
  },
  {
    icon: 'decoy',
    title: 'Something else to show',
    detail: 'An optional second code opens a decoy with finances of its own.',
  },
] as const;

type WelcomeProps = { notice?: ReactNode; onStart: () => void; onRestore: (source: Source) => void };

export function Welcome({ notice, onStart, onRestore }: WelcomeProps) {
  return (
    <Screen>
      {notice}
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            Alcove
          </Text>
          <Text tone="soft">A private record of the money you keep outside the bank.</Text>
        </View>
        {POINTS.map((point) => (
          <SellingPoint key={point.title} {...point} />
        ))}
      </View>
      <View style={styles.actions}>
        <Button label="Create a vault" onPress={onStart} />
        <Button variant="secondary" label="Restore from a backup" onPress={() => onRestore('backup')} />
        <Button variant="quiet" label="Join a synced vault" onPress={() => onRestore('sync')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingTop: space.lg,
  },
  heading: { gap: space.sm, marginBottom: space.md },
  actions: { gap: space.sm },
});
