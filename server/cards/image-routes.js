import multipart from '@fastify/multipart';
import { z } from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { hosted, hostedForChange } from '../access.js';
import { described, sendNothing } from '../http/route.js';
import { notFound } from '../refusal.js';
import { newSecret } from '../secrets.js';
import { toCardJpeg } from './image.js';
import { boundedUploads } from './uploads.js';

async function removeImage(tx, eventId) {
  await hostedForChange(tx, 'event', eventId);
  await tx.run('delete from card_images where event_id = $1', [eventId]);
}

export async function cardImageRoutes(app) {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.imageBytes, files: 1, parts: 10 },
  });

  const withUpload = boundedUploads();

  app.post(
    '/events/:id/card-image',
    described('Set the card image, from the multipart field file', { answer: z.object({ cardImageKey: z.string() }) }),
    async (request) => {
      const { id } = await request.asUser((tx) => hosted(tx, 'event', request.params.id));
      const jpeg = await withUpload(request, toCardJpeg);
      const cardImageKey = newSecret();
      await request.asUser(async (tx) => {
        await removeImage(tx, id);
        await tx.run('insert into card_images (key, event_id, jpeg) values ($1, $2, $3)', [cardImageKey, id, jpeg]);
      });
      return { cardImageKey };
    },
  );

  app.delete('/events/:id/card-image', described('Remove the card image'), async (request, reply) => {
    await request.asUser((tx) => removeImage(tx, request.params.id));
    return sendNothing(reply);
  });
}

export async function mediaRoutes(app) {
  app.get('/media/:key', { schema: { summary: 'Read a card image, as a JPEG' } }, async (request, reply) => {
    const jpeg = await app.db.value(
      'select jpeg from card_images i join events e on e.id = i.event_id where key = $1 and e.deleted_at is null',
      [request.params.key],
    );
    if (!jpeg) throw notFound('image');
    return reply
      .type('image/jpeg')
      .headers({ 'cache-control': 'private, max-age=86400', 'x-robots-tag': 'noindex' })
      .send(jpeg);
  });
}
