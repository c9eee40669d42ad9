import { useImperativeHandle, useState } from 'react';
import { Animated } from 'react-native';

import { SHAKE, type ShakingProps } from './shaking.types';

/** Without Reanimated, which a browser would download and start for this alone. */
export function Shaking({ ref, style, ...view }: ShakingProps) {
  const [offset] = useState(() => new Animated.Value(0));
  const moveTo = (toValue: number) =>
    Animated.timing(offset, { toValue, duration: SHAKE.stepMs, useNativeDriver: false });
  useImperativeHandle(ref, () => ({ shake: () => Animated.sequence(SHAKE.offsets.map(moveTo)).start() }));
  return <Animated.View {...view} style={[style, { transform: [{ translateX: offset }] }]} />;
}
