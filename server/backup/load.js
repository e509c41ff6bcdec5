import { tablesInOrder } from './format.js';

/** Puts the rows of a backup's `{text, value}` lines in the place of all that the database holds. */
export async function load(tx, lines) {
  const tables = await tablesInOrder(tx);
  // The rows already hold what triggers would add, such as the places that reminders take.
  await tx.script(tables.map(({ sql }) => `alter table ${sql.name} disable trigger user;`).join(''));
  await tx.script(tables.map(({ sql }) => `delete from ${sql.name};`).join(''));
  // A row may refer to a later one of its own table, as a payment does to its pledge.
  await tx.script('set constraints all deferred');

  for await (const { text, value } of lines) {
    const { sql } = tables.find(({ name }) => name === value.table);
    // The database reads the text itself, since JavaScript would round a long amount.
    await tx.run(
      `insert into ${sql.name} (${sql.columns})
       select ${sql.columns} from json_populate_recordset(null::${sql.name}, $1::json -> 'rows')`,
      [text],
    );
  }

  await tx.script('set constraints all immediate');
  for (const { name, counters, sql } of tables) {
    await tx.script(`alter table ${sql.name} enable trigger user`);
    for (const counter of counters) {
      await tx.run(`select setval(pg_get_serial_sequence($1, $2), max(${counter})) from ${sql.name}`, [name, counter]);
    }
  }
}
