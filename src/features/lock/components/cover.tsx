import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGate, useGateState } from '@/hooks/use-gate';
import { usePalette } from '@/hooks/use-palette';

import { watchAbsence, watchIdleness } from '../auto-lock';

/** Runs Auto-lock, and while the app is away lays a blank sheet over it, which is all that the app switcher sees. */
export function Cover({ starting }: { starting: boolean }) {
  const gate = useGate();
  const { visit } = useGateState();
  const [away, setAway] = useState(false);
  const { page } = usePalette();
  useEffect(() => watchAbsence(gate, setAway), [gate]);
  useEffect(() => watchIdleness(gate), [gate, visit]);
  if (!starting && !away) return null;
  return (
    <View
      testID="cover"
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, { backgroundColor: page }]}
    />
  );
}
