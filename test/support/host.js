import { after, before } from 'node:test';
import { needsBrowser } from './browser.js';
import { openApp } from './open-app.js';
import { newPhone } from './client.js';
import { startQuickServer } from './quick-server.js';
import { createWedding } from './wedding.js';

/**
 * One server for a file of browser tests → `host(t, options)`, which signs in a new owner with a wedding of
 * `guests` guests → `{server, owner, event, day, guests, open}`. `open(path, client)` opens the app, as the owner by default.
 */
export function sharedServer() {
  let server;
  before(async () => {
    if (!needsBrowser.skip) server = await startQuickServer();
  });
  after(() => server?.stop());

  return async function host(t, { guests = 0 } = {}) {
    const owner = await server.signIn(newPhone(), 'Neema Mushi');
    const wedding = await createWedding(owner, { guests });
    const open = (path, { token } = owner) => openApp(t, server, { token, path });
    return { server, owner, open, ...wedding };
  };
}
