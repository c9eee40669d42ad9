import { StyleSheet, type TextStyle } from 'react-native';

import { Text, type TextProps } from './text';

// The observer runs between layout and paint, and a transform causes no further layout.
function keepFitted(line: HTMLSpanElement) {
  const box = line.parentElement ?? line;
  const observer = new ResizeObserver(() => {
    const scale = box.clientWidth / line.offsetWidth;
    line.style.transform = scale < 1 ? `scale(${scale})` : '';
  });
  observer.observe(box);
  observer.observe(line);
  return () => observer.disconnect();
}

/** Browsers have no `adjustsFontSizeToFit`, and ignore a label on plain text unless it has a role. */
export function FittedText({ style, children, ...rest }: TextProps) {
  return (
    <Text role={rest['aria-label'] ? 'img' : undefined} {...rest} style={[styles.fitted, style]}>
      <span ref={keepFitted} style={line}>
        {children}
      </span>
    </Text>
  );
}

const line = { display: 'inline-block', transformOrigin: 'left 60%' };
const styles = StyleSheet.create({
  fitted: { flexShrink: 1, maxWidth: '100%', overflow: 'hidden', whiteSpace: 'nowrap' } as TextStyle,
});
