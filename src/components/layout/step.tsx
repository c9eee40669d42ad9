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
  return (
    <Screen key={screen.title} {...screen} leading="back" onLeave={onBack}>
      {intro ? (
        <Text tone="soft" centered>
          {intro}
        </Text>
      ) : null}
      {children}
    </Screen>
  );
}
