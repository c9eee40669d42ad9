import { createStore } from 'zustand/vanilla';

import { NewerFormat } from '@/database/migrations';
import { type Device, StorageInUse } from '@/platform/device.types';

import { ManifestClosed, VaultLocked } from './errors';
import { otherSlot } from './format';
import { Installation, type NewVault } from './installation';
import { CodeSlots } from './keys/code-slots';
import { sameKey } from './keys/keys';
import { Lockout } from './keys/lockout';
import type { VaultKey } from './keys/recovery-wraps';
import { OpenVault } from './open-vault';
import { OwnerAccess } from './owner-access';

type Failure = 'unreadable' | 'in-use' | 'newer-format';

export type GateState =
  | { phase: 'starting' | 'first-run' | 'locked' | 'needs-words' }
  | { phase: 'failed'; failure: Failure }
  | { phase: 'open'; vault: OpenVault; suspended?: boolean };

const failureOf = (error: unknown): Failure =>
  error instanceof StorageInUse ? 'in-use' : error instanceof NewerFormat ? 'newer-format' : 'unreadable';

/** The way in and out: what the app finds at launch, and which vault, if any, is open. */
export class Gate {
  /** `visit` rises at each lock and each opening. Work begun in an earlier visit is dropped. */
  readonly state = createStore<GateState & { visit: number }>(() => ({ phase: 'starting', visit: 0 }));
  readonly lockout: Lockout;
  private readonly slots: CodeSlots;
  private readonly installation: Installation;
  /** Closings still under way. Nothing opens until they end, so a slot never has two writers. */
  private settling: Promise<unknown> = Promise.resolve();
  private readonly held = new Set<() => Promise<void>>();
  /** Set while a vault is being written, which a lock must not cut short. */
  private installing: { lockAfter: boolean } | null = null;

  /** `prepare` runs between a right code and showing its vault, and must not fail. */
  constructor(
    readonly device: Device,
    private readonly prepare?: (vault: OpenVault) => Promise<void>,
  ) {
    this.lockout = new Lockout(device);
    this.slots = new CodeSlots(device);
    this.installation = new Installation(device, this.slots);
  }

  /** At launch, and for Retry. */
  async start() {
    this.enter({ phase: 'starting' });
    try {
      await Promise.all([this.device.entitlement.isPremium(), this.settling]);
      await this.installation.open((phase) => this.enter({ phase }));
    } catch (error) {
      this.enter({ phase: 'failed', failure: failureOf(error) });
    }
  }

  /** False for a wrong code or during a wait. */
  async unlock(code: string): Promise<boolean> {
    const { visit } = this.state.getState();
    const waiting = this.openVault();
    try {
      const { blocks } = await this.installation.files();
      const vault = await blocks.readingAhead(
        this.lockout.attempt(() => this.slots.open(code)),
        async (key) => {
          try {
            return key && (key.slot === waiting?.slot ? waiting : await this.load(key));
          } finally {
            key?.dataKey.fill(0);
          }
        },
      );
      if (!vault) return false;
      if (vault !== waiting) {
        await this.prepare?.(vault);
        this.admit(vault, visit);
      } else if (this.openVault() === vault) this.enter({ phase: 'open', vault });
    } catch (error) {
      if (error instanceof VaultLocked) return true;
      void waiting?.lock();
      this.enter({ phase: 'failed', failure: failureOf(error) });
    }
    return true;
  }

  /** Before a vault is open this only forgets what was typed. */
  lock() {
    const state = this.state.getState();
    if (this.installing) this.installing.lockAfter = true;
    else if (state.phase === 'open') void state.vault.lock();
    else if (state.phase !== 'starting') this.leave(state);
  }

  /** Asks for a code without closing the open vault. Its own code goes on where it was, and the other replaces it. */
  suspend() {
    const vault = this.openVault();
    if (vault) this.enter({ phase: 'open', vault, suspended: true });
  }

  /** Makes the real vault and opens it. `beforeOpening` may add a decoy. A damaged install is set aside first. */
  setUp = (fresh: NewVault, beforeOpening?: (vault: OpenVault, access: OwnerAccess) => Promise<void>) =>
    this.install(async () => {
      await this.settling;
      await this.lockout.clear();
      const keepOld = this.state.getState().phase !== 'first-run';
      return this.installation.create(fresh, { keepOld }, async (key) => {
        const vault = await this.load(key);
        if (!beforeOpening) return vault;
        try {
          const access = (await this.access(fresh.entropy)) as OwnerAccess;
          await beforeOpening(vault, access).finally(() => access.close());
          return vault;
        } catch (error) {
          await vault.lock();
          throw error;
        }
      });
    });

  /** Whether the files still hold wraps to try the words against. */
  canCheckWords = () => this.installation.hasWraps();

