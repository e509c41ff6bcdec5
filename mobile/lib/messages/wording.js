// A wording is what a send says: `{templateId, text?, language}`.
import { LIMITS } from '@karibu/rules/limits.js';
import { costlyCharacters, smsRoom } from '@karibu/rules/sms-text.js';
import { createRenderer, unknownPlaceholders } from '@karibu/rules/templates.js';
import { formatCount } from '@/lib/words';

const CHARACTERS_NAMED = 3;

/** Each kind of message has a built-in template of its own name. */
export const defaultWording = (kind, event) => ({ templateId: kind, language: event.language });

/** The wording of a batch or a draft, with `text` only where it is used. */
export const wordingOf = ({ templateId, text, language }) => ({
  templateId,
  language,
  ...(templateId === 'custom' && { text }),
});

/** The SMS that this guest would get, as the server would write it. */
export const smsFor = (guest, { wording, event, day }) =>
  createRenderer({ ...wording, event, day })({ name: guest.name, link: guest.cardUrl, code: guest.doorCode });

/** What a text outside the GSM alphabet costs, and which characters are to blame. */
export function costlyCharactersNote(body) {
  const costly = costlyCharacters(body).slice(0, CHARACTERS_NAMED).join(' ');
  return `With ${costly} in it, a segment holds ${smsRoom('ucs2', 1)} characters in place of ${smsRoom('gsm', 1)}.`;
}

function tooLong({ encoding, units }, templateId) {
  const room = smsRoom(encoding, LIMITS.smsSegments);
  const advice =
    templateId === 'custom'
      ? `Take out at least ${formatCount(Math.max(units - room, 1))}.`
      : "Shorten the venue or the hosts' names, or use your own words.";
  return `Too long: an SMS holds at most ${room} characters, with the card link and door code. ${advice}`;
}

/** Why this wording can go to nobody, or null. `guest` is any guest of the day, since all links are equally long. */
export function wordingProblem(guest, context) {
  const { templateId, text = '' } = context.wording;
  const unknown = unknownPlaceholders(text);
  if (unknown.length > 0) return `Karibu cannot fill in ${unknown.join(', ')}. Tap one of the details below instead.`;
  const shortest = smsFor({ ...guest, name: '' }, context);
  return shortest.fits ? null : tooLong(shortest, templateId);
}

/** Puts `placeholder` in place of the selected part of `text`, apart from the words around it → `{text, caret}`. */
export function insertPlaceholder(text, { start, end }, placeholder) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const head = `${before}${/[^\s(]$/.test(before) ? ' ' : ''}${placeholder}`;
  return { text: `${head}${/^[\p{L}\p{N}{]/u.test(after) ? ' ' : ''}${after}`, caret: head.length };
}
