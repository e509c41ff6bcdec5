import { nextMorning, usualPlan, whenSchema } from '@karibu/rules/planned.js';

/** The time that a new planned reminder starts on: the evening before, or else the next morning. */
export function firstPlannedTime({ timeZone }, { startsAt }, now) {
  const usual = usualPlan({ startsAt, timeZone }, now).map(({ when }) => when);
  return usual.find(({ daysBefore }) => daysBefore <= 1) ?? nextMorning(now, timeZone);
}

/** A `when` from an address, or null. */
export function readWhen(json) {
  try {
    return whenSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
