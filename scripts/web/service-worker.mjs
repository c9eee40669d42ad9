import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/**
 * Caches every file of the build at once and nothing afterwards. So sync is never cached, and the cache is the same
 * whichever screens were used.
 */
export async function writeServiceWorker(webRoot) {
  const { warnings } = await generateSW({
    globDirectory: webRoot,
    globPatterns: ['**/*'],
    // The default would leave out assets/node_modules, where SQLite is.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // Expo names these by their content, so the copy that the page has just fetched will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    ignoreURLParametersMatching: [/./],
    swDest: join(webRoot, 'sw.js'),
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
