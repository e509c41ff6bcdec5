import { RESULTS } from './results.js';

const UNDELIVERED = '2';
const REFUSED = '16';

const BY_TYPE = new Map([
  ['1', RESULTS.delivered],
  [UNDELIVERED, RESULTS.undelivered],
  ['34', RESULTS.undelivered],
  [REFUSED, RESULTS.networkRefused],
  ...['4', '8', '32'].map((type) => [type, RESULTS.sent]),
]);

// Refusals that mending the number would not help. Kannel gives no reason for a text of two parts.
const BY_REASON = [
  [/^NACK\/(validity expired|Retries Exceeded)/, RESULTS.notPassedOn],
  [/^NACK\/no SMSC/, RESULTS.gatewayRefused],
  // Any SMPP status but 0x0b, which is an invalid destination.
  [/^NACK\/0x(?!0000000b)/, RESULTS.networkRefusedMessage],
];

// Kannel reports a receipt that says UNKNOWN as a failure, though the SMS may have arrived. Only the first `stat:` is
// the carrier's, since a receipt ends by quoting the text.
const stateIn = (receipt) => /\bstat:\s*(\w+)/i.exec(receipt)?.[1].toUpperCase();

/** What a delivery report says, from Kannel's `%d` and `%A`. Undefined for a type that Kannel does not have. */
export function readReport({ type, reason }) {
  if (type === UNDELIVERED && stateIn(reason) === 'UNKNOWN') return RESULTS.sent;
  const explained = type === REFUSED && BY_REASON.find(([pattern]) => pattern.test(reason));
  return explained ? explained[1] : BY_TYPE.get(type);
}
