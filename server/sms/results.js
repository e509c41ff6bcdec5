const failure = (outcome, error) => ({ outcome, error });

/** Everything that a gateway or its reports can say of a message, in the words that the host reads. */
export const RESULTS = {
  held: { outcome: 'held' },
  sent: { outcome: 'sent' },
  delivered: { outcome: 'delivered' },
  undelivered: failure('undelivered', 'It did not arrive. The phone may be off, or the number out of use.'),
  networkRefused: failure('rejected', 'The network refused this number.'),
  networkRefusedMessage: failure('rejected', 'The network refused this message. Tell whoever runs this server.'),
  notPassedOn: failure('rejected', 'The SMS gateway could not pass this on to the network in time. Nothing was sent.'),
  gatewayRefused: failure('rejected', 'The SMS gateway refused this message. Tell whoever runs this server.'),
  unreachable: failure('unreachable', 'The SMS gateway could not be reached. Nothing was sent.'),
  unknown: failure('unknown', 'We could not tell whether this was sent. It may have arrived.'),
};

export const VALIDITY_MINUTES = { invite: 48 * 60, reminder: 6 * 60 };

/** How long a gateway gets to answer one request. */
export const ANSWER_WITHIN_MS = 30_000;
