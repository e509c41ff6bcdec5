import { inWords } from '../../rules/phrase.js';
import { qrPayload } from '../../rules/qr-payload.js';
import { SPEAKERS } from '../language.js';
import { sha256 } from '../secrets.js';
import { dayPartOf } from './day-part.js';
import { REPORTING_SCRIPT, stampOf } from './opening.js';
import { qrImage } from './qr-image.js';
import { readView, views } from './views.js';
import { WORDS } from './words.js';

// The style sheet goes inside each page, to save a round trip on a poor signal, without its comments and spacing.
const style = readView('card.css')
  .replace(/\/\*[^]*?\*\//g, '')
  .replace(/;?\s*([{};,])\s*|(:)\s+/g, '$1$2');

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self' data:",
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${sha256(REPORTING_SCRIPT).toString('base64')}'`,
    "connect-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
};

/** The query that keeps a guest in the language they chose, if they chose one. */
export const languageQuery = (chosenLanguage) => (chosenLanguage ? `?lang=${chosenLanguage}` : '');

/** The more there is to read above the QR code, the smaller it is set. The title's type takes three times the room. */
function typeSizeFor({ title, hostNames, dayName, venue }, { name }) {
  const room = 3 * title.length + [hostNames, dayName, venue, name].join('').length;
  if (room <= 220) return 'usual';
  return room <= 420 ? 'long' : 'longest';
}

function answerOf({ comingCount, isNotComing }) {
  if (isNotComing) return 'notComing';
  return comingCount ? 'coming' : 'none';
}

/** `isPreview` is for a host, who must neither mark the card as opened nor answer for its guest. */
export function cardPage(card, { publicUrl, basePath, cardPath, chosenLanguage, isPreview }) {
  const language = chosenLanguage ?? card.language;
  const other = Object.keys(WORDS).find((code) => code !== language);
  const { invitation, venueParts, messageParts, isWedding, overAt } = dayPartOf(card, language);
  const isOver = new Date(card.now) >= overAt;
  const query = `${languageQuery(chosenLanguage)}${chosenLanguage ? '&' : '?'}shown=${stampOf(card)}`;
  return views.render('@card', {
    card,
    invitation,
    language,
    cardPath,
    isPreview,
    style,
    script: REPORTING_SCRIPT,
    words: WORDS[language],
    action: (name) => `${cardPath}/${name}${query}`,
    other: {
      language: other,
      name: WORDS[other].language,
      path: cardPath + languageQuery(other) + (isPreview ? '&preview' : ''),
    },
    // A chat app shows these three beside a link to the card.
    title: invitation.title,
    description: invitation.date && `${invitation.date}, ${invitation.time}`,
    sharedPicture: card.imageKey && `${publicUrl}/media/${card.imageKey}`,
    picture: card.imageKey && `${basePath}/media/${card.imageKey}`,
    typeSize: typeSizeFor(invitation, card),
    venueParts,
    messageParts,
    isWedding,
    qrImage: qrImage(qrPayload(card)),
    answer: answerOf(card),
    asksAnswer: !isPreview && !card.hasArrived && !isOver,
    offersCalendar: Boolean(invitation.date) && !isOver,
  });
}

/** A page that says `problem`, a phrase, in every language, since there may be no card to take the language from. */
export function problemPage(problem, cardPath) {
  const versions = Object.entries(WORDS).map(([language, { backToCard }]) => ({
    language,
    backToCard,
    problem: inWords(problem, SPEAKERS[language]),
  }));
  return views.render('@problem', { language: 'en', title: 'Karibu', style, versions, cardPath });
}
