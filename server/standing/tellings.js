// The ways other than an SMS by which a guest comes to know all their details as they stand.

const telling = (way) => `tellings || jsonb_build_object('${way}', telling_of(id, day_id, revision, party_size))`;

const IS_AS_SHOWN =
  '($2::int is null or ($2, $3::int) = ((select revision from days where id = g.day_id), g.revision))';

const NOTE_OPENED = `
  update guests g set card_opened_at = coalesce(card_opened_at, clock()),
    tellings = case when ${IS_AS_SHOWN} then ${telling('opened')} else tellings end
  where card_key = $1 and (card_opened_at is null or (${IS_AS_SHOWN} and tellings <> ${telling('opened')}))`;

/**
 * A guest has opened their card. `shown` is the `{revision, guestRevision}` of the page, which a browser may have kept
 * from before a change: then it tells them nothing.
 */
export const noteOpened = (db, { cardKey }, shown) =>
  db.run(NOTE_OPENED, [cardKey, shown?.revision, shown?.guestRevision]);

const NAMED = 'day_id = $1 and id = any ($2)';

/** A host's word that these guests have their cards, and know what was sent so far → how many. */
export const markReached = (tx, dayId, guestIds) =>
  tx.run(
    `update guests g set marked_at = clock(), marked_card_version = card_version, tellings = ${telling('marked')}
     where ${NAMED}`,
    [dayId, guestIds],
  );

export const unmarkReached = (tx, guest) =>
  tx.run(
    "update guests set marked_at = null, marked_card_version = null, tellings = tellings - 'marked' where id = $1",
    [guest.id],
  );

/** A host's word that these guests need not be told of a change → how many. It closes no failure. */
export const markTold = (tx, dayId, guestIds) =>
  tx.run(`update guests g set tellings = ${telling('told')} where ${NAMED}`, [dayId, guestIds]);
