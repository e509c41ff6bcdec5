// Metro puts this in the place of the router's own browser history. That one gives a step back 100 ms, and takes a
// later arrival for the user's own back button, which on a busy phone rebuilds the screens and loses their drafts.
import { createMemoryHistory as createRouterHistory } from 'expo-router/build/fork/createMemoryHistory';

// A browser says nothing when it has nowhere to go.
const LONGEST_STEP_MS = 5_000;

const arrival = () =>
  new Promise((resolve) => {
    window.addEventListener('popstate', resolve, { once: true });
    setTimeout(resolve, LONGEST_STEP_MS);
  });

let history;
const holds = new Set();

/**
 * Has the browser's back button call `onBack`, and stay on this entry → a function that lets go.
 * The router would restore an earlier state without asking a nested screen whether it may leave.
 */
export function holdBackButton(onBack) {
  const hold = { index: history.index, onBack };
  holds.add(hold);
  return () => holds.delete(hold);
}

export function createMemoryHistory() {
  history = createRouterHistory();
  const { go, listen } = history;
  let isStepping = false;

  return Object.assign(history, {
    async go(steps) {
      const started = go(steps);
      if (!started) return;
      isStepping = true;
      await Promise.all([started, arrival()]).finally(() => (isStepping = false));
    },
    listen: (listener) =>
      listen.call(history, () => {
        if (isStepping) return;
        const passed = [...holds].find(({ index }) => index > history.index);
        if (passed) history.go(passed.index - history.index).then(passed.onBack);
        else listener();
      }),
  });
}
