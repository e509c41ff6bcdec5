import { formatPhone } from '../../rules/phone.js';
import { dayName, spokenDate, spokenTime } from '../../rules/spoken-time.js';

/** SQL for all that a card says of a day `d` and its event `e`, as JSON text. One column is quicker to read than ten. */
export const DAY_AS_JSON = `json_build_object(
  'type', d.type, 'label', d.label, 'startsAt', d.starts_at, 'venue', d.venue, 'cardMessage', d.card_message,
  'title', e.title, 'hostNames', e.host_names, 'timeZone', e.time_zone, 'country', e.country,
  'contactPhone', e.contact_phone
)::text`;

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
    contactPhone,
    contact: contactPhone && formatPhone(contactPhone),
  };
}
