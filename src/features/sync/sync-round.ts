import { shallow } from 'zustand/vanilla/shallow';

import { findChanges, listChanges, passes } from '@/database/changes';
import type { Change } from '@/database/entity-index';
import { isLive } from '@/ledger/records';
import type { PushRequest } from '@/ledger/wire';
import type { OpenVault } from '@/vault/open-vault';
import { inBatches } from '@/vault/records/packing';
import type { SyncLink } from '@/vault/sync-link';

import { refetchDamagedPhotos } from './damaged-photos';
import { type Label, openRecords, sealRecords } from './envelopes';
import { publishVaultKey } from './key-directory';
import { Outbox } from './outbox';
import { Remote } from './remote';
import { weighClashes } from './repair/clashes';
import { repair } from './repair/repair';
import { reasonOf, SyncError } from './sync-error';
import { freshLink, queueOf } from './sync.service';

const CHANGES_PER_READ = 1_000;
const READS_BETWEEN_PULLS = 40;
/** The time of the last sound round is saved this seldom, so that an idle round writes nothing. */
const SYNCED_AT_STEP_MS = 15 * 60_000;
const STALLED_AFTER_MS = 60 * 60_000;

/** The vault was locked, the round cancelled, or the owner changed the sync settings. */
class Overtaken extends Error {}

/** Each cursor is saved only after what it covers, so a round may be cut short anywhere. */
class Round {
  private remote: Remote;
  /** While everything is queued again: the stamps that the server turns out to hold, which need not be sent. */
  private onServer = new Map<string, number>();

  constructor(
    private readonly vault: OpenVault,
    private link: SyncLink,
    private readonly signal: AbortSignal,
  ) {
    this.remote = this.connect(link);
  }

  async run() {
    const idleFor = () => Math.abs(this.vault.device.clock.now() - this.link.syncedAt);
    try {
      await this.exchange();
    } catch (error) {
      if (idleFor() > STALLED_AFTER_MS) await this.save({ stalled: true });
      throw error;
    }
    const syncedAt = idleFor() > SYNCED_AT_STEP_MS ? this.vault.device.clock.now() : this.link.syncedAt;
    await this.save({ stalled: false, syncedAt });
  }

  /** Starts over once if the server has lost data. A second loss waits for the next round. */
  private async exchange(startedOver = false): Promise<void> {
    try {
      await this.pull();
      await refetchDamagedPhotos(this.vault, this.remote);
      if (!this.link.listed) {
        await publishVaultKey(this.vault, this.link.address, this.signal);
        await this.save({ listed: true });
      }
      while (await this.push()) await this.pull();
    } catch (error) {
      if (reasonOf(error) === 'erased' && this.link.mayReopen) await this.remote.reopen();
      else if (reasonOf(error) !== 'forgot') throw error;
      const fresh = { ...freshLink(this.vault, this.link.address), syncedAt: this.link.syncedAt };
      this.remote = this.connect(fresh);
      this.onServer.clear();
      await this.save({ ...fresh, repairDue: this.link.repairDue });
      if (startedOver) throw new SyncError('strange');
      return this.exchange(true);
    }
  }

  private async pull() {
    for (let more = true; more;) {
      const page = await this.remote.pull(this.link.pulledVersion);
      const skipped = page.records.length > 0 ? await this.receive(page.records) : 0;
      const repairDue = this.link.repairDue || page.records.length > 0;
      await this.save({ pulledVersion: page.version, repairDue, mayReopen: false }, skipped);
      more = page.more;
    }
    if (this.link.repairDue)
      await this.save({ repairedUpTo: await repair(this.vault, this.link.repairedUpTo), repairDue: false });
  }

  /** Returns how many records were passed over. */
  private async receive(records: readonly unknown[]) {
    const { incoming, forged } = await openRecords(this.vault.keys.sync, records);
    this.assertWanted();
    const outranking = incoming.length > 0 ? await this.vault.merge(incoming, weighClashes(this.vault)) : [];
    if (this.link.pushedUpTo < this.link.resendUpTo)
      for (const { record } of incoming) this.onServer.set(record.id, record.updatedAt);
    // The server has had these already, so the older versions that it sent are replays.
    const replayed = outranking.filter((change) => !passes(change, queueOf(this.link)));
    await this.correctServer(replayed, forged);
    return records.length - incoming.length + replayed.length;
  }

