import { LIMITS } from '../../rules/limits.js';
import { DatabaseUnavailable, DiskFull } from '../db/queries.js';
import { invalid, keyReused, notFound, Refusal } from '../refusal.js';

const NOT_AN_OBJECT = 'The body must be a JSON object.';

const BY_CONSTRAINT = {
  party_holds_those_inside: invalid('The party size cannot go below the people already checked in.', 'partySize'),
  three_reminders_a_day: new Refusal(422, 'reminder_limit', 'A guest can get at most 3 reminders a day.'),
  one_answer_a_key: keyReused(),
};

const BY_CODE = {
  FST_ERR_CTP_BODY_TOO_LARGE: new Refusal(
    413,
    'too_large',
    `A request can be at most ${LIMITS.jsonBytes / 2 ** 20} MB, or 4 KB before sign-in.`,
  ),
  FST_ERR_CTP_INVALID_JSON_BODY: invalid('The body is not valid JSON.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: invalid('Send the body as application/json.'),
  FST_ERR_BAD_URL: notFound('address'),
  FST_ERR_MAX_PARAM_LENGTH: notFound('address'),
  // PostgreSQL's foreign_key_violation: the row went between our check and our write.
  23503: notFound('record'),
};

function fromValidation({ validation: [problem], validationContext }) {
  if (validationContext === 'params') return notFound('address');
  const field = problem.instancePath.split('/')[1];
  if (!field) return invalid(problem.keyword === 'invalid_type' ? NOT_AN_OBJECT : problem.message);
  const namesNoField = problem.message.startsWith('Invalid ');
  return invalid(namesNoField ? `${field}: ${problem.message}` : problem.message, field);
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error instanceof DiskFull) {
    return new Refusal(503, 'unavailable', "The server's disk is full. Tell whoever runs this server.");
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.');
  }
  const known = BY_CONSTRAINT[error.constraint] ?? BY_CODE[error.code];
  if (known) return known;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', error.message);
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

/** The one place where an error becomes an answer. */
export function answerError(error, request, reply) {
  const { status, body } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  return reply.code(status).type('application/json; charset=utf-8').send(JSON.stringify(body));
}
