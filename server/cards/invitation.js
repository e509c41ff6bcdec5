import { formatPhone } from '../../rules/phone.js';
import { dayName, spokenDate, spokenTime } from '../../rules/spoken-time.js';

/** The columns that `invitationOf` reads, of a day `d` and its event `e`. */
export const INVITATION_COLUMNS = `d.type, d.label, d.starts_at, d.venue, d.card_message,
  e.title, e.host_names, e.time_zone, e.contact_phone`;

/** What every card of a day says, on a screen, on paper or in a calendar. */
export function invitationOf(day, language) {
  const { title, hostNames, startsAt, timeZone, contactPhone } = day;
  return {
    title,
    hostNames: hostNames.toLowerCase() === title.toLowerCase() ? null : hostNames,
    dayName: dayName(day, language),
    date: startsAt && spokenDate(startsAt, timeZone, language),
    time: startsAt && spokenTime(startsAt, timeZone, language),
    venue: day.venue,
    message: day.cardMessage,
    contact: contactPhone && formatPhone(contactPhone),
  };
}
