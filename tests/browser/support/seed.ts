import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { install } from '../../../scripts/support/install-ledger';
import { nodeDevice } from '../../../scripts/support/node-device';

const BLANK = '/blank-for-tests';

/** A page of the app's origin without the app, for reaching its storage. */
async function openBlankPage(page) {
  await page.route(`**${BLANK}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type="file" multiple>' }),
  );
  await page.goto(BLANK);
  // While any route is set, Playwright turns off the cache that an owner's browser would use.
  await page.unroute(`**${BLANK}`);
}

/**
 * Builds a vault in Node with the app's own code, and plants its files in this browser profile.
 * The seed is `install`'s (ledger, preferences, decoy, keepWords), with `premium` and `prepare({ gate, vault })`.
 */
export async function plantVault(page, { premium = false, prepare = async (_opened) => {}, ...seed } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'alcove-seed-'));
  try {
    const device = nodeDevice(folder);
    await device.entitlement.simulate({ owned: premium });
    const opened = await install(device, seed);
    await prepare(opened);
    await opened.gate.stop();

    await openBlankPage(page);
    await page.locator('input').setInputFiles(['store.db', 'pool.db'].map((name) => join(folder, name)));
    const worker = buildSync({ entryPoints: [join(__dirname, 'seed.worker.js')], bundle: true, write: false })
      .outputFiles[0].text;
    const stored = {
      slots: await device.keychain.get('slots'),
      entitlement: await device.storage.get('entitlement'),
    };
    await page.evaluate(
      async ({ worker, slots, entitlement }) => {
        localStorage.setItem('entitlement', entitlement);
        const writer = new Worker(URL.createObjectURL(new Blob([worker])));
        writer.postMessage([...document.querySelector('input').files]);
        await new Promise((onmessage, onerror) => Object.assign(writer, { onmessage, onerror }));
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () => opening.result.createObjectStore('keyval').put(slots, 'slots');
        await new Promise((onsuccess, onerror) => Object.assign(opening, { onsuccess, onerror }));
      },
      { worker, ...stored },
    );
    return { entropy: opened.entropy };
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
