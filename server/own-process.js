// Work that takes much memory or time is done by a process of its own. It holds up no check-in there, and its memory
// goes back to the system, which the C allocator would otherwise keep.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';

const PATIENCE_MS = 60_000;

/** Runs one such piece of work at a time, which bounds the memory that they take. */
export const inTurn = pLimit(1);

/** Runs the module at the URL `program`, which is sent `input` as a message → the message that it sends back. */
export async function askProgram(program, input) {
  // With a small space for new objects, V8 collects them sooner and the process stays tens of megabytes smaller.
  const execArgv = ['--max-semi-space-size=2'];
  const child = fork(program, { execArgv, serialization: 'advanced', stdio: 'ignore', timeout: PATIENCE_MS });
  let answer;
  child.on('message', (message) => (answer = message)).send(input);
  const [code, signal] = await once(child, 'close');
  if (answer) return answer;
  throw new Error(`${program} ended with ${signal ?? code}.`);
}
