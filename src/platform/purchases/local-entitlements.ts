import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Clock, KeyValueStore } from '../device.types';
import {
  type Entitlement,
  type EntitlementService,
  type PurchaseResult,
  StoreUnreachable,
} from './entitlement';

const STORAGE_KEY = 'entitlement';
const PRICE = '$2.99 a month';

const savedSchema = z.object({
  known: z.object({ premium: z.boolean(), checkedAt: z.number() }),
  simulation: z.object({
    owned: z.boolean(),
    answer: z.enum(['success', 'cancelled', 'failed', 'unreachable']),
  }),
});

export type StoreSimulation = z.infer<typeof savedSchema>['simulation'];

/** Plays the store's part on the device itself. No billing library is taken, and nothing is charged. */
export class LocalEntitlements implements EntitlementService {
  readonly known = createStore<Entitlement>(() => ({ premium: false, checkedAt: 0 }));
  readonly simulation = createStore<StoreSimulation>(() => ({ owned: false, answer: 'success' }));
  private readonly loaded: Promise<void>;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly clock: Clock,
  ) {
    // Unreadable preferences mean the free tier, never a vault that will not open.
    this.loaded = this.load().catch(() => {});
  }

  async getPrice() {
    await this.reachStore();
    return PRICE;
  }

  async purchase(): Promise<PurchaseResult> {
    const answer = await this.reachStore();
    if (answer === 'success') await this.simulate({ owned: true });
    return answer;
  }

  async restore(): Promise<PurchaseResult> {
    await this.reachStore();
    return (await this.isPremium()).premium ? 'success' : 'failed';
  }

  async isPremium() {
    await this.loaded;
    const { owned, answer } = this.simulation.getState();
    if (answer !== 'unreachable') this.known.setState({ premium: owned, checkedAt: this.clock.now() });
    return this.known.getState();
  }

  /** Sets whether the store holds a purchase, and how it answers from now on. */
  async simulate(change: Partial<StoreSimulation>) {
    await this.loaded;
    this.simulation.setState(change);
    const known = await this.isPremium();
    await this.storage.set(STORAGE_KEY, JSON.stringify({ known, simulation: this.simulation.getState() }));
  }

  private async reachStore() {
    await this.loaded;
    const { answer } = this.simulation.getState();
    if (answer === 'unreachable') throw new StoreUnreachable();
    return answer;
  }

  private async load() {
    const text = await this.storage.get(STORAGE_KEY);
    if (text === null) return;
    const saved = savedSchema.parse(JSON.parse(text));
    this.known.setState(saved.known);
    this.simulation.setState(saved.simulation);
  }
}