  /** Null if the words belong to no vault here. The access closes at the next lock, if not before. */
  async access(entropy: Uint8Array): Promise<OwnerAccess | null> {
    const { visit } = this.state.getState();
    const access = await OwnerAccess.open(this.device, await this.installation.files(), entropy);
    if (!access) return null;
    this.held.add(() => access.close());
    if (this.state.getState().visit === visit) return access;
    await access.close();
    throw new VaultLocked();
  }

  /** Whose code this is: the open vault's, or that of the vault it looks after. The real code is wrong in a decoy. */
  whoseCode = (vault: OpenVault, code: string) => this.lockout.attempt(() => this.ownerOf(code, vault));

  /** Whether this is the vault's own code. It counts like any other attempt. */
  async confirmCode(vault: OpenVault, code: string): Promise<boolean> {
    const own = await this.lockout.attempt(async () => (await this.ownerOf(code, vault)) === 'own' || null);
    if (vault.signal.aborted) throw new VaultLocked();
    return own === true;
  }

  /** For a vault that keeps its words: its own code stands in for them. */
  async accessByCode(vault: OpenVault, code: string): Promise<OwnerAccess | null> {
    const { entropy } = vault.header;
    return entropy && (await this.confirmCode(vault, code)) ? this.access(entropy) : null;
  }

  /** Opens the real vault with the words, in place of any other. */
  async openReal(access: OwnerAccess) {
    const { visit } = this.state.getState();
    const vault = await this.load(access.real);
    const { decoy } = access;
    // A repair may have put another decoy in the damaged one's place.
    const otherKey = decoy && !sameKey(decoy.dataKey, vault.header.otherKey) && new Uint8Array(decoy.dataKey);
    await this.lockout.clear();
    this.admit(vault, visit);
    if (otherKey) await vault.setHeader({ otherKey });
  }

  /** Lends the vault that this one's header has the key to. Null if that key is only random bytes. */
  withOtherVault<T>(vault: OpenVault, job: (other: OpenVault) => Promise<T>): Promise<T | null> {
    const work = this.settling.then(async () => {
      if (vault.signal.aborted) throw new VaultLocked();
      const key = { slot: otherSlot(vault.slot), dataKey: vault.header.otherKey };
      const other = await OpenVault.open(this.device, vault.files, key).catch((error: unknown) => {
        if (error instanceof ManifestClosed) return null;
        throw error;
      });
      return other && job(other).finally(other.lock);
    });
    this.waitFor(work);
    return work;
  }

  /** Locks and lets go of the files. */
  async stop() {
    this.lock();
    await this.settling;
    await this.installation.close();
  }

  openVault() {
    const state = this.state.getState();
    return state.phase === 'open' ? state.vault : null;
  }

  private async ownerOf(code: string, vault: OpenVault): Promise<'own' | 'other' | null> {
    const key = await this.slots.open(code);
    if (!key) return null;
    const lookedAfter = sameKey(key.dataKey, vault.header.otherKey);
    key.dataKey.fill(0);
    return key.slot === vault.slot ? 'own' : lookedAfter ? 'other' : null;
  }

  /** Opens the vault that `write` makes. A lock meanwhile would close what it is reading from, so it waits. */
  private async install(write: () => Promise<OpenVault>) {
    const { phase, visit } = this.state.getState();
    if (phase === 'open' || this.installing) throw new Error('A vault is open.');
    const installing = (this.installing = { lockAfter: false });
    try {
      const vault = await write();
      if (!installing.lockAfter) return this.admit(vault, visit);
      this.waitFor(vault.lock());
      this.enter({ phase: 'locked' });
    } finally {
      this.installing = null;
      if (installing.lockAfter) this.lock();
    }
  }

  private async load({ slot, dataKey }: VaultKey) {
    const key = { slot, dataKey: new Uint8Array(dataKey) };
    await this.settling;
    return OpenVault.open(this.device, await this.installation.files(), key).finally(() =>
      key.dataKey.fill(0),
    );
  }

  private admit(vault: OpenVault, visit: number) {
    const before = this.state.getState();
    if (before.visit !== visit) {
      this.waitFor(vault.lock());
      throw new VaultLocked();
    }
    vault.signal.addEventListener('abort', () => {
      this.waitFor(vault.lock());
      const now = this.state.getState();
      if (now.phase === 'open' && now.vault === vault) this.leave({ phase: 'locked' });
    });
    this.leave({ phase: 'open', vault });
    if (before.phase === 'open') void before.vault.lock();
    void vault.compact();
  }

  private leave(next: GateState) {
    for (const close of this.held) this.waitFor(close());
    this.held.clear();
    this.state.setState(({ visit }) => ({ ...next, visit: visit + 1 }), true);
  }

  private enter(next: GateState) {
    this.state.setState(({ visit }) => ({ ...next, visit }), true);
  }

  private waitFor(work: Promise<unknown>) {
    this.settling = Promise.allSettled([this.settling, work]).then(() => {});
  }
}
