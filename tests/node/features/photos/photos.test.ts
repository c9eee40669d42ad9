import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pictureOf } from '@/features/photos/photos.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { saveWallet } from '@/features/wallets/wallets.service';

import { CODE, installed, relaunch, vaultOf } from '../../../support/devices';
import { addPhoto } from '../../../support/transfer';
import { withCells } from '../../vault/support/cells';

const tin = { name: 'Tin', type: 'cash', currency: 'USD', openingBalance: '', unitNote: '' };
const scene = (text) => pictureOf(Buffer.from(text));

test('a photo that is replaced, removed or deleted with its wallet can no longer be read from its cell', async () => {
  const { vault } = await installed();
  const photos = () => [...vault.state.getState().catalog.photos.values()];
  const id = await saveWallet(vault, { ...tin, photo: scene('shelf') });

  for (const [change, left] of [
    [() => saveWallet(vault, { ...tin, photo: scene('brick') }, id), ['brick']],
    [() => saveWallet(vault, { ...tin, photo: 'remove' }, id), []],
    [() => saveWallet(vault, { ...tin, photo: scene('attic') }, id), ['attic']],
    [() => deleteWallet(vault, id), []],
  ]) {
    const before = photos();
    await change();
    for (const photo of before) await expect(vault.pool.get(photo)).rejects.toThrow();
    const images = await Promise.all(photos().map((photo) => vault.readPhoto(photo.id)));
    expect(images.map((image) => Buffer.from(image).toString())).toEqual(left);
  }
});

test('a damaged page of the photo file does not stop new photos', async () => {
  const { gate, vault, folder } = await installed();
  await gate.stop();
  const [firstFree] = withCells(folder, 'pool.db', (cells) => cells.all(vault.slot));
  const file = readFileSync(join(folder, 'pool.db'));
  const page = file.indexOf(firstFree.subarray(100_000, 100_032)) & ~0xffff;
  writeFileSync(join(folder, 'pool.db'), file.fill(0xff, page, page + 0x10000));
  expect(() => withCells(folder, 'pool.db', (cells) => cells.all(vault.slot))).toThrow('malformed');

  const again = await relaunch(gate);
  await again.unlock(CODE);
  const id = await addPhoto(vaultOf(again), Buffer.from('shelf'));
  expect(Buffer.from(await vaultOf(again).readPhoto(id)).toString()).toBe('shelf');
});
