import type { Catalog } from '@/ledger/catalog';

import type { Axis } from './flows.repository';
import type { Filters } from './selection';

export const AXIS_DISPLAY = {
  wallet: { filter: 'walletIds', records: 'wallets', plural: 'Wallets', none: 'Deleted wallet' },
  category: { filter: 'categoryIds', records: 'categories', plural: 'Categories', none: 'Uncategorised' },
  person: { filter: 'personIds', records: 'people', plural: 'People', none: 'No one' },
} as const satisfies Record<Axis, { filter: keyof Filters } & Record<string, string>>;

export const AXES = Object.keys(AXIS_DISPLAY) as Axis[];

export const nameOf = (catalog: Catalog, axis: Axis, id: string | null): string =>
  catalog[AXIS_DISPLAY[axis].records].get(id ?? '')?.name ?? AXIS_DISPLAY[axis].none;

/** Drops whatever has been deleted since it was ticked. */
export function liveFilters(catalog: Catalog, filters: Filters): Filters {
  const live: Filters = {};
  for (const { filter, records } of Object.values(AXIS_DISPLAY)) {
    const ids = filters[filter]?.filter((id) => id === null || catalog[records].has(id));
    if (ids?.length) live[filter] = ids;
  }
  return live;
}

export const countText = (count: number) => `${count} ${count === 1 ? 'transaction' : 'transactions'}`;

/** "Cash", "3 wallets", or null when the axis is not filtered. */
export function filterText(catalog: Catalog, filters: Filters, axis: Axis): string | null {
  const { filter, plural } = AXIS_DISPLAY[axis];
  const ids = filters[filter];
  if (!ids) return null;
  return ids.length === 1 ? nameOf(catalog, axis, ids[0] ?? null) : `${ids.length} ${plural.toLowerCase()}`;
}
