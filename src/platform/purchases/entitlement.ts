import type { StoreApi } from 'zustand/vanilla';

export type Entitlement = { premium: boolean; checkedAt: number };

export type PurchaseResult = 'success' | 'cancelled' | 'failed';

export class StoreUnreachable extends Error {}

/** Premium belongs to the device, not to a vault. Calls that need the store throw `StoreUnreachable`. */
export type EntitlementService = {
  /** The last known entitlement, current once `isPremium` has answered. */
  readonly known: StoreApi<Entitlement>;
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Asks the store again, and keeps the last known answer if it is out of reach. */
  isPremium(): Promise<Entitlement>;
};
