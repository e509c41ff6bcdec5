// A wording is what a send says: `{templateId, text?, language}`.
import { LIMITS } from '@karibu/rules/limits.js';
import { inWords } from '@karibu/rules/phrase.js';
import { costlyCharacters, measureSms, plainSms, smsRoom } from '@karibu/rules/sms-text.js';
import { charactersOver, createRenderer, wordingProblem } from '@karibu/rules/templates.js';

const CHARACTERS_NAMED = 3;

/** Stands in a sample where there is no guest to write it for. */
export const ANY_GUEST = { name: '{name}', cardUrl: '{link}', doorCode: '{code}' };

/** An order in ready-made words. */
export const readyMade = (templateId, { language }, guestIds) => ({
  kind: templateId === 'invite' ? 'invite' : 'reminder',
  guestIds,
  templateId,
  language,
});

export const wordingOf = ({ templateId, text, language }) => ({ templateId, text: text ?? undefined, language });

/** Whether a host has taken back what a send says, by a stop or a correction. */
export const isWithdrawn = ({ wasStopped, wasCorrected }) => wasStopped || wasCorrected;

/** The wording in which `send` may be said again: its own, or the ready-made one where that is withdrawn. */
export function wordingToRepeat(send) {
  if (!isWithdrawn(send)) return wordingOf(send);
  return wordingOf(readyMade(send.templateId === 'custom' ? send.kind : send.templateId, send));
}

/** This guest's SMS, written on the device for a host who is typing or offline. Only the server knows their balance. */
export const smsFor = ({ name, cardUrl, doorCode, partySize, outdated }, { wording, ...scene }) =>
  createRenderer({ ...wording, ...scene })({
    name,
    link: cardUrl,
    code: doorCode,
    partySize,
    outdated,
    balance: '{balance}',
  });

/** The guest whose name leaves the least room, of `guests` by id, or only of those `named`. */
export function costliestOf(guests, named = [...guests.keys()]) {
  const weighed = named
    .flatMap((id) => guests.get(id) ?? [])
    .filter(({ phone }) => phone)
    .map((guest) => {
      const { encoding, units } = measureSms(plainSms(guest.name));
      return { guest, weight: units - smsRoom(encoding, LIMITS.smsSegments) };
    });
  return weighed.sort((a, b) => b.weight - a.weight)[0]?.guest ?? ANY_GUEST;
}

/** What a text outside the GSM alphabet costs, and which characters are to blame. */
export function costlyCharactersNote(body, t) {
  const costly = costlyCharacters(body.replace(/\p{Default_Ignorable_Code_Point}/gu, '')).slice(0, CHARACTERS_NAMED);
  return t('send.costly', { characters: costly.join(' '), room: smsRoom('ucs2', 1), usual: smsRoom('gsm', 1) });
}

export const shorteningAdvice = ({ text }, count, t) => t(text ? 'send.takeOut' : 'send.shortenDetails', { count });

/** Why this wording can go to nobody, or undefined. `costliest` is the guest whom the advice must suit. */
export function problemOf(costliest, scene, t) {
  const problem = wordingProblem(scene.wording, scene);
  if (problem) return inWords(problem.message, t);
  const shortest = smsFor({ ...costliest, name: '' }, scene);
  if (shortest.fits) return undefined;
  const advice = shorteningAdvice(scene.wording, charactersOver(smsFor(costliest, scene)), t);
  return `${t('send.tooLong', { room: smsRoom(shortest.encoding, LIMITS.smsSegments) })} ${advice}`;
}

/** Puts `placeholder` in place of the selected part of `text`, apart from the words around it → `{text, caret}`. */
export function insertPlaceholder(text, { start, end }, placeholder) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const head = `${before}${/[^\s(]$/.test(before) ? ' ' : ''}${placeholder}`;
  return { text: `${head}${/^[\p{L}\p{N}{]/u.test(after) ? ' ' : ''}${after}`, caret: head.length };
}
