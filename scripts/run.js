import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a program to its end, with its output on ours → whether it succeeded. */
export const succeeds = (program, args, options) =>
  spawnSync(program, args, { cwd: root, stdio: 'inherit', ...options }).status === 0;

/** Like `succeeds`, but a failure ends this process. */
export function run(program, args, options) {
  if (!succeeds(program, args, options)) process.exit(1);
}
