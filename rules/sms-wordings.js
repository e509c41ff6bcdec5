/* eslint-disable karibu/no-sentences -- An SMS is weighed letter by letter, so its versions stand side by side. */
// The sentences of an SMS. A wording is a list of drafts, of which the first that fits is sent. A draft is a list of
// versions, the fullest first and the barest last, and the fullest that costs no more than the barest is sent.
// The link comes last, with nothing after it that a phone could take for part of the address.
import { hasOwnLabel } from './spoken-time.js';

// A host's own label gets no "the … of" or "ya", whose grammar depends on it.
const WORDS = {
  en: {
    occasion: '{day} of {hosts}',
    article: 'the ',
    when: '{date} at {time}',
    soon: ['today', 'tomorrow'],
    undated: 'date to be announced',
    codes: ['Door code {code}'],
    contact: 'Questions: {contact}',
    admits: (people) => `Admits ${people}`,
    inviteByName: (what) => `Dear {name}, you are invited to ${what}`,
    invite: (what) => `You are invited to ${what}`,
    reminder: (what) => `Reminder: ${what}`,
    update: (what) => `Change of plan: ${what}`,
    askInFull: (what) => `Are you coming? ${what}. Answer at`,
    ask: (what) => `Coming? ${what}`,
    thanksByName: (what) => `Dear {name}, thank you for being part of ${what}. We are truly grateful.`,
    thanks: (what) => `Thank you for being part of ${what}.`,
  },
  sw: {
    occasion: '{day} ya {hosts}',
    article: '',
    when: '{date}, {time}',
    soon: ['leo', 'kesho'],
    undated: 'tarehe itatangazwa',
    codes: ['Namba ya mlangoni {code}', 'Namba {code}'],
    contact: 'Maswali: {contact}',
    admits: (people) => (people === 1 ? 'Kadi ya mtu 1' : `Kadi ya watu ${people}`),
    inviteByName: (what) => `Mpendwa {name}, unaalikwa kwenye ${what}`,
    invite: (what) => `Unaalikwa kwenye ${what}`,
    reminder: (what) => `Kumbusho: ${what}`,
    update: (what) => `Mabadiliko: ${what}`,
    askInFull: (what) => `Je, utakuja? ${what}. Jibu hapa`,
    ask: (what) => `Utakuja? ${what}`,
    thanksByName: (what) => `Mpendwa {name}, asante kwa kuwa nasi katika ${what}. Tunashukuru sana.`,
    thanks: (what) => `Asante kwa kuwa nasi katika ${what}.`,
  },
};

export const admitsInWords = (people, language) => WORDS[language].admits(people);

const joined = (mark, ...parts) => parts.filter(Boolean).join(mark);

/**
 * The drafts of a ready-made text. `daysAway` is 0 on the day and 1 on its eve, and `hasNewParty` has a change of plan
 * say how many the card admits.
 */
export function readyMadeDrafts(templateId, { language, day, hasContact, daysAway, hasNewParty }) {
  const words = WORDS[language];
  const occasion = (article = '') => (hasOwnLabel(day) ? '{day} ({hosts})' : article + words.occasion);
  const about = (when, article) => joined(', ', occasion(article), when, day.venue && '{venue}');
  const when = day.startsAt && words.when;
  const contacts = hasContact ? [words.contact, ''] : [''];
  const versions = (say, ...sentences) => words.codes.map((code) => `${say(joined('. ', ...sentences, code))} {link}`);

  if (templateId === 'thanks') return [[words.thanksByName, words.thanks].map((say) => say(occasion(words.article)))];
  if (templateId === 'invite') {
    const what = about(when, words.article);
    // A basic phone shows nothing of the card but this text.
    const full = (say) => contacts.map((contact) => versions(say, what, '{admits}', contact));
    return [...full(words.inviteByName), ...full(words.invite), versions(words.invite, what)];
  }
  if (templateId === 'update') {
    const what = about(when || words.undated);
    return [contacts.flatMap((contact) => versions(words.update, what, hasNewParty && '{admits}', contact))];
  }
  const whens = words.soon[daysAway] ? [`${words.soon[daysAway]}, ${when}`, when] : [when];
  const openings = templateId === 'ask' ? [words.askInFull, words.ask] : [words.reminder];
  return [openings.flatMap((say) => whens.flatMap((each) => versions(say, about(each))))];
}

/** The drafts of own words. With `withCard`, the door code and the link are added where the text lacks them. */
export function ownDrafts(text, { language, withCard }) {
  // A link that runs into the next word would open no card.
  const own = text.trim().replace(/\{link\}(?=\S*[\p{L}\p{N}{])/gu, '{link} ');
  if (!withCard) return [[own]];
  const lacking = (code) => joined(' ', !own.includes('{code}') && code, !own.includes('{link}') && '{link}');
  return [WORDS[language].codes.map((code) => `${own}\n${lacking(code)}`.trim())];
}
