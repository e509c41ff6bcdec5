import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyCode } from '../server/accounts/sign-in.js';
import { migrate } from '../server/db/migrate.js';
import { needsPostgres } from './support/postgres.js';
import { releasedDatabase } from './support/released-database.js';

const phone = '+255712000100';
const CODE = `
  insert into sign_in_codes values (sha256('${phone}'), sha256('${phone} 654321'), false, 3, clock() + '10 minutes')`;

test('a code that release 0.1.0 sent still signs in, with the tries that it had left', needsPostgres, async (t) => {
  const { db } = await releasedDatabase(CODE);
  t.after(db.close);
  await migrate(db);

  await assert.rejects(verifyCode(db, { phone, code: '000000' }), ({ body }) => body.triesLeft === 1);
  assert.equal((await verifyCode(db, { phone, code: '654321' })).user.phone, phone);
});
