// Longer than a sign-in may wait for the gateway.
const PATIENCE_MS = 35_000;

/**
 * Lets `app.close()` end as soon as the requests under way are answered. Node would go on waiting for connections
 * that turn idle later, for those that a browser opened and never used, and for an upload that has stalled.
 */
export function closePromptly(app) {
  const sockets = new Set();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  let timer;
  app.addHook('preClose', async () => {
    const deadline = Date.now() + PATIENCE_MS;
    timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
    }, 100);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
