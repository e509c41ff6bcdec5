const failure = (outcome, error) => ({ outcome, error });

/** Everything that a gateway or its reports can say of a message. Each `error` is a key of FAILURES. */
export const RESULTS = {
  held: { outcome: 'held' },
  sent: { outcome: 'sent' },
  delivered: { outcome: 'delivered' },
  undelivered: failure('undelivered', 'undelivered'),
  networkRefused: failure('rejected', 'number_refused'),
  networkRefusedMessage: failure('rejected', 'message_refused'),
  notPassedOn: failure('rejected', 'not_passed_on'),
  gatewayRefused: failure('rejected', 'gateway_refused'),
  unreachable: failure('unreachable', 'unreachable'),
  unknown: failure('unknown', 'unknown'),
};
