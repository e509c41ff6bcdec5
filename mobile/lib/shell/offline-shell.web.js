import { create } from 'zustand';

const BASE = process.env.EXPO_BASE_URL;
const RETRY_MS = 10_000;

/** Whether this browser could start the app with no network. */
export const useIsAppSaved = create(() => false);

/** Resolves once the worker serves `scope`. It is only activated when it has every file. */
async function install(script, scope) {
  // Registering again would wait in line behind the download of a new release.
  const known = await navigator.serviceWorker.getRegistration(scope);
  const isInstalled = known?.active?.scriptURL.endsWith(script);
  const registration = isInstalled ? known : await navigator.serviceWorker.register(`${BASE}/${script}`, { scope });
  const worker = registration.active ?? registration.waiting ?? registration.installing;
  while (worker.state !== 'activated') {
    if (worker.state === 'redundant') throw new Error('The download was cut off.');
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

async function fetchLatestRelease() {
  if (document.hidden) return;
  try {
    const registration = await install('service-worker.js', `${BASE}/`);
    await install('bare-address.js', '/');
    useIsAppSaved.setState(true);
    await registration.update();
  } catch {
    // A copy that is already there goes on serving, and the next return asks again. With none, there is no time to lose.
    if (!useIsAppSaved.getState()) setTimeout(fetchLatestRelease, RETRY_MS);
  }
}

/** Keeps a copy of the app in the browser, and fetches a new release whenever the page is started or returned to. */
export function registerOfflineShell() {
  // Browsers give service workers only to HTTPS and localhost, and the development server builds none.
  if (__DEV__ || !navigator.serviceWorker) return;
  fetchLatestRelease();
  document.addEventListener('visibilitychange', fetchLatestRelease);
}
