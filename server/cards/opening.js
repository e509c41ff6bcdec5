// Opening a card tells its guest the details that the page shows. A browser can show an old page from its history or
// a forgotten tab, so each page carries a stamp of its details, and sends that back.
import { z } from 'zod';

/** Changes whenever the date, time, venue or party size on the card does. */
export const stampOf = ({ revision, guestRevision }) => `${revision}-${guestRevision}`;

/** A stamp as a page sends it back → `{revision, guestRevision}`. */
export const stamp = z
  .string()
  .regex(/^\d{1,9}-\d{1,9}$/)
  .transform((text) => {
    const [revision, guestRevision] = text.split('-').map(Number);
    return { revision, guestRevision };
  });

/** The answer to a page whose stamp is old, which makes it load the card again. */
export const OUT_OF_DATE = 205;

/**
 * The page's script, which reports each time that the page comes into view. A link preview runs no script, so only a
 * person opens a card. It keeps to what Opera Mini has: no `fetch`, arrow functions or `document.currentScript`.
 */
export const REPORTING_SCRIPT = [
  'function report(){',
  'if(document.hidden)return;',
  'var r=new XMLHttpRequest;',
  "r.open('POST',document.getElementById('opened').getAttribute('data-opened'));",
  `r.onreadystatechange=function(){if(r.readyState==4&&r.status==${OUT_OF_DATE})location.replace(location.pathname+location.search)};`,
  'r.send()}',
  'report();',
  "document.addEventListener('visibilitychange',report,false);",
  'onpageshow=function(e){if(e.persisted)report()}',
].join('');
