import { z } from 'zod';
import { DETAILS } from '../../rules/details.js';
import { Totals, totalsOf } from '../contributions/totals.js';
import { countHeads, HEAD_COUNTS } from '../door/heads.js';
import { countsOf } from '../http/route.js';
import { countBilled } from '../messages/sends.js';
import { countGuests, GUEST_COUNTS } from '../standing/counts.js';
import { fetchStandings } from '../standing/standings.js';

export const Summary = countsOf(`${GUEST_COUNTS} ${HEAD_COUNTS}`).extend({
  lacking: countsOf(DETAILS.join(' ')).describe('How many outdated guests lack each detail.'),
  smsUsed: z.int(),
  contributions: Totals,
});

/** Reads a day → a function that gives its summary, with no database. */
export async function fetchSummary(tx, day, settings) {
  const standings = await fetchStandings(tx, day.id, settings, { columns: 'rules' });
  const counted = {
    ...(await countHeads(tx, day.id)),
    smsUsed: await countBilled(tx, day.id),
    contributions: await totalsOf(tx, day),
  };
  return async () => ({ ...(await countGuests(standings)), ...counted });
}
