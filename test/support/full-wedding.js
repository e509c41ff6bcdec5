import { readdirSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { root } from '../../scripts/run.js';
import { newPhone } from './client.js';
import { ownWords } from './sends.js';
import { addMember, createWedding, order, sendAndSettle } from './wedding.js';

/** Every route of the app, such as `/events/[eventId]/team`. */
export const ROUTES = readdirSync(join(root, 'mobile/app'), { recursive: true })
  .filter((file) => file.endsWith('index.js'))
  .map((file) => dirname(sep + file).replaceAll(sep, '/'));

/** A wedding with something on every screen → `{owner, guest, addressOf(route)}`. `named('Venue')` makes its texts. */
export async function fullWedding(server, { named, language }) {
  const owner = await server.signIn(newPhone(), 'Neema');
  const { event, day, guests } = await createWedding(owner, {
    event: { title: named('Title'), hostNames: named('Hosts'), language },
    day: { label: named('Day'), venue: named('Venue'), cardMessage: named('Message') },
    guests: [
      { name: named('Asha'), phone: '+255712000001', partySize: 4 },
      { name: named('Juma'), phone: '+00012345' },
    ],
  });
  const [guest] = guests;
  const send = await sendAndSettle(owner, day, 'invite', 'not_sent', { templateId: 'custom', text: 'Karibu {name}' });
  await owner.ok.post(`/guests/${guest.id}/checkin`, { count: 2 });
  const planned = order('reminder', 'all', { ...ownWords(named('Words')), when: { daysBefore: 1, time: '18:00' } });
  await owner.ok.post(`/days/${day.id}/sends`, planned);
  const pledge = { kind: 'pledge', amount: '999999999', guestId: guest.id };
  const contribution = await owner.ok.post(`/days/${day.id}/contributions`, pledge);
  const { member } = await addMember(server, owner, { event, role: 'scanner', dayIds: [day.id], name: 'Zawadi' });
  await owner.ok.patch('/me', { lastEventId: event.id });
  const rows = { eventId: event, dayId: day, guestId: guest, memberId: member, contributionId: contribution };
  const addressOf = (route) =>
    route.replace(/\[(\w+)\]/g, (_, name) => rows[name].id).replace(/progress$/, `$&?send=${send.id}`);
  return { owner, guest, addressOf };
}
