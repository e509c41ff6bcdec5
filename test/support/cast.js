import { picture, upload } from './photos.js';
import { addGuests, addMember, createWedding, sendAndSettle } from './wedding.js';

/** A wedding with a row in each of its tables and a person in every role. The scanner works at the wedding day only. */
export async function fullWedding(server) {
  const owner = await server.signIn();
  const { event, day, guests } = await createWedding(owner, { guests: 4 });
  const party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
  const [partyGuest] = await addGuests(owner, party, [
    { name: 'Rehema Kimaro', phone: '+000713000001', notes: 'Aunt' },
  ]);
  const emptyDay = await owner.ok.post(`/events/${event.id}/days`, { type: 'other' });

  const editor = await addMember(server, owner, { event, role: 'editor' });
  const scanner = await addMember(server, owner, { event, role: 'scanner', dayIds: [day.id] });
  const removed = await addMember(server, owner, { event, role: 'editor' });
  await owner.ok.delete(`/events/${event.id}/members/${removed.member.id}`);
  const invited = await server.signIn();
  const invitation = await owner.ok.post(`/events/${event.id}/members`, { phone: invited.user.phone, role: 'editor' });
  const outsider = await server.signIn();

  const send = await sendAndSettle(owner, day, 'invite', 'not_sent');
  const failedSend = await sendAndSettle(owner, party, 'invite', 'not_sent');
  const reminder = { kind: 'reminder', templateId: 'reminder', guestIds: [guests[0].id] };
  await owner.ok.post(`/days/${day.id}/messages`, reminder, { 'idempotency-key': 'first-reminder' });
  const thanks = { ...reminder, templateId: 'custom', text: 'Asante', when: { at: '2099-01-01T09:00:00Z' } };
  const planned = await owner.ok.post(`/days/${day.id}/sends`, thanks);
  await server.stranger.post(`${new URL(guests[2].cardUrl).pathname}/stop`);
  await scanner.ok.post(`/guests/${guests[1].id}/checkin`, { count: 1, opId: 'first-arrival' });
  await scanner.ok.get(`/days/${day.id}/scan-roster`);
  const [gate] = await owner.ok.get(`/days/${day.id}/gates`);
  const walkIn = await owner.ok.post(`/days/${day.id}/walk-ins`, { opId: 'first-walk-in', name: 'Driver', count: 1 });
  Object.assign(partyGuest, await owner.ok.post(`/guests/${partyGuest.id}/card`));
  await owner.ok.delete(`/guests/${guests[3].id}`);
  const contribution = await owner.ok.post(`/days/${day.id}/contributions`, {
    kind: 'cash',
    amount: '99999999999999.99',
    currency: 'USD',
    guestId: guests[0].id,
  });
  const { cardImageKey } = await owner.ok.post(
    `/events/${event.id}/card-image`,
    upload(await picture().png().toBuffer()),
  );

  const people = { owner, editor, scanner, removed, invited, outsider };
  return {
    ...people,
    gate,
    walkIn,
    event,
    day,
    party,
    emptyDay,
    guests,
    partyGuest,
    invitation,
    send,
    failedSend,
    planned,
    contribution,
    cardImageKey,
  };
}
