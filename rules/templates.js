import { LIMITS } from './limits.js';
import { measureSms, plainSms } from './sms-text.js';
import { dayName, hasOwnLabel, shortDate, spokenTime } from './spoken-time.js';

export const TEMPLATE_IDS = Object.freeze({ invite: ['invite', 'custom'], reminder: ['reminder', 'update', 'custom'] });

export const PLACEHOLDERS = ['{name}', '{hosts}', '{day}', '{date}', '{time}', '{venue}', '{link}', '{code}'];

const IN_BRACES = /(\{[^{}]+\})/;

// Each template lists its wordings, and the first that fits is sent. The link comes last, with nothing after it that
// a phone could take for part of the address. A host's own label gets no "the … of" or "ya", whose grammar depends on it.
const WORDS = {
  en: {
    occasion: '{day} of {hosts}',
    article: 'the ',
    when: '{date} at {time}',
    code: 'Door code {code}',
    invite: (what) => [`Dear {name}, you are invited to ${what}`, `You are invited to ${what}`],
    reminder: (what) => [`Reminder: ${what}`],
    update: (what) => [`Change of plan: ${what}`],
  },
  sw: {
    occasion: '{day} ya {hosts}',
    article: '',
    when: '{date}, {time}',
    code: 'Namba {code}',
    invite: (what) => [`Mpendwa {name}, unaalikwa kwenye ${what}`, `Unaalikwa kwenye ${what}`],
    reminder: (what) => [`Kumbusho: ${what}`],
    update: (what) => [`Mabadiliko: ${what}`],
  },
};

/** The words in braces that are no placeholder, as typed: `['{nmae}']`. */
export function unknownPlaceholders(text) {
  const inBraces = plainSms(text).match(new RegExp(IN_BRACES, 'g')) ?? [];
  return [...new Set(inBraces)].filter((word) => !PLACEHOLDERS.includes(word));
}

/** Which of `date` and `venue` the day lacks. */
export const missingDetails = ({ startsAt, venue }) => [...(startsAt ? [] : ['date']), ...(venue ? [] : ['venue'])];

function builtInWordings(templateId, words, day) {
  const article = templateId === 'invite' ? words.article : '';
  const occasion = hasOwnLabel(day) ? '{day} ({hosts})' : article + words.occasion;
  const what = [occasion, day.startsAt && words.when, day.venue && '{venue}'].filter(Boolean).join(', ');
  return words[templateId](`${what}. ${words.code} {link}`);
}

function customWording(text, words) {
  // A link that runs into the next word would open no card.
  const own = plainSms(text)
    .trim()
    .replace(/\{link\}(?=\S*[\p{L}\p{N}{])/gu, '{link} ');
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
 * Prepares one send → `({name, link, code}) → {body, encoding, units, segments, fits}`.
 * A body is never cut to fit. One that is several times too long is left unfinished.
 */
export function createRenderer({ templateId, text, language, event, day }) {
  const words = WORDS[language];
  const shared = sharedValues(event, day, language);
  const wordings = templateId === 'custom' ? [customWording(text, words)] : builtInWordings(templateId, words, day);
  const [preferred, shorter] = wordings.map((wording) => compile(wording, shared));
  return ({ name, link, code }) => {
    const guest = { name: plainSms(name), link, code };
    const sms = preferred(guest);
    return sms.fits || !shorter ? sms : shorter(guest);
  };
}
