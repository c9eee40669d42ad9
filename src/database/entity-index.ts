import type { LedgerRecord } from '@/ledger/records';

/** A record as the books hold it: `number` counts this device's changes, and `local` is false if sync brought it. */
export type Change = { number: number; local: boolean; record: LedgerRecord };

/** The `entities` table in memory: the integer that stands for each id, and each record's latest change. */
export class EntityIndex {
  readonly changes = new Map<string, Change>();
  private readonly refs = new Map<string, number>();
  private readonly ids = new Map<number, string>();

  /** 0 for none, and -1, which matches no row, for an id that these books have never met. */
  refOf = (id: string | null): number => (id === null ? 0 : (this.refs.get(id) ?? -1));

  idOf = (ref: number): string | null => this.ids.get(ref) ?? null;

  register(id: string, ref = this.ids.size + 1) {
    this.refs.set(id, ref);
    this.ids.set(ref, id);
    return ref;
  }
}
