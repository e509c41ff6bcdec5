// What an SMS says. A `wording` is `{templateId, text?}`, and a `scene` has the `day`, its `event` and `now`.
import { hasStarted, isDayOver } from './day-hours.js';
import { LIMITS } from './limits.js';
import { DAY_MS, localDate } from './local-time.js';
import { phrase } from './phrase.js';
import { measureSms, plainSms, smsRoom } from './sms-text.js';
import { admitsInWords, ownDrafts, readyMadeDrafts } from './sms-wordings.js';
import { dayName, shortDate, spokenTime } from './spoken-time.js';

export const TEMPLATE_IDS = Object.freeze({
  invite: ['invite', 'custom'],
  reminder: ['reminder', 'ask', 'update', 'thanks', 'custom'],
});

export const PLACEHOLDERS = '{name} {hosts} {day} {date} {time} {venue} {admits} {balance} {link} {code}'.split(' ');

const IN_BRACES = /(\{[^{}]+\})/;
const WITH_A_BRACE = /\{+[^{}]*\}+|\{+[^\s{}]*|[^\s{}]*\}+/g;

export const isReadyMadeReminder = ({ templateId }) => templateId === 'reminder' || templateId === 'ask';

/** Whether a wording takes the host's own text. Thanks may. */
export const takesOwnWords = ({ templateId }) => templateId === 'custom' || templateId === 'thanks';

export const ownWordsOf = (wording) => (takesOwnWords(wording) && wording.text) || undefined;

export const usesPlaceholder = (wording, placeholder) => plainSms(ownWordsOf(wording) ?? '').includes(placeholder);

/** What has a brace and is no placeholder, as typed: `['{nmae}', '{{name}}', '{venue,']`. */
export function unknownPlaceholders(text) {
  return [...new Set(plainSms(text).match(WITH_A_BRACE))].filter((word) => !PLACEHOLDERS.includes(word));
}

/** Which of `date` and `venue` the day lacks. */
export const missingDetails = ({ startsAt, venue }) => [...(startsAt ? [] : ['date']), ...(venue ? [] : ['venue'])];

const NEEDS = { date: ['{date}', '{time}'], venue: ['{venue}'] };

const isOverIn = ({ day, event, now, isOver }) => isOver ?? isDayOver(day, event.timeZone, now);

/** Why this wording cannot be said in this scene → `{code, message}`, or undefined. */
export function dayProblem(wording, scene) {
  if (wording.templateId === 'thanks' && !hasStarted(scene.day, scene.now)) {
    return { code: 'not_started', message: 'rules.delivery.blocked.not_started' };
  }
  if (!takesOwnWords(wording) && isOverIn(scene)) return { code: 'day_over', message: 'rules.delivery.dayOver' };
  for (const detail of missingDetails(scene.day)) {
    const placeholder = NEEDS[detail].find((each) => usesPlaceholder(wording, each));
    if (placeholder)
      return { code: 'missing_detail', message: phrase(`rules.delivery.lacks.${detail}`, { placeholder }) };
  }
}

/** Why these own words cannot be sent on any day → `{code, message}`, or undefined. */
export function placeholderProblem(text) {
  const [unknown] = unknownPlaceholders(text);
  if (!unknown) return undefined;
  const key = /^\{[^{}]*\}$/.test(unknown) ? 'rules.delivery.unknownPlaceholder' : 'rules.delivery.strayBrace';
  return { code: 'unknown_placeholder', message: phrase(key, { unknown, known: PLACEHOLDERS.join(' ') }) };
}

/** Why this wording can go to nobody, its length aside → `{code, message}`, or undefined. */
export const wordingProblem = (wording, scene) =>
  placeholderProblem(ownWordsOf(wording) ?? '') ?? dayProblem(wording, scene);

/** How many characters a rendered SMS must lose to fit. */
export const charactersOver = ({ encoding, units, fits }) =>
  fits ? 0 : Math.max(units - smsRoom(encoding, LIMITS.smsSegments), 1);

