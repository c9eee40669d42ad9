import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { FittedText } from '@/components/text/fitted-text';
import { Text } from '@/components/text/text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';
import { listedWord } from '@/vault/keys/recovery-words';

type WordGridProps = { words: readonly string[]; current?: number; onPick?: (at: number) => void };

/** The 24 numbered words. They cannot be selected or copied, and a long one shrinks rather than breaks. */
export function WordGrid({ words, current, onPick }: WordGridProps) {
  const palette = usePalette();
  const flexBasis = useCramped() ? ('45%' as const) : ('30%' as const);
  return (
    <View style={styles.grid}>
      {words.map((word, at) => {
        const unknown = word !== '' && !listedWord(word);
        const label = `Word ${at + 1}, ${word || 'empty'}${unknown ? ', not on the list' : ''}`;
        const borderColor = unknown ? palette.danger : at === current ? palette.accent : palette.line;
        const style = [
          styles.cell,
          { flexBasis, backgroundColor: at === current ? palette.raised : palette.card, borderColor },
        ];
        const content = (
          <>
            <Text variant="label" tone="faint" style={styles.fixed}>
              {at + 1}
            </Text>
            <FittedText
              variant="bodyBold"
              tone={unknown ? 'danger' : 'strong'}
              style={[styles.fixed, styles.word]}
            >
              {word}
            </FittedText>
          </>
        );
        return onPick ? (
          <Touchable key={at} label={label} onPress={() => onPick(at)} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={at} accessible role="img" aria-label={label} style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  fixed: { userSelect: 'none' },
  word: { fontSize: 15, lineHeight: 20 },
});
