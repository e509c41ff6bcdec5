import { PRACTICE_CODE, practiceCodeIsPossible } from './accounts/practice-code.js';
import { offerBackups } from './backup/running-server.js';
import { IN_MEMORY } from './db/in-memory.js';
import { watchForStall } from './db/stall-watch.js';
import { startKaribu } from './karibu.js';
import { OperatorError } from './operator-error.js';

async function listen({ app, stop }, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    const setting = ['EADDRINUSE', 'EACCES'].includes(error.code) ? `PORT ${port}` : `HOST ${host}`;
    throw error.syscall ? new OperatorError(`${setting} cannot be listened on (${error.code}).`) : error;
  }
}

function describeSms(settings) {
  if (!settings.practice) return 'SMS go out through Kannel.';
  const code = practiceCodeIsPossible(settings)
    ? `Sign in with the code ${PRACTICE_CODE}.`
    : 'Sign-in codes appear here.';
  return `Practice mode: no SMS is sent. ${code}`;
}

/** Serves until SIGTERM or SIGINT. `prepare(karibu)` runs before the first request, and may give lines to print. */
export async function serve(settings, log, prepare) {
  const karibu = await startKaribu({ settings, log });
  const notes = (await prepare?.(karibu)) ?? [];
  await listen(karibu, settings);
  const isEmbeddedOnDisk = !settings.databaseUrl && settings.dataDir !== IN_MEMORY;
  if (isEmbeddedOnDisk) watchForStall();
  const stopOffering = isEmbeddedOnDisk ? await offerBackups(karibu.db, settings.dataDir, log) : undefined;

  // A terminal and npm each pass a signal on, so a second one must not cut the first short.
  const signalled = new Promise((resolve) => ['SIGTERM', 'SIGINT'].forEach((signal) => process.on(signal, resolve)));
  console.log([`Karibu is ready at ${settings.publicUrl}/app/`, describeSms(settings), ...notes].join('\n'));
  await signalled;
  console.log('Finishing what is under way…');
  stopOffering?.();
  await karibu.stop();
}
