// The words for where a message stands, as the API gives them.

export const STATUSES = ['queued', 'sent', 'delivered', 'failed'];

export const ERROR_CODES = ['rejected', 'undelivered', 'unreachable', 'cancelled', 'unknown'];

export const SEND_STATES = ['planned', 'queued', 'missed', 'cancelled'];

/** Why a guest counts as not reached, the most pressing first. */
export const TROUBLES = ['failed', 'unknown', 'needs_invitation', 'no_report'];

/** Why a failure is no longer open → the reason for which a resend skips its guest. */
export const CLOSINGS = {
  stopped: 'stopped',
  marked: 'already_reached',
  checked_in: 'already_reached',
  reached: 'already_reached',
  opted_out: 'opted_out',
  replaced: 'replaced',
};

/** Why a message failed, as it is stored → what the host reads. */
export const FAILURES = {
  undelivered: 'It did not arrive. The phone may be off, or the number out of use.',
  number_refused: 'The network refused this number.',
  message_refused: 'The network refused this message. Tell whoever runs this server.',
  not_passed_on: 'The SMS gateway could not pass this on to the network in time. Nothing was sent.',
  gateway_refused: 'The SMS gateway refused this message. Tell whoever runs this server.',
  unreachable: 'The SMS gateway could not be reached. Nothing was sent.',
  unknown: 'We could not tell whether this was sent. It may have arrived.',
  event_deleted: 'The event was deleted before this was sent.',
  card_changed: 'The number or the card changed before this was sent.',
  opted_out: 'The guest stopped reminders before this was sent.',
  waited_too_long: 'This reminder waited over 6 hours, so it was not sent.',
  stopped: 'A host stopped this before it was sent.',
  too_long: 'The details changed before this was sent, and the text no longer fitted in an SMS.',
  missing_detail: 'The date or the venue that this text names was removed before it was sent.',
  day_over: 'The day was moved into the past before this was sent.',
};

/** Whether this failed in a way after which the SMS may still have reached the phone. */
export const mayHaveArrived = ({ errorCode }) => errorCode === 'unknown';
