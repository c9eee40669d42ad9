import { StoreUnreachable } from '@/platform/purchases/entitlement';
import { LocalEntitlements } from '@/platform/purchases/local-entitlements';

import { blankDevice } from '../../support/devices';

const afterRestart = ({ storage, clock }) => new LocalEntitlements(storage, clock).isPremium();

test('only a purchase that succeeds turns Premium on, and it outlasts a restart', async () => {
  const { device } = blankDevice();
  const store = device.entitlement;
  expect(await store.restore()).toBe('failed');
  for (const answer of ['cancelled', 'failed', 'success']) {
    await store.simulate({ answer });
    expect(await store.purchase()).toBe(answer);
    expect((await afterRestart(device)).premium).toBe(answer === 'success');
  }
  expect(await store.restore()).toBe('success');
});

test('an unreachable store leaves the last known entitlement, and a lapse shows once it answers', async () => {
  const { device, time } = blankDevice(1000);
  const store = device.entitlement;
  await store.purchase();
  time.wall = 2000;
  await store.simulate({ owned: false, answer: 'unreachable' });
  for (const call of ['getPrice', 'purchase', 'restore'])
    await expect(store[call]()).rejects.toBeInstanceOf(StoreUnreachable);
  expect(await afterRestart(device)).toEqual({ premium: true, checkedAt: 1000 });
  await store.simulate({ answer: 'success' });
  expect(await store.isPremium()).toEqual({ premium: false, checkedAt: 2000 });
});

test('an unreadable saved entitlement means the free tier', async () => {
  const { device } = blankDevice();
  await device.storage.set('entitlement', '{"known":');
  expect((await afterRestart(device)).premium).toBe(false);
});
