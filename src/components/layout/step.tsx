import { use } from 'react';

import { useModalKeys } from '@/hooks/use-modal-keys';
import { VaultContext } from '@/hooks/use-vault';

import { Text } from '../text/text';
import { Screen, type ScreenProps } from './screen';

export type StepProps = { title: string; intro?: string; onBack: () => void };

/** One screen of a flow that keeps its secrets in memory, and so has no routes of its own. */
export function Step({
  intro,
  onBack,
  children,
  ...screen
}: StepProps & Pick<ScreenProps, 'footer' | 'children'>) {
  useModalKeys(onBack);
  return (
    <Screen {...screen} leading="back" lock={use(VaultContext) !== null} onLeave={onBack}>
      {intro ? (
        <Text tone="soft" centered>
          {intro}
        </Text>
      ) : null}
      {children}
    </Screen>
  );
}
