import { Contact, ContactField, ContactsSortOrder, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

/**
 * The phone's address book → `{access: 'all' | 'limited' | 'refused', contacts: [{id, name, numbers}]}`,
 * each number as `{label, text}`.
 */
export async function readContacts() {
  // It asks only the first time. Android's question sends the app to the background, and coming back reads again.
  const known = await getPermissionsAsync();
  const { granted, accessPrivileges } = known.status === 'undetermined' ? await requestPermissionsAsync() : known;
  if (!granted) return { access: 'refused', contacts: [] };

  const entries = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES], {
    sortOrder: ContactsSortOrder.GivenName,
  });
  const contacts = entries.map(({ id, fullName, phones }) => ({
    id,
    name: fullName ?? '',
    numbers: (phones ?? []).map(({ label, number }) => ({ label, text: number ?? '' })),
  }));
  return { access: accessPrivileges === 'limited' ? 'limited' : 'all', contacts };
}
