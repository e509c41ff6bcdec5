import { rewriteWaiting as rewrite } from './leaving.js';

export const rewriteWaiting = (tx, eventId, settings) => rewrite(tx, { eventId }, settings);
