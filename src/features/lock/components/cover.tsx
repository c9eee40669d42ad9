import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import { useAway } from '../use-away';

/** A blank sheet over everything, which is all that the app switcher sees. */
export function Cover({ starting }: { starting: boolean }) {
  const away = useAway();
  const { page } = usePalette();
  if (!starting && !away) return null;
  return (
    <View
      testID="cover"
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, { backgroundColor: page }]}
    />
  );
}
