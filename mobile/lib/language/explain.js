import { inWords } from '@karibu/rules/phrase.js';

/** Why a request failed. The server words its refusals in the language that the request named. */
export const explain = ({ message }, t) => inWords(message, t);
