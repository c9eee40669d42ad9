import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';

import { Text } from '../text/text';

type CardProps = ViewProps & {
  /** Radius 20. */
  hero?: boolean;
  /** On the raised surface, as a chart's panel is. */
  raised?: boolean;
  border?: Tone;
};

/** An outlined, padded surface whose children stand 8 apart. */
export function Card({ hero, raised, border = 'line', style, ...rest }: CardProps) {
  const { fill, edge } = usePaint();
  return (
    <View
      {...rest}
      style={[styles.card, hero && styles.hero, raised ? fill.raised : fill.card, edge[border], style]}
    />
  );
}

export function Divider({ inset }: { inset?: boolean }) {
  const { fill } = usePaint();
  return <View style={[styles.divider, inset && styles.inset, fill.line]} />;
}

/** One card of rows with a line between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type SectionProps = { title: string; caption?: string; action?: ReactNode; children: ReactNode };

/** A heading outside its card, with room for a quiet button beside it. */
export function Section({ title, caption, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="soft">
              {caption}
            </Text>
          ) : null}
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.hero },
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.md, gap: space.sm },
  rows: { padding: 0, gap: 0 },
  divider: { height: 1 },
  inset: { marginHorizontal: space.md },
  section: { gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
  action: { marginVertical: -12, marginRight: -space.sm },
});
