import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';

import { AboveTabBar } from '../layout/screen';
import { Text } from '../text/text';
import { Divider } from './card';

type RowGroup<Row> = { title: string; rows: readonly Row[] };

type Item<Row> = { key: string; title: string } | { key: string; row: Row; first: boolean; last: boolean };

type CardListProps<Row> = {
  groups: readonly RowGroup<Row>[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  /** Small headings, as for days. */
  quietTitles?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
};

/** A recycled list that looks like one `<RowCard>` under each heading. Use it in `<Screen scroll={false}>`. */
export function CardList<Row>({
  groups,
  keyOf,
  renderRow,
  quietTitles,
  header,
  footer,
  onEndReached,
}: CardListProps<Row>) {
  const { fill, edge } = usePaint();
  const aboveTabBar = use(AboveTabBar);
  const items = groups.flatMap(({ title, rows }): Item<Row>[] => [
    ...(rows.length > 0 ? [{ key: title, title }] : []),
    ...rows.map((row, at) => ({ key: keyOf(row), row, first: at === 0, last: at === rows.length - 1 })),
  ]);

  const renderItem = ({ item }: { item: Item<Row> }): ReactElement =>
    'title' in item ? (
      <Text
        role="heading"
        aria-level={2}
        variant={quietTitles ? 'captionBold' : 'section'}
        tone={quietTitles ? 'soft' : 'strong'}
        style={[styles.title, quietTitles && styles.quietTitle]}
      >
        {item.title}
      </Text>
    ) : (
      <View style={[styles.row, item.first && styles.first, item.last && styles.last, fill.card, edge.line]}>
        {!item.first && <Divider inset />}
        {renderRow(item.row)}
      </View>
    );

  return (
    <FlashList
      // Reused rows keep their old place for a screen reader, which would put a new section's heading after them.
      key={quietTitles ? undefined : groups.map(({ rows }) => rows.length).join()}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ('title' in item ? 'title' : 'row')}
      // A new row belongs in sight, not above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      // As on a phone. A browser's default draws a thousand points more before a list can show.
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View style={[styles.footer, aboveTabBar && styles.clearOfPlus]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.md },
  footer: { padding: space.md, gap: space.md },
  clearOfPlus: { paddingBottom: space.xxl },
  title: { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: 12 },
  quietTitle: { paddingTop: 20, paddingBottom: space.sm },
  row: { marginHorizontal: space.md, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
