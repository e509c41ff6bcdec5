import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient, overHttp, signInOver } from './client.js';
import { freePort, scratchFolder } from './machine.js';

const COMMAND = fileURLToPath(new URL('../../bin/karibu.js', import.meta.url));

const children = new Set();
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/** Starts the command with only these settings, away from any .env → `{child, output(), exited}`. */
export function spawnKaribu(args, env, { command = COMMAND, cwd = scratchFolder() } = {}) {
  const child = spawn(command, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  children.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code) };
}

/** Runs the command to its end → `{code, output}`. */
export async function runKaribu(args, env, options) {
  const { exited, output } = spawnKaribu(args, env, options);
  return { code: await exited, output: output() };
}

/**
 * Serves with the real command on a free port, in memory unless `env` says otherwise.
 * `codeFor(phone)` reads a sign-in code where 123456 does not work. To restart, pass the same `env.PORT` again.
 */
export async function startServer({ env, args = [], codeFor, ...options } = {}) {
  const port = env?.PORT ?? (await freePort());
  const { child, output, exited } = spawnKaribu(args, { DATA_DIR: ':memory:', ...env, PORT: port }, options);
  await new Promise((resolve, reject) => {
    child.stdout.on('data', () => output().includes('Karibu is ready') && resolve());
    exited.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });

  const url = `http://localhost:${port}`;
  const transport = overHttp(url);
  return {
    url,
    port,
    pid: child.pid,
    output,
    stranger: createClient(transport),
    /** This server's client for someone who is signed in already. */
    clientFor: ({ token, user }) => createClient(transport, { token, user }),
    signIn: (phone, name) => signInOver(transport, { phone, name, codeFor }),
    /** → the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
