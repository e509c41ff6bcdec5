// The answers of the sending routes.
import { z } from 'zod';
import { FILTERS, KINDS, SKIP_REASONS } from '../../rules/audiences.js';
import { CLOSINGS, ERROR_CODES, SEND_STATES, STATUSES, TROUBLES } from '../../rules/delivery.js';
import { whenSchema } from '../../rules/planned.js';
import { language } from '../../rules/schemas.js';
import { countsOf, time } from '../http/route.js';

export const Kind = z.enum(KINDS, 'The kind must be invite or reminder.');
export const Status = z.enum(STATUSES);
export const InviteStatus = z.enum(['not_sent', ...STATUSES]);
export const ErrorCode = z.enum(ERROR_CODES).nullable();
export const Trouble = z.enum(TROUBLES);

export const Skip = z.object({ guestId: z.string(), reason: z.enum(Object.keys(SKIP_REASONS)) });
const Skipped = z.array(Skip);
export const Queued = z.object({ queued: z.int(), skipped: Skipped });

export const Outcome = z.object({ status: Status, error: z.string().nullable(), errorCode: ErrorCode });
export const Delivery = Outcome.extend({ guestId: z.string() });

export const Cost = z.object({ amount: z.string(), currency: z.string() }).nullable();
export const Sample = z.object({ guestId: z.string(), body: z.string(), segments: z.int() }).nullable();
export const Preview = z.object({
  guestIds: z.array(z.string()),
  skipped: Skipped,
  segments: z.int(),
  cost: Cost,
  missing: z.array(z.enum(['date', 'venue'])),
  sample: Sample,
  lastRemindedAt: time.nullable(),
  tooLongBy: z.int(),
  inDoubt: z.int(),
  places: z.array(z.int()).nullable(),
  refusal: z.looseObject({ code: z.string(), message: z.string() }).nullable(),
});

const Worded = z.object({
  id: z.string(),
  dayId: z.string(),
  kind: Kind,
  templateId: z.string(),
  text: z.string().nullable(),
  language,
  createdAt: time,
});
export const Batch = Worded.extend({ sendId: z.string(), counts: countsOf(STATUSES.join(' ')) });

export const BriefSend = Worded.extend({
  filter: z.string().nullable(),
  state: z.enum(SEND_STATES),
  guestIds: z.array(z.string()).nullable(),
  when: whenSchema.nullable(),
  dueAt: time.nullable(),
  missedReason: z.string().nullable(),
  waitingForGateway: z.boolean(),
  queuedAt: time.nullable(),
  byName: z.string().nullable(),
  total: z.int(),
  sample: z.string().nullable(),
  firstWords: z.string().nullable(),
  counts: countsOf(`${STATUSES.join(' ')} unknown`),
  open: countsOf('failed unknown'),
  stopped: z.int(),
  stoppable: z.int(),
  skippedCount: z.int(),
});
export const ListedSend = BriefSend.extend({ skipped: Skipped.optional() });
export const Send = BriefSend.extend({
  skipped: Skipped,
  skippedNames: z.record(z.string(), z.string()),
  guests: z.array(
    Delivery.extend({ name: z.string(), open: z.boolean(), closedBy: z.enum(Object.keys(CLOSINGS)).nullable() }),
  ),
});

export const QueuedSend = Send.extend({ queued: z.int() });

export const Message = Delivery.extend({
  id: z.string(),
  batchId: z.string(),
  sendId: z.string(),
  kind: Kind,
  templateId: z.string(),
  providerId: z.null(),
  body: z.string(),
  segments: z.int(),
  open: z.boolean(),
  createdAt: time,
});

export const NotReached = Delivery.extend({
  status: InviteStatus,
  name: z.string(),
  phone: z.string(),
  cardUrl: z.string(),
  doorCode: z.string(),
  partySize: z.int(),
  kind: Kind,
  sendId: z.string(),
  at: time,
  trouble: Trouble,
  hasNewCard: z.boolean(),
  remedy: z.enum(['resend', 'invite', 'remind']).nullable(),
});

const byFilter = (kind) => countsOf(Object.keys(FILTERS[kind]).join(' '));
export const Audiences = z.object({
  invite: byFilter('invite'),
  reminder: byFilter('reminder'),
  atLimit: byFilter('reminder'),
});
