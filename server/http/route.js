import { z } from 'zod';
import { id } from '../../rules/fields.js';
import { phrase } from '../../rules/phrase.js';

export const time = z.iso.datetime();

const refusal = z.looseObject({ code: z.string(), message: z.string(), field: z.string().optional() });

/** Route options from what it takes and gives. Without an `answer` the route gives 204. */
export const described = (summary, { answer, ...takes } = {}) => ({
  schema: { summary, ...takes, response: { [answer ? 200 : 204]: answer ?? z.null(), '4xx': refusal } },
});

/** An `onRoute` hook that has every `:name` in a path checked as an id, unless the route says otherwise. */
export function checkIdsInPath({ url, schema }) {
  const names = url.match(/(?<=:)\w+/g);
  if (schema && names) schema.params ??= z.object(Object.fromEntries(names.map((name) => [name, id])));
}

/** A list of at most `most`. A longer one is refused without reading it all. */
export const listOf = (item, most, message) =>
  z.preprocess((list) => (Array.isArray(list) ? list.slice(0, most + 1) : list), z.array(item).max(most, message));

export const trueOrFalse = (field) => z.boolean(phrase('server.guests.trueOrFalse', { field }));

export const withIdempotencyKey = z.looseObject({
  'idempotency-key': z.string().max(255, 'server.common.keyTooLong').optional(),
});

/** Sends text or bytes that are JSON already. */
export const sendJson = (reply, text) => reply.type('application/json; charset=utf-8').send(text);

export const sendNothing = (reply) => reply.code(204).send();

/** An object of whole numbers, under these space-separated names. */
export const countsOf = (names) => z.object(Object.fromEntries(names.split(' ').map((name) => [name, z.int()])));
