import { act, fireEvent, fireEventAsync, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Modal } from 'react-native';
import { endSession, startSession } from '@/lib/account/session';
import { rosterAnswer } from './door/scripted-door';
import { answerWith } from './fake-network';

const USER = { id: 'u1', phone: '+255712000001', displayName: 'Amina', lastEventId: 'e1' };
const EVENT = {
  id: 'e1',
  title: 'Our wedding',
  role: 'owner',
  country: 'TZ',
  language: 'sw',
  timeZone: 'Africa/Dar_es_Salaam',
};
const DAY = {
  id: 'd1',
  eventId: 'e1',
  type: 'wedding',
  label: 'Wedding',
  startsAt: '2027-06-11T22:00:00Z',
  venue: '',
  cardMessage: '',
};
const COUNTS = {
  invited: 1,
  people: 2,
  notSent: 1,
  toInvite: 1,
  queued: 0,
  sent: 0,
  delivered: 0,
  failed: 0,
  checkedIn: 0,
  peopleIn: 0,
  walkIns: 0,
  extraPeople: 0,
  peopleComing: 0,
  peopleNotComing: 0,
  peopleNoAnswer: 0,
};
const GUEST = {
  id: 'g1',
  dayId: 'd1',
  eventId: 'e1',
  name: 'Asha Mushi',
  phone: '+255712000002',
  partySize: 2,
  inviteStatus: 'not_sent',
  outdated: [],
};

const ANSWERS = {
  '/health': { status: 'ok', sms: 'kannel' },
  '/auth/code': {},
  '/auth/verify': { token: 'secret', user: USER },
  '/me': USER,
  '/me/invitations': [],
  '/me/notices': [],
  '/changes': { cursor: 'c', everything: false, eventIds: [], dayIds: [], access: null },
  '/events': [EVENT],
  '/events/e1/days': [DAY],
  '/events/e1/members': [],
  '/days/d1': DAY,
  '/days/d1/gates': [],
  '/days/d1/summary': {
    ...COUNTS,
    contributions: { currency: 'TZS', total: '50000', money: '50000', items: '0', pledged: '0' },
  },
  '/days/d1/not-reached': [],
  '/days/d1/planned': [],
  '/days/d1/sends?brief=true': [],
  '/days/d1/guests': [GUEST],
  '/days/d1/scan-roster?standby=true': rosterAnswer([]).body,
};

const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));

let network;
beforeEach(() => {
  network = answerWith(({ url }) => ({ status: 200, data: ANSWERS[url] }));
});
afterEach(async () => {
  await act(() => endSession());
  const unknown = network.mock.calls.map(([{ url }]) => url).filter((url) => !(url in ANSWERS));
  expect([...new Set(unknown)]).toEqual([]);
});

test('a phone signs in with an autofilled code, and reaches the dashboard and the guest list', async () => {
  renderRouter('./app');
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '0712 000 001');
  await press('Send code');
  const code = await screen.findByLabelText('6-digit code');
  expect(code).toHaveProp('autoComplete', 'one-time-code');
  await fireEventAsync.changeText(code, '123456');

  await screen.findByRole('button', { name: 'Contributions total: TZS 50,000' });
  expect(await SecureStore.getItemAsync('karibu.token')).toBe('secret');
  await press('Guests');
  expect(await screen.findByText('Asha Mushi')).toBeOnTheScreen();
});

test('Android’s back button closes a sheet and keeps the form', async () => {
  await startSession({ token: 'secret', user: USER });
  renderRouter('./app', { initialUrl: '/events/e1/days/d1/edit' });
  await press('Date: Sat 12 Jun 2027');
  await screen.findByText('June 2027');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('June 2027')).toBeNull();

  await press('Date: Sat 12 Jun 2027');
  await press('Sunday 13 June 2027', 'radio');
  await press('Save day');
  const sent = () => network.mock.calls.find(([{ url }]) => url === '/days/d1')?.[0].data;
  await waitFor(() => expect(sent()).toBe('{"date":"2027-06-13"}'));
});
