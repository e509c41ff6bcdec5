import { z } from 'zod';
import { FILTERS } from '../../rules/audiences.js';
import { id, paragraph } from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { whenSchema } from '../../rules/planned.js';
import { language } from '../../rules/schemas.js';
import { placeholderProblem, takesOwnWords, TEMPLATE_IDS } from '../../rules/templates.js';
import { listOf } from '../http/route.js';
import { invalid, Refusal } from '../refusal.js';
import { Kind, Skip } from './shapes.js';

const forEachGuest = (item) =>
  listOf(item, LIMITS.guestsPerDay, phrase('server.sending.tooManyGuests', { most: LIMITS.guestsPerDay }));

export const guestIdsSchema = forEachGuest(id);

export const wordingSchema = z.object({
  templateId: z.string('server.sending.noTemplate'),
  text: z.string().nullish(),
  language: language.optional(),
});

/** What a host asks to have sent. */
export const orderSchema = z.object({
  kind: Kind,
  guestIds: guestIdsSchema.optional(),
  filter: z.string().optional(),
  ...wordingSchema.shape,
  replaces: id.optional(),
});

// Passed over like any unknown field, a `when` would have the batch go at once.
export const batchOrderSchema = orderSchema.extend({ when: z.never('server.sending.batchGoesAtOnce').optional() });

/** A host confirms a preview by naming its recipients. Its `skipped` may come along, for the send to remember. */
export const confirmedOrderSchema = orderSchema.extend({
  when: whenSchema.optional(),
  skipped: forEachGuest(Skip.extend({ guestId: id })).optional(),
  inTheMorning: guestIdsSchema.optional(),
});

export const someGuestsSchema = z.object({ guestIds: guestIdsSchema.optional() });

export const resendSchema = someGuestsSchema.extend({ acceptsDoubt: z.boolean().optional() }).nullish();

const ownWords = paragraph('server.sending.theText', LIMITS.customText);

function requireOneOf(choices, order, field) {
  if (choices.includes(order[field])) return;
  throw invalid(phrase('server.sending.oneOf', { kind: order.kind, field, choices: choices.join(', ') }), field);
}

function readOwnWords({ templateId, text: typed }) {
  const { data: text, error } = ownWords.safeParse(typed ?? '');
  if (error) throw new Refusal(422, 'too_long', error.issues[0].message, { field: 'text' });
  if (!text && templateId === 'custom') throw invalid('server.sending.noText', 'text');
  const problem = placeholderProblem(text);
  if (problem) throw new Refusal(422, problem.code, problem.message, { field: 'text' });
  return text || undefined;
}

/** Checks an order's template and text → the order, with `text` only where it will be sent. */
export function readWording(order) {
  requireOneOf(TEMPLATE_IDS[order.kind], order, 'templateId');
  return { ...order, text: takesOwnWords(order) ? readOwnWords(order) : undefined };
}

/** `readWording`, after checking the order's audience. */
export function readOrder(order) {
  if (order.filter === undefined && !order.guestIds) throw invalid('server.sending.noAudience');
  if (order.filter !== undefined) requireOneOf(Object.keys(FILTERS[order.kind]), order, 'filter');
  if (order.filter === 'left_out' && !order.replaces) throw invalid('server.sending.leftOutOfWhat', 'replaces');
  return readWording(order);
}

/** The order that a row of `sends` holds. */
export const storedOrder = ({ kind, filter, guestIds, templateId, text, language, replaces }) => ({
  kind,
  templateId,
  language,
  filter: filter ?? undefined,
  guestIds: guestIds ?? undefined,
  text: text ?? undefined,
  replaces: replaces ?? undefined,
});
