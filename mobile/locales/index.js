export { EVERY_CATALOGUE as FIRST_CATALOGUES } from './every';
