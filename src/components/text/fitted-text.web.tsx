import { StyleSheet, type TextStyle } from 'react-native';

import { Text, type TextProps } from './text';

/** Runs between layout and paint. Every line is measured before any is changed, or each would cost a layout. */
const observer = new ResizeObserver((entries) => {
  const scales = entries.map(({ target }) => {
    const line = (target.firstElementChild ?? target) as HTMLElement;
    return { line, scale: (line.parentElement?.clientWidth ?? NaN) / line.offsetWidth };
  });
  for (const { line, scale } of scales) line.style.transform = scale < 1 ? `scale(${scale})` : '';
});

function keepFitted(line: HTMLSpanElement) {
  const watched = [line, line.parentElement ?? line];
  for (const element of watched) observer.observe(element);
  return () => watched.forEach((element) => observer.unobserve(element));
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
