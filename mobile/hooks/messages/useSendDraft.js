import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { dueAt, whenProblem } from '@karibu/rules/planned.js';
import { useNow } from '@/hooks/ui/useNow';
import { changesBetween, orderOf } from '@/lib/messages/draft';
import { costliestOf, problemOf, smsFor } from '@/lib/messages/wording';
import { useSendPreview } from './useSendPreview';

const TYPING_PAUSE_MS = 400;

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

const useCostliest = (guests, named) => useMemo(() => costliestOf(guests, named), [guests, named]);

/**
 * The draft `start` as the host changes it. The text is written and checked here at every key, with no network, and
 * the server is asked who would get it only once it could be sent. `guests` is the day's list by id.
 */
export function useSendDraft({ event, day, guests, start, planned }) {
  const [edits, setEdits] = useState({});
  const draft = { ...start, ...edits };
  const order = orderOf(draft);
  const now = useNow();
  const place = { startsAt: day.startsAt, timeZone: event.timeZone };
  const due = order.when && dueAt(order.when, place);
  const scene = { wording: order, event, day, now: due ?? now };

  const costliest = useCostliest(guests, order.guestIds);
  const problem = problemOf(costliest, scene);
  const unready =
    (order.when && whenProblem(order.when, place, now)?.message) ||
    (order.text?.trim() === '' && 'Write your message first.') ||
    (problem && 'Correct the message first.') ||
    (order.guestIds?.length === 0 && 'Nobody is selected. Choose another audience.');
  const typing = useAfterPause(draft.text) !== draft.text;
  const options = { enabled: !unready && !typing, placeholderData: keepPreviousData };
  const query = useSendPreview(day.id, { order, planned }, options);
  const sampleGuest = (!problem && guests.get(query.data?.sample?.guestId)) || costliest;

  return {
    draft,
    change: (changes) => setEdits((current) => ({ ...current, ...changes })),
    order,
    changes: changesBetween(orderOf(start), order),
    due,
    sample: { name: sampleGuest.name, ...smsFor(sampleGuest, scene) },
    problem,
    query,
    preview: unready ? undefined : query.data,
    obstacle: unready || query.error?.message || ((!query.data || query.isPlaceholderData) && 'Counting…'),
  };
}
