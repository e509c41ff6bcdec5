import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { SCANNER_NEEDS_DAY } from '../../rules/schemas.js';
import { checkOwnerLimit } from '../events/owner-limit.js';
import { duplicatePhone, invalid, notFound, overLimit, Refusal } from '../refusal.js';
import { newId } from '../secrets.js';

const membersIn = (source) => `
  select m.id, m.event_id, m.user_id, m.phone, (select display_name from users where id = m.user_id),
    m.role, m.day_ids, m.status, m.invited_by
  from ${source} m`;
const TEAM = `${membersIn('members')} where m.event_id = $1 and m.status <> 'removed'`;

export const listMembers = (tx, eventId) => tx.rows(`${TEAM} order by m.role <> 'owner', m.created_at`, [eventId]);

/** The id `me` stands for the caller. */
export async function readMember(tx, eventId, id) {
  const member = await tx.row(`${TEAM} and (m.id = $2 or ($2 = 'me' and m.user_id = my_id()))`, [eventId, id]);
  if (!member) throw notFound('member');
  return member;
}

async function daysFor(tx, eventId, { role, dayIds }) {
  if (role !== 'scanner') return [];
  if (!dayIds?.length) throw invalid(SCANNER_NEEDS_DAY, 'dayIds');
  const found = await tx.value(
    'select array(select id from days where event_id = $1 and id = any ($2) order by position)',
    [eventId, dayIds],
  );
  if (found.length < new Set(dayIds).size) throw invalid('server.team.noSuchDay', 'dayIds');
  return found;
}

/** → the new member's id. Needs the event's lock. */
export async function inviteMember(tx, eventId, invited) {
  const team = await listMembers(tx, eventId);
  const holder = team.find(({ phone }) => phone === invited.phone);
  if (holder) throw duplicatePhone('server.team.alreadyOn', { id: holder.id, name: holder.displayName });
  if (team.length >= LIMITS.membersPerEvent) {
    throw overLimit(phrase('server.team.full', { most: LIMITS.membersPerEvent }));
  }
  const id = newId();
  await tx.run(
    'insert into members (id, event_id, phone, role, day_ids, invited_by) values ($1, $2, $3, $4, $5, my_id())',
    [id, eventId, invited.phone, invited.role, await daysFor(tx, eventId, invited)],
  );
  return id;
}

function keepTheOwner(member) {
  if (member.role !== 'owner') return;
  throw new Refusal(422, 'last_owner', 'server.team.lastOwner');
}

async function handOver(tx, heir) {
  if (heir.status !== 'active') throw invalid('server.team.heirNotJoined', 'role');
  await tx.run('select hand_over($1)', [heir.id]);
  await checkOwnerLimit(tx, heir.eventId);
}

export async function changeMember(tx, member, changes) {
  const changed = { ...member, ...changes };
  if (changed.role === 'owner') await handOver(tx, member);
  else {
    keepTheOwner(member);
    const dayIds = await daysFor(tx, member.eventId, changed);
    await tx.run('update members set role = $2, day_ids = $3 where id = $1', [member.id, changed.role, dayIds]);
  }
  return readMember(tx, member.eventId, member.id);
}

export async function removeMember(tx, member) {
  keepTheOwner(member);
  await tx.run("update members set status = 'removed' where id = $1", [member.id]);
}

/** Ends the caller's own place, or an invitation of theirs that still waits → whether `id` was one of those. */
export async function leaveOrWithdraw(tx, eventId, id) {
  await tx.run('select lock_event(id) from my_events where id = $1', [eventId]);
  return tx.value('select leave_or_withdraw($1, $2)', [eventId, id]);
}

export async function answerInvitation(tx, id, accepted) {
  const member = await tx.row(membersIn('answer_invitation($1, $2)'), [id, accepted]);
  if (!member) throw notFound('invitation');
  return member;
}
