import { batchRoutes } from './batch-routes.js';
import { plannedRoutes } from './planned-routes.js';
import { reachRoutes } from './reach-routes.js';
import { sendRoutes } from './send-routes.js';

export async function sendingRoutes(app) {
  for (const routes of [sendRoutes, plannedRoutes, reachRoutes, batchRoutes]) await app.register(routes);
}
