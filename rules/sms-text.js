// The GSM 03.38 alphabet. Its extension characters cost two units each.
const BASIC = String.raw`\n\r -Z_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà`;
const EXTENSION = String.raw`\f^{}\\[~\]|€`;
const BEYOND_BASIC = new RegExp(`[^${BASIC}]`);
const BEYOND_GSM = new RegExp(`[^${BASIC}${EXTENSION}]`);
const EACH_BEYOND_GSM = new RegExp(BEYOND_GSM.source, 'gu');

// A text of several segments gives up part of each to the header that joins them.
const ROOM = { gsm: { alone: 160, joined: 153 }, ucs2: { alone: 70, joined: 67 } };

const INVISIBLE = /(?![\t\n\f\r])[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const LOOSE_ACCENTS = /(\p{Script=Latin})\p{M}+/gu;
// An emoji with the invisible characters that shape it, or join it to the next. Its text is Unicode in any case.
const SHAPED_EMOJI =
  /(\p{Extended_Pictographic}\p{Emoji_Modifier}?(?:\ufe0f|[\u{e0020}-\u{e007f}]|\u200d(?=\p{Extended_Pictographic}))+|[#*0-9]\ufe0f\u20e3)/u;
const LOOKALIKES = [
  [/[\u2028\u2029]/, '\n'],
  [/\s/, ' '],
  [/[‘’‚‛′‹›`´ʹʻʼʽꞌ]/, "'"],
  [/[“”„‟″«»]/, '"'],
  [/[\p{Pd}−•]/u, '-'],
  [/…/, '...'],
];
// Unicode gives these letters no decomposition.
const STROKED = { đ: 'd', Đ: 'D', ħ: 'h', Ħ: 'H', ı: 'i', ł: 'l', Ł: 'L', œ: 'oe', Œ: 'OE', ŧ: 't', Ŧ: 'T' };

function plainCharacter(character) {
  const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(character));
  if (lookalike) return lookalike[1];
  if (!/\p{L}/u.test(character)) return character;
  const bare = character.normalize('NFKD').replace(/\p{M}/gu, '');
  return STROKED[bare] ?? (/^[A-Za-zÆæØø]+$/.test(bare) ? bare : character);
}

const fold = (text) =>
  text.replace(INVISIBLE, '').normalize('NFC').replace(EACH_BEYOND_GSM, plainCharacter).replace(LOOSE_ACCENTS, '$1');

/** Gives characters their plain GSM forms where they have one, since a single other character halves the room. */
export function plainSms(text) {
  if (!BEYOND_GSM.test(text)) return text;
  return text
    .split(SHAPED_EMOJI)
    .map((piece, index) => (index % 2 === 1 ? piece : fold(piece)))
    .join('');
}

/** How many units fit in `segments` segments of this encoding. */
export const smsRoom = (encoding, segments) =>
  segments === 1 ? ROOM[encoding].alone : ROOM[encoding].joined * segments;

// A character of two units cannot be split between segments, so one may go with a unit to spare.
function pack(text, encoding, unitsOf) {
  const { alone, joined } = ROOM[encoding];
  let [units, segments, free] = [0, 0, 0];
  for (const character of text) {
    const size = unitsOf(character);
    if (size > free) [segments, free] = [segments + 1, joined];
    free -= size;
    units += size;
  }
  return { encoding, units, segments: units <= alone ? 1 : segments };
}

/** How the network carries this exact text → `{encoding: 'gsm' | 'ucs2', units, segments}`. */
export function measureSms(text) {
  if (!BEYOND_BASIC.test(text)) {
    const units = text.length;
    return { encoding: 'gsm', units, segments: units <= ROOM.gsm.alone ? 1 : Math.ceil(units / ROOM.gsm.joined) };
  }
  if (BEYOND_GSM.test(text)) return pack(text, 'ucs2', (character) => character.length);
  return pack(text, 'gsm', (character) => (BEYOND_BASIC.test(character) ? 2 : 1));
}

/** The distinct characters that keep `text` out of the GSM alphabet, without those that only shape an emoji. */
export const costlyCharacters = (text) =>
  [...new Set(text.match(EACH_BEYOND_GSM))].filter(
    (character) => !/\u200d|\ufe0f|[\u{e0020}-\u{e007f}]/u.test(character),
  );
