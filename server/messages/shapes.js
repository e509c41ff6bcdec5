// The answers of the sending routes.
import { z } from 'zod';
import { audiencesOf, KINDS, SKIP_REASONS } from '../../rules/audiences.js';
import { CLOSINGS, ERROR_CODES, REMEDIES, SEND_STATES, STATUSES, TROUBLES } from '../../rules/delivery.js';
import { DETAILS } from '../../rules/details.js';
import { whenSchema } from '../../rules/planned.js';
import { language } from '../../rules/schemas.js';
import { countsOf, time } from '../http/route.js';

export const Kind = z.enum(KINDS, 'server.sending.kind');
export const Status = z.enum(STATUSES);
export const InviteStatus = z.enum(['not_sent', ...STATUSES]);
export const ErrorCode = z.enum(ERROR_CODES).nullable();
export const Trouble = z.enum(TROUBLES);
export const Details = z.array(z.enum(DETAILS));

export const Skip = z.object({ guestId: z.string(), reason: z.enum(SKIP_REASONS) });
const Skipped = z.array(Skip);
export const Queued = z.object({ queued: z.int(), skipped: Skipped });

export const Outcome = z.object({ status: Status, error: z.string().nullable(), errorCode: ErrorCode });
export const Delivery = Outcome.extend({ guestId: z.string() });
const CodedDelivery = Delivery.extend({
  failure: z.string().nullable().describe('The code of which `error` is the sentence.'),
});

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
  atNight: z.boolean(),
  morningAt: time.nullable(),
  staleDetails: Details,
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
  missedFor: z.enum(SKIP_REASONS).nullable(),
  replaces: z.string().nullable(),
  wasStopped: z.boolean(),
  wasCorrected: z.boolean(),
  secondsLeft: z.int().nullable(),
  leftOut: z.int().optional(),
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
    CodedDelivery.extend({
      name: z.string(),
      open: z.boolean(),
      closedBy: z.enum(Object.keys(CLOSINGS)).nullable(),
      outdated: Details.optional(),
    }),
  ),
  outdated: z.int().optional(),
  morningSendId: z.string().nullable(),
});

export const QueuedSend = Send.extend({ queued: z.int() });

export const Message = CodedDelivery.extend({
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

export const NotReached = CodedDelivery.extend({
  status: InviteStatus,
  name: z.string(),
  phone: z.string().nullable(),
  notes: z.string(),
  optedOutAt: time.nullable(),
  cardUrl: z.string(),
  doorCode: z.string(),
  partySize: z.int(),
  kind: Kind,
  sendId: z.string().nullable(),
  invitationSendId: z.string().nullable(),
  at: time.nullable(),
  outdated: Details,
  trouble: Trouble,
  hasNewCard: z.boolean(),
  remedy: z.enum(REMEDIES).nullable(),
  blockedBy: z.string().nullable(),
});

const byFilter = (kind) => countsOf(audiencesOf(kind).join(' '));
export const Audiences = z.object({
  invite: byFilter('invite'),
  reminder: byFilter('reminder'),
  atLimit: byFilter('reminder'),
});
