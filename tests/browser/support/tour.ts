import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

/** Waits until the page has stood still for a moment and nothing is loading. */
async function settle(page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const finish = () => resolve(watcher.disconnect());
        let timer = setTimeout(finish, 120);
        const watcher = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, 120);
        });
        watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Takes the pages through the stops in step, calling `look` at each. Returns the routes that were not visited. */
export async function tour(pages, stops, look) {
  const visited = new Set();
  for (const [name, steps] of Object.entries(stops)) {
    await Promise.all(
      pages.map(async (page) => {
        page.setDefaultTimeout(15_000);
        for (const step of steps) await step(page);
        await settle(page);
        visited.add(new URL(page.url()).pathname.replace(/[0-9a-f-]{36}/, '[id]'));
      }),
    );
    await look(name);
  }
  return readdirSync(join(__dirname, '../../../src/app'), { recursive: true })
    .filter((file) => /\.tsx$/.test(file) && !/(^|[\\/])[_+]/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`)
    .filter((route) => !visited.has(route));
}

export const treeOf = (page) => page.locator('body').ariaSnapshot();
