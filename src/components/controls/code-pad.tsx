import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, space, typeface } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useZoomed } from '@/hooks/use-room';
import { useKeyboard } from '@/platform/ui/keyboard';
import { CODE_LENGTH } from '@/vault/keys/code-slots';

import { Icon } from '../icons/icon';
import { Text } from '../text/text';
import { Shaking } from './shaking';
import type { Shaker } from './shaking.types';
import { Touchable } from './touchable';

const ROWS = ['123', '456', '789'];
const TYPED_KEYS = [...'0123456789', 'Backspace'];
const SHORT_SCREEN = 700;

type CodePadProps = {
  /** Resolves to false to shake the pad. The digits are cleared either way. */
  onCode: (code: string) => boolean | Promise<boolean>;
  message?: string | null;
  detail?: string | null;
  alarming?: boolean;
  disabled?: boolean;
  /** Goes in the bottom left corner. */
  corner?: ReactNode;
};

type KeysProps = Pick<CodePadProps, 'disabled' | 'corner'> & { press: (key: string) => Promise<void> };

/** Apart from the dots, so that a digit does not draw every key again. */
function Keys({ press, disabled, corner }: KeysProps) {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const zoomed = useZoomed();
  const side = zoomed ? 52 : height < SHORT_SCREEN ? 60 : 76;
  const line = [styles.row, zoomed && styles.tight];
  const cell = { width: side, height: side };
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => void press(digit)}
      style={[styles.cell, styles.key, cell, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <Text maxFontSizeMultiplier={1.2} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <>
      {ROWS.map((row) => (
        <View key={row} style={line}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={line}>
        <View style={[styles.cell, cell]}>{corner}</View>
        {digitKey('0')}
        <Touchable
          label="Delete last digit"
          disabled={disabled}
          onPress={() => void press('Backspace')}
          style={[styles.cell, cell]}
        >
          <Icon name="backspace" size={26} />
        </Touchable>
      </View>
    </>
  );
}

/** Six dots over a round numeric pad. */
export function CodePad({ onCode, message, detail, alarming, disabled, corner }: CodePadProps) {
  const palette = usePalette();
  // Kept out of state, so that fast typing cannot outrun a render and no digit sits in the component tree.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const pad = useRef<Shaker>(null);
  const checking = count === CODE_LENGTH;

  function show(next: string) {
    digits.current = next;
    setCount(next.length);
  }

  async function press(key: string) {
    if (disabled || digits.current.length === CODE_LENGTH) return;
    show(key === 'Backspace' ? digits.current.slice(0, -1) : digits.current + key);
    if (digits.current.length < CODE_LENGTH) return;
    const accepted = await onCode(digits.current);
    show('');
    if (!accepted) pad.current?.shake();
  }

  useKeyboard(TYPED_KEYS, (key, held) => {
    if (!held || key === 'Backspace') void press(key);
  });

  return (
    <Shaking ref={pad} testID="code-pad" style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={checking ? 'Checking' : `${count} of ${CODE_LENGTH} digits entered`}
        aria-live="polite"
        style={[styles.dots, checking && styles.checking]}
      >
        {Array.from({ length: CODE_LENGTH }, (_, at) => (
          <View
            key={at}
            style={[
              styles.dot,
              at < count
                ? { backgroundColor: palette.accent, borderColor: palette.accent }
                : { borderColor: palette.faint },
            ]}
          />
        ))}
      </View>
      <View style={styles.message}>
        {message ? (
          <Text
            role={alarming ? 'alert' : 'timer'}
            variant="caption"
            tone={alarming ? 'danger' : 'soft'}
            centered
          >
            {message}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="caption" tone="faint" centered>
            {detail}
          </Text>
        ) : null}
      </View>
      <Keys press={press} disabled={disabled} corner={corner} />
    </Shaking>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  dots: { flexDirection: 'row', gap: space.md },
  checking: { opacity: 0.5 },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 2 },
  message: { minHeight: 40, maxWidth: 300, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: space.lg },
  tight: { gap: space.sm, marginVertical: -space.xs },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  key: { borderWidth: 1 },
  digit: { fontFamily: typeface.semibold, fontSize: 28, lineHeight: 34 },
});
