// A wording is what a send says: `{templateId, text?, language}`.
import { LIMITS } from '@karibu/rules/limits.js';
import { costlyCharacters, measureSms, plainSms, smsRoom } from '@karibu/rules/sms-text.js';
import { charactersOver, createRenderer, wordingProblem } from '@karibu/rules/templates.js';
import { formatCount } from '@/lib/words';

const CHARACTERS_NAMED = 3;

/** Stands in a sample where there is no guest to write it for. */
export const ANY_GUEST = { name: 'a guest', cardUrl: '{link}', doorCode: '{code}' };

/** An order in ready-made words. Each kind of message has a built-in template of its own name. */
export const readyMade = (kind, { language }, guestIds) => ({ kind, guestIds, templateId: kind, language });

/** The SMS that this guest would get at `now`, as the server would write it. */
export const smsFor = ({ name, cardUrl, doorCode, partySize }, { wording, ...scene }) =>
  createRenderer({ ...wording, ...scene })({ name, link: cardUrl, code: doorCode, partySize });

/** The guest whose name leaves the least room, of `guests` by id, or only of those `named`. */
export function costliestOf(guests, named = [...guests.keys()]) {
  const weighed = named
    .flatMap((id) => guests.get(id) ?? [])
    .map((guest) => {
      const { encoding, units } = measureSms(plainSms(guest.name));
      return { guest, weight: units - smsRoom(encoding, LIMITS.smsSegments) };
    });
  return weighed.sort((a, b) => b.weight - a.weight)[0]?.guest ?? ANY_GUEST;
}

/** What a text outside the GSM alphabet costs, and which characters are to blame. */
export function costlyCharactersNote(body) {
  const costly = costlyCharacters(body.replace(/\p{Default_Ignorable_Code_Point}/gu, '')).slice(0, CHARACTERS_NAMED);
  return `With ${costly.join(' ')} in it, one SMS holds ${smsRoom('ucs2', 1)} characters in place of ${smsRoom('gsm', 1)}.`;
}

export const shorteningAdvice = ({ templateId }, characters) =>
  templateId === 'custom'
    ? `Take out at least ${formatCount(characters)}, and every guest's will fit.`
    : "Shorten the venue or the hosts' names, or use your own words.";

/** Why this wording can go to nobody, or undefined. `costliest` is the guest whom the advice must suit. */
export function problemOf(costliest, scene) {
  const { wording, day, now } = scene;
  const problem = wordingProblem(wording, day, now);
  const shortest = smsFor({ ...costliest, name: '' }, scene);
  if (problem || shortest.fits) return problem?.message;
  const room = smsRoom(shortest.encoding, LIMITS.smsSegments);
  const advice = shorteningAdvice(wording, charactersOver(smsFor(costliest, scene)));
  return `Too long: a message holds at most ${room} characters, with the card link and door code. ${advice}`;
}

/** Puts `placeholder` in place of the selected part of `text`, apart from the words around it → `{text, caret}`. */
export function insertPlaceholder(text, { start, end }, placeholder) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const head = `${before}${/[^\s(]$/.test(before) ? ' ' : ''}${placeholder}`;
  return { text: `${head}${/^[\p{L}\p{N}{]/u.test(after) ? ' ' : ''}${after}`, caret: head.length };
}
