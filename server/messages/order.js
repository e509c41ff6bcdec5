import { z } from 'zod';
import { id, paragraph } from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { language } from '../../rules/schemas.js';
import { PLACEHOLDERS, TEMPLATE_IDS, unknownPlaceholders } from '../../rules/templates.js';
import { listOf } from '../http/route.js';
import { invalid, Refusal } from '../refusal.js';
import { FILTERS } from './audiences.js';

export const Kind = z.enum(['invite', 'reminder'], 'The kind must be invite or reminder.');

/** What a host asks to have sent. */
export const orderSchema = z.object({
  kind: Kind,
  guestIds: listOf(id, LIMITS.guestsPerDay, 'A send can name at most 10,000 guests.').optional(),
  filter: z.string().optional(),
  templateId: z.string('Choose a template.'),
  text: z.string().nullish(),
  language: language.optional(),
});

const ownWords = paragraph('The text', LIMITS.customText);

function requireOneOf(choices, order, field) {
  if (choices.includes(order[field])) return;
  throw invalid(`With kind ${order.kind}, ${field} must be one of ${choices.join(', ')}.`, field);
}

function readOwnWords(typed) {
  const { data: text, error } = ownWords.safeParse(typed ?? '');
  if (error) throw new Refusal(422, 'too_long', error.issues[0].message, { field: 'text' });
  if (!text) throw invalid('Write the text of the message.', 'text');
  const [unknown] = unknownPlaceholders(text);
  if (!unknown) return text;
  const message = `${unknown} is not a placeholder. Use ${PLACEHOLDERS.join(' ')}.`;
  throw new Refusal(422, 'unknown_placeholder', message, { field: 'text' });
}

/** Checks the fields that depend on each other → the order, with `text` only where it will be sent. */
export function readOrder(order) {
  if ((order.filter === undefined) === (order.guestIds === undefined)) throw invalid('Give either guestIds or filter.');
  if (!order.guestIds) requireOneOf(Object.keys(FILTERS[order.kind]), order, 'filter');
  requireOneOf(TEMPLATE_IDS[order.kind], order, 'templateId');
  return { ...order, text: order.templateId === 'custom' ? readOwnWords(order.text) : undefined };
}
