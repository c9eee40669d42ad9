import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { StatusPill } from '@/components/feedback/notice';
import { Icon } from '@/components/icons/icon';
import { Text } from '@/components/text/text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const CHOICES = [
  {
    keepWords: true,
    icon: 'code',
    title: 'My unlock code',
    detail:
      'The 24 words stay in the vault, where you can read them again. So can anyone who saw you type your code.',
  },
  {
    keepWords: false,
    icon: 'key',
    title: 'My Recovery Code',
    detail:
      'The words are erased from this device, so someone who saw your code can neither read them nor change a code. If you lose them, your codes can never be changed.',
  },
] as const;

export const WHY_THE_WORDS =
  'In the decoy, Codes and recovery always asks for the words, so only this makes your two vaults look alike.';

type GuardChoiceProps = {
  hasDecoy: boolean;
  keepWords: boolean | null;
  onChange: (keepWords: boolean) => void;
};

/** What the Codes page asks for. */
export function GuardChoice({ hasDecoy, keepWords, onChange }: GuardChoiceProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Codes and recovery asks for" style={styles.choices}>
      {CHOICES.map(({ icon, title, detail, ...choice }) => {
        const chosen = choice.keepWords === keepWords;
        const recommended = hasDecoy && !choice.keepWords;
        return (
          <Touchable
            key={title}
            role="radio"
            aria-checked={chosen}
            label={`${title}. ${recommended ? `Recommended. ${WHY_THE_WORDS} ` : ''}${detail}`}
            onPress={() => onChange(choice.keepWords)}
            style={[
              styles.choice,
              { backgroundColor: palette.card, borderColor: chosen ? palette.accent : palette.line },
            ]}
          >
            <View style={styles.heading}>
              <Icon name={icon} tone="accent" />
              <Text variant="bodyBold" style={styles.title}>
                {title}
              </Text>
              <View
                style={[
                  styles.ring,
                  { borderColor: chosen ? palette.accent : palette.faint },
                  chosen && styles.filled,
                ]}
              />
            </View>
            {recommended && (
              <View style={styles.advice}>
                <StatusPill label="Recommended" tone="in" icon="check" />
                <Text variant="caption">{WHY_THE_WORDS}</Text>
              </View>
            )}
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  advice: { alignItems: 'flex-start', gap: space.sm },
  ring: { width: 22, height: 22, borderRadius: radius.round, borderWidth: 2 },
  filled: { borderWidth: 7 },
});
