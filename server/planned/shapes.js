// What the routes of planned sends take and give.
import { z } from 'zod';
import { id } from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { whenSchema } from '../../rules/planned.js';
import { listOf, time } from '../http/route.js';
import { orderSchema } from '../messages/order.js';
import { Cost, Preview, Sample } from '../messages/shapes.js';

export const previewSchema = orderSchema.extend({ when: whenSchema.optional(), sendId: id.optional() });

const plannedOrder = orderSchema.extend({ when: whenSchema });
const { filter, guestIds, replaces } = orderSchema.shape;

export const changesSchema = plannedOrder
  .omit({ kind: true })
  .extend({ filter: filter.nullable(), guestIds: guestIds.nullable(), replaces: replaces.nullable() })
  .partial();

export const planSchema = z.object({
  sends: listOf(
    plannedOrder,
    LIMITS.plannedPerDay,
    phrase('server.sending.planTooLong', { most: LIMITS.plannedPerDay }),
  ),
});

const Charge = z.object({ segments: z.int(), cost: Cost });
const Figures = Charge.extend({ guests: z.int(), sample: Sample });
const Forecast = Figures.extend({
  dueAt: time,
  atNight: z.boolean(),
  onceInvited: Figures,
  problem: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export const StoredForecast = Forecast.extend({ sendId: z.string() });
export const PlanPreview = Charge.extend({ sends: z.array(Forecast), onceInvited: Charge });
export const SendPreview = Preview.extend({
  crowdsOut: z.array(z.object({ sendId: z.string(), dueAt: time, guests: z.int() })),
  dueAt: time.optional(),
  onceInvited: Figures.optional(),
});
