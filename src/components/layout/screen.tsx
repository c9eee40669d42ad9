import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';
import { goBack } from '@/hooks/go-back';
import { useModalKeys } from '@/hooks/use-modal-keys';
import { usePalette } from '@/hooks/use-palette';
import { useZoomed } from '@/hooks/use-room';
import { VaultContext } from '@/hooks/use-vault';
import { SCREEN_MARK } from '@/platform/ui/screen-stacking';

import { IconButton } from '../controls/button';
import { VAULT_CONTROLS_WIDTH } from '../controls/vault-controls';
import { UndoBar } from '../feedback/undo-bar';
import { useDoubleTapGuard } from '../overlays/touch-surface';
import { Text } from '../text/text';
import { ScrollArea } from './scroll-area';

/** True under the tab bar, which already keeps clear of the home bar. */
export const AboveTabBar = createContext(false);

export type ScreenProps = {
  title?: string;
  /** The control at the left of the header. It goes back, unless `onLeave` is given. */
  leading?: 'back' | 'close';
  /** Android's back button calls it too. */
  onLeave?: () => void;
  /** An icon button. It stands at the left of a header that has no leading control. */
  actions?: ReactNode;
  /** False for content that scrolls itself, which then gets no padding. */
  scroll?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

function BackKey({ onBack }: { onBack: () => void }) {
  useModalKeys(onBack);
  return null;
}

function Header({ title, leading, onLeave, actions, inVault }: ScreenProps & { inVault: boolean }) {
  const twoRows = useZoomed();
  const trailing = leading && actions;
  const minWidth = inVault ? VAULT_CONTROLS_WIDTH + (trailing && !twoRows ? size.target : 0) : size.target;
  const heading = title ? (
    <Text
      role="heading"
      variant="section"
      centered={!twoRows}
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      style={styles.title}
    >
      {title}
    </Text>
  ) : null;
  return (
    <>
      <View style={styles.header}>
        {onLeave && <BackKey onBack={onLeave} />}
        <View style={styles.side}>
          {leading ? (
            <IconButton
              icon={leading}
              label={leading === 'back' ? 'Back' : 'Close'}
              onPress={onLeave ?? goBack}
            />
          ) : (
            actions
          )}
        </View>
        {!twoRows && heading}
        <View style={[styles.side, styles.end, { minWidth }]}>
          {!twoRows && trailing}
          {inVault && <View style={styles.underControls} />}
        </View>
      </View>
      {twoRows && (
        <View style={styles.secondRow}>
          {heading}
          {trailing}
        </View>
      )}
    </>
  );
}

/** The frame of every screen. Its children stand 24 apart inside the gutters. */
export function Screen(props: ScreenProps) {
  const { title, leading, scroll = true, footer, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(AboveTabBar);
  const inVault = use(VaultContext) !== null;
  useDoubleTapGuard();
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
        {title || leading || inVault ? <Header {...props} inVault={inVault} /> : null}
        {scroll ? (
          <ScrollArea
            tabIndex={0}
            // A number pad has no key that closes it. A browser would blur on any scroll.
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            contentContainerStyle={[styles.content, aboveTabBar && styles.clearOfPlus]}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {inVault && <UndoBar />}
        {footer ? <View style={[styles.footer, { borderColor: palette.line }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', margin: space.xs, minHeight: size.target },
  secondRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: space.xs,
    marginTop: -space.xs,
    marginLeft: 12,
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', minWidth: size.target },
  end: { justifyContent: 'flex-end' },
  underControls: { width: VAULT_CONTROLS_WIDTH },
  title: { flexShrink: 1, marginHorizontal: space.xs },
  content: { flexGrow: 1, padding: space.md, paddingTop: space.sm, gap: space.lg },
  clearOfPlus: { paddingBottom: space.xxl },
  footer: { paddingHorizontal: space.md, paddingVertical: 12, gap: space.sm, borderTopWidth: 1 },
});
