// The column headings that we know, in English and Kiswahili. Each is matched whole, in small letters without signs.
import { wordsOf } from '../search-words.js';
import { partyWordsIn } from './party.js';

const LONGEST_HEADING = 80;

// What stands in brackets is passed over, unless it says that the guest is not counted.
const COUNTS_OTHERS = /\([^)]*(?:\+ ?1\)|plus|excl|extra|besides|other|not |bila)/i;

const NO = '(?:no|nos|num|numbers?|namba|nambari)';
const GUEST = '(?:guests?|invitees?|mgeni|wageni|mwalikwa|waalikwa)';
const PEOPLE = '(?:people|persons?|pax|guests|seats|invitees|attendees|watu|wageni|waalikwa|viti)';
const HOW_MANY = `(?:${NO}|total|amount|count|how many|idadi|jumla)(?: of| ya)?`;
const phoneHeading = (device) =>
  `(?:${GUEST} |primary )?(?:${NO} (?:ya |za )?)?(?:${device})(?: ?${NO})?(?: (?:ya|za|of|of the) ${GUEST})?(?: \\d)?(?: value)?`;

const BESIDE_CARD_WORD =
  /^(?:\d+|kadi|cards?|za|ya|wa|wenye|watu|mtu|wageni|waalikwa|guests|list|orodha|of|for|idadi|aina|tshs?|tzs)$/;

/** The word for a card that a heading or a title consists of, as in KADI ZA DOUBLE (20) → `{written, size}`, if any. */
export function soleCardWord(text) {
  const words = wordsOf(text).filter((word) => !BESIDE_CARD_WORD.test(word));
  return words.length === 1 ? partyWordsIn(words[0])[0] : undefined;
}

// The first match decides.
const KINDS = Object.entries({
  firstName: '(?:first|given|fore) ?names?|first|jina la kwanza',
  middleName: '(?:middle|additional|other) ?names?|jina la (?:kati|pili)',
  lastName: '(?:last|family|sur|second) ?names?|last|jina la (?:mwisho|ukoo|familia)|ukoo',
  name: `(?:${GUEST} |full ?|display |contact )?names?(?: of(?: the)? ${GUEST}| on(?: the)? card)?|(?:ma)?jina(?: kamili| (?:la|ya) ${GUEST})?|guest|invitee|mgeni|mwalikwa`,
  mobile: phoneHeading('(?:mobile|mob|cell)(?: ?phone)?|simu ya mkononi'),
  phone: phoneHeading('(?:tele)?phones?|tel|simu|whats ?app|contacts?|mawasiliano|msisdn'),
  plusOnes: `(?:${HOW_MANY} )?(?:plus ?(?:ones?|1s?)|(?:extras?|additional|accompanying)(?: ${PEOPLE}| guest)?|companions?|wasindikizaji|(?:watu|wageni) wa ziada)`,
  partySize: `(?:${HOW_MANY} )?${PEOPLE}(?: invited| allowed| per card| kwa kadi)?|(?:party|group|family) ?size|(?:${NO} )?in party|party|(?:guest|seat|people|head|party) ?count|size|count|qty|quantity|admits?|idadi`,
  cardType:
    '(?:aina ya )?(?:kadi|mwaliko)|(?:card|invitation|invite|ticket)(?: type)?|type(?: of card)?|aina|single (?:or )?double|s d',
  cardCount: `(?:idadi|jumla) ya kadi|(?:${HOW_MANY} )?cards|card count`,
  serial: `na|s ?n|s ?no|sr(?: no)?|serial(?: ${NO})?|row|index|guest ${NO}`,
  // A row's number, a phone or a party size.
  number: NO,
  // Single, Double, S and D mean something else here.
  noCard: '.*\\b(?:rooms?|beds?|chumba|marital|ndoa|initials?|shirt)\\b.*',
  // A number under these is never a party size, unless the heading speaks of a count too.
  other: `(?!.*\\b(?:${PEOPLE}|count|idadi|${NO} in)\\b).*\\b(?:table|meza|side|upande|seat|kiti|group|kundi|kikundi|bus|basi|age|umri|gate|geti|zone|year|mwaka|date|tarehe|id|code|kiasi|pledged?|ahadi|mchango|paid|balance|salio|shoe|(?:card|ticket|invitation) ${NO}|${NO} ya kadi)\\b.*`,
  // Whoever brought the guest has a name and a phone too.
  inviter: '.*\\b(?:mwalikaji|aliyemw?alika|mkusanyaji|inviter|invited by|host|collector)\\b.*',
  likeName: '.*\\b(?:names?|jina|majina)\\b.*|m(?:changiaji|husika|jumbe)|wachangiaji|member|contributor',
  likePhone: '.*\\b(?:phones?|mobile|tel|telephone|simu|whatsapp)\\b.*',
}).map(([kind, pattern]) => [kind, new RegExp(`^(?:${pattern})$`)]);

/** In the order in which they are joined. */
export const NAME_KINDS = ['firstName', 'name', 'middleName', 'lastName'];
/** In the order of preference. */
export const PHONE_KINDS = ['mobile', 'phone', 'number'];

/** What a heading says of its column: a key of `KINDS`, `single`, `double`, `blank` or `unknown`. */
export function kindOfHeading(heading) {
  if (heading.length > LONGEST_HEADING || COUNTS_OTHERS.test(heading)) return 'unknown';
  const card = ['single', 'double'][soleCardWord(heading.replace(/\(s\)/g, ''))?.size - 1];
  if (card) return card;
  const spelled = heading
    .replace(/\(s\)/gi, 's')
    .replace(/(\S) ?\([^)]*\)/g, '$1')
    .replace(/['’]s\b/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[#№]/g, ' no ')
    .replace(/\+ ?1/, 'plus 1');
  const words = wordsOf(spelled).join(' ');
  return words ? (KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown') : 'blank';
}
