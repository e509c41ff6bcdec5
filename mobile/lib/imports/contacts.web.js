/** A browser has no address book. */
export const readContacts = async () => ({ access: 'unavailable', contacts: [] });
