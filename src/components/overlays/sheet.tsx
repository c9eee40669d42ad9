import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/theme';
import { releaseFocus, useModalKeys } from '@/hooks/use-modal-keys';
import { usePalette } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';

import { Button, IconButton, type ButtonProps } from '../controls/button';
import { Notice } from '../feedback/notice';
import { ScrollArea } from '../layout/scroll-area';
import { Text } from '../text/text';
import { Overlay } from './overlay';

const CLEAR_OF_HEADER = size.target + space.sm;

type PanelProps = {
  title: string;
  onClose: () => void;
  centred?: boolean;
  tall?: boolean;
  children: ReactNode;
};

/** Not `aria-modal`, which would take the padlock from screen readers. Its host hides what lies under it. */
function Panel({ title, onClose, centred, tall, children }: PanelProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keys = useModalKeys(onClose);
  const cramped = useCramped();
  const [rise] = useState(() => new Animated.Value(centred ? 0 : space.xl));
  useEffect(() => {
    Animated.timing(rise, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [rise]);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.scrim }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[
          styles.stage,
          centred && [styles.centred, cramped && styles.wide],
          { marginTop: insets.top + CLEAR_OF_HEADER, transform: [{ translateY: rise }] },
        ]}
      >
        <View
          {...keys}
          role={centred ? 'alertdialog' : 'dialog'}
          aria-label={title}
          style={[
            styles.panel,
            centred ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom }],
            tall && styles.fill,
            { backgroundColor: centred ? palette.card : palette.page, borderColor: palette.line },
          ]}
        >
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function Raised(props: PanelProps) {
  useLayoutEffect(() => releaseFocus(), []);
  return (
    <Overlay>
      <Panel {...props} />
    </Overlay>
  );
}

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** Fills the screen, and leaves scrolling and padding to its content. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet; mount it while it is wanted. It goes when its owner unmounts, and so at every lock. */
export function Sheet({ title, onClose, tall, footer, children }: SheetProps) {
  return (
    <Raised title={title} onClose={onClose} tall={tall}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {tall ? children : <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Raised>
  );
}

type ConfirmDialogProps = {
  title: string;
  /** Never holds an amount. */
  message: string;
  /** The buttons above Cancel, safest first. */
  actions: ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
  /** Why the action failed, from `useAction`. */
  failure?: string | null;
  /** Under the message. */
  children?: ReactNode;
};

/** A question in the middle of the screen. Mount it while it is wanted. */
export function ConfirmDialog({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
  failure,
  children,
}: ConfirmDialogProps) {
  const padding = useCramped() ? space.md : space.lg;
  return (
    <Raised title={title} onClose={onCancel} centred>
      <ScrollView contentContainerStyle={[styles.question, { padding, paddingBottom: space.md }]}>
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        <Text tone="soft" style={styles.message}>
          {message}
        </Text>
        {children}
        {failure ? <Notice kind="error" message={failure} /> : null}
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button variant="quiet" label={cancelLabel} onPress={onCancel} />
      </ScrollView>
    </Raised>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, minWidth: 0 },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', padding: space.lg, paddingTop: 0 },
  wide: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: { borderTopLeftRadius: radius.hero, borderTopRightRadius: radius.hero, borderTopWidth: 1 },
  dialog: { borderRadius: radius.hero, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  content: { padding: space.md, paddingTop: space.xs, gap: space.md },
  footer: { padding: space.md, paddingTop: space.sm, gap: space.sm },
  question: { gap: space.sm },
  message: { marginBottom: space.sm },
});
