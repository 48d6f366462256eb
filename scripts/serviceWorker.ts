// Adds a service worker to the web build in the given folder, so that the app starts with the network off.
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

async function addServiceWorker(folder: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where Expo puts the fonts and SQLite's WebAssembly.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    // A page loads all that it needs as it starts, so a new release can replace the cache under it and run next time.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files (${(size / 1e6).toFixed(1)} MB) for offline use.`);
}

void addServiceWorker(process.argv[2]);
