import { RESULTS } from './results.js';

const REFUSED = '16';

const BY_TYPE = new Map([
  ['1', RESULTS.delivered],
  ['2', RESULTS.undelivered],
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

/** What a delivery report says, from Kannel's `%d` and `%A`. Undefined for a type that Kannel does not have. */
export function readReport({ type, reason }) {
  const explained = type === REFUSED && BY_REASON.find(([pattern]) => pattern.test(reason));
  return explained ? explained[1] : BY_TYPE.get(type);
}
