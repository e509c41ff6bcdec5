function fetchLatestRelease() {
  if (document.hidden) return;
  navigator.serviceWorker
    .register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
    .then((registration) => registration.update())
    // Without a network the worker that is already there goes on serving, and the next return asks again.
    .catch(() => {});
}

/** Keeps a copy of the app in the browser, and fetches a new release whenever the page is started or returned to. */
export function registerOfflineShell() {
  // Browsers give service workers only to HTTPS and localhost, and the development server builds none.
  if (__DEV__ || !navigator.serviceWorker) return;
  fetchLatestRelease();
  document.addEventListener('visibilitychange', fetchLatestRelease);
}
