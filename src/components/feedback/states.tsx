import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, size, space } from '@/constants/theme';
import { goBack } from '@/hooks/go-back';
import { usePaint } from '@/hooks/use-palette';

import { Card } from '../cards/card';
import { Button } from '../controls/button';
import { IconWell } from '../icons/icon';
import { Text } from '../text/text';
import { Notice } from './notice';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** An icon, a sentence and the next thing to do. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.empty}>
      <IconWell name={icon} size={56} />
      <Text variant="section" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="soft" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

/** For a screen whose record has gone, as when another device deleted it. */
export const NotHere = ({ icon, what }: { icon: IconName; what: string }) => (
  <EmptyState
    icon={icon}
    title={`This ${what} is not here`}
    message="It may have been deleted."
    action={{ label: 'Go back', onPress: goBack }}
  />
);

/** A card of grey rows, while its content loads. */
function Skeleton() {
  const grey = [usePaint().fill.raised, styles.grey];
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: 3 }, (_, row) => (
        <View key={row} style={styles.row}>
          <View style={[grey, styles.well]} />
          <View style={styles.lines}>
            <View style={[grey, styles.title]} />
            <View style={[grey, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** In place of a list that brings its own gutters. */
export const ListSkeleton = () => (
  <View style={styles.gutters}>
    <Skeleton />
  </View>
);

export function ErrorState({
  message = 'This could not be read. Nothing is lost.',
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}) {
  return <Notice kind="error" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}

const SKELETON = <Skeleton />;

type LoadedProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or else its skeleton or error. */
export function Loaded<Data>({ query, skeleton = SKELETON, children }: LoadedProps<Data>) {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return query.data === undefined ? skeleton : children(query.data);
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: space.lg, gap: 12 },
  action: { alignSelf: 'stretch', marginTop: space.xs },
  gutters: { paddingHorizontal: space.md, paddingTop: space.sm },
  skeleton: { gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  well: { width: size.well, height: size.well },
  grey: { borderRadius: radius.round },
  title: { height: 14, width: '60%' },
  subtitle: { height: 10, width: '35%' },
  lines: { flex: 1, gap: space.sm },
});
