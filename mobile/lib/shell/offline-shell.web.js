import { create } from 'zustand';

const BASE = process.env.EXPO_BASE_URL;
const RETRY_MS = 10_000;

// Browsers give service workers only to HTTPS and localhost, and the development server builds none.
const CAN_SAVE = !__DEV__ && Boolean(navigator.serviceWorker);
const WHOLE_APP = 'service-worker.js';
const VOLUNTEERS_PART = 'door-worker.js';

let wanted = VOLUNTEERS_PART;

/** Whether this browser could start the app with no network. */
export const useIsAppSaved = create(() => false);

/** Resolves once `script` serves `scope`. It is only activated when it has every file. */
async function install(script, scope) {
  // Registering again would wait in line behind the download of a new release.
  const known = await navigator.serviceWorker.getRegistration(scope);
  // The whole app serves a volunteer too, and a host who shares the phone must not lose it.
  const serves = (worker) => [script, WHOLE_APP].some((name) => worker?.scriptURL.endsWith(name));
  const present = [known?.active, known?.waiting, known?.installing].find(serves);
  const registration = present ? known : await navigator.serviceWorker.register(`${BASE}/${script}`, { scope });
  const worker = present ?? registration.installing ?? registration.waiting ?? registration.active;
  while (worker.state !== 'activated') {
    if (worker.state === 'redundant') throw new Error('The download was cut off.');
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

async function fetchLatestRelease() {
  if (document.hidden) return;
  try {
    const script = wanted;
    const registration = await install(script, `${BASE}/`);
    await install('bare-address.js', '/');
    if (script === wanted) useIsAppSaved.setState(true);
    await registration.update();
  } catch {
    // A copy that is already there goes on serving, and the next return asks again. With none, there is no time to lose.
    if (!useIsAppSaved.getState()) setTimeout(fetchLatestRelease, RETRY_MS);
  }
}

/** Keeps a copy of the app in the browser, and fetches a new release whenever the page is started or returned to. */
export function registerOfflineShell() {
  if (!CAN_SAVE) return;
  fetchLatestRelease();
  document.addEventListener('visibilitychange', fetchLatestRelease);
}

/** Has the copy hold the hosts' screens too, in this release and every later one. */
export function saveWholeApp() {
  if (!CAN_SAVE || wanted === WHOLE_APP) return;
  wanted = WHOLE_APP;
  useIsAppSaved.setState(false);
  fetchLatestRelease();
}
