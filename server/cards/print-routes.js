import { z } from 'zod';
import { id } from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { hosted } from '../access.js';
import { described, listOf } from '../http/route.js';
import { printedCards, readCardsToPrint } from './print.js';

const body = z.object({
  guestIds: listOf(id, LIMITS.printedCards, phrase('server.cards.print.tooMany', { most: LIMITS.printedCards })).refine(
    (ids) => ids.length > 0,
    'server.cards.print.nobody',
  ),
});

export async function cardPrintRoutes(app) {
  app.post(
    '/days/:id/cards/print',
    described("Lay out guests' cards for printing on A4", { body, answer: z.object({ html: z.string() }) }),
    async (request) => {
      const cards = await request.asUser(async (tx) => {
        const day = await hosted(tx, 'day', request.params.id);
        return readCardsToPrint(tx, day.id, request.body.guestIds);
      });
      return { html: printedCards(cards) };
    },
  );
}
