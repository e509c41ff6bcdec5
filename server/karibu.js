import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { unlessDiskFull } from './db/queries.js';
import { startTimer } from './planned/timer.js';
import { purge, PURGE_EVERY_MS } from './purge.js';
import { repeat } from './repeat.js';
import { settleSmsMode } from './sms/going-live.js';
import { kannelGateway } from './sms/kannel.js';
import { startOutbox } from './sms/outbox.js';
import { practiceGateway } from './sms/practice.js';
import { startDigesting } from './standing/digesting.js';

const gatewayFor = (settings) => (settings.practice ? practiceGateway : kannelGateway(settings));

/** Opens the database, starts the background work and builds the app. Listening is the caller's job. */
export async function startKaribu({ settings, log, openGateway = gatewayFor(settings) }) {
  const db = await openDatabase(settings, log);
  try {
    await migrate(db);
    await settleSmsMode(db, settings);
    await db.longTransaction(purge).catch(unlessDiskFull);
  } catch (error) {
    await db.close();
    throw error;
  }

  const outbox = startOutbox({ db, log, openGateway, settings });
  const timer = startTimer({ db, settings, log, outbox });
  const stopPurging = repeat(PURGE_EVERY_MS, log, () => db.longTransaction(purge));
  const stopDigesting = startDigesting({ db, log });
  const app = await buildApp({ settings, db, outbox, log });

  /** Finishes the requests and the sends under way. What is still queued goes out after the next start. */
  async function stop() {
    await Promise.all([app.close(), timer.stop(), outbox.finishSending(), stopPurging(), stopDigesting()]);
    await outbox.close();
    await db.close();
  }
  return { app, db, outbox, timer, stopDigesting, stop };
}
