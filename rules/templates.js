import { LIMITS } from './limits.js';
import { measureSms, plainSms, smsRoom } from './sms-text.js';
import { dayName, hasOwnLabel, shortDate, spokenTime } from './spoken-time.js';

export const TEMPLATE_IDS = Object.freeze({ invite: ['invite', 'custom'], reminder: ['reminder', 'update', 'custom'] });

export const PLACEHOLDERS = ['{name}', '{hosts}', '{day}', '{date}', '{time}', '{venue}', '{link}', '{code}'];

const IN_BRACES = /(\{[^{}]+\})/;
const WITH_A_BRACE = /\{+[^{}]*\}+|\{+[^\s{}]*|[^\s{}]*\}+/g;
const DAY_LASTS_MS = 24 * 3_600_000;

// Each template lists its wordings, and the first that fits is sent. The link comes last, with nothing after it that
// a phone could take for part of the address. A host's own label gets no "the … of" or "ya", whose grammar depends on it.
const WORDS = {
  en: {
    occasion: '{day} of {hosts}',
    article: 'the ',
    when: '{date} at {time}',
    code: 'Door code {code}',
    admits: (people) => `Admits ${people}`,
    invite: (what) => [`Dear {name}, you are invited to ${what}`, `You are invited to ${what}`],
    reminder: (what) => [`Reminder: ${what}`],
    update: (what) => [`Change of plan: ${what}`],
  },
  sw: {
    occasion: '{day} ya {hosts}',
    article: '',
    when: '{date}, {time}',
    code: 'Namba {code}',
    admits: (people) => (people === 1 ? 'Kadi ya mtu 1' : `Kadi ya watu ${people}`),
    invite: (what) => [`Mpendwa {name}, unaalikwa kwenye ${what}`, `Unaalikwa kwenye ${what}`],
    reminder: (what) => [`Kumbusho: ${what}`],
    update: (what) => [`Mabadiliko: ${what}`],
  },
};

/** What has a brace and is no placeholder, as typed: `['{nmae}', '{{name}}', '{venue,']`. */
export function unknownPlaceholders(text) {
  return [...new Set(plainSms(text).match(WITH_A_BRACE))].filter((word) => !PLACEHOLDERS.includes(word));
}

/** Which of `date` and `venue` the day lacks. */
export const missingDetails = ({ startsAt, venue }) => [...(startsAt ? [] : ['date']), ...(venue ? [] : ['venue'])];

export const isDayOver = ({ startsAt }, now) => Boolean(startsAt) && new Date(now) - new Date(startsAt) >= DAY_LASTS_MS;

const NEEDS = { date: ['{date}', '{time}'], venue: ['{venue}'] };

/** Why this wording cannot be said of `day` as it stands at `now` → `{code, message}`, or undefined. */
export function dayProblem({ templateId, text }, day, now) {
  if (templateId !== 'custom') {
    if (!isDayOver(day, now)) return undefined;
    return { code: 'day_over', message: 'This day is over. To thank your guests, use your own words.' };
  }
  for (const detail of missingDetails(day)) {
    const used = NEEDS[detail].find((placeholder) => plainSms(text).includes(placeholder));
    if (!used) continue;
    const message = `This day has no ${detail} yet, so ${used} cannot be filled in. Add it, or take ${used} out.`;
    return { code: 'missing_detail', message };
  }
}

/** Why these own words cannot be sent on any day → `{code, message}`, or undefined. */
export function placeholderProblem(text) {
  const [unknown] = unknownPlaceholders(text);
  if (!unknown) return undefined;
  const advice = /^\{[^{}]*\}$/.test(unknown) ? 'Use' : 'Each has one brace on either side:';
  return {
    code: 'unknown_placeholder',
    message: `${unknown} is not a placeholder. ${advice} ${PLACEHOLDERS.join(' ')}.`,
  };
}

/** Why this wording can go to nobody, its length aside → `{code, message}`, or undefined. */
export const wordingProblem = ({ templateId, text = '' }, day, now) =>
  (templateId === 'custom' && placeholderProblem(text)) || dayProblem({ templateId, text }, day, now);

/** How many characters a rendered SMS must lose to fit. */
export const charactersOver = ({ encoding, units, fits }) =>
  fits ? 0 : Math.max(units - smsRoom(encoding, LIMITS.smsSegments), 1);

function builtInWordings(templateId, words, day) {
  const article = templateId === 'invite' ? words.article : '';
  const occasion = hasOwnLabel(day) ? '{day} ({hosts})' : article + words.occasion;
  const what = [occasion, day.startsAt && words.when, day.venue && '{venue}'].filter(Boolean).join(', ');
  const bare = words[templateId](`${what}. ${words.code} {link}`);
  if (templateId !== 'invite') return bare;
  // A basic phone shows nothing of the card but this text.
  return [...words.invite(`${what}. {admits}. ${words.code} {link}`), bare[bare.length - 1]];
}

function customWording(text, words, isOver) {
  // A link that runs into the next word would open no card.
  const own = plainSms(text)
    .trim()
    .replace(/\{link\}(?=\S*[\p{L}\p{N}{])/gu, '{link} ');
  if (isOver) return own;
  const lacking = [!own.includes('{code}') && words.code, !own.includes('{link}') && '{link}'].filter(Boolean);
  return `${own}\n${lacking.join(' ')}`.trim();
}

function sharedValues({ hostNames, timeZone }, day, language) {
  return new Map([
    ['{hosts}', hostNames],
    ['{day}', dayName(day, language)],
    ['{date}', day.startsAt ? shortDate(day.startsAt, timeZone, language) : ''],
    ['{time}', day.startsAt ? spokenTime(day.startsAt, timeZone, language) : ''],
    ['{venue}', day.venue ?? ''],
  ]);
}

const GUEST_VALUES = new Map([
  ['{name}', ({ name }) => name],
  ['{link}', ({ link }) => link],
  ['{code}', ({ code }) => code],
  ['{admits}', ({ admits }) => admits],
]);

// Placeholders can blow a short text up a hundredfold, for each of 10,000 guests.
const HOPELESS_LENGTH = 1_500;

/** Fills in what all guests share, once. The wording is cut up before any value goes in, so no value is expanded. */
function compile(wording, shared) {
  const pieces = wording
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

/**
 * Prepares one send → `({name, link, code, partySize}) → {body, encoding, units, segments, fits}`.
 * A body is never cut to fit. One that is several times too long is left unfinished.
 * With `now`, own words get no link or door code added once the day is over.
 */
export function createRenderer({ templateId, text, language, event, day, now }) {
  const words = WORDS[language];
  const shared = sharedValues(event, day, language);
  const wordings =
    templateId === 'custom'
      ? [customWording(text, words, isDayOver(day, now))]
      : builtInWordings(templateId, words, day);
  const renderers = wordings.map((wording) => compile(wording, shared));
  return ({ name, link, code, partySize = 1 }) => {
    const guest = { name: plainSms(name), link, code, admits: words.admits(partySize) };
    let sms;
    for (const render of renderers) {
      sms = render(guest);
      if (sms.fits) break;
    }
    return sms;
  };
}
