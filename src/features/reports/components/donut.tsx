import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FigureText } from '@/components/text/amount';
import { Veil } from '@/components/text/masked';
import { Text } from '@/components/text/text';
import { type Tone } from '@/constants/theme';
import { useFigures } from '@/hooks/use-figures';
import { usePalette } from '@/hooks/use-palette';
import { proportion, sum, ZERO } from '@/ledger/money';

import { WHOLE_SHARE } from '../shares';

const SIZE = 140;
const THICKNESS = 16;
const RADIUS = (SIZE - THICKNESS - 6) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const GAP = 2.5;

export const SLICE_TONES: Tone[] = ['slice1', 'slice2', 'slice3', 'slice4', 'slice5', 'slice6'];

type Slice = { name: string; share: bigint };

function Ring({ title, rows }: { title: string; rows: readonly Slice[] }) {
  const palette = usePalette();
  const figures = useFigures();
  const [touched, setTouched] = useState(0);
  const rest = { name: 'All others', share: sum(rows.slice(SLICE_TONES.length).map(({ share }) => share)) };
  const shown = [...rows.slice(0, SLICE_TONES.length), rest].filter(({ share }) => share > ZERO);
  const slices = shown.map((slice, at) => ({
    ...slice,
    start: proportion(sum(shown.slice(0, at).map(({ share }) => share)), WHOLE_SHARE),
    length: proportion(slice.share, WHOLE_SHARE),
  }));
  const chosen = slices[touched] ?? slices[0];
  const said = slices.map(({ name, share }) => `${name} ${figures.share(share, WHOLE_SHARE)}`);

  function follow({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const turn = (Math.atan2(locationX - SIZE / 2, SIZE / 2 - locationY) / (2 * Math.PI) + 1) % 1;
    setTouched(slices.findLastIndex(({ start }) => start <= turn));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title} chart. ${said.join(', ') || 'Nothing to share out'}.`}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE} style={styles.fromTheTop}>
          {!chosen && <Circle {...ring} stroke={palette.raised} strokeWidth={THICKNESS} />}
          {slices.map((slice, at) => (
            <Circle
              key={at}
              {...ring}
              stroke={palette[SLICE_TONES[at] ?? 'faint']}
              strokeWidth={slice === chosen ? THICKNESS + 6 : THICKNESS}
              strokeDasharray={[Math.max(0.5, slice.length * ROUND - (slices.length > 1 ? GAP : 0)), ROUND]}
              strokeDashoffset={-slice.start * ROUND}
            />
          ))}
        </Svg>
        {chosen && (
          <View style={styles.centre}>
            <FigureText variant="amount">{figures.share(chosen.share, WHOLE_SHARE)}</FigureText>
            <Text variant="label" tone="soft" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {chosen.name}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

/** The shares of rows that come largest first. The slice under the finger is named in the middle. */
export const Donut = (props: { title: string; rows: readonly Slice[] }) => (
  <Veil what="Chart" style={styles.box}>
    <Ring {...props} />
  </Veil>
);

const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none' };

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE },
  drawing: { pointerEvents: 'none', userSelect: 'none' },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
  centre: { position: 'absolute', inset: THICKNESS + 12, alignItems: 'center', justifyContent: 'center' },
});
