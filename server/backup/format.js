// A backup is gzipped JSON lines: a heading `{karibuBackup, schemaVersion, createdAt}`, then `{table, rows}` pieces
// with each table after those that it refers to. It holds no SQL, so it loads into either engine.
import pg from 'pg';
import { VERSION_TABLE } from '../db/migrate.js';

export const FORMAT_VERSION = 1;

// Their contents belong to one database.
const NOT_BACKED_UP = [VERSION_TABLE, 'cursor_key', 'changes'];

const TABLES = `
  select c.relname::text as name,
    array(select attname::text from pg_attribute
          where attrelid = c.oid and attnum > 0 and not attisdropped and atttypid <> 'xid8'::regtype
          order by attnum) as columns,
    array(select attname::text from pg_attribute where attrelid = c.oid and attidentity <> '') as counters,
    array(select confrelid::regclass::text from pg_constraint
          where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as refers_to
  from pg_class c
  where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relrowsecurity and c.relname <> all ($1)
  order by 1`;

/** The tables that a backup holds, each after those that it refers to → `[{name, counters, sql: {name, columns}}]`. */
export async function tablesInOrder(tx) {
  const tables = new Map((await tx.rows(TABLES, [NOT_BACKED_UP])).map((table) => [table.name, table]));
  const ordered = new Set();
  function place(table) {
    table.refersTo.forEach((name) => place(tables.get(name)));
    ordered.add(table);
  }
  tables.forEach(place);
  return [...ordered].map(({ name, columns, counters }) => ({
    name,
    counters,
    sql: { name: pg.escapeIdentifier(name), columns: columns.map(pg.escapeIdentifier).join(', ') },
  }));
}

/** "2 events and 600 guests". */
export async function describeContents(tx) {
  const counts = await tx.row('select (select count(*) from events) as event, (select count(*) from guests) as guest');
  return Object.entries(counts)
    .map(([noun, count]) => `${count} ${noun}${count === '1' ? '' : 's'}`)
    .join(' and ');
}
