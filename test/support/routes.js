import { newPhone } from './client.js';
import { picture, upload } from './photos.js';

const png = await picture().png().toBuffer();
const cardKey = ({ guests }) => guests[0].cardUrl.split('/').pop();
const reminder = { kind: 'reminder', filter: 'all', templateId: 'custom', text: 'Karibu {name}', language: 'sw' };
const confirmed = (cast) => ({ ...reminder, guestIds: [cast.guests[1].id] });
const planned = (cast) => ({ ...confirmed(cast), when: { at: '2099-01-02T09:00:00Z' } });
const planning = (cast) => [[cast.day.id], { sends: [planned(cast)] }];
const resending = (cast) => [[cast.failedSend.id], { guestIds: [cast.partyGuest.id], acceptsDoubt: true }];
const guest = { name: 'Upendo Swai', phone: '0714000001', partySize: 2, notes: 'Cousin' };
const day = { type: 'send_off', label: 'Send-off', startsAt: '2027-06-10T15:00:00Z', venue: 'Hall', cardMessage: 'Hi' };
const event = {
  title: 'A',
  hostNames: 'B',
  timeZone: 'Africa/Dar_es_Salaam',
  country: 'TZ',
  currency: 'TZS',
  language: 'sw',
  contactPhone: '0714000009',
};
const gift = (cast) => ({
  kind: 'cash',
  guestId: cast.guests[0].id,
  contributorName: 'A',
  amount: 5,
  currency: 'TZS',
  note: 'B',
  pledgeId: null,
});
const scan = (cast, index) => ({
  opId: 'op',
  count: 1,
  scannedAt: '2027-01-01T00:00:00Z',
  qrToken: cast.guests[index].qrToken,
  admitted: true,
});

/**
 * Every route → `[who may call it, (cast) => [path parameters, body]]`, for a `fullWedding()`.
 * A body names every field that the route takes.
 */
