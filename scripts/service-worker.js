import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// The router's and the navigator's pictures are for screens and headers of their own, which the app replaces.
const NEVER_SAVED = ['metadata.json', '*-worker.js', 'favicon.ico', '**/expo-router/**', '**/@react-navigation/**'];
const HOSTS_ONLY = ['**/host-app-*.js', '**/react-native-calendars/**'];

async function writeWorker(webDir, name, globIgnores) {
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    globIgnores,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // A name with a hash in it cannot be stale, so the copy that the page just fetched will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: 'index.html',
    swDest: join(webDir, name),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    cleanupOutdatedCaches: true,
    // A new release takes over once it is whole, but reloads nothing: the open page runs on until its next start.
    skipWaiting: true,
    clientsClaim: true,
  });
  // A file left out here would only be missed at a gate.
  if (warnings.length > 0) throw new Error(`The offline copy of the app is incomplete: ${warnings.join(' ')}`);
}

/** Adds a host's and a volunteer's service worker to the web build in `webDir`, so that it starts with no network. */
export async function writeServiceWorkers(webDir) {
  await writeWorker(webDir, 'service-worker.js', NEVER_SAVED);
  await writeWorker(webDir, 'door-worker.js', [...NEVER_SAVED, ...HOSTS_ONLY]);
}
