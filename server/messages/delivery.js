import { errorCodeOf, failurePhrase, statusOf } from '../../rules/delivery.js';

/** The sentence for a failure's code, or null. */
export const failureInWords = (failure, t) => (failure ? t(failurePhrase(failure)) : null);

/** What became of a message, as the API gives it. */
export const deliveryOf = (message, t) => ({
  status: statusOf(message),
  error: failureInWords(message.failure, t),
  errorCode: errorCodeOf(message),
  failure: message.failure,
});