export const ROUTES = {
  'GET /health': ['anyone'],
  'POST /auth/code': ['anyone', () => [[], { phone: newPhone() }]],
  'POST /auth/verify': ['anyone', (cast) => [[], { phone: cast.phoneWithCode, code: '123456' }]],
  'GET /c/{key}': ['anyone', (cast) => [[cardKey(cast)]]],
  'GET /c/{key}/qr.png': ['anyone', (cast) => [[cardKey(cast)]]],
  'GET /c/{key}/calendar.ics': ['anyone', (cast) => [[cardKey(cast)]]],
  'POST /c/{key}/opened': ['anyone', (cast) => [[cardKey(cast)]]],
  'POST /c/{key}/stop': ['anyone', (cast) => [[cardKey(cast)]]],
  'POST /c/{key}/resume': ['anyone', (cast) => [[cardKey(cast)]]],
  'POST /c/{key}/not-coming': ['anyone', (cast) => [[cardKey(cast)]]],
  'POST /c/{key}/coming': ['anyone', (cast) => [[cardKey(cast)], { count: 1 }]],
  'GET /media/{key}': ['anyone', (cast) => [[cast.cardImageKey]]],
  'GET /sms-reports/{id}/{secret}': ['anyone', () => [['message', 'secret?type=1']]],

  'DELETE /auth/token': ['users'],
  'GET /me': ['users'],
  'PATCH /me': ['users', () => [[], { displayName: 'Pendo', lastEventId: null }]],
  'DELETE /me': ['usersButOwner'],
  'GET /changes': ['users'],
  'GET /me/invitations': ['users'],
  'GET /me/notices': ['users'],
  'DELETE /me/notices/{id}': ['users', () => [['notice']]],
  'GET /events': ['users'],
  'POST /events': ['users', () => [[], event]],
  'POST /members/{id}/accept': ['invited', (cast) => [[cast.invitation.id]]],
  'POST /members/{id}/decline': ['invited', (cast) => [[cast.invitation.id]]],

  'DELETE /events/{id}': ['owner', (cast) => [[cast.event.id]]],
  'POST /events/{id}/restore': ['owner', (cast) => [[cast.event.id]]],
  'PATCH /events/{id}/members/{memberId}': [
    'owner',
    (cast) => [[cast.event.id, cast.invitation.id], { role: 'scanner', dayIds: [cast.day.id] }],
  ],
  'DELETE /events/{id}/members/{memberId}': ['owner', (cast) => [[cast.event.id, cast.invitation.id]]],

  'PATCH /events/{id}': ['hosts', (cast) => [[cast.event.id], event]],
  'POST /events/{id}/card-image': ['hosts', (cast) => [[cast.event.id], upload(png)]],
  'DELETE /events/{id}/card-image': ['hosts', (cast) => [[cast.event.id]]],
  'POST /events/{id}/days': ['hosts', (cast) => [[cast.event.id], day]],
  'GET /events/{id}/members': ['hosts', (cast) => [[cast.event.id]]],
  'POST /events/{id}/members': [
    'hosts',
    (cast) => [[cast.event.id], { phone: newPhone(), role: 'scanner', dayIds: [cast.day.id] }],
  ],
  'PATCH /days/{id}': [
    'hosts',
    (cast) => [[cast.day.id], { ...day, startsAt: undefined, date: '2027-06-10', time: '18:00' }],
  ],
  'DELETE /days/{id}': ['hostsUnseen', (cast) => [[cast.emptyDay.id]]],
  ...Object.fromEntries(
    [
      'summary',
      'guests',
      'audiences',
      'not-reached',
      'failures',
      'sends',
      'planned',
      'planned/forecasts',
      'batches',
      'door-log',
      'gates',
      'contributions',
      'export.xlsx',
    ].map((list) => [`GET /days/{id}/${list}`, ['hosts', (cast) => [[cast.day.id]]]]),
  ),
  'POST /days/{id}/guests': ['hosts', (cast) => [[cast.day.id], guest]],
  'POST /days/{id}/guests/import': ['hosts', (cast) => [[cast.day.id], { text: 'Juma 0715000001', guests: undefined }]],
  'POST /days/{id}/cards/print': ['hosts', (cast) => [[cast.day.id], { guestIds: [cast.guests[0].id] }]],
  'POST /days/{id}/messages/preview': ['hosts', (cast) => [[cast.day.id], reminder]],
  'POST /days/{id}/messages': [
    'hosts',
    (cast) => [[cast.day.id], { ...reminder, filter: undefined, guestIds: [cast.guests[1].id] }],
  ],
  'POST /days/{id}/sends/preview': ['hosts', (cast) => [[cast.day.id], { ...planned(cast), sendId: cast.planned.id }]],
  'POST /days/{id}/plan/preview': ['hosts', planning],
  'POST /days/{id}/plan': ['hosts', planning],
  'POST /days/{id}/sends': [
    'hosts',
    (cast) => [
      [cast.day.id],
      { ...confirmed(cast), when: undefined, skipped: [{ guestId: cast.guests[2].id, reason: 'opted_out' }] },
    ],
  ],
  'POST /days/{id}/contributions': ['hosts', (cast) => [[cast.day.id], gift(cast)]],
  'GET /guests/{id}': ['hosts', (cast) => [[cast.guests[0].id]]],
  'PATCH /guests/{id}': [
    'hosts',
    (cast) => [[cast.guests[0].id], { ...guest, notComing: false, coming: true, comingCount: 1, optedOut: true }],
  ],
  'POST /guests/{id}/text': [
    'hosts',
    (cast) => [[cast.guests[0].id], { templateId: 'custom', text: 'Karibu', language: 'sw' }],
  ],
  'POST /days/{id}/told': ['hosts', (cast) => [[cast.day.id], { guestIds: [cast.guests[0].id] }]],
  'POST /days/{id}/reached': [
    'hosts',
    (cast) => [[cast.day.id], { guestIds: [cast.guests[0].id], optOut: [cast.guests[0].id] }],
  ],
  'POST /guests/{id}/reached': ['hosts', (cast) => [[cast.guests[0].id]]],
  'DELETE /guests/{id}/reached': ['hosts', (cast) => [[cast.guests[0].id]]],
  'DELETE /guests/{id}': ['hosts', (cast) => [[cast.guests[0].id]]],
  'POST /guests/{id}/card': ['hosts', (cast) => [[cast.guests[0].id]]],
  'GET /guests/{id}/messages': ['hosts', (cast) => [[cast.guests[0].id]]],
  'DELETE /guests/{id}/checkin': ['hosts', (cast) => [[cast.guests[1].id]]],
  'POST /days/{id}/walk-ins': [
    'hosts',
    (cast) => [[cast.day.id], { opId: 'op', name: 'The band', count: 4, scannedAt: '2027-01-01T00:00:00Z' }],
  ],
  'POST /gates/{id}/dismiss': ['hostsUnseen', (cast) => [[cast.gate.id]]],
  'DELETE /walk-ins/{id}': ['hostsUnseen', (cast) => [[cast.walkIn.id]]],
  'GET /sends/{id}': ['hostsUnseen', (cast) => [[cast.send.id]]],
  'PATCH /sends/{id}': ['hostsUnseen', (cast) => [[cast.planned.id], planned(cast)]],
  'POST /sends/{id}/fire': ['hostsUnseen', (cast) => [[cast.planned.id]]],
  'DELETE /sends/{id}': ['hostsUnseen', (cast) => [[cast.send.id]]],
  'POST /sends/{id}/resend/preview': ['hostsUnseen', resending],
  'POST /sends/{id}/resend': ['hostsUnseen', resending],
  'GET /batches/{id}': ['hostsUnseen', (cast) => [[cast.send.id]]],
  'PATCH /contributions/{id}': ['hostsUnseen', (cast) => [[cast.contribution.id], gift(cast)]],
  'DELETE /contributions/{id}': ['hostsUnseen', (cast) => [[cast.contribution.id]]],

  'GET /events/{id}/days': ['team', (cast) => [[cast.event.id]]],
  'GET /days/{id}/scan-roster': ['team', (cast) => [[cast.day.id]]],
  'POST /days/{id}/gates/leave': ['team', (cast) => [[cast.day.id]]],
  'POST /guests/{id}/checkin': ['team', (cast) => [[cast.guests[0].id], { ...scan(cast, 0), repeat: false }]],
  'POST /guests/{id}/checkin/more': ['team', (cast) => [[cast.guests[1].id], scan(cast, 1)]],
};

/** The request for `route` in `cast` → `{method, path, body}`. */
export function requestFor(route, cast, replaceParameter = (value) => value) {
  const [method, pattern] = route.split(' ');
  const [parameters, body] = ROUTES[route][1]?.(cast) ?? [[]];
  const values = parameters.map(replaceParameter);
  return { method, path: pattern.replace(/\{\w+\}/g, () => values.shift()), body };
}
