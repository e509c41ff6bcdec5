import { z } from 'zod';
import { CONTRIBUTION_KINDS, typedContributionSchema } from '../../rules/contribution.js';
import { hosted, hostedForChange } from '../access.js';
import { described, sendNothing, time, withIdempotencyKey } from '../http/route.js';
import { addContribution, changeContribution, listContributions } from './contributions.js';

const Contribution = z.object({
  id: z.string(),
  dayId: z.string(),
  guestId: z.string().nullable(),
  contributorName: z.string(),
  kind: z.enum(CONTRIBUTION_KINDS),
  amount: z.string().nullable(),
  currency: z.string(),
  note: z.string(),
  pledgeId: z.string().nullable().describe('The pledge that this money pays.'),
  paid: z.string().nullable().describe("The sum of a pledge's payments."),
  balance: z.string().nullable().describe('What is still owed on a pledge that has an amount.'),
  recordedBy: z.string(),
  createdAt: time,
});

export async function contributionRoutes(app) {
  app.get(
    '/days/:id/contributions',
    described("List a day's contributions, newest first", { answer: z.array(Contribution) }),
    (request) => request.asUser(async (tx) => listContributions(tx, (await hosted(tx, 'day', request.params.id)).id)),
  );

  app.post(
    '/days/:id/contributions',
    described('Record a contribution', {
      headers: withIdempotencyKey,
      body: typedContributionSchema,
      answer: Contribution,
    }),
    (request) =>
      request.asUser(async (tx) =>
        addContribution(
          tx,
          await hostedForChange(tx, 'day', request.params.id),
          request.body,
          request.headers['idempotency-key'],
        ),
      ),
  );

  app.patch(
    '/contributions/:id',
    described('Change a contribution', { body: typedContributionSchema.partial(), answer: Contribution }),
    (request) =>
      request.asUser(async (tx) => {
        const { id } = await hostedForChange(tx, 'contribution', request.params.id);
        return changeContribution(tx, id, request.body);
      }),
  );

  app.delete('/contributions/:id', described('Delete a contribution'), async (request, reply) => {
    await request.asUser(async (tx) => {
      const { id } = await hostedForChange(tx, 'contribution', request.params.id);
      await tx.run('delete from contributions where id = $1', [id]);
    });
    return sendNothing(reply);
  });
}
