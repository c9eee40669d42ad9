import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { useCramped } from '@/hooks/use-room';

import { Card } from '../cards/card';
import { Button, IconButton } from '../controls/button';
import { Icon } from '../icons/icon';
import { Text } from '../text/text';

/** A word of status in a round outline. */
export function StatusPill({ label, tone = 'soft', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { edge } = usePaint();
  return (
    <View style={[styles.pill, edge[tone]]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const KINDS = {
  info: { tone: 'accent', icon: 'info' },
  success: { tone: 'in', icon: 'done' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'danger', icon: 'error' },
} as const;

type NoticeProps = {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

/** A banner. Errors and successes are announced. */
export function Notice({ kind = 'info', icon, title, message, action, onDismiss }: NoticeProps) {
  const { tone } = KINDS[kind];
  const cramped = useCramped();
  return (
    <Card
      role={kind === 'error' || kind === 'success' ? 'alert' : undefined}
      border={kind === 'info' ? 'line' : tone}
      style={styles.notice}
    >
      {!cramped && <Icon name={icon ?? KINDS[kind].icon} tone={tone} size={20} />}
      <View style={styles.texts}>
        {title ? <Text variant="captionBold">{title}</Text> : null}
        <Text variant="caption" tone={title ? 'soft' : 'strong'}>
          {message}
        </Text>
        {action && <Button variant="quiet" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" tone="soft" label="Dismiss" onPress={onDismiss} style={styles.dismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -space.sm, marginBottom: -12 },
  dismiss: { margin: -14, marginLeft: -space.sm },
});
