import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { qrPayload } from '../../rules/qr-payload.js';
import { dayName, spokenDate, spokenTime } from '../../rules/spoken-time.js';
import { sha256 } from '../secrets.js';
import { qrImage } from './qr-image.js';
import { WORDS } from './words.js';

const views = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

// A link preview fetches the page but runs no script, so only a person marks a card as opened.
const script = "var r=new XMLHttpRequest;r.open('POST',document.currentScript.getAttribute('data-opened'));r.send()";

// With more text than this above the QR code, a picture there too would put it over a screen's scroll away.
const MOST_CHARACTERS_UNDER_A_PICTURE = 200;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self' data:",
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${sha256(script).toString('base64')}'`,
    "connect-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
};

/** The query that keeps a guest in the language they chose, if they chose one. */
export const languageQuery = (chosenLanguage) => (chosenLanguage ? `?lang=${chosenLanguage}` : '');

/** `isPreview` is for a host, who must neither mark the card as opened nor answer for its guest. */
export function cardPage(card, { basePath, cardPath, chosenLanguage, isPreview }) {
  const { startsAt, timeZone } = card;
  const language = chosenLanguage ?? card.language;
  const other = Object.keys(WORDS).find((code) => code !== language);
  const day = dayName(card, language);
  return views.render('card', {
    card,
    language,
    cardPath,
    isPreview,
    script,
    words: WORDS[language],
    query: languageQuery(chosenLanguage),
    other: {
      language: other,
      name: WORDS[other].language,
      path: cardPath + languageQuery(other) + (isPreview ? '&preview' : ''),
    },
    title: `${card.hostNames}: ${day}`,
    dayName: day,
    when: startsAt && `${spokenDate(startsAt, timeZone, language)}, ${spokenTime(startsAt, timeZone, language)}`,
    picture: card.imageKey && `${basePath}/media/${card.imageKey}`,
    pictureLeads: (card.hostNames + day + card.name + card.venue).length <= MOST_CHARACTERS_UNDER_A_PICTURE,
    qrImage: qrImage(qrPayload(card)),
  });
}

/** With no card there is no event to take the language from, so the page says it in all of them. */
export const problemPage = (problem) =>
  views.render('problem', { language: 'en', title: 'Karibu', languages: WORDS, problem });
