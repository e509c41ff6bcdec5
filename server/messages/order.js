import { z } from 'zod';
import { FILTERS } from '../../rules/audiences.js';
import { id, paragraph } from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { whenSchema } from '../../rules/planned.js';
import { language } from '../../rules/schemas.js';
import { placeholderProblem, TEMPLATE_IDS } from '../../rules/templates.js';
import { listOf } from '../http/route.js';
import { invalid, Refusal } from '../refusal.js';
import { Kind, Skip } from './shapes.js';

const guestIds = listOf(id, LIMITS.guestsPerDay, 'A send can name at most 10,000 guests.').optional();

/** What a host asks to have sent. */
export const orderSchema = z.object({
  kind: Kind,
  guestIds,
  filter: z.string().optional(),
  templateId: z.string('Choose a template.'),
  text: z.string().nullish(),
  language: language.optional(),
});

// Passed over like any unknown field, a `when` would have the batch go at once.
export const batchOrderSchema = orderSchema.extend({
  when: z.never('A batch goes at once. To plan a reminder, post it to /days/:id/sends.').optional(),
});

/** A host confirms a preview by naming its recipients. Its `skipped` may come along, for the send to remember. */
export const confirmedOrderSchema = orderSchema.extend({
  when: whenSchema.optional(),
  skipped: listOf(
    Skip.extend({ guestId: id }),
    LIMITS.guestsPerDay,
    'A send can skip at most 10,000 guests.',
  ).optional(),
});

export const resendSchema = z.object({ guestIds }).nullish();

const ownWords = paragraph('The text', LIMITS.customText);

function requireOneOf(choices, order, field) {
  if (choices.includes(order[field])) return;
  throw invalid(`With kind ${order.kind}, ${field} must be one of ${choices.join(', ')}.`, field);
}

function readOwnWords(typed) {
  const { data: text, error } = ownWords.safeParse(typed ?? '');
  if (error) throw new Refusal(422, 'too_long', error.issues[0].message, { field: 'text' });
  if (!text) throw invalid('Write the text of the message.', 'text');
  const problem = placeholderProblem(text);
  if (problem) throw new Refusal(422, problem.code, problem.message, { field: 'text' });
  return text;
}

/** Checks the fields that depend on each other → the order, with `text` only where it will be sent. */
export function readOrder(order) {
  if (order.filter === undefined && !order.guestIds) throw invalid('Give either guestIds or filter.');
  if (order.filter !== undefined) requireOneOf(Object.keys(FILTERS[order.kind]), order, 'filter');
  requireOneOf(TEMPLATE_IDS[order.kind], order, 'templateId');
  return { ...order, text: order.templateId === 'custom' ? readOwnWords(order.text) : undefined };
}

/** An order for one batch, where naming a guest sends them an invitation although an earlier one may have arrived. */
export const asBatchOrder = (order) => ({ ...order, acceptsDoubt: order.filter === undefined });
