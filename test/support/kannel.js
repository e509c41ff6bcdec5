import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findProgram, freePort, scratchFolder } from './machine.js';
import { requirement } from './requirement.js';
import { startSmsc } from './smsc.js';
import { eventually } from './waiting.js';

/** The `node:test` options of a test that needs Kannel. */
export const needsKannel = requirement('Kannel', findProgram('bearerbox'), 'apt-get install kannel');

export const SHIPPED_CONFIG = readFileSync(new URL('../../deploy/kannel.conf', import.meta.url), 'utf8');

export const shippedValue = (name) => new RegExp(`^${name} = "?([^"\\n]*)`, 'm').exec(SHIPPED_CONFIG)[1];

const SHORT_DELAYS = { 'sms-resend-freq': 1, 'reconnect-delay': 1, 'http-queue-delay': 1, throughput: 10_000 };

function writeConfig(folder, values) {
  let config = SHIPPED_CONFIG.replace(/\/var\/(spool|log)\/kannel/g, folder);
  for (const [name, value] of Object.entries(values)) {
    config = config.replace(new RegExp(`^${name} = .*`, 'm'), `${name} = ${value}`);
  }
  for (const spool of ['store', 'dlr']) mkdirSync(join(folder, spool));
  writeFileSync(join(folder, 'kannel.conf'), config);
}

const children = new Set();
process.prependListener('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/**
 * Runs the shipped config on free ports, with `network` (see smsc.js) as its carrier.
 * `delays` replaces the short ones above.
 */
export async function startKannel(delays) {
  const folder = scratchFolder();
  const network = await startSmsc();
  const [admin, boxes, sendsms] = [await freePort(), await freePort(), await freePort()];
  const ports = { 'admin-port': admin, 'smsbox-port': boxes, 'sendsms-port': sendsms, port: network.port };
  writeConfig(folder, { ...ports, host: '127.0.0.1', ...SHORT_DELAYS, ...delays });

  let running = [];
  function run(program) {
    const child = spawn(findProgram(program), ['-v', '4', join(folder, 'kannel.conf')], { stdio: 'ignore' });
    children.add(child);
    running.unshift({ child, exited: once(child, 'exit') });
  }

  async function status() {
    const page = await fetch(`http://127.0.0.1:${admin}/status.txt?password=${shippedValue('admin-password')}`);
    return page.text();
  }
  const statusShows = (pattern) => eventually(async () => assert.match(await status(), pattern));
  const linkIs = (state) => statusShows(new RegExp(`carrier.*\\(${state}`));

  async function start() {
    run('bearerbox');
    await statusShows(/Status: running/);
    run('smsbox');
    await statusShows(/smsbox:.*on-line/);
    await eventually(() => fetch(`http://127.0.0.1:${sendsms}/`).then((answer) => answer.text()));
  }

  async function kill() {
    for (const { child, exited } of running) {
      child.kill('SIGKILL');
      await exited;
    }
    running = [];
  }

  await start();
  await linkIs('online');
  const login = new URLSearchParams({ username: shippedValue('username'), password: shippedValue('password') });
  return {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?${login}&from=Karibu`,
    network,
    textsTo: network.textsTo,
    statusShows,
    linkIs,
    logs: () => ['bearerbox', 'smsbox'].map((box) => readFileSync(join(folder, `${box}.log`), 'utf8')).join(''),
    start,
    kill,
    cutLink: () => network.stop().then(() => linkIs('re-connecting')),
    mendLink: () => network.start().then(() => linkIs('online')),
    stop: () => kill().then(network.stop),
  };
}
