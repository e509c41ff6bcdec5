import { z } from 'zod';
import { GATE_STATES } from '../../rules/gate-state.js';
import { countsOf, time } from '../http/route.js';

export const RosterGuest = z.object({
  id: z.string(),
  name: z.string(),
  partySize: z.int(),
  qrToken: z.string(),
  checkedInAt: time.nullable(),
  checkedInBy: z.string().nullable(),
  checkedInCount: z.int(),
});

export const GuestAtDoor = RosterGuest.extend({ checkedInByName: z.string().nullable() });

export const Roster = z.object({
  eventId: z.string(),
  dayId: z.string(),
  label: z.string(),
  type: z.string(),
  timeZone: z.string(),
  language: z.string(),
  otherDays: z.array(z.object({ id: z.string(), label: z.string(), type: z.string() })),
  serverTime: time,
  cursor: z.string(),
  full: z.boolean(),
  guests: z.array(GuestAtDoor),
  removedIds: z.array(z.string()),
  replacedCards: z.array(z.object({ qrToken: z.string(), guestId: z.string() })),
  recordedOpIds: z.array(z.string()),
  heads: countsOf('peopleExpected walkIns extraPeople').nullable(),
});

export const LogEntry = z.object({
  id: z.string(),
  guestId: z.string().nullable(),
  walkInId: z.string().nullable(),
  name: z.string(),
  action: z.enum(['checked_in', 'more', 'duplicate', 'refused', 'undone', 'walk_in']),
  reason: z.enum(['card_replaced', 'party_complete', 'not_checked_in']).nullable(),
  count: z.int(),
  counted: z.int(),
  extra: z.int(),
  at: time,
  recordedAt: time,
  by: z.string(),
  byName: z.string().nullable(),
});

export const WalkIn = z.object({ id: z.string(), dayId: z.string(), name: z.string(), count: z.int(), at: time });

export const Gate = z.object({
  id: z.string().nullable(),
  userId: z.string(),
  name: z.string().nullable(),
  lastSeenAt: time.nullable(),
  isSilent: z.boolean(),
  state: z.enum(GATE_STATES),
});
