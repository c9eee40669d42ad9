import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';
import { goBack } from '@/hooks/go-back';
import { usePalette } from '@/hooks/use-palette';
import { SCREEN_MARK } from '@/platform/ui/screen-stacking';

import { IconButton } from '../controls/button';
import { EyeButton, LockButton } from '../controls/vault-controls';
import { Text } from '../text/text';

/** True under the tab bar, which already keeps clear of the home bar. */
export const AboveTabBar = createContext(false);

export type ScreenProps = {
  title?: string;
  /** The control at the left of the header. It goes back, unless `onLeave` is given. */
  leading?: 'back' | 'close';
  onLeave?: () => void;
  /** Icon buttons. They stand at the left of a header that has no leading control. */
  actions?: ReactNode;
  /** Show the eye and the lock. Both need an open vault. */
  eye?: boolean;
  lock?: boolean;
  /** False for content that scrolls itself, which then gets no padding. */
  scroll?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

function Header({ title, leading, onLeave = goBack, actions, eye, lock }: ScreenProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ? (
          <IconButton icon={leading} label={leading === 'back' ? 'Back' : 'Close'} onPress={onLeave} />
        ) : (
          actions
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View
        style={[
          styles.side,
          styles.end,
          { minWidth: size.target * [leading && actions, eye, lock].filter(Boolean).length },
        ]}
      >
        {leading && actions}
        {eye && <EyeButton />}
        {lock && <LockButton />}
      </View>
    </View>
  );
}

/** The frame of every screen. Its children stand 24 apart inside the gutters. */
export function Screen(props: ScreenProps) {
  const { title, leading, eye, lock, scroll = true, footer, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(AboveTabBar);
  const frame = {
    backgroundColor: palette.page,
    paddingTop: insets.top,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View {...SCREEN_MARK} style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title || leading || eye || lock ? <Header {...props} /> : null}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            // A number pad has no key that closes it. A browser would blur on any scroll.
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, aboveTabBar && styles.clearOfPlus]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, { borderColor: palette.line }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', margin: space.xs, minHeight: size.target },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', minWidth: size.target },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  content: { flexGrow: 1, padding: space.md, paddingTop: space.sm, gap: space.lg },
  clearOfPlus: { paddingBottom: space.xxl },
  footer: { paddingHorizontal: space.md, paddingVertical: 12, gap: space.sm, borderTopWidth: 1 },
});
