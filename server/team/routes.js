import { z } from 'zod';
import { memberSchema, typedMemberSchema } from '../../rules/schemas.js';
import { hosted, hostedForChange, requireOwner } from '../access.js';
import { described, sendNothing } from '../http/route.js';
import { parseOrRefuse } from '../refusal.js';
import { answerInvitation, changeMember, inviteMember, listMembers, readMember, removeMember } from './members.js';

const Role = z.enum(['owner', 'editor', 'scanner'], 'The role must be owner, editor or scanner.');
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

const asOwner = (request, change) =>
  request.asUser(async (tx) => {
    const event = await hostedForChange(tx, 'event', request.params.id);
    requireOwner(event, request.userId, 'change or remove a member');
    return change(tx, await readMember(tx, event.id, request.params.memberId), request.body);
  });

export async function teamRoutes(app) {
  app.get('/events/:id/members', described("List an event's team", { answer: z.array(Member) }), (request) =>
    request.asUser(async (tx) => listMembers(tx, (await hosted(tx, 'event', request.params.id)).id)),
  );

  app.post(
    '/events/:id/members',
    described('Invite a member', { body: typedMemberSchema, answer: Member }),
    (request) =>
      request.asUser(async (tx) => {
        const { id, country } = await hostedForChange(tx, 'event', request.params.id);
        return inviteMember(
          tx,
          id,
          parseOrRefuse(memberSchema({ country, practice: app.settings.practice }), request.body),
        );
      }),
  );

  app.patch(
    '/events/:id/members/:memberId',
    described("Change a member's role or days; the role owner hands the event over", {
      body: typedMemberSchema.pick({ dayIds: true }).extend({ role: Role.optional() }),
      answer: Member,
    }),
    (request) => asOwner(request, changeMember),
  );

  app.delete('/events/:id/members/:memberId', described('Remove a member'), async (request, reply) => {
    await asOwner(request, removeMember);
    return sendNothing(reply);
  });

  app.get('/me/invitations', described('List the teams that invite me', { answer: z.array(Invitation) }), (request) =>
    request.asUser((tx) => tx.rows('select id, event_id, event_title, role from my_invitations order by created_at')),
  );

  app.post('/members/:id/accept', described('Join a team', { answer: Member }), (request) =>
    request.asUser((tx) => answerInvitation(tx, request.params.id, true)),
  );

  app.post('/members/:id/decline', described('Decline to join a team', { answer: Member }), (request) =>
    request.asUser((tx) => answerInvitation(tx, request.params.id, false)),
  );
}
