import { useImperativeHandle } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { SHAKE, type ShakingProps } from './shaking.types';

/** A view that shakes from side to side when told to. */
export function Shaking({ ref, style, ...view }: ShakingProps) {
  const offset = useSharedValue(0);
  const shaken = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useImperativeHandle(ref, () => ({
    shake: () =>
      offset.set(withSequence(...SHAKE.offsets.map((to) => withTiming(to, { duration: SHAKE.stepMs })))),
  }));
  return <Animated.View {...view} style={[style, shaken]} />;
}
