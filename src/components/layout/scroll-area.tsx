import { createContext, type Ref, use, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

const ScrollTo = createContext<((target: View | null) => void) | null>(null);

/** The scrolling content of a screen or a sheet. */
export function ScrollArea({ children, contentContainerStyle, ...rest }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = (target: View | null) =>
    content.current &&
    target?.measureLayout(content.current, (_, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - space.xxl) }),
    );
  return (
    <ScrollView
      ref={scroll}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <ScrollTo value={scrollTo}>{children}</ScrollTo>
      </View>
    </ScrollView>
  );
}

/** A form shows its first error by focusing that field. One with no text box scrolls into view instead. */
export function useScrollOnFocus(fieldRef: Ref<unknown>) {
  const scrollTo = use(ScrollTo);
  const target = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollTo?.(target.current) }), [scrollTo]);
  return target;
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
