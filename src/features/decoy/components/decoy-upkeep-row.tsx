import { SettingsRow } from '@/components/cards/list-row';

import { isStale } from '../decoy.service';
import { useFreshness } from '../use-decoy';

const ageText = (age: number) =>
  age === 0 ? 'from today' : age === 1 ? 'from yesterday' : `${age} days old`;

/** For the Codes page: how old the decoy's last entry is, and the way to fill it or top it up. */
export function DecoyUpkeepRow({ onPress }: { onPress: () => void }) {
  const { data: freshness, isError } = useFreshness();
  if (!freshness) {
    const subtitle = isError ? 'They could not be read' : 'Checking…';
    return (
      <SettingsRow
        icon="history"
        title="The decoy’s entries"
        subtitle={subtitle}
        disabled={!isError}
        onPress={onPress}
      />
    );
  }
  const { age } = freshness;
  return (
    <SettingsRow
      icon={age === null ? 'edit' : 'history'}
      tone={isStale(freshness) ? 'warning' : undefined}
      title={age === null ? 'Fill the decoy' : 'Add the missing days'}
      subtitle={
        age === null ? 'It has no entries, which gives it away' : `The decoy’s last entry is ${ageText(age)}`
      }
      onPress={onPress}
    />
  );
}
