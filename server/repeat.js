/** Runs `job` every `ms`, never two at once → a function that stops it and waits for a run under way. */
export function repeat(ms, log, job) {
  let running;
  const timer = setInterval(() => {
    running ??= job()
      .catch((err) => log.error({ err }, 'Background work failed, and will be tried again'))
      .finally(() => (running = undefined));
  }, ms);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
