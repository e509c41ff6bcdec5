import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inWords } from '@karibu/rules/phrase.js';
import { dueAt, whenProblem } from '@karibu/rules/planned.js';
import { measureSms } from '@karibu/rules/sms-text.js';
import { useNow } from '@/hooks/ui/useNow';
import { explain } from '@/lib/language/explain';
import { changesBetween, completed, orderOf } from '@/lib/messages/draft';
import { costliestOf, problemOf, smsFor } from '@/lib/messages/wording';
import { dayStartOf } from '@/lib/reminders/timeline';
import { waitingForMorning } from './useMorning';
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

/** Those of the host's `changes` whose field someone else has changed meanwhile in the `stored` order. */
function useClashes(stored, changes) {
  const [seen, setSeen] = useState(stored);
  const moved = Object.keys(changesBetween(seen, stored));
  const clashes = moved.filter((field) => field in changes);
  if (moved.length > 0 && clashes.length === 0) setSeen(stored);
  return clashes;
}

const useCostliest = (guests, named) => useMemo(() => costliestOf(guests, named), [guests, named]);

/**
 * The draft `start` as the host changes it. Its length is checked here at every key, with no network, and the server is
 * asked who would get it, and in what words, once it could be sent. `guests` is the day's list by id.
 */
export function useSendDraft({ event, day, guests, start, planned }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState({});
  const draft = completed({ ...start, ...edits });
  const order = orderOf(draft);
  const unchanged = orderOf(completed(start));
  const changes = changesBetween(unchanged, order);
  const clashes = useClashes(unchanged, changes);
  const now = useNow();
  const due = order.when && dueAt(order.when, dayStartOf(day, event));
  const scene = { wording: order, event, day, now: due ?? now };

  const costliest = useCostliest(guests, order.guestIds);
  const problem = problemOf(costliest, scene, t);
  const untimely = order.when && whenProblem(order.when, dayStartOf(day, event), now);
  const unready =
    (untimely && inWords(untimely.message, t)) ||
    (order.text?.trim() === '' && t('send.writeFirst')) ||
    (problem && t('send.correctFirst')) ||
    (order.guestIds?.length === 0 && t('send.nobodySelected'));
  const typing = useAfterPause(draft.text) !== draft.text;
  const options = { enabled: !unready && !typing, placeholderData: keepPreviousData };
  const query = useSendPreview(day.id, { ...order, sendId: planned?.id }, options);
  const preview = unready ? undefined : query.data;

  const waiting = preview?.sample ? [] : waitingForMorning(preview);
  const inTheMorning = { ...order, guestIds: waiting, when: { at: preview?.morningAt } };
  const morning = useSendPreview(day.id, inTheMorning, { enabled: waiting.length > 0 && !typing });

  const written = preview?.sample ?? morning.data?.sample ?? preview?.onceInvited?.sample;
  const guest = guests.get(written?.guestId) ?? costliest;
  const isCurrent = written && !query.isPlaceholderData;
  const sms = isCurrent ? { body: written.body, ...measureSms(written.body), fits: true } : smsFor(guest, scene);

  return {
    draft,
    change: (fields) => setEdits((current) => ({ ...current, ...fields })),
    order,
    changes,
    clashes,
    isTyped: edits.text !== undefined && edits.text.trim() !== completed(start).text,
    due,
    sample: { name: guest.id && guest.name, ...sms },
    problem,
    query,
    preview,
    obstacle:
      unready ||
      (query.error && explain(query.error, t)) ||
      ((!preview || query.isPlaceholderData) && t('send.counting')),
  };
}
