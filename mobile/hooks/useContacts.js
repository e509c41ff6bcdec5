import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { contactChoice } from '@/lib/contact-choices';
import { readContacts } from '@/lib/contacts';
import { useGuests } from './useGuests';
import { usePractice } from './useHealth';

/** The address book's `query`, and its contacts as `choices` for a day's list. They are never saved or kept. */
export function useContacts({ country }, dayId) {
  const query = useQuery({
    queryKey: ['contacts'],
    queryFn: readContacts,
    networkMode: 'always',
    gcTime: 0,
    retry: false,
  });
  const contacts = query.data?.contacts;
  const guests = useGuests(dayId).data;
  const practice = usePractice();
  const choices = useMemo(() => {
    const listedPhones = new Set(guests?.map(({ phone }) => phone));
    return contacts?.map((contact) => contactChoice(contact, listedPhones, { country, practice })) ?? [];
  }, [contacts, guests, country, practice]);
  return { query, choices };
}
