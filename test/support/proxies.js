// Caddy and nginx on the recipes in deploy/, with only their addresses and certificate changed.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../../scripts/run.js';
import { findProgram, freePort, scratchFolder } from './machine.js';
import { requirement } from './requirement.js';

async function prepare(recipe, karibuPort) {
  const folder = scratchFolder();
  const [certificate, key] = [join(folder, 'fullchain.pem'), join(folder, 'privkey.pem')];
  const request = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=karibu.example';
  const rest = ['-addext', 'subjectAltName=DNS:karibu.example', '-out', certificate, '-keyout', key];
  execFileSync('openssl', [...request.split(' '), ...rest], { stdio: 'ignore' });
  const text = readFileSync(join(root, 'deploy', recipe), 'utf8').replaceAll(':4000', `:${karibuPort}`);
  return { folder, certificate, key, text, port: await freePort() };
}

function launch(program, args, { folder, port }, config) {
  writeFileSync(join(folder, 'config'), config);
  const child = spawn(findProgram(program), args, { cwd: folder, env: { HOME: folder } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');
  return { port, stop: () => (child.kill(), closed.then(() => output)) };
}

async function startCaddy(karibuPort) {
  const setup = await prepare('Caddyfile', karibuPort);
  const config = setup.text
    .replace('{', `{\nadmin off\nauto_https off\nhttps_port ${setup.port}\ndefault_bind 127.0.0.1`)
    .replace('reverse_proxy', `tls ${setup.certificate} ${setup.key}\nreverse_proxy`);
  return launch('caddy', ['run', '--config', 'config', '--adapter', 'caddyfile'], setup, config);
}

async function startNginx(karibuPort) {
  const setup = await prepare('nginx.conf', karibuPort);
  const { folder } = setup;
  const sites = setup.text
    .replace('listen 443', `listen 127.0.0.1:${setup.port}`)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replaceAll('/etc/letsencrypt/live/karibu.example', folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  const config = `daemon off; master_process off; pid pid; error_log stderr; events {}
    http { access_log access.log; ${temporary.join(' ')} ${sites} }`;
  const { port, stop } = launch('nginx', ['-p', folder, '-c', 'config', '-e', 'stderr'], setup, config);
  return { port, stop: async () => (await stop()) + readFileSync(join(folder, 'access.log'), 'utf8') };
}

const needs = (program, debianName) => requirement(program, findProgram(program), `apt-get install ${debianName}`);

/** `[name, node:test options, start(karibuPort)]`. A started proxy is `{port, stop()}`, and `stop` gives all that it logged. */
export const PROXIES = [
  ['Caddy', needs('caddy', 'caddy'), startCaddy],
  ['nginx', needs('nginx', 'nginx-light'), startNginx],
];
