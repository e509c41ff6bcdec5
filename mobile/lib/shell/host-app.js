// The browser's second script: all that a volunteer has no use for.
import { addCatalogues } from '@/lib/language/translators';
import { EVERY_CATALOGUE } from '@/locales/every';

addCatalogues(EVERY_CATALOGUE);

const screens = require.context('../../app/events', true, /index\.js$/);

/** The screen of a route under app/events. */
export const screenOf = (routeName) => screens(`./${routeName}.js`).default;
