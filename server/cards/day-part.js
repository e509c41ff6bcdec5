// Wording a date and finding links cost more than all the rest of a page, and are the same for each guest of a day.
import { overAt } from '../../rules/day-hours.js';
import { invitationOf } from './invitation.js';
import { linkedParts } from './links.js';

const MOST_REMEMBERED = 200;

// The key is everything that goes into a part, so none is ever out of date.
const remembered = new Map();

function workOut(day, language) {
  const invitation = invitationOf(day, language);
  return {
    invitation,
    venueParts: linkedParts(invitation.venue, day.country),
    messageParts: linkedParts(invitation.message, day.country),
    isWedding: day.type === 'wedding',
    overAt: overAt(day, day.timeZone),
  };
}

/** The part of a card's page that its day decides. */
export function dayPartOf({ dayJson }, language) {
  const key = language + dayJson;
  if (!remembered.has(key)) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(key, workOut(JSON.parse(dayJson), language));
  }
  return remembered.get(key);
}
