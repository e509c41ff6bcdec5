import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { freePort } from './machine.js';

/**
 * A way to the loopback server at `url` that can go silent, as a machine does that has lost its network: nothing
 * passes, and neither end hears of a close. After `mend()` new connections work, and the old ones stay dead.
 */
export async function startRelay(url) {
  const [port, sockets] = [await freePort(), []];
  let isSilent = false;

  const server = createServer({ allowHalfOpen: true }, (near) => {
    const ends = isSilent ? [near] : [near, connect(new URL(url).port, '127.0.0.1')];
    for (const end of ends) sockets.push(end.on('error', () => {}));
    if (!isSilent) near.pipe(ends[1]).pipe(near);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(url), { port }).href,
    goSilent() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe().pause();
    },
    mend: () => (isSilent = false),
    stop() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}
