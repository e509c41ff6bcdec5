import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import splitLines from 'split2';
import { migrationsOn } from '../db/migrate.js';
import { OperatorError } from '../operator-error.js';
import { missRestored } from '../planned/planning.js';
import { goLive, hasHadGateway } from '../sms/going-live.js';
import { RESULTS } from '../sms/results.js';
import { describeContents, FORMAT_VERSION } from './format.js';
import { load } from './load.js';
import { withStoredDatabase } from './stored-database.js';

/** The lines of `file`, each with its `text` and its parsed `value`. */
async function* linesIn(file) {
  try {
    // An error anywhere in the pipeline is thrown by this loop.
    for await (const text of pipeline(createReadStream(file), createGunzip(), splitLines(), () => {})) {
      yield { text, value: JSON.parse(text) };
    }
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a Karibu backup: ${error.message}`);
  }
}

async function prepareEmptyDatabase(tx, heading, migrations) {
  if (heading.karibuBackup > FORMAT_VERSION || heading.schemaVersion > migrations.latest) {
    throw new OperatorError('This backup was written by a newer karibu. Upgrade karibu first.');
  }
  if (migrations.current > 0 && (await tx.value('select exists (select from users) or exists (select from events)'))) {
    throw new OperatorError('This database already has data. Restore into a new DATA_DIR or an empty database.');
  }
  if (migrations.current > heading.schemaVersion) {
    throw new OperatorError(
      'This backup is older than this database. Restore into one that karibu has not yet served.',
    );
  }
  await migrations.migrateTo(heading.schemaVersion);
}

/** Loads a backup into an empty database, wholly or not at all → a line for the operator. */
export async function restore(settings, log, file) {
  const lines = linesIn(file);
  const heading = (await lines.next()).value?.value;
  if (!heading?.karibuBackup) throw new OperatorError(`${file} is not a Karibu backup.`);

  return withStoredDatabase(settings, log, { mustExist: false }, async (tx) => {
    const migrations = await migrationsOn(tx);
    await prepareEmptyDatabase(tx, heading, migrations);
    const wasLive = await hasHadGateway(tx);
    await load(tx, lines);
    await migrations.migrateTo(migrations.latest);
    // A live server may be running on this database, and must not take up a backup's practice sign-ins and messages.
    if (wasLive) await goLive(tx);

    // What was queued when the backup was made may have gone out since.
    const { outcome, error } = RESULTS.unknown;
    const queued = await tx.run('update messages set outcome = $1, error = $2 where outcome < $1', [outcome, error]);
    const due = await missRestored(tx);
    return [
      `Restored ${await describeContents(tx)}, as of ${heading.createdAt}.`,
      queued && `Messages that were queued (${queued}) now show as unknown.`,
      due && `Planned reminders that were already due (${due}) now show as missed.`,
    ]
      .filter(Boolean)
      .join(' ');
  });
}
