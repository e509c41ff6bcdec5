import ical from 'ical-generator';
import { Refusal } from '../refusal.js';
import { invitationOf } from './invitation.js';
import { WORDS } from './words.js';

// A day has no stated end, and a calendar draws an entry without one as a sliver.
const LENGTH_MS = 4 * 3_600_000;
const ALARM_SECONDS_BEFORE = 3 * 3_600;

/** The card's day as an iCalendar file. Added again after a change, it replaces the entry that the guest has. */
export function calendarFile(card, { language, link }) {
  const day = JSON.parse(card.dayJson);
  if (!day.startsAt) throw new Refusal(404, 'not_found', 'server.cards.noCalendar');
  const words = WORDS[language];
  const { title, dayName, venue, message, contact } = invitationOf(day, language);
  const start = new Date(day.startsAt);
  const paragraphs = [
    [card.name, words.admits(card.partySize), `${words.doorCode}: ${card.doorCode}`].join('\n'),
    words.yourCard(link),
    message,
    contact && `${words.contact} ${contact}`,
  ];
  const calendar = ical({ prodId: '//Karibu//Card//EN', method: 'PUBLISH' });
  calendar.createEvent({
    id: `${card.id}.${card.dayId}@karibu`,
    sequence: card.revision,
    start,
    end: new Date(start.getTime() + LENGTH_MS),
    summary: `${title}: ${dayName}`,
    location: venue || null,
    description: paragraphs.filter(Boolean).join('\n\n'),
    url: link,
    alarms: [{ type: 'display', trigger: ALARM_SECONDS_BEFORE }],
  });
  return `${calendar}\r\n`;
}
