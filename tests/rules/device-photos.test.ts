import { pictureOf } from '@/features/photos/photos.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { saveWallet } from '@/features/wallets/wallets.service';

import { installed } from '../support/devices';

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
