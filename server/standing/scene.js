import { detailsToldBy, purposeOf, sceneOf } from '../../rules/details.js';
import { notFound } from '../refusal.js';

/** SQL over `sends s`: a correction has gone to all whom it left out, so its own words are withdrawn. */
export const WAS_CORRECTED =
  "exists (select from sends c where c.replaces = s.id and c.filter = 'left_out' and c.queued_at is not null)";

const SCENE = `
  select clock() as now, may_send(e, $2) as may_send,
    json_build_object(
      'id', d.id, 'eventId', d.event_id, 'type', d.type, 'label', d.label, 'startsAt', iso(d.starts_at),
      'venue', d.venue, 'revision', d.revision, 'pastDetails', d.past_details
    ) as day,
    json_build_object(
      'hostNames', e.host_names, 'timeZone', e.time_zone, 'language', e.language, 'currency', e.currency,
      'contactPhone', e.contact_phone, 'deletedAt', e.deleted_at
    ) as event,
    array(
      select json_build_object(
        'id', id, 'kind', kind, 'templateId', template_id, 'text', text, 'language', language, 'filter', filter,
        'wordsRevision', words_revision, 'replaces', replaces, 'follows', follows, 'queuedAt', iso(queued_at),
        'stoppedThrough', coalesce(stopped_through, 0), 'wasStopped', state = 'cancelled' and queued_at is not null,
        'wasCorrected', ${WAS_CORRECTED}
      ) from sends s where day_id = d.id
    ) as sends
  from days d join events e on e.id = d.event_id where d.id = $1`;

/** Adds to each send what it takes from those that it corrects, and what its words tell → the sends by id. */
function linked(list) {
  const sends = new Map(list.map((send) => [send.id, send]));
  function link(send) {
    if (send.tells) return send;
    const corrected = send.replaces && link(sends.get(send.replaces));
    send.corrects = corrected ? [corrected.id, ...corrected.corrects] : [];
    send.correctedFilter = corrected && purposeOf(corrected);
    send.tells = detailsToldBy(send);
    return send;
  }
  list.forEach(link);
  return sends;
}

/** A day as the rules see it now: `sceneOf`, with its `sends` by id. */
export async function readScene(tx, dayId, { smsOwners = null } = {}) {
  const stored = await tx.row(SCENE, [dayId, smsOwners]);
  if (!stored) throw notFound('day');
  return { ...sceneOf(stored), sends: linked(stored.sends) };
}
