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

/** The file in src/app of the screen in front. The page shows no sign of it, so this asks the router in React's tree. */
const routeFile = (page) =>
  page
    .locator('#root > *')
    .first()
    .evaluate((node) => {
      let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
      while (!fiber.memoizedProps.value?.getRootState) fiber = fiber.return;
      const names = (state) => {
        const route = state?.routes.at(state.index ?? -1);
        return route ? [route.name, ...names(route.state)] : [];
      };
      return `${names(fiber.memoizedProps.value.getRootState()).slice(1).join('/')}.tsx`;
    });

/** Takes the pages through the stops in step, calling `look` at each. Returns the routes that were not visited. */
export async function tour(pages, stops, look) {
  const visited = new Set();
  for (const [name, steps] of Object.entries(stops)) {
    await Promise.all(
      pages.map(async (page) => {
        page.setDefaultTimeout(15_000);
        for (const step of steps) await step(page);
        await settle(page);
        visited.add(await routeFile(page));
      }),
    );
    await look(name);
  }
  return readdirSync(join(__dirname, '../../../src/app'), { recursive: true })
    .filter((file) => /\.tsx$/.test(file) && !/(^|[\\/])[_+]/.test(file))
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => !visited.has(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
}

export const treeOf = (page) => page.locator('body').ariaSnapshot();
