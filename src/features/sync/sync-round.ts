import { shallow } from 'zustand/vanilla/shallow';

import { listChanges, passes } from '@/database/changes';
import type { Change } from '@/database/entity-index';
import { MAX_PUSH_RECORDS, type PushReply, type WireRecord } from '@/ledger/wire';
import type { OpenVault } from '@/vault/open-vault';
import { inBatches } from '@/vault/records/packing';
import type { SyncLink } from '@/vault/sync-link';

import { openRecords, sealRecords } from './envelopes';
import { publishVaultKey } from './key-directory';
import { isRefused, Remote, SyncError } from './remote';
import { freshLink, queueOf } from './sync.service';

const CHANGES_BETWEEN_PULLS = 5 * MAX_PUSH_RECORDS;

/** The vault was locked, the round cancelled, or the owner changed the sync settings. */
class Overtaken extends Error {}
class ServerForgot extends Error {}

/** Each cursor is saved only after what it covers, so a round may be cut short anywhere. */
class Round {
  private readonly remote: Remote;

  constructor(
    private readonly vault: OpenVault,
    private link: SyncLink,
    private readonly signal: AbortSignal,
  ) {
    this.remote = new Remote(link.address, vault.keys.vaultId, signal);
  }

  /** Starts over once if the server has lost data. A second loss waits for the next round. */
  async run(startedOver = false): Promise<void> {
    try {
      await this.pull();
      if (!this.link.listed) {
        await publishVaultKey(this.vault, this.link.address, this.signal);
        await this.save({ listed: true });
      }
      while (await this.push()) await this.pull();
    } catch (error) {
      if (!(error instanceof ServerForgot)) throw error;
      await this.save(freshLink(this.vault, this.link.address));
      if (startedOver) throw new SyncError('strange');
      return this.run(true);
    }
  }

  private async pull() {
    for (let more = true; more;) {
      const page = await this.remote.pull(this.link.pulledVersion);
      const seen = this.checkHistory(page, page.more ? this.link.pulledVersion : this.link.seenVersion);
      const incoming = await openRecords(this.vault.keys.sync, page.records);
      this.assertWanted();
      const outranking = incoming.length > 0 ? await this.vault.merge(incoming) : [];
      // The server has had these already, so the older versions that it sent are replays.
      const replayed = outranking.filter((change) => !passes(change, queueOf(this.link)));
      await this.save(
        { ...seen, pulledVersion: page.version },
        page.records.length - incoming.length + replayed.length,
      );
      await this.send([...new Set(replayed)], { queued: false });
      more = page.more;
    }
  }

  /** False if the queue was empty. */
  private async push() {
    const { changes, lastChange } = await this.vault.read(async ({ books }) => ({
      changes: await listChanges(books, queueOf(this.link), CHANGES_BETWEEN_PULLS),
      lastChange: books.lastChange,
    }));
    if (changes.length === 0) await this.save({ pushedUpTo: lastChange });
    await this.send(changes, { queued: true });
    return changes.length > 0;
  }

  /** Each batch is sealed while the one before it is on its way. */
  private async send(changes: readonly Change[], { queued }: { queued: boolean }) {
    let delivering = Promise.resolve();
    const damaged = await inBatches(this.vault, changes, MAX_PUSH_RECORDS, async (batch, upTo) => {
      const records = await sealRecords(this.vault.keys.sync, batch);
      await delivering;
      delivering = this.deliver(records, queued ? { pushedUpTo: upTo } : {});
      // A failure is told at the next wait for it.
      delivering.catch(() => {});
    }).finally(() => delivering);
    await this.save({}, damaged);
  }

  private async deliver(records: WireRecord[], progress: Partial<SyncLink>) {
    this.assertWanted();
    const reply = await this.remote.push(records);
    const seen = this.checkHistory(reply, this.link.seenVersion);
    // If nothing came between the last pull and these records, the next pull need not fetch them back.
    const adjoins = reply.stored === reply.version - this.link.pulledVersion;
    await this.save({ ...seen, ...progress, ...(adjoins && { pulledVersion: reply.version }) });
  }

  private checkHistory({ epoch, version }: PushReply, lowest: number) {
    if (version < lowest || (this.link.epoch !== null && epoch !== this.link.epoch)) throw new ServerForgot();
    return { epoch, seenVersion: Math.max(version, this.link.seenVersion) };
  }

  /** A round that finds nothing new writes nothing. */
  private async save(change: Partial<SyncLink>, skipped = 0) {
    const { syncSkipped } = this.assertWanted();
    const syncLink = { ...this.link, ...change };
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

/** Pulls and pushes until neither side has anything new. It does nothing while sync is off or Premium has lapsed. */
export async function syncRound(vault: OpenVault, signal: AbortSignal = vault.signal): Promise<void> {
  const { syncOn, syncLink } = vault.state.getState().preferences;
  if (!syncOn || !syncLink || !vault.isPremium() || vault.signal.aborted) return;
  try {
    await new Round(vault, syncLink, signal).run();
  } catch (error) {
    if (isRefused(error)) await vault.device.entitlement.isPremium();
    if (!(error instanceof Overtaken)) throw error;
  } finally {
    await vault.compact();
  }
}
