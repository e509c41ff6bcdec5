import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { defaultWording, smsFor, wordingOf, wordingProblem } from '@/lib/messages/wording';
import { useGuestSelection } from '@/hooks/guests/useGuestSelection';
import { useAudiences } from './useMessages';
import { useSendPreview } from './useSendPreview';

const TYPING_PAUSE_MS = 400;
const AUDIENCES = { invite: ['not_sent', 'failed'], reminder: ['all', 'not_opened', 'not_arrived', 'failed'] };

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/**
 * A send as the host puts it together. The text is written and checked here at every key, with no network, and the
 * server is asked who would get it only once it could be sent. `guests` is the day's list by id, and is not empty.
 */
export function useSendDraft({ event, day, kind, guests, audience }) {
  const withSelection = audience === 'selected';
  const [selection] = useState(useGuestSelection(day.id));
  const counts = useAudiences(day.id).data?.[kind];
  const [draft, setDraft] = useState({
    ...defaultWording(kind, event),
    text: '',
    audience: withSelection || AUDIENCES[kind].includes(audience) ? audience : AUDIENCES[kind][0],
  });

  const wording = wordingOf(draft);
  const context = { wording, event, day };
  const recipients = draft.audience === 'selected' ? { guestIds: selection } : { filter: draft.audience };
  const request = { kind, ...recipients, wording };
  const anyGuest = guests.get(recipients.guestIds?.[0]) ?? guests.values().next().value;
  const problem = wordingProblem(anyGuest, context);
  const unwritten = wording.text?.trim() === '';
  const nobodySelected = recipients.guestIds?.length === 0;
  const sendable = !problem && !unwritten && !nobodySelected;
  const typing = useAfterPause(draft.text) !== draft.text;

  const query = useSendPreview(
    { event, day, request, version: [counts, day, event] },
    { enabled: sendable && !typing, placeholderData: keepPreviousData },
  );
  const preview = sendable ? query.data : undefined;
  const tooLongFor = preview?.skipped.find(({ reason }) => reason === 'too_long');
  const sampleGuest = guests.get(query.data?.sample?.guestId ?? tooLongFor?.guestId) ?? anyGuest;

  return {
    draft,
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),
    audiences: [
      ...(withSelection ? [{ value: 'selected', count: selection.length }] : []),
      ...AUDIENCES[kind].map((value) => ({ value, count: counts?.[value] })),
    ],
    sample: { name: sampleGuest.name, ...smsFor(sampleGuest, context) },
    problem,
    unwritten,
    nobodySelected,
    request,
    preview,
    current: Boolean(preview) && !query.isPlaceholderData,
    error: sendable ? query.error : null,
    retry: query.refetch,
  };
}
