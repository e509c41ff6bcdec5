import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import { tokenize } from 'linkifyjs';

// "Karibu.Ni" and "Bw.Ally" end in real domains, but are words with no space after a full stop.
const MEANT_AS_AN_ADDRESS = /^www\.|[/@]|\.(com|org|net|co\.[a-z]{2})$/i;
const SAFE_LINK = /^(https?|mailto):/i;

function withPhoneLinks(text, country) {
  const parts = [];
  let from = 0;
  for (const { startsAt, endsAt, number } of findPhoneNumbersInText(text, country)) {
    parts.push({ text: text.slice(from, startsAt) }, { text: text.slice(startsAt, endsAt), href: number.getURI() });
    from = endsAt;
  }
  return [...parts, { text: text.slice(from) }];
}

/** A host's text as `[{text, href?}]`, with an `href` for each web address, e-mail address and phone number. */
export const linkedParts = (typed, country) =>
  tokenize(typed).flatMap((token) => {
    const [text, href] = [token.toString(), token.toHref('https')];
    const isLink = token.isLink && SAFE_LINK.test(href) && MEANT_AS_AN_ADDRESS.test(text);
    return isLink ? [{ text, href }] : withPhoneLinks(text, country);
  });
