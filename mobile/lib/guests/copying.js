import { LIMITS } from '@karibu/rules/limits.js';
import { matchWithList } from '@karibu/rules/paste/listed.js';

const ROOM_BYTES = LIMITS.jsonBytes - '{"guests":[]}'.length;

/** What a copy of a guest takes along to another day. */
export const rowOf = ({ name, phone, partySize, notes }) => ({ name, phone, partySize, notes });

/** `guests` in as few imports as hold them. One import is all or nothing, and nearly every list fits in one. */
export function inParts(guests) {
  const [parts, encoder] = [[], new TextEncoder()];
  let room = 0;
  for (const guest of guests) {
    const bytes = encoder.encode(`${JSON.stringify(rowOf(guest))},`).length;
    if (bytes > room || parts.at(-1).length === LIMITS.importRows) {
      parts.push([]);
      room = ROOM_BYTES;
    }
    parts.at(-1).push(guest);
    room -= bytes;
  }
  return parts;
}

const isHeldByAnother = ({ guest, holder }) => matchWithList([{ ...guest, ...holder }])(guest).verdict === 'shared';

/**
 * The import's `answers` to the first of the `parts` → `{added, repeats, taken, refused}`. `repeats` counts those who
 * were on that list already. `taken` are the rejections whose number another `holder` has; each comes with its `guest`.
 */
export function outcomeOf(parts, answers) {
  const rejections = answers.flatMap(({ rejected }, at) =>
    rejected.map((rejection) => ({ ...rejection, guest: parts[at][rejection.line - 1] })),
  );
  const held = rejections.filter(({ holder }) => holder);
  const taken = held.filter(isHeldByAnother);
  return {
    added: answers.reduce((sum, { added }) => sum + added, 0),
    repeats: held.length - taken.length,
    taken,
    refused: rejections.filter(({ holder }) => !holder),
  };
}
