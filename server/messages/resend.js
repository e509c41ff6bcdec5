import { reasonNotToResend } from '../../rules/audiences.js';
import { mayHaveArrived } from '../../rules/delivery.js';
import { hosted } from '../access.js';
import { readCandidates } from './audiences.js';
import { notStopped } from './delivery.js';
import { planFor, readScene } from './plan.js';
import { previewOf } from './preview.js';
import { orderOf, queueMessages, requireQueueable } from './send.js';
import { BEST_FIRST, CLOSED_BY, HAS_FAILED, IS_AN_HOUR_OLD } from './standing.js';

// Unless guests are named, it is about all for whom something in the send failed, so that a second resend can say
// why it leaves them out.
const STANDINGS = `
  select m.guest_id, status_of(m.outcome) as status, error_code_of(m.outcome) as error_code,
    case when m.outcome <> 'delivered' then ${CLOSED_BY} end as closed_by,
    m.position = m.newest and ${IS_AN_HOUR_OLD} as is_silent
  from (
    select distinct on (m.guest_id) m.*, bool_or(${HAS_FAILED}) over of_guest as has_failed,
      max(m.position) filter (where ${notStopped('m')}) over of_guest as newest
    from messages m where m.send_id = $1 and ($2::text[] is null or m.guest_id in (select unnest($2)))
    window of_guest as (partition by m.guest_id) order by m.guest_id, ${BEST_FIRST}
  ) m
  where m.has_failed or $2 is not null`;

async function planResend(tx, send, guestIds, settings) {
  const day = await hosted(tx, 'day', send.dayId);
  const scene = await readScene(tx, day, settings);
  const standings = new Map((await tx.rows(STANDINGS, [send.id, guestIds])).map((row) => [row.guestId, row]));
  const guests = await readCandidates(tx, day, { guestIds: [...standings.keys()], withLastReminder: false });
  const whySkip = (guest) => reasonNotToResend(guest, standings.get(guest.id), { send, isNamed: Boolean(guestIds) });
  const plan = planFor({ scene, order: orderOf(send), guests, guestIds, settings, whySkip });
  // The plan knows of invitations for the present card. One for a card that has ended is not had twice.
  if (send.kind === 'invite') return plan;

  const isInDoubt = (standing) => standing.status === 'sent' || mayHaveArrived(standing);
  return { ...plan, inDoubt: plan.messages.filter(({ guestId }) => isInDoubt(standings.get(guestId))).length };
}

const IN_A_LATER_SEND = `
  select count(*)::int from unnest($2::text[]) as recipient (id)
  where exists (
    select from messages m where m.guest_id = recipient.id and ${notStopped('m')}
      and (select queued_at from sends where id = m.send_id) > (select queued_at from sends where id = $1)
  )`;

export async function previewResend(tx, send, guestIds, settings) {
  const preview = await previewOf(tx, await planResend(tx, send, guestIds, settings), settings);
  return { ...preview, newer: await tx.value(IN_A_LATER_SEND, [send.id, preview.guestIds]) };
}

/** Says a send again, to those named or else to all whose failure is open and certain. Needs the event's lock. */
export async function resend(tx, send, guestIds, settings) {
  const plan = await planResend(tx, send, guestIds, settings);
  await requireQueueable(tx, plan, settings);
  await queueMessages(tx, plan, send.id);
  return { queued: plan.messages.length, skipped: plan.skipped };
}
