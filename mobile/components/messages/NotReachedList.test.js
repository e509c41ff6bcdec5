import { act, fireEventAsync, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Share } from 'react-native';
import { endSession, startSession } from '@/lib/account/session';
import { answerWith } from '@/testing/fake-network';

const USER = { id: 'u1', displayName: 'Amina', lastEventId: 'e1' };
const EVENT = { id: 'e1', role: 'owner', hostNames: 'Amina & Juma', language: 'sw', timeZone: 'Africa/Dar_es_Salaam' };
const DAY = { id: 'd1', eventId: 'e1', type: 'wedding', label: 'Wedding', startsAt: null, venue: 'Mlimani' };

const guest = (name) => ({ id: name, name, phone: '+255712000002', cardUrl: `https://karibu.test/c/${name}` });
const SEND = {
  id: 's1',
  kind: 'invite',
  templateId: 'invite',
  language: 'sw',
  sample: 'Karibu',
  queuedAt: '2027-06-01T06:00:00Z',
};
const row = (name, status, trouble, remedy) => ({
  ...guest(name),
  guestId: name,
  doorCode: '048213',
  kind: 'invite',
  status,
  sendId: SEND.id,
  failure: status === 'failed' ? 'undelivered' : null,
  outdated: [],
  trouble,
  remedy,
});

const ANSWERS = {
  '/health': { status: 'ok', sms: 'kannel' },
  '/me': USER,
  '/events': [EVENT],
  '/events/e1/days': [DAY],
  '/days/d1/failures': [
    {
      send: SEND,
      guests: [
        row('Asha', 'failed', 'failed', 'resend'),
        row('Omari', 'sent', 'no_report', 'remind'),
        row('Pendo', 'queued', 'no_report', null),
      ],
    },
  ],
  '/guests/Asha/text': { body: 'Mpendwa Asha' },
  '/days/d1/sends/preview': { guestIds: ['Omari'], skipped: [], segments: 1, sample: { body: 'Kumbusho' } },
};

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));

let network;
beforeEach(async () => {
  network = answerWith(({ url }) => ({ status: 200, data: ANSWERS[url] ?? [] }));
  await startSession({ token: 'secret', user: USER });
  renderRouter('./app', { initialUrl: '/events/e1/days/d1/not-reached' });
  await screen.findByText('Asha');
});
afterEach(() => act(() => endSession()));

test("Call opens the phone's dialler", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await press('Call: Pendo');
  expect(openURL).toHaveBeenCalledWith('tel:+255712000002');
  await screen.findByText('Door code 048213');
});

test("Share hands the phone's share sheet the guest's own text", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await press(/^Asha/);
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: 'Mpendwa Asha' });
  await screen.findByText('Mark as reached?');
});

test('an invitation with no report is followed by a reminder', async () => {
  await screen.findByText('No report after an hour (2)');
  await press('Remind: Omari');
  const previewed = () => network.mock.calls.find(([{ url }]) => url.endsWith('/preview'))?.[0].data;
  await waitFor(() => expect(previewed()).toBeDefined());
  expect(JSON.parse(previewed())).toEqual({
    kind: 'reminder',
    guestIds: ['Omari'],
    templateId: 'reminder',
    language: 'sw',
  });
});
