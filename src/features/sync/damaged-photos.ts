import type { OpenVault } from '@/vault/open-vault';

import { openRecords } from './envelopes';
import type { Remote } from './remote';

/** Replaces each picture that could not be read with the server's copy. One that the server lacks is asked for again at its next reading. */
export async function refetchDamagedPhotos(vault: OpenVault, remote: Remote) {
  for (const id of vault.state.getState().damagedPhotos) {
    const { incoming } = await openRecords(vault.keys.sync, (await remote.pull(0, id)).records);
    await vault.merge(incoming, async ({ catalog }) => ({
      newer: incoming.filter(
        ({ record }) =>
          record.id === id && record.updatedAt === catalog.photos.get(id)?.updatedAt && !record.deleted,
      ),
      outranking: [],
    }));
    vault.state.setState(({ damagedPhotos }) => ({
      damagedPhotos: damagedPhotos.filter((other) => other !== id),
    }));
  }
}
