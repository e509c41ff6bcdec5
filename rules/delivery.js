// The words for where a message stands, as the API gives them. Their sentences are in locales/*/delivery.json.

export const STATUSES = ['queued', 'sent', 'delivered', 'failed'];

export const ERROR_CODES = ['rejected', 'undelivered', 'unreachable', 'cancelled', 'unknown'];

export const SEND_STATES = ['planned', 'queued', 'missed', 'cancelled'];

/** Why a guest counts as not reached, the most pressing first. */
export const TROUBLES = ['failed', 'unknown', 'needs_invitation', 'no_phone', 'outdated', 'no_report'];

export const REMEDIES = ['resend', 'invite', 'remind', 'update', 'correct'];

/** Why a failure is no longer open → the reason for which a resend skips its guest. */
export const CLOSINGS = {
  stopped: 'stopped',
  marked: 'already_reached',
  checked_in: 'already_reached',
  reached: 'already_reached',
  opted_out: 'opted_out',
  not_coming: 'not_coming',
  no_longer_fits: 'no_longer_fits',
  owes_nothing: 'owes_nothing',
  replaced: 'replaced',
  day_over: 'day_over',
};

/** Of several messages that say the same to a guest, the one whose result comes last here is where that guest stands. */
export const RESULTS_BY_RANK = ['stopped', 'failed', 'unknown', 'queued', 'sent', 'delivered'];

const RESULT_BY_OUTCOME = {
  waiting: 'queued',
  claimed: 'queued',
  held: 'queued',
  sent: 'sent',
  delivered: 'delivered',
  unknown: 'unknown',
};

/** One of RESULTS_BY_RANK, from a message's stored outcome and its failure's code. */
export const resultOf = (outcome, failure) =>
  RESULT_BY_OUTCOME[outcome] ?? (failure === 'stopped' ? 'stopped' : 'failed');

export const statusOf = ({ result }) => (STATUSES.includes(result) ? result : 'failed');

export const errorCodeOf = (message) => (statusOf(message) === 'failed' ? message.outcome : null);

/** Whether this failed in a way after which the SMS may still have reached the phone. */
export const mayHaveArrived = ({ errorCode }) => errorCode === 'unknown';

/** The phrase for a failure's code. */
export const failurePhrase = (failure) => `rules.delivery.failed.${failure}`;
