import { phrase } from '../rules/phrase.js';

/** An answer of "no" that the caller can act on. `message` is a phrase, and `details` join it and `code` in the JSON. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const invalid = (message, field) => new Refusal(422, 'invalid', message, { field });

export const notFound = (what) => new Refusal(404, 'not_found', phrase('server.common.notFound', { what }));

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

export const overLimit = (message) => new Refusal(422, 'limit_reached', message);

/** `input` as `schema` reads it; its first problem is a 422. */
export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalid(error.issues[0].message, error.issues[0].path[0]);
  return data;
}

export const keyReused = () => new Refusal(422, 'key_reused', 'server.common.keyReused');

/** `holder` is the `{id, name}` of the guest or member who has that number. */
export const duplicatePhone = (message, holder) =>
  new Refusal(409, 'duplicate_phone', message, { field: 'phone', holder });
