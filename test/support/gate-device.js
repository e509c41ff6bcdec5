import { randomUUID } from 'node:crypto';
import { createDoor } from '../../mobile/lib/door/door.js';
import { memoryStorage } from '../../mobile/testing/door/memory-storage.js';

const NEVER = new Promise(() => {});

/** What can stand between a gate and the server. `send` reaches the real one. */
export const NETWORKS = {
  up: (send) => send(),
  down: () => Promise.reject(new Error('No signal')),
  losesAnswers: (send) => send().then(NETWORKS.down),
  holdsAnswers: (send, changed) => send().then((answer) => changed.then(() => answer)),
  unavailable: async () => ({ status: 503, body: { code: 'unavailable', message: 'Try again.' } }),
};

/** Answers as the app's API client does: the body, or an error that carries the refusal. */
function bodyOf({ status, body }) {
  if (status >= 400) throw Object.assign(new Error(body.message), { refused: true, status, body });
  return body;
}

/** The app's own door logic on a phone whose network can fail, whose clock is off by `skew`, and that can be killed. */
export function createGateDevice(client, { skew = 0, disk = memoryStorage() }) {
  const device = { restart, setNetwork, wait: (ms) => (skew += ms) };
  let [life, network, changed, announceChange] = [0];

  function setNetwork(name) {
    announceChange?.();
    changed = new Promise((resolve) => (announceChange = resolve));
    network = NETWORKS[name];
  }

  function restart() {
    const ownLife = (life += 1);
    // A killed app writes nothing more and hears nothing more.
    const whileAlive =
      (work) =>
      async (...given) => {
        if (life !== ownLife) return NEVER;
        return work(...given).finally(() => (life === ownLife ? null : NEVER));
      };
    device.door = createDoor({
      userId: 'juma',
      storage: Object.fromEntries(Object.entries(disk).map(([name, call]) => [name, whileAlive(call)])),
      api: {
        get: whileAlive((path) => network(() => client.get(path), changed).then(bodyOf)),
        post: whileAlive((path, body) => network(() => client.post(path, body), changed).then(bodyOf)),
      },
      deviceNow: () => Date.now() + skew,
      newId: randomUUID,
    });
  }

  setNetwork('up');
  restart();
  return device;
}
