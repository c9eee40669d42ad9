import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/button';
import { space } from '@/constants/theme';
import { useCramped } from '@/hooks/use-room';

/** Two outlined buttons side by side, or one over the other with large text. */
export function ButtonPair({ left, right }: { left: ButtonProps; right?: ButtonProps }) {
  const stacked = useCramped();
  const style = !stacked && styles.half;
  return (
    <View style={[styles.pair, !stacked && styles.across]}>
      <Button variant="secondary" {...left} style={style} />
      {right && <Button variant="secondary" {...right} style={style} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  across: { flexDirection: 'row' },
  half: { flex: 1 },
});
