import { duplicatePhone } from '../refusal.js';

/** Refuses a number that is on the day's list, and says whose it is. Needs the event's lock. */
export async function requireFreePhone(tx, dayId, phone) {
  const holder = await tx.row('select id, name from guests where day_id = $1 and phone = $2', [dayId, phone]);
  if (holder) throw duplicatePhone('rules.fields.alreadyListed', holder);
}
