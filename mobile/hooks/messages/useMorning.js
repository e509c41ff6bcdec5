import { useState } from 'react';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { notPlannedYet, timelineOf } from '@/lib/reminders/timeline';
import { useFixedPreview } from './useSendPreview';

/** The guests whom a preview skips at the day's limit, and who could get it at its `morningAt`. */
export const waitingForMorning = (preview) =>
  preview?.morningAt
    ? preview.skipped.filter(({ reason }) => reason === 'reminder_limit').map(({ guestId }) => guestId)
    : [];

/**
 * The part of a confirmation that can go in the morning → `{at, alreadyPlanned, query, isChosen, choose, guestIds}`.
 * `query` is its preview, and `guestIds` are those for whom the host has chosen it.
 */
export function useMorning(dayId, order, preview) {
  const [choice, choose] = useState();
  const { planned } = timelineOf(usePlanned(dayId).data ?? []);
  const at = preview?.morningAt;
  const waiting = waitingForMorning(preview);
  const guestIds = notPlannedYet({ ...order, guestIds: waiting, dueAt: at }, planned);
  const query = useFixedPreview(dayId, { ...order, guestIds, when: { at } }, { enabled: guestIds.length > 0 });
  // News holds until the morning. Other words may be about today, so they wait only if the host says so.
  const isChosen =
    choice ?? (order.templateId === 'update' || order.filter === 'outdated' || preview?.guestIds.length === 0);
  return {
    at,
    alreadyPlanned: waiting.length - guestIds.length,
    query,
    isChosen,
    choose,
    guestIds: (isChosen && query.data?.guestIds) || [],
  };
}
