import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { size } from '@/constants/theme';
import { noteActivity } from '@/hooks/user-activity';

/** As long as a double tap, and too short to aim at something that has only just appeared. */
const SHIELD_MS = 300;

const OTHER_INPUT = Platform.select<object>({
  web: { onKeyDownCapture: noteActivity, onWheel: noteActivity },
});

type Spot = { left: number; top: number };

const RaiseShield = createContext(() => {});

/**
 * Lies around the whole app and sees every touch. When a tap changes the screen, it covers that one spot for a
 * moment, so that the second half of a double tap lands on nothing. Quick taps on a screen that stays are untouched.
 */
export function TouchSurface({ children, ...view }: ViewProps) {
  const lastTouch = useRef<Spot>(null);
  const [shield, setShield] = useState<Spot | null>(null);
  const [raise] = useState(() => () => {
    // However long ago it was: the slower the answer, the likelier a second tap.
    if (lastTouch.current) setShield({ ...lastTouch.current });
  });

  useEffect(() => {
    if (!shield) return;
    const timer = setTimeout(() => setShield(null), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [shield]);

  function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTouch.current = { left: pageX, top: pageY };
    noteActivity();
    return false;
  }

  return (
    <View {...view} {...OTHER_INPUT} onStartShouldSetResponderCapture={noteTouch}>
      <RaiseShield value={raise}>{children}</RaiseShield>
      {shield && <View testID="tap-shield" collapsable={false} style={[styles.shield, shield]} />}
    </View>
  );
}

/** For a screen or overlay, whose coming and going puts something else under the finger. */
export function useDoubleTapGuard() {
  const raise = use(RaiseShield);
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise]);
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
    userSelect: 'none',
  },
});
