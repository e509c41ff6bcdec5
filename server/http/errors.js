import { LIMITS } from '../../rules/limits.js';
import { inWords, isPhrase, phrase } from '../../rules/phrase.js';
import { DatabaseUnavailable, DiskFull } from '../db/queries.js';
import { speakerFor } from '../language.js';
import { invalid, keyReused, notFound, Refusal } from '../refusal.js';

// A library explains itself in English alone.
const notAccepted = (cause) => phrase('server.common.notAccepted', { cause });

const BY_CONSTRAINT = {
  party_holds_those_inside: invalid('server.common.belowThoseInside', 'partySize'),
  three_reminders_a_day: new Refusal(422, 'reminder_limit', 'server.common.threeReminders'),
  one_answer_a_key: keyReused(),
};

const BY_CODE = {
  FST_ERR_CTP_BODY_TOO_LARGE: new Refusal(
    413,
    'too_large',
    phrase('server.common.tooLarge', { megabytes: LIMITS.jsonBytes / 2 ** 20 }),
  ),
  FST_ERR_CTP_INVALID_JSON_BODY: invalid('server.common.notJson'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: invalid('server.common.wrongType'),
  FST_ERR_BAD_URL: notFound('address'),
  FST_ERR_MAX_PARAM_LENGTH: notFound('address'),
  // PostgreSQL's foreign_key_violation: the row went between our check and our write.
  23503: notFound('record'),
};

function fromValidation({ validation: [problem], validationContext }) {
  if (validationContext === 'params') return notFound('address');
  const field = problem.instancePath.split('/')[1];
  if (!field && problem.keyword === 'invalid_type') return invalid('server.common.notAnObject');
  if (isPhrase(problem.message)) return invalid(problem.message, field);
  const namesNoField = field && problem.message.startsWith('Invalid ');
  return invalid(notAccepted(namesNoField ? `${field}: ${problem.message}` : problem.message), field);
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error instanceof DiskFull) {
    return new Refusal(503, 'unavailable', 'server.common.diskFull');
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(503, 'unavailable', 'server.common.noDatabase');
  }
  const known = BY_CONSTRAINT[error.constraint] ?? BY_CODE[error.code];
  if (known) return known;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', notAccepted(error.message));
  }
  return new Refusal(500, 'server_error', 'server.common.failed');
}

/** The one place where an error becomes an answer. */
export function answerError(error, request, reply) {
  const { status, body } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  const message = inWords(body.message, speakerFor(request));
  return reply
    .code(status)
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ ...body, message }));
}
