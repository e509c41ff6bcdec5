import { unescape } from 'node:querystring';

const UNDER_CARDS = /^\/c(\/[^?]*)?(\?.*)?$/is;
const LONGEST_PART = 64;
const NO_KEY = '-';
const FILE_TYPE = /-(ics|png)$/;

const wordsIn = (part) =>
  unescape(part.slice(0, LONGEST_PART))
    .toLowerCase()
    .match(/[a-z0-9]+/g);

/**
 * The address to route a request by. A card link is typed from a basic phone, or comes with the full stop that
 * followed it in the SMS, so under /c/ capitals, punctuation and spare slashes make no difference.
 */
export function routedAddress({ url }) {
  const [isCard, path = '', query = ''] = UNDER_CARDS.exec(url) ?? [];
  if (!isCard) return url;
  const [key, ...rest] = path.split('/').filter(Boolean).map(wordsIn);
  if (key === undefined) return `/c/${query}`;
  const actions = rest.filter(Boolean).map((words) => words.join('-').replace(FILE_TYPE, '.$1'));
  return `/c/${[key?.join('') ?? NO_KEY, ...actions].join('/')}${query}`;
}
