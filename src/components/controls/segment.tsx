import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';

import { FittedText } from '../text/fitted-text';
import { Touchable } from './touchable';

type SegmentProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice of two to four, as radios on a raised track. */
export function Segment<Value extends string>({ label, options, value, onChange }: SegmentProps<Value>) {
  const { fill } = usePaint();
  const cramped = useCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, fill.raised]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              cramped ? styles.asWideAsLabel : styles.equal,
              selected && fill[option.tone ?? 'accent'],
            ]}
          >
            <FittedText
              variant={options.length > 3 ? 'captionBold' : 'bodyBold'}
              tone={selected ? 'onAccent' : 'soft'}
            >
              {option.label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  equal: { flex: 1 },
  asWideAsLabel: { flexGrow: 1, maxWidth: '100%' },
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, borderRadius: radius.card },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card - space.xs,
  },
});
