import { useCallback, useEffect, useMemo } from 'react';
import { create } from 'zustand';

const NOBODY = [];

// The ticks are too many to travel to Send in an address.
const useSelections = create(() => ({}));

const select = (dayId, guestIds) => useSelections.setState({ [dayId]: guestIds });

/** Ticks that outlived their send would be texted again with the next ones. */
export const endSelection = (dayId) => select(dayId, undefined);

/** The ids of the guests ticked on a day's list. */
export const useGuestSelection = (dayId) => useSelections((selections) => selections[dayId] ?? NOBODY);

function mark(dayId, guests, isTicked) {
  const ids = new Set(useSelections.getState()[dayId]);
  for (const { id } of guests) ids[isTicked ? 'add' : 'delete'](id);
  select(dayId, [...ids]);
}

/** Ticks guests on a day's list, for as long as that list is open. `ids` is a set, or null until selecting starts. */
export function useSelecting(dayId) {
  const ticked = useSelections((selections) => selections[dayId]);
  useEffect(() => () => endSelection(dayId), [dayId]);
  return {
    ids: useMemo(() => (ticked ? new Set(ticked) : null), [ticked]),
    start: () => select(dayId, []),
    stop: () => endSelection(dayId),
    keepOnly: (guests) =>
      select(
        dayId,
        guests.map(({ id }) => id),
      ),
    mark: (guests, isTicked) => mark(dayId, guests, isTicked),
    toggle: useCallback((guest) => mark(dayId, [guest], !useSelections.getState()[dayId].includes(guest.id)), [dayId]),
  };
}
