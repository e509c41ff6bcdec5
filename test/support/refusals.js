import assert from 'node:assert/strict';

/** Asserts that `request` is refused with this status and code, and a message that matches → the body. */
export async function assertRefused(request, status, code, message = /\w/) {
  const answer = await request;
  assert.deepEqual({ status: answer.status, code: answer.body.code }, { status, code }, JSON.stringify(answer.body));
  assert.match(answer.body.message, message);
  return answer.body;
}
