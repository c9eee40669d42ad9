import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { FittedText } from '@/components/text/fitted-text';
import { Text } from '@/components/text/text';
import { radius, space, type Tone, typeface } from '@/constants/theme';
import { deviceNumberStyle } from '@/hooks/region';
import { usePaint } from '@/hooks/use-palette';
import { useKeyboard } from '@/platform/ui/keyboard';

import { type CalculatorKey, CLEARED, codeIn, pressKey } from '../calculator/calculation';
import { displayOf } from '../calculator/display';

const ROWS: CalculatorKey[][] = [
  ['AC', '⌫', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['±', '0', '.', '='],
];

const SPOKEN: Partial<Record<CalculatorKey, string>> = {
  AC: 'Clear',
  '⌫': 'Delete',
  '%': 'Percent',
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Minus',
  '+': 'Plus',
  '±': 'Change sign',
  '.': 'Decimal point',
  '=': 'Equals',
};

const KEYBOARD: Record<string, CalculatorKey> = {
  ...Object.fromEntries(ROWS.flat().map((key) => [key, key])),
  ...{ '-': '−', '*': '×', x: '×', '/': '÷', ',': '.' },
  ...{ Enter: '=', Backspace: '⌫', Escape: 'AC', Delete: 'AC', c: 'AC' },
};

/** Longer than a slow tap, so that someone who borrows the calculator does not find the pad by chance. */
const HOLD_MS = 800;

function coloursOf(key: CalculatorKey): [fill: Tone, ink: Tone] {
  if (key === '=') return ['accent', 'onAccent'];
  if ('÷×−+'.includes(key)) return ['selection', 'onSelection'];
  return ['AC', '⌫', '%'].includes(key) ? ['line', 'strong'] : ['raised', 'strong'];
}

type CalculatorProps = {
  /** Six digits were typed alone, and then "=". The calculator never learns the outcome, so it cannot show it. */
  onCode: (code: string) => void;
  onHoldEquals: () => void;
};

export function Calculator({ onCode, onHoldEquals }: CalculatorProps) {
  const { fill } = usePaint();
  const style = deviceNumberStyle();
  // Fast typing must not outrun a render.
  const calculation = useRef(CLEARED);
  const [{ working, number }, setDisplay] = useState(() => displayOf(CLEARED, style));

  function press(key: CalculatorKey) {
    const code = key === '=' && codeIn(calculation.current);
    calculation.current = pressKey(calculation.current, key);
    setDisplay(displayOf(calculation.current, style));
    if (code) onCode(code);
  }

  useKeyboard(Object.keys(KEYBOARD), (typed, held) => {
    const key = KEYBOARD[typed];
    if (!key || typed === style.group) return;
    if (held && key === '=') onHoldEquals();
    else press(key);
  });

  function renderKey(key: CalculatorKey) {
    const [ground, ink] = coloursOf(key);
    return (
      <Touchable
        key={key}
        label={SPOKEN[key] ?? key}
        onPress={() => press(key)}
        onLongPress={key === '=' ? onHoldEquals : undefined}
        delayLongPress={HOLD_MS}
        style={[styles.key, fill[ground]]}
      >
        {key === '⌫' ? (
          <Icon name="backspace" tone={ink} size={26} />
        ) : (
          <Text tone={ink} maxFontSizeMultiplier={1.2} style={[styles.face, key === 'AC' && styles.word]}>
            {key === '.' ? style.decimal : key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.calculator}>
      <View style={styles.display}>
        {working ? (
          <FittedText tone="faint" maxFontSizeMultiplier={1.2} style={styles.working}>
            {working}
          </FittedText>
        ) : null}
        <FittedText role="status" aria-live="polite" maxFontSizeMultiplier={1} style={styles.number}>
          {number}
        </FittedText>
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { flexGrow: 1, gap: 10 },
  display: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end', paddingHorizontal: space.sm },
  working: { fontSize: 22, lineHeight: 28 },
  number: { fontSize: 64, lineHeight: 76, letterSpacing: -1.5 },
  row: { flexGrow: 1, maxHeight: 82, flexDirection: 'row', gap: 10 },
  key: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  face: { fontFamily: typeface.regular, fontSize: 32, lineHeight: 38, userSelect: 'none' },
  word: { fontSize: 24 },
});
