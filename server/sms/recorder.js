// Outcomes are ranked, and a message only moves up. Locking in the order of ids keeps two processes from deadlock.
const RECORD = `
  with told as (
    select distinct on (id, secret) *
    from json_to_recordset($1) as given (id text, secret text, outcome outcome, error text)
    order by id, secret, outcome desc
  ), risen as (
    select m.id, told.outcome, told.error from told join messages m on m.id = told.id
    where m.report_secret = told.secret and m.outcome < told.outcome
    order by m.id for no key update of m
  )
  update messages m set outcome = risen.outcome, error = risen.error from risen where m.id = risen.id`;

/**
 * The one way in for gateway answers and delivery reports → `record({id, secret}, result)`, which resolves once it
 * is stored. Whatever comes during a write shares the next one, so a flood of reports holds one connection.
 */
export function createRecorder(db) {
  let gathering;
  let lastWrite = Promise.resolve();

  function startGathering() {
    const entries = [];
    const write = () => {
      gathering = undefined;
      return db.run(RECORD, [JSON.stringify(entries)]);
    };
    lastWrite = lastWrite.then(write, write);
    return { entries, stored: lastWrite };
  }

  return ({ id, secret }, result) => {
    gathering ??= startGathering();
    gathering.entries.push({ id, secret, ...result });
    return gathering.stored;
  };
}
