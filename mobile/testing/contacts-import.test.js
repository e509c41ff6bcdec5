import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import ContactsScreen from '@/app/events/[eventId]/days/[dayId]/guests/contacts';
import { WorkspaceContext } from '@/hooks/events/useWorkspace';
import { queryClient } from '@/lib/remote/query-client';
import Contacts from './fake-address-book';
import { answerWith } from './fake-network';

const GUESTS = '/events/e1/days/d1/guests';
const WORKSPACE = { event: { id: 'e1', country: 'TZ' }, day: { id: 'd1', eventId: 'e1', label: 'Wedding' } };
const GRANTED = { status: 'granted', granted: true, accessPrivileges: 'all' };
const REFUSED = { status: 'denied', granted: false, accessPrivileges: 'none' };

const numbers = (...texts) => texts.map((number) => ({ label: 'mobile', number }));
const ADDRESS_BOOK = [
  { id: '1', fullName: 'Asha Mushi', phones: numbers('\u202d0712 000 001\u202c', '+255712000001') },
  { id: '2', phones: numbers('0712 000 002') },
  { id: '3', fullName: '0712 000 003', phones: numbers('0712 000 003') },
  { id: '4', fullName: 'Bibi Zuhura' },
  { id: '5', fullName: 'Juma Said', phones: numbers('0712 000 005', '0754 000 005', '+254 110 000 002') },
  { id: '6', fullName: 'Salio', phones: numbers('*102#') },
  { id: '7', fullName: 'Neema', phones: numbers('0712 000 007') },
];

const importGuests = jest.fn();
const ANSWERS = {
  '/health': () => ({ status: 'ok', sms: 'kannel' }),
  '/days/d1/guests': () => [{ id: 'g1', phone: '+255712000007' }],
  '/days/d1/guests/import': (body) => importGuests(JSON.parse(body).guests),
};

const Layout = () => (
  <QueryClientProvider client={queryClient}>
    <WorkspaceContext value={WORKSPACE}>
      <Stack screenOptions={{ headerShown: false }} />
    </WorkspaceContext>
  </QueryClientProvider>
);

function openContacts(permission = GRANTED, known = { status: 'undetermined', granted: false }) {
  Contacts.getPermissionsAsync.mockResolvedValue(known);
  Contacts.requestPermissionsAsync.mockResolvedValue(permission);
  const routes = { _layout: Layout, [`${GUESTS.slice(1)}/contacts`]: ContactsScreen };
  for (const other of ['index', 'new']) routes[`${GUESTS.slice(1)}/${other}`] = () => null;
  renderRouter(routes, { initialUrl: `${GUESTS}/contacts` });
}

const find = (role, name) => screen.findByRole(role, { name });

async function press(role, name) {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}

beforeEach(() => {
  jest.clearAllMocks();
  Contacts.Contact.getAllDetails.mockResolvedValue(ADDRESS_BOOK);
  importGuests.mockImplementation((guests) => ({ added: guests.length, rejected: [] }));
  answerWith(({ url, data }) => ({ status: 200, data: ANSWERS[url](data) }));
});
afterEach(() => queryClient.clear());

async function expectAdded(label, guests) {
  await press('button', label);
  await waitFor(() => expect(screen).toHavePathname(GUESTS));
  expect(importGuests.mock.calls).toEqual([[guests]]);
}

test('ticks survive a search, and one number saved twice needs no choice', async () => {
  openContacts();
  await press('checkbox', /Asha Mushi/);
  fireEvent.changeText(screen.getByLabelText('Search contacts'), 'juma');
  await waitFor(() => expect(screen.queryByText('Asha Mushi')).toBeNull());
  await expectAdded('Add 1 guest', [{ name: 'Asha Mushi', phone: '+255712000001' }]);
});

test.each([
  ['no name', '002'],
  ['its number for a name', '003'],
])('a contact with %s asks for a name', async (_, ending) => {
  openContacts();
  await press('checkbox', new RegExp(`712 000 ${ending}`));
  await press('button', 'Select');
  await screen.findByText('The name is needed.');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Mjomba Ali'));
  await press('button', 'Select');
  await expectAdded('Add 1 guest', [{ name: 'Mjomba Ali', phone: `+255712000${ending}` }]);
});

test('a contact with three numbers lets the host choose', async () => {
  openContacts();
  await press('checkbox', /Asha Mushi/);
  await press('checkbox', /3 numbers/);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  await press('radio', /754 000 005/);
  await press('button', 'Select');
  await expectAdded('Add 2 guests', [
    { name: 'Asha Mushi', phone: '+255712000001' },
    { name: 'Juma Said', phone: '+255754000005' },
  ]);
});

test('a contact that cannot be added is skipped with the reason', async () => {
  openContacts();
  for (const reason of [/No phone number/, /not a phone number/, /Already on this list/]) {
    await screen.findByText(reason);
    expect(screen.queryByRole('checkbox', { name: reason })).toBeNull();
  }
});

test('a guest whom the server leaves out is named', async () => {
  importGuests.mockReturnValue({ added: 0, rejected: [{ line: 1, message: 'Already on this list' }] });
  openContacts();
  await press('checkbox', /Asha Mushi/);
  await press('button', 'Add 1 guest');
  expect(await screen.findByText(/Asha Mushi: Already on this list/)).toBeOnTheScreen();
});

test('a failed import keeps the ticks', async () => {
  importGuests.mockImplementation(() => {
    throw new Error('Network Error');
  });
  openContacts();
  await press('checkbox', /Asha Mushi/);
  await press('button', 'Add 1 guest');
  await screen.findByText(/could not be reached/);
  expect(await find('checkbox', /Asha Mushi/)).toBeChecked();
});

test('when the phone shares only some contacts, the screen says so and offers typing', async () => {
  openContacts({ ...GRANTED, accessPrivileges: 'limited' });
  await screen.findByText('Only some contacts are shared.');
  await press('button', 'Type a guest');
  expect(screen).toHavePathname(`${GUESTS}/new`);
});

test('refused permission reads nothing, and leaves typing', async () => {
  openContacts(REFUSED);
  await press('button', 'Type a guest');
  expect(screen).toHavePathname(`${GUESTS}/new`);
  expect(Contacts.Contact.getAllDetails).not.toHaveBeenCalled();
});

test("after a refusal it does not ask again, and leads to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openContacts(GRANTED, REFUSED);
  await press('button', 'Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(Contacts.requestPermissionsAsync).not.toHaveBeenCalled();
});
