import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, size, space, type Tone } from '@/constants/theme';
import { usePaint, usePalette } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';

import { Icon } from '../icons/icon';
import { Text } from '../text/text';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Filled, outlined, text only, or outlined in the danger colour. */
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  tone?: Tone;
  icon?: IconName;
  pill?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone,
  icon,
  pill,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { fill, edge } = usePaint();
  const cramped = useCramped();
  const colour = tone ?? (variant === 'danger' ? 'danger' : 'accent');
  const ink = variant === 'primary' ? 'onAccent' : colour;
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        variant === 'quiet' ? styles.quiet : [styles.outlined, edge[colour]],
        variant === 'primary' && fill[colour],
        pill && styles.pill,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && !cramped && <Icon name={icon} tone={ink} size={20} />
      )}
      <Text variant="bodyBold" tone={ink} centered maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round 48-point control that shows only an icon. */
export function IconButton({
  icon,
  tone = 'strong',
  style,
  ...rest
}: TouchableProps & { icon: IconName; tone?: Tone }) {
  return (
    <Touchable {...rest} style={[styles.round, style]}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  outlined: { borderWidth: 1 },
  pill: { borderRadius: radius.round },
  quiet: { minHeight: size.target, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
