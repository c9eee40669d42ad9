import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { radius, size, space } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { useZoomed } from '@/hooks/use-room';

import { Icon } from '../icons/icon';
import { FittedText } from '../text/fitted-text';
import { Touchable } from './touchable';

export type Tab = { label: string; icon: IconName; current: boolean; onPress: () => void };

const REGULAR = { plus: 60, height: size.tabBar, padding: space.sm };
const COMPACT = { plus: 40, height: size.target + space.xs, padding: 2 };
const LIFT = 14;

function TabButton({ label, icon, current, onPress }: Tab): ReactNode {
  const { fill } = usePaint();
  const zoomed = useZoomed();
  const ink = current ? 'onSelection' : 'soft';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={current}
      onPress={onPress}
      style={[styles.tab, current && fill.selection]}
    >
      <Icon name={icon} tone={ink} />
      {!zoomed && (
        <FittedText variant="label" tone={ink} maxFontSizeMultiplier={1.3}>
          {label}
        </FittedText>
      )}
    </Touchable>
  );
}

/** Four tabs around the raised plus. */
export function TabBar({ tabs, addLabel, onAdd }: { tabs: Tab[]; addLabel: string; onAdd: () => void }) {
  const { fill, edge } = usePaint();
  const { bottom } = useSafeAreaInsets();
  const { plus, height, padding } = useZoomed() ? COMPACT : REGULAR;
  const buttons = tabs.map((tab) => <TabButton key={tab.label} {...tab} />);
  return (
    // The frame reaches up over the screen so that the whole plus lies inside it and takes touches.
    <View style={styles.frame}>
      <View
        role="tablist"
        style={[
          styles.bar,
          fill.card,
          edge.line,
          { height: height + bottom, padding, paddingBottom: padding + bottom },
        ]}
      >
        {buttons.slice(0, 2)}
        <View style={{ width: plus + 2 * padding }} />
        {buttons.slice(2)}
      </View>
      <Touchable
        label={addLabel}
        onPress={onAdd}
        style={[styles.plus, fill.accent, { minWidth: plus, minHeight: plus }]}
      >
        <Icon name="add" tone="onAccent" size={30} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -LIFT, paddingTop: LIFT, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', padding: space.sm, borderTopWidth: 1 },
  tab: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: radius.card,
  },
  plus: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
