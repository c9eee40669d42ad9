import type { OnProgress } from '@/ledger/progress';

const ITEMS_PER_REPORT = 1000;

/** A loop that lets the screen draw, and stops once the work is cancelled. */
export async function forEachPaced<Item>(
  items: readonly Item[],
  label: string,
  report: OnProgress,
  visit: (item: Item, at: number) => void,
) {
  for (let at = 0; at < items.length; at++) {
    if (at % ITEMS_PER_REPORT === 0) await report({ label, fraction: at / items.length });
    visit(items[at] as Item, at);
  }
}
