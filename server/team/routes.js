import { z } from 'zod';
import { memberSchema, typedMemberSchema } from '../../rules/schemas.js';
import { hosted, hostedForChange, requireOwner } from '../access.js';
import { described, sendNothing, time, withIdempotencyKey } from '../http/route.js';
import { addOnce } from '../idempotency.js';
import { parseOrRefuse } from '../refusal.js';
import {
  answerInvitation,
  changeMember,
  inviteMember,
  leaveOrWithdraw,
  listMembers,
  readMember,
  removeMember,
} from './members.js';

export const Role = z.enum(['owner', 'editor', 'scanner'], 'server.team.role');
const Member = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string().nullable(),
  phone: z.string(),
  displayName: z.string().nullable(),
  role: Role,
  dayIds: z.array(z.string()),
  status: z.enum(['pending', 'active', 'removed']),
  invitedBy: z.string(),
});
const Invitation = z.object({ id: z.string(), eventId: z.string(), eventTitle: z.string(), role: Role });
const Notice = z.object({
  id: z.string(),
  kind: z.enum(['removed', 'deleted', 'declined']),
  eventId: z.string(),
  eventTitle: z.string(),
  phone: z.string().nullable(),
  createdAt: time,
});

async function memberForOwner(tx, { params, userId }) {
  const event = await hostedForChange(tx, 'event', params.id);
  requireOwner(event, userId, 'server.team.onlyOwner');
  return readMember(tx, event.id, params.memberId);
}

export async function teamRoutes(app) {
  app.get('/events/:id/members', described("List an event's team", { answer: z.array(Member) }), (request) =>
    request.asUser(async (tx) => listMembers(tx, (await hosted(tx, 'event', request.params.id)).id)),
  );

  app.post(
    '/events/:id/members',
    described('Invite a member', { headers: withIdempotencyKey, body: typedMemberSchema, answer: Member }),
    (request) =>
      request.asUser(async (tx) => {
        const { id, country } = await hostedForChange(tx, 'event', request.params.id);
        const invited = parseOrRefuse(memberSchema({ country, practice: app.settings.practice }), request.body);
        return readMember(tx, id, await addOnce(tx, request, id, () => inviteMember(tx, id, invited)));
      }),
  );

  app.patch(
    '/events/:id/members/:memberId',
    described("Change a member's role or days; the role owner hands the event over", {
      body: typedMemberSchema.pick({ dayIds: true }).extend({ role: Role.optional() }),
      answer: Member,
    }),
    (request) => request.asUser(async (tx) => changeMember(tx, await memberForOwner(tx, request), request.body)),
  );

  app.delete(
    '/events/:id/members/:memberId',
    described('Remove a member, withdraw an invitation that I made, or leave; the id `me` is my own'),
    async (request, reply) => {
      await request.asUser(async (tx) => {
        if (await leaveOrWithdraw(tx, request.params.id, request.params.memberId)) return;
        await removeMember(tx, await memberForOwner(tx, request));
      });
      return sendNothing(reply);
    },
  );

  app.get('/me/invitations', described('List the teams that invite me', { answer: z.array(Invitation) }), (request) =>
    request.asUser((tx) => tx.rows('select id, event_id, event_title, role from my_invitations order by created_at')),
  );

  app.get('/me/notices', described('List news of my teams, newest first', { answer: z.array(Notice) }), (request) =>
    request.asUser((tx) => tx.rows('select * from my_notices() order by created_at desc')),
  );

  app.delete('/me/notices/:id', described('Dismiss a notice'), async (request, reply) => {
    await request.asUser((tx) => tx.run('select dismiss_notice($1)', [request.params.id]));
    return sendNothing(reply);
  });

  app.post('/members/:id/accept', described('Join a team', { answer: Member }), (request) =>
    request.asUser((tx) => answerInvitation(tx, request.params.id, true)),
  );

  app.post('/members/:id/decline', described('Decline to join a team', { answer: Member }), (request) =>
    request.asUser((tx) => answerInvitation(tx, request.params.id, false)),
  );
}