  /** Puts this device's version in the place of each replay and forgery, whatever stamp the forgery has. */
  private async correctServer(replayed: readonly Change[], forged: readonly Label[]) {
    const replacing = new Map(forged.map(({ id, updatedAt }) => [id, updatedAt]));
    const ids = [...replacing.keys(), ...replayed.map(({ record }) => record.id)];
    if (ids.length === 0) return;
    const held = await this.vault.read(({ books }) => findChanges(books, ids));
    await Outbox.sending(
      (sealed) =>
        this.deliver({ records: sealed.map((one) => ({ ...one, replaces: replacing.get(one.id) })) }),
      (outbox) => this.seal([...held.values()], outbox),
    ).catch((error: unknown) => {
      // A full vault must still pull. The owner is told of what was skipped, and can check again.
      if (reasonOf(error) !== 'full') throw error;
    });
  }

  /** False if the queue was empty. If the vault is full, edits and deletions go ahead, which may make room. */
  private async push() {
    try {
      return await this.sendQueued('pushedUpTo');
    } catch (error) {
      if (reasonOf(error) !== 'full' || !(await this.sendQueued('sentAheadUpTo'))) throw error;
      return true;
    }
  }

  private async sendQueued(cursor: 'pushedUpTo' | 'sentAheadUpTo') {
    const skipGrowth = cursor === 'sentAheadUpTo' || undefined;
    const wanted = ({ record }: Change) =>
      this.onServer.get(record.id) !== record.updatedAt && !(skipGrowth && isLive(record, 'photo'));
    const queue = { ...queueOf(this.link), after: Math.max(this.link.pushedUpTo, this.link[cursor]) };
    let found = 0;
    await Outbox.sending(
      (records, upTo) => this.deliver({ records, skipGrowth }, { [cursor]: upTo }),
      async (outbox) => {
        for (let reads = 0; reads < READS_BETWEEN_PULLS && found === reads * CHANGES_PER_READ; reads++) {
          const changes = await this.vault.read(async ({ books }) => {
            const next = await listChanges(books, queue, CHANGES_PER_READ);
            queue.after = next.at(-1)?.number ?? books.lastChange;
            return next;
          });
          found += changes.length;
          await this.seal(changes.filter(wanted), outbox);
        }
      },
    );
    await this.save({ [cursor]: queue.after });
    return found > 0;
  }

  private async seal(changes: readonly Change[], outbox: Outbox) {
    const damaged = await inBatches(this.vault, changes, CHANGES_PER_READ, async (batch, upTo) =>
      outbox.add(await sealRecords(this.vault.keys.sync, batch), upTo),
    );
    await this.save({}, damaged);
  }

  private async deliver(request: PushRequest, progress?: Partial<SyncLink>) {
    this.assertWanted();
    const reply = await this.remote.push(request);
    // If nothing came between the last pull and these records, the next pull need not fetch them back.
    const adjoins = reply.stored === reply.version - this.link.pulledVersion;
    await this.save({ ...progress, ...(adjoins && { pulledVersion: reply.version }) });
  }

  private connect({ address, epoch, history, seenVersion }: SyncLink) {
    return new Remote(address, this.vault.keys.vaultId, this.signal, { epoch, history, seenVersion });
  }

  /** A round that finds nothing new writes nothing. */
  private async save(change: Partial<SyncLink>, skipped = 0) {
    const { syncSkipped } = this.assertWanted();
    const syncLink = { ...this.link, ...this.remote.seen, ...change };
    if (skipped === 0 && shallow(syncLink, this.link)) return;
    this.link = syncLink;
    await this.vault.setPreferences({ syncLink, syncSkipped: syncSkipped + skipped });
  }

  private assertWanted() {
    const { preferences } = this.vault.state.getState();
    const stopped = this.signal.aborted || this.vault.signal.aborted || !this.vault.isPremium();
    if (stopped || !preferences.syncOn || preferences.syncLink !== this.link) throw new Overtaken();
    return preferences;
  }
}

/** Pulls, repairs and pushes until neither side has anything new. It does nothing while sync is off or Premium has lapsed. */
export async function syncRound(vault: OpenVault, signal: AbortSignal = vault.signal): Promise<void> {
  const { syncOn, syncLink } = vault.state.getState().preferences;
  if (!syncOn || !syncLink || !vault.isPremium() || vault.signal.aborted) return;
  try {
    await new Round(vault, syncLink, signal).run();
  } catch (error) {
    if (reasonOf(error) === 'refused') await vault.device.entitlement.isPremium();
    if (!(error instanceof Overtaken)) throw error;
  } finally {
    await vault.compact();
  }
}
