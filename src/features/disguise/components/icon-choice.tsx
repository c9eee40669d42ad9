import { Image, StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Text } from '@/components/text/text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useZoomed } from '@/hooks/use-room';
import { APP_ICON_NAMES, type AppIcon } from '@/platform/privacy/app-icon-names';

const PICTURES: Record<AppIcon, number> = {
  default: require('../../../../assets/icons/default.png'),
  calculator: require('../../../../assets/icons/calculator.png'),
  clock: require('../../../../assets/icons/clock.png'),
  notes: require('../../../../assets/icons/notes.png'),
};

type IconChoiceProps = { icon: AppIcon; selected: boolean; disabled: boolean; onPress: () => void };

export function IconChoice({ icon, selected, disabled, onPress }: IconChoiceProps) {
  const palette = usePalette();
  const side = useZoomed() ? 32 : 56;
  return (
    <Touchable
      role="radio"
      label={APP_ICON_NAMES[icon]}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Image
        aria-hidden
        source={PICTURES[icon]}
        style={[styles.picture, { width: side, height: side, borderColor: palette.line }]}
      />
      <Text variant="bodyBold" style={styles.name}>
        {APP_ICON_NAMES[icon]}
      </Text>
      {selected && <Icon name="check" tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.card,
  },
  picture: { borderRadius: radius.card, borderWidth: 1 },
  name: { flex: 1 },
});
