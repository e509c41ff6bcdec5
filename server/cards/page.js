import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import QRCode from 'qrcode';
import { qrPayload } from '../../rules/qr-payload.js';
import { dayName, spokenDate, spokenTime } from '../../rules/spoken-time.js';
import { sha256 } from '../secrets.js';
import { WORDS } from './words.js';

const views = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

// A link preview fetches the page but runs no script, so only a person marks a card as opened.
const script = "var r=new XMLHttpRequest;r.open('POST',document.currentScript.getAttribute('data-opened'));r.send()";

// Grey pixels and one row filter make a smaller file, in a third of the time that trying every filter takes.
const QR_IMAGE = { margin: 4, scale: 8, rendererOpts: { colorType: 0, filterType: 2 } };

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

/** `isPreview` is for a host, who must neither mark the card as opened nor stop its reminders. */
export async function cardPage(card, { basePath, cardPath, isPreview }) {
  const { language, startsAt, timeZone } = card;
  const day = dayName(card, language);
  return views.render('card', {
    card,
    language,
    basePath,
    cardPath,
    isPreview,
    script,
    words: WORDS[language],
    title: `${card.hostNames}: ${day}`,
    dayName: day,
    when: startsAt && `${spokenDate(startsAt, timeZone, language)}, ${spokenTime(startsAt, timeZone, language)}`,
    // A picture with its own white margin: forced dark modes recolour drawn shapes and backgrounds.
    qrImage: await QRCode.toDataURL(qrPayload(card), QR_IMAGE),
  });
}

/** With no card there is no event to take the language from, so the page says it in all of them. */
export const problemPage = (problem) =>
  views.render('problem', { language: 'en', title: 'Karibu', languages: WORDS, problem });
