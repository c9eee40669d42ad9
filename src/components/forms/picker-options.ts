import type { IconName } from '@/constants/icons';
import { foldText, nameKey } from '@/ledger/text-match';

export type PickerOption = { value: string; title: string; subtitle?: string; icon?: IconName };

/** A list of this many rows has a search. */
export const SEARCH_FROM = 9;

/** Those that hold every word typed, whatever the case and accents. */
export function searchOptions<Option extends PickerOption>(options: readonly Option[], search: string) {
  const words = foldText(search).split(' ');
  if (!words[0]) return options;
  return options.filter(({ title, subtitle = '' }) => {
    const text = foldText(`${title} ${subtitle}`);
    return words.every((word) => text.includes(word));
  });
}

/** Numbers the second and later of any options that would read the same. */
export function distinctOptions<Option extends PickerOption>(options: readonly Option[]): Option[] {
  const taken = new Set<string>();
  return options.map((option) => {
    const reading = (title: string) => `${nameKey(title)}\n${option.subtitle ?? ''}`;
    let { title } = option;
    for (let count = 2; taken.has(reading(title)); count++) title = `${option.title} (${count})`;
    taken.add(reading(title));
    return { ...option, title };
  });
}
