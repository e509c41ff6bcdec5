import { Fields, getContactsAsync, getPermissionsAsync, requestPermissionsAsync, SortTypes } from 'expo-contacts';

/**
 * The phone's address book → `{access: 'all' | 'limited' | 'refused', contacts: [{id, name, numbers}]}`,
 * each number as `{label, text}`.
 */
export async function readContacts() {
  // It asks only the first time. Android's question sends the app to the background, and coming back reads again.
  const known = await getPermissionsAsync();
  const { granted, accessPrivileges } = known.status === 'undetermined' ? await requestPermissionsAsync() : known;
  if (!granted) return { access: 'refused', contacts: [] };

  const { data } = await getContactsAsync({ fields: [Fields.Name, Fields.PhoneNumbers], sort: SortTypes.FirstName });
  const contacts = data.map(({ id, name, phoneNumbers = [] }) => ({
    id,
    name: name ?? '',
    numbers: phoneNumbers.map(({ label, number }) => ({ label, text: number ?? '' })),
  }));
  return { access: accessPrivileges === 'limited' ? 'limited' : 'all', contacts };
}
