import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { dropFromList, keys, putInList, queryClient } from '@/lib/remote/query-client';
import { dropEvent } from '@/hooks/events/useEvents';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';

const INVITATIONS = ['team-invitations'];

const membersKey = (eventId) => keys.event(eventId, 'members');
const memberPath = ({ eventId, id }) => `/events/${eventId}/members/${id}`;
const refreshEvents = () => queryClient.invalidateQueries({ queryKey: keys.events });

export const useMembers = (eventId) => useLiveQuery(membersKey(eventId), `/events/${eventId}/members`);

function unlessGone(error) {
  if (error.status !== 404) throw error;
}

/** Takes `{phone, role, dayIds}`. With `id` it corrects that invitation by making another, since a number cannot change. */
export const useInviteMember = (eventId) =>
  useSave({
    async send({ id, ...fields }, api) {
      if (id) await api.delete(memberPath({ eventId, id })).catch(unlessGone);
      return api.post(`/events/${eventId}/members`, fields);
    },
    onSuccess: (member) => putInList(membersKey(eventId), member),
  });

/** Takes `{role?, dayIds?}`. The role `owner` hands the event over, which changes the user's own role too. */
export const useChangeMember = (member) =>
  useSave({
    send: (changes, api) => api.patch(memberPath(member), changes),
    onSuccess: (changed) => {
      putInList(membersKey(member.eventId), changed);
      return refreshEvents();
    },
  });

export const useRemoveMember = (member) =>
  useMutation({
    mutationFn: () => api.delete(memberPath(member)),
    onSuccess: () => dropFromList(membersKey(member.eventId), member.id),
  });

export const useLeaveEvent = (event) =>
  useMutation({
    mutationFn: () => api.delete(memberPath({ eventId: event.id, id: 'me' })),
    onSuccess: () => dropEvent(event),
  });

/** The teams that wait for the user's answer. */
export const useTeamInvitations = () => useLiveQuery(INVITATIONS, '/me/invitations');

/** Takes `accept` or `decline`. */
export const useAnswerInvitation = (invitation) =>
  useMutation({
    mutationFn: (answer) => api.post(`/members/${invitation.id}/${answer}`),
    onSuccess: async () => {
      await refreshEvents();
      dropFromList(INVITATIONS, invitation.id);
    },
  });
