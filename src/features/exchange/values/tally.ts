export function countEach<Value>(values: Iterable<Value>): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

export const commonest = <Value>(values: Iterable<Value>): Value | undefined =>
  [...countEach(values)].sort((a, b) => b[1] - a[1])[0]?.[0];

/** From 0 to 1, and 0 of nothing. */
export const shareOf = <Value>(values: readonly Value[], test: (value: Value) => unknown): number =>
  values.filter((value) => test(value)).length / (values.length || 1);

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** How many times as many values a form must fail on, beside the best one, to be ruled out. */
const CLEAR_MARGIN = 4;

/**
 * The forms in which a whole column may be written. Several remain only if they read it differently, and either
 * nothing tells them apart or the column mixes them beyond a few slips.
 */
export function possibleForms<Form, Value>(
  forms: readonly Form[],
  values: readonly Value[],
  read: (value: Value, form: Form) => string | null,
): Form[] {
  const tried = forms.map((form) => ({ form, readings: values.map((value) => read(value, form)) }));
  const failures = tried.map(
    ({ readings }) => readings.filter((own, at) => !own && tried.some((other) => other.readings[at])).length,
  );
  return tried
    .filter((_, at) => (failures[at] ?? 0) <= Math.min(...failures) * CLEAR_MARGIN)
    .filter(
      ({ readings }, at, close) =>
        close.findIndex((other) => other.readings.every((reading, row) => reading === readings[row])) === at,
    )
    .map(({ form }) => form);
}