/** What the placeholders that are the same for every guest stand for. */
export function sharedValues({ hostNames, timeZone, contactPhone }, day, language) {
  return new Map([
    ['{hosts}', hostNames],
    ['{contact}', contactPhone],
    ['{day}', dayName(day, language)],
    ['{date}', day.startsAt ? shortDate(day.startsAt, timeZone, language) : ''],
    ['{time}', day.startsAt ? spokenTime(day.startsAt, timeZone, language) : ''],
    ['{venue}', day.venue ?? ''],
  ]);
}

const GUEST_VALUES = new Map(
  ['name', 'link', 'code', 'admits', 'balance'].map((key) => [`{${key}}`, (guest) => guest[key]]),
);

// Placeholders can blow a short text up a hundredfold, for each of 10,000 guests.
const HOPELESS_LENGTH = 1_500;

/** Fills in what all guests share, once. The version is cut up before any value goes in, so no value is expanded. */
function compile(version, shared) {
  const pieces = version
    .split(IN_BRACES)
    .map((piece) => GUEST_VALUES.get(piece) ?? plainSms(shared.get(piece) ?? piece));
  return (guest) => {
    let body = '';
    for (const piece of pieces) {
      if (body.length > HOPELESS_LENGTH) break;
      body += typeof piece === 'string' ? piece : piece(guest);
    }
    const { encoding, units, segments } = measureSms(body);
    return { body, encoding, units, segments, fits: segments <= LIMITS.smsSegments };
  };
}

function renderBest(drafts, guest) {
  let barest;
  for (const versions of drafts) {
    barest = versions.at(-1)(guest);
    if (!barest.fits) continue;
    for (const render of versions.slice(0, -1)) {
      const fuller = render(guest);
      if (fuller.segments === barest.segments) return fuller;
    }
    break;
  }
  return barest;
}

function daysAwayIn({ day, event, now }) {
  if (!day.startsAt || !now) return undefined;
  const [then, today] = [day.startsAt, now].map((instant) => Date.parse(localDate(instant, event.timeZone)));
  return (then - today) / DAY_MS;
}

/** The details that this wording brings as news to a guest who lacks `outdated`. With any, it is a change of plan. */
export const newsIn = (wording, outdated) =>
  isReadyMadeReminder(wording) || wording.templateId === 'update' ? outdated : [];

/**
 * Prepares one send → `({name, link, code, partySize, balance?, outdated?, hasOtherParty?}) →
 * {body, encoding, units, segments, fits}`.
 * `hasOtherParty` says that the guest was invited with another party size, which every change of plan then names.
 * A body is never cut to fit. One that is several times too long is left unfinished.
 */
export function createRenderer({ templateId, text, language, ...scene }) {
  const { day, event } = scene;
  const wording = { templateId, text };
  const shared = sharedValues(event, day, language);
  const facts = { language, day, hasContact: Boolean(event.contactPhone), daysAway: daysAwayIn(scene) };
  const compiled = (drafts) => drafts.map((versions) => versions.map((version) => compile(version, shared)));

  const isOwn = templateId === 'custom' || ownWordsOf(wording);
  const withCard = templateId === 'custom' && !isOverIn(scene);
  const plain = compiled(
    isOwn ? ownDrafts(plainSms(text), { language, withCard }) : readyMadeDrafts(templateId, facts),
  );
  const asNews = new Map();
  function draftsFor(outdated, hasOtherParty) {
    if (templateId !== 'update' && newsIn(wording, outdated).length === 0) return plain;
    const hasNewParty = hasOtherParty || outdated.includes('partySize');
    if (!asNews.has(hasNewParty))
      asNews.set(hasNewParty, compiled(readyMadeDrafts('update', { ...facts, hasNewParty })));
    return asNews.get(hasNewParty);
  }

  return ({ name, link, code, partySize = 1, balance = '', outdated = [], hasOtherParty = false }) =>
    renderBest(draftsFor(outdated, hasOtherParty), {
      name: plainSms(name),
      link,
      code,
      balance,
      admits: admitsInWords(partySize, language),
    });
}
