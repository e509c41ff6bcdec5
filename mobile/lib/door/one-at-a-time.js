/** Runs `work` one at a time. Calls made during a run share the next one, so each sees a run that began after it. */
export function oneAtATime(work) {
  let last = Promise.resolve();
  let next = null;

  function start() {
    next = null;
    return work();
  }

  return () => {
    next ??= last.then(start, start);
    last = next;
    return next;
  };
}
