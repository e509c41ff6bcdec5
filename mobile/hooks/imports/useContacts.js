import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { contactChoice } from '@/lib/imports/contact-choices';
import { readContacts } from '@/lib/imports/contacts';
import { usePractice } from '@/hooks/remote/usePractice';
import { useListedPhones } from './useImportGuests';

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
  const listedPhones = useListedPhones(dayId);
  const practice = usePractice();
  const choices = useMemo(
    () => contacts?.map((contact) => contactChoice(contact, listedPhones, { country, practice })) ?? [],
    [contacts, listedPhones, country, practice],
  );
  return { query, choices };
}
