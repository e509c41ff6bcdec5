import { inWords } from '@karibu/rules/phrase.js';

/** Why a request failed. The server words its refusals in the language that the request named. */
export const explain = ({ code, message }, t) =>
  code === 'unreachable' ? t('common.unreachable') : inWords(message, t);
